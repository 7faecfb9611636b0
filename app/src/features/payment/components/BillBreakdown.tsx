import { feePercent } from '@reforco/contract';
import type { ReactElement } from 'react';
import { PriceBreakdown } from '@/shared/components/ui';
import type { Bill } from '../bill';
import { usePaymentStrings } from '../strings';

export function BillBreakdown({ bill }: { bill: Bill }): ReactElement {
  const t = usePaymentStrings();
  return (
    <PriceBreakdown
      lines={[
        ...bill.lines.map(({ displayName, payCents }) => ({ label: displayName, cents: payCents })),
        { label: t('fee', { percent: feePercent }), cents: bill.feeCents },
      ]}
      totalCents={bill.amountCents}
    />
  );
}
