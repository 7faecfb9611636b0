import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Hue } from '@/shared/theme';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Selectable } from './Selectable';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowLabelProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  hue?: Hue;
  destructive?: boolean;
}

function rowBox(disabled?: boolean): string {
  return clsx('min-h-14 flex-row items-center gap-3 py-3', disabled && 'opacity-50');
}

function RowLabel({ title, detail, icon, hue = 'grey', destructive }: RowLabelProps): ReactElement {
  return (
    <>
      {icon && <IconDisc icon={icon} hue={destructive ? 'red' : hue} size={36} />}
      <View className="flex-1 gap-0.5">
        <Text variant="supporting" weight="semibold" tone={destructive ? 'coral' : 'white'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="grey">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

interface RowProps extends RowLabelProps {
  /** Takes the place of the chevron that a pressable row has. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function Row({ trailing, onPress, disabled, ...label }: RowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={rowBox()}>
        <RowLabel {...label} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} disabled={disabled} className={rowBox(disabled)}>
      <RowLabel {...label} />
      {trailing ?? <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}

interface ToggleRowProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which gives the thumb a wide target. */
export function ToggleRow({ value, onChange, disabled, ...label }: ToggleRowProps): ReactElement {
  return (
    <Selectable
      role="switch"
      selected={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={rowBox(disabled)}
    >
      <RowLabel {...label} />
      <View
        className={clsx(
          'h-7 w-12 justify-center rounded-full border px-[3px]',
          value ? 'items-end border-lime bg-lime' : 'items-start border-outline bg-raised',
        )}
      >
        <View className={clsx('size-5 rounded-full', value ? 'bg-ink' : 'bg-grey')} />
      </View>
    </Selectable>
  );
}
