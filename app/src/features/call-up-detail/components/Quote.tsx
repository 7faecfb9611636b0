import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Stars, Text } from '@/shared/components/ui';

interface QuoteProps {
  label: string;
  text?: string | null;
  stars?: number;
  numberOfLines?: number;
}

/** Something that a person wrote or rated. */
export function Quote({ label, text, stars, numberOfLines }: QuoteProps): ReactElement {
  return (
    <View className="gap-1 rounded-xl bg-white/5 px-3 py-2.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="caption" weight="semibold" tone="grey" className="shrink">
          {label}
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
