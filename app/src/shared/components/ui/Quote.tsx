import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Color } from '@/shared/theme';
import { Stars } from './Stars';
import { Text } from './Text';

interface QuoteProps {
  source: string;
  sourceTone?: Color;
  text?: string | null;
  stars?: number;
  selectable?: boolean;
  numberOfLines?: number;
}

/** Someone's own words or stars, under a line that says whose. */
export function Quote({
  source,
  sourceTone = 'grey',
  text,
  stars,
  ...textProps
}: QuoteProps): ReactElement {
  return (
    <View className="gap-1 rounded-xl bg-white/5 px-3 py-2.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="caption" weight="semibold" tone={sourceTone} className="shrink">
          {source}
        </Text>
        {stars !== undefined && <Stars value={stars} />}
      </View>
      {text ? (
        <Text variant="supporting" {...textProps}>
          {text}
        </Text>
      ) : null}
    </View>
  );
}
