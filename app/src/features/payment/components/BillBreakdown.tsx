import { feePercent } from '@reforco/contract';
import type { ReactElement } from 'react';
import { useCommonStrings } from '@/shared/components/strings';
import { PriceBreakdown } from '@/shared/components/ui';
import type { Bill } from '../bill';

export function BillBreakdown({ bill }: { bill: Bill }): ReactElement {
  const t = useCommonStrings();
  return (
    <PriceBreakdown
      lines={[
        ...bill.lines.map(({ displayName, payCents }) => ({ label: displayName, cents: payCents })),
        { label: t('price.fee', { feePercent }), cents: bill.feeCents },
      ]}
      totalCents={bill.amountCents}
    />
  );
}
