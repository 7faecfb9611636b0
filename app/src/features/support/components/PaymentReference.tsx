import { formatPaymentReference } from '@reforco/contract';
import type { ReactElement } from 'react';
import { IconLine } from '@/shared/components/ui';
import { useSupportStrings } from '../strings';

/** The reference that a user quotes from their receipt or earnings statement. */
export function PaymentReference({ paymentId }: { paymentId: string }): ReactElement {
  const t = useSupportStrings();
  const reference = formatPaymentReference(paymentId);
  return <IconLine icon="receipt-outline" text={t('paymentReference', { reference })} />;
}
