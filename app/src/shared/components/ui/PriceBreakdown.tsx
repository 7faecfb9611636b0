import { formatEuros } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/shared/i18n';
import { useCommonStrings } from '../strings';
import { Divider } from './Divider';
import { Text } from './Text';

interface PriceBreakdownProps {
  lines: readonly { label: string; cents: number }[];
  totalCents: number;
  totalLabel?: string;
}

/** Its fill is a wash of white: one step lighter than the page or the sheet that it lies on. */
export function PriceBreakdown({
  lines,
  totalCents,
  totalLabel,
}: PriceBreakdownProps): ReactElement {
  const t = useCommonStrings();
  const language = useLanguage();
  return (
    <View className="gap-2.5 rounded-2xl bg-white/5 p-4">
      {lines.map(({ label, cents }, place) => (
        <View key={place} accessible className="flex-row justify-between gap-4">
          <Text variant="supporting" tone="grey" className="flex-1">
            {label}
          </Text>
          <Text variant="supporting" weight="semibold" tabular>
            {formatEuros(cents, language)}
          </Text>
        </View>
      ))}
      <Divider />
      <View accessible className="flex-row items-center justify-between gap-4">
        <Text variant="cardTitle" className="flex-1">
          {totalLabel ?? t('total')}
        </Text>
        <Text variant="title" tone="lime" tabular>
          {formatEuros(totalCents, language)}
        </Text>
      </View>
    </View>
  );
}
