import { type CallUp, type Payment, refusals } from '@reforco/contract';
import type { ReactElement } from 'react';
import { useLanguage } from '@/shared/i18n';
import { usePaymentStrings } from '../strings';
import { BackToCallUp } from './BackToCallUp';
import { FailureNotice } from './FailureNotice';
import { PaymentFrame } from './PaymentFrame';
import { StatusCard } from './StatusCard';

interface NothingToPayStepProps {
  callUp: CallUp;
  failed: Payment | null;
}

function causeOf({ state, cancelReason }: CallUp): keyof typeof refusals {
  if (state === 'open') return 'nobody_accepted';
  if (state !== 'cancelled') return 'call_up_unavailable';
  return cancelReason === 'unpaid' ? 'pay_deadline_passed' : 'call_up_cancelled';
}

/** The call-up changed while the organizer was on this screen. */
export function NothingToPayStep({ callUp, failed }: NothingToPayStepProps): ReactElement {
  const t = usePaymentStrings();
  const language = useLanguage();
  return (
    <PaymentFrame callUp={callUp} footer={<BackToCallUp id={callUp.id} />}>
      {failed && <FailureNotice payment={failed} />}
      <StatusCard
        icon="close"
        hue="grey"
        title={t('nothingToPay')}
        text={refusals[causeOf(callUp)][language]}
      />
    </PaymentFrame>
  );
}
