import { type CallUp, feePercent, formatEuros, priceFor } from '@reforco/contract';
import type { ReactElement } from 'react';
import { useLanguage } from '@/shared/i18n';
import { useCommonStrings } from '../strings';
import { PriceBreakdown } from './PriceBreakdown';

/** What the organizer pays if every spot is filled. */
export function CallUpPrice({ payCents, spots }: Pick<CallUp, 'payCents' | 'spots'>): ReactElement {
  const t = useCommonStrings();
  const pay = formatEuros(payCents, useLanguage());
  const { feeCents, totalCents } = priceFor(payCents, spots);
  return (
    <PriceBreakdown
      lines={[
        { label: t('price.players', { count: spots, pay }), cents: totalCents - feeCents },
        { label: t('price.fee', { feePercent }), cents: feeCents },
      ]}
      totalCents={totalCents}
    />
  );
}
