import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { Color } from '@/shared/theme';
import { useCommonStrings } from '../strings';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Selectable } from '../ui/Selectable';
import { Text } from '../ui/Text';
import type { Action } from '../ui/types';
import { type SheetControlProps, SheetShell } from './SheetShell';

export interface MenuItem extends Action {
  icon?: IconName;
  caption?: string;
  selected?: boolean;
  destructive?: boolean;
  disabledReason?: string | null;
}

function toneOf({ disabledReason, destructive, selected }: MenuItem): Color {
  if (disabledReason) return 'quiet';
  if (destructive) return 'coral';
  return selected ? 'lime' : 'white';
}

function MenuRow(item: MenuItem): ReactElement {
  const { label, icon, caption, selected, disabledReason, onPress } = item;
  const tone = toneOf(item);
  const note = disabledReason ?? caption;
  return (
    <Selectable
      role={selected === undefined ? 'button' : 'radio'}
      selected={selected ?? false}
      disabled={Boolean(disabledReason)}
      onPress={onPress}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 px-6 py-2.5',
        selected && 'bg-lime/[0.08]',
      )}
    >
      {icon && <Icon name={icon} size={22} tone={tone === 'white' ? 'grey' : tone} />}
      <View className="flex-1">
        <Text tone={tone} weight={selected ? 'bold' : 'regular'}>
          {label}
        </Text>
        {note ? (
          <Text variant="caption" tone="grey">
            {note}
          </Text>
        ) : null}
      </View>
      {selected && <Icon name="checkmark-circle" tone="lime" />}
    </Selectable>
  );
}

interface MenuSheetProps extends SheetControlProps {
  title: string;
  items: readonly MenuItem[];
}

/** One tap closes the menu, and then does what the item says. */
export function MenuSheet({ title, items, ...shell }: MenuSheetProps): ReactElement {
  const t = useCommonStrings();
  return (
    <SheetShell label={title} {...shell}>
      {({ dismiss, close }) => (
        <>
          <Text role="heading" variant="overline" tone="grey" className="px-6 pb-2">
            {title}
          </Text>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerClassName="pb-2"
          >
            {items.map((item) => (
              <MenuRow key={item.label} {...item} onPress={() => close(item.onPress)} />
            ))}
          </ScrollView>
          <Button
            label={t('close')}
            variant="ghost"
            className="border-t border-raised p-2"
            onPress={dismiss}
          />
        </>
      )}
    </SheetShell>
  );
}
