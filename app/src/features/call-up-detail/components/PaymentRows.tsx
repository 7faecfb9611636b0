import type { ReactElement } from 'react';
import { Row, RowGroup, StatusPill } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { useEuros } from '../hooks/useEuros';
import { useCallUpStrings } from '../strings/screen';
import type { SectionProps } from './props';

/** What the organizer paid, and each refund since. */
export function PaymentRows({ callUp: { payment, state } }: SectionProps): ReactElement | null {
  const t = useCallUpStrings();
  const euros = useEuros();
  const time = useTimeFormat();
  const { navigate } = useAppNavigation();
  const outlivesCallUp = state === 'cancelled' && payment?.state === 'pending';
  if (!payment || !(payment.paidAt || payment.refunds.length > 0 || outlivesCallUp)) return null;

  const amount = euros(payment.amountCents);
  const destination = t(`payment.to.${payment.method}`);
  return (
    <RowGroup title={t('payment.title')}>
      {outlivesCallUp && (
        <Row
          icon="hourglass-outline"
          title={t('payment.undecided', { amount })}
          detail={t('payment.refundedIfApproved')}
          trailing={<StatusPill state="pending" />}
        />
      )}
      {payment.paidAt !== null && (
        <Row
          icon="receipt-outline"
          title={t('payment.receipt')}
          detail={`${amount} · ${t(`payment.${payment.method}`)} · ${time.dayAndClock(payment.paidAt)}`}
          onPress={() => navigate('Receipt', { paymentId: payment.id })}
        />
      )}
      {payment.refunds.map((refund) => (
        <Row
          key={refund.id}
          icon="arrow-undo-outline"
          title={t('payment.refund', { amount: euros(refund.amountCents) })}
          detail={t(`payment.${refund.state}`, { destination })}
          trailing={<StatusPill state={refund.state} />}
        />
      ))}
    </RowGroup>
  );
}
