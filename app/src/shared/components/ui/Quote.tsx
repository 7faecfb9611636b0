import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stars } from './Stars';
import { Text } from './Text';

interface QuoteProps {
  source: string;
  text?: string | null;
  stars?: number;
  numberOfLines?: number;
}

/** Someone's own words or stars, under a line that says whose. */
export function Quote({ source, text, stars, numberOfLines }: QuoteProps): ReactElement {
  return (
    <View className="gap-1 rounded-xl bg-white/5 px-3 py-2.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="caption" weight="semibold" tone="grey" className="shrink">
          {source}
        </Text>
        {stars !== undefined && <Stars value={stars} />}
      </View>
      {text ? (
        <Text variant="supporting" numberOfLines={numberOfLines}>
          {text}
        </Text>
      ) : null}
    </View>
  );
}
