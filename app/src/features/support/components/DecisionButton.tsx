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
  /** A question to answer first, and while it is unanswered, why confirming must wait. */
  children?: ReactNode;
  unanswered?: string | null;
}

/** Every decision of support's: a button, then a sheet that states the result and takes a note. */
export function DecisionButton({
  label,
  confirmLabel = label,
  decide,
  doneText,
  children,
  unanswered,
  ...sheet
}: DecisionButtonProps): ReactElement {
  const t = useSupportStrings();
  const [asking, setAsking] = useState(false);
  const onClose = (): void => setAsking(false);
  const { control, busy, submit } = useDecision({ decide, doneText, onClose });
  return (
    <>
      <Button
        label={label}
        variant={buttonVariants[sheet.hue] ?? 'secondary'}
        size="small"
        className="grow"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        {...sheet}
        visible={asking}
        title={label}
        confirmLabel={confirmLabel}
        disabledReason={unanswered}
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
          maxCharacters={limits.supportNote.max}
          multiline
          numberOfLines={1}
        />
      </ConfirmSheet>
    </>
  );
}
