import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/components/ui';

interface QuoteProps {
  source: string;
  text?: string | null;
  numberOfLines?: number;
}

/** Someone's own words, under a line that says whose. */
export function Quote({ source, text, numberOfLines }: QuoteProps): ReactElement {
  return (
    <View className="gap-0.5 rounded-xl bg-white/5 p-3">
      <Text variant="caption" tone="grey">
        {source}
      </Text>
      {text ? (
        <Text variant="supporting" numberOfLines={numberOfLines}>
          {text}
        </Text>
      ) : null}
    </View>
  );
}
