import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Hue } from '@/shared/theme';
import { useCommonStrings } from '../strings';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconDisc } from '../ui/IconDisc';
import { Text } from '../ui/Text';
import { FieldScrollView } from './FieldScrollView';
import { type SheetControlProps, SheetShell } from './SheetShell';
import type { Titled } from './TitleBar';

function DiscardQuestion({
  onKeep,
  onDiscard,
}: {
  onKeep: () => void;
  onDiscard: () => void;
}): ReactElement {
  const t = useCommonStrings();
  return (
    <>
      <Text role="alert" variant="cardTitle" className="pb-1 text-center">
        {t('discard.title')}
      </Text>
      <View className="flex-row gap-3">
        <Button
          label={t('discard.keep')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={onKeep}
        />
        <Button
          label={t('discard.confirm')}
          variant="dangerTinted"
          size="small"
          className="grow"
          onPress={onDiscard}
        />
      </View>
    </>
  );
}

interface SheetProps extends SheetControlProps, Titled {
  icon?: IconName;
  hue?: Hue;
  footer?: ReactNode;
  /** Dismissing asks first. */
  dirty?: boolean;
  children?: ReactNode;
}

/** A short task: a heading, a body that scrolls, and its buttons above the keyboard. */
export function Sheet({
  title,
  subtitle,
  icon,
  hue,
  footer,
  children,
  ...shell
}: SheetProps): ReactElement {
  const t = useCommonStrings();
  return (
    <SheetShell label={title} {...shell}>
      {({ dismiss, close, stay }) => (
        <>
          <View className="flex-row items-center gap-3 pb-2 pl-5 pr-2.5">
            {icon && <IconDisc icon={icon} hue={hue} size={42} />}
            <View className="flex-1">
              <Text role="heading" variant="sheetTitle">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="supporting" tone="grey">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton
              icon="close"
              label={t('close')}
              disabled={shell.busy}
              className="-ml-2 self-start"
              onPress={dismiss}
            />
          </View>
          <FieldScrollView alwaysBounceVertical={false} contentClassName="gap-4 px-5 pb-5 pt-2">
            {children}
          </FieldScrollView>
          {stay || footer ? (
            <View className="gap-2 border-t border-raised px-5 py-3">
              {stay ? <DiscardQuestion onKeep={stay} onDiscard={close} /> : footer}
            </View>
          ) : null}
        </>
      )}
    </SheetShell>
  );
}
