import { limits } from '@reforco/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/shared/components/layout';
import { Button, type ButtonProps, FormTextField, type IconName } from '@/shared/components/ui';
import type { Hue } from '@/shared/theme';
import { type DecisionSteps, useDecision } from '../hooks/useDecision';
import { useSupportStrings } from '../strings';

const buttonVariants: Partial<Record<Hue, ButtonProps['variant']>> = {
  lime: 'tinted',
  red: 'dangerTinted',
};

export interface DecisionLook {
  icon: IconName;
  hue: Hue;
}

interface DecisionButtonProps extends DecisionLook, Omit<DecisionSteps, 'onClose'> {
  label: string;
  /** What will happen, in euros where money moves. */
  text: string;
  confirmLabel?: string;
  /** Extra fields, rendered above the note. */
  children?: ReactNode;
  /** Disables the sheet's confirm button. */
  disabledReason?: string | null;
}

/** A button whose confirmation sheet states the result of a support action and takes a note. */
export function DecisionButton({
  label,
  confirmLabel = label,
  decide,
  doneText,
  children,
  ...sheet
}: DecisionButtonProps): ReactElement {
  const t = useSupportStrings();
  const [isConfirming, setIsConfirming] = useState(false);
  const onClose = (): void => setIsConfirming(false);
  const { control, busy, submit } = useDecision({ decide, doneText, onClose });
  return (
    <>
      <Button
        label={label}
        variant={buttonVariants[sheet.hue] ?? 'secondary'}
        size="small"
        className="grow"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        {...sheet}
        visible={isConfirming}
        title={label}
        confirmLabel={confirmLabel}
        busy={busy}
        needsConnection
        onConfirm={submit}
        onClose={onClose}
      >
        {children}
        <FormTextField
          control={control}
          name="note"
          label={t('note')}
          hint={t('noteHint')}
          maxCharacters={limits.supportNote.max}
          multiline
          numberOfLines={1}
        />
      </ConfirmSheet>
    </>
  );
}
