import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { type Hue, useScreenSize } from '@/shared/theme';
import { useCommonStrings } from '../strings';
import { Button, type ButtonProps } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';
import { FieldScrollView } from './FieldScrollView';
import { type SheetControlProps, SheetShell } from './SheetShell';

interface ConfirmSheetProps
  extends SheetControlProps, Pick<ButtonProps, 'needsConnection' | 'disabledReason'> {
  icon: IconName;
  /** Red makes the confirming button a dangerous one. */
  hue: Hue;
  title: string;
  /** The consequence, in euros where money moves. */
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  onClose,
  icon,
  hue,
  title,
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  children,
  ...button
}: ConfirmSheetProps): ReactElement {
  const t = useCommonStrings();
  const { isShort } = useScreenSize();
  return (
    <SheetShell label={title} visible={visible} onClose={onClose} busy={button.busy}>
      {({ dismiss }) => (
        <>
          <FieldScrollView
            alwaysBounceVertical={false}
            tabIndex={0}
            className="web:outline-none"
            contentClassName="gap-4 px-5 py-2"
          >
            {!isShort && (
              <View className="items-center">
                <IconDisc icon={icon} hue={hue} size={68} />
              </View>
            )}
            <View className="gap-2">
              <Text role="heading" variant="sheetTitle" className="text-center">
                {title}
              </Text>
              <Text variant="supporting" tone="grey" className="text-center">
                {text}
              </Text>
            </View>
            {children}
          </FieldScrollView>
          <View className="gap-1 px-5 pb-2 pt-3">
            <Button
              label={confirmLabel}
              size="large"
              variant={hue === 'red' ? 'danger' : 'primary'}
              onPress={onConfirm}
              {...button}
            />
            <Button
              label={cancelLabel ?? t('cancel')}
              variant="ghost"
              disabled={button.busy}
              onPress={dismiss}
            />
          </View>
        </>
      )}
    </SheetShell>
  );
}
