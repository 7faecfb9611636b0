import type { Point } from '@reforco/contract';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '@/shared/adapters';
import { Icon, Text } from '@/shared/components/ui';

interface LookProps {
  text: string;
  selected: boolean;
}

export function PinLook({ text, selected }: LookProps): ReactElement {
  return (
    <View className="h-11 min-w-11 justify-center">
      <View
        className={clsx(
          'h-[30px] items-center justify-center rounded-full px-2.5',
          selected ? 'bg-white' : 'bg-lime',
        )}
      >
        <Text variant="label" weight="heavy" tone="ink" allowFontScaling={false} numberOfLines={1}>
          {text}
        </Text>
      </View>
    </View>
  );
}

export function ClusterLook({ text, selected }: LookProps): ReactElement {
  return (
    <View className="p-0.5">
      <View
        className={clsx(
          'h-10 min-w-10 items-center justify-center rounded-full border-2 px-1',
          selected ? 'border-white bg-white' : 'border-lime bg-page',
        )}
      >
        <Text
          variant="label"
          weight="heavy"
          tone={selected ? 'ink' : 'white'}
          allowFontScaling={false}
        >
          {text}
        </Text>
      </View>
    </View>
  );
}

/** Marks one spot. The lower half is empty, which puts the pin's tip on the point. */
export function spotMarker(point: Point): MapMarker {
  const look = (
    <View className="h-[68px] w-9">
      <Icon name="location" size={36} tone="lime" />
    </View>
  );
  return { key: 'spot', point, look };
}
