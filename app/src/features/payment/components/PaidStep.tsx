import { type CallUp, confirmDeadline, formatEuros, type Payment } from '@reforco/contract';
import { type ReactElement, useEffect } from 'react';
import { Button, haptics, Notice } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { returningCents } from '../bill';
import { usePaymentStrings } from '../strings';
import { BackToCallUp } from './BackToCallUp';
import { BillBreakdown } from './BillBreakdown';
import { PaymentFrame } from './PaymentFrame';
import { StatusCard } from './StatusCard';

/** An approval can come after a drop-out or a cancellation, and then some or all of it goes back. */
export function PaidStep({ callUp, payment }: { callUp: CallUp; payment: Payment }): ReactElement {
  const t = usePaymentStrings();
  const navigation = useAppNavigation();
  const deadline = useTimeFormat().deadline(confirmDeadline(callUp), callUp.timeZone);
  const refundCents = returningCents(payment);
  const refund = formatEuros(refundCents, useLanguage());
  const isBooked = refundCents < payment.amountCents && callUp.state !== 'cancelled';

  useEffect(() => {
    if (isBooked) haptics.success();
  }, [isBooked]);

  return (
    <PaymentFrame callUp={callUp} footer={<BackToCallUp id={callUp.id} />}>
      {isBooked ? (
        <StatusCard icon="checkmark" hue="green" title={t('paid.title')} text={t('paid.text')} />
      ) : (
        <StatusCard
          icon="arrow-undo-outline"
          hue="yellow"
          title={t(callUp.state === 'cancelled' ? 'cancelled' : 'paid.nobodyBooked')}
          text={t('paid.goesBack', { refund })}
        />
      )}
      {isBooked && refundCents > 0 && <Notice hue="yellow" text={t('paid.dropOut', { refund })} />}
      <BillBreakdown bill={payment} />
      {isBooked && (
        <Notice hue="cyan" icon="lock-closed-outline" text={t('paid.next', { deadline })} />
      )}
      <Button
        label={t('paid.receipt')}
        icon="receipt-outline"
        variant="secondary"
        onPress={() => navigation.navigate('Receipt', { paymentId: payment.id })}
      />
    </PaymentFrame>
  );
}
