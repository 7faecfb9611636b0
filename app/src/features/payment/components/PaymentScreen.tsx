import type { CallUpDetail } from '@reforco/contract';
import type { ReactElement } from 'react';
import { QueryView } from '@/shared/components/feedback';
import type { ScreenProps } from '@/shared/navigation';
import { billFor, hasFailed } from '../bill';
import { useFollowedPayment } from '../hooks/useFollowedPayment';
import { usePaymentForm } from '../hooks/usePaymentForm';
import { useCallUp } from '../hooks/usePaymentQueries';
import { FormStep } from './FormStep';
import { NothingToPayStep } from './NothingToPayStep';
import { PaidStep } from './PaidStep';
import { PaymentFrame } from './PaymentFrame';
import { WaitStep } from './WaitStep';

/** The server's latest payment decides the step. The form outlives the wait, ready for a retry. */
function Checkout({ callUp }: { callUp: CallUpDetail }): ReactElement {
  const payment = useFollowedPayment(callUp.payment);
  const bill = billFor(callUp);
  const form = usePaymentForm(callUp.id, bill.amountCents);

  if (payment?.state === 'pending') return <WaitStep callUp={callUp} payment={payment} />;
  if (payment && !hasFailed(payment)) return <PaidStep callUp={callUp} payment={payment} />;
  if (!callUp.actions.includes('pay')) return <NothingToPayStep callUp={callUp} failed={payment} />;
  return <FormStep callUp={callUp} bill={bill} form={form} failed={payment} />;
}

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactElement {
  const callUp = useCallUp(route.params.callUpId);
  if (callUp.data) return <Checkout key={callUp.data.id} callUp={callUp.data} />;
  return (
    <PaymentFrame>
      <QueryView query={callUp}>{() => null}</QueryView>
    </PaymentFrame>
  );
}
