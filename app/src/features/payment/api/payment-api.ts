import type { NewPayment, Payment } from '@reforco/contract';
import { api, createCallUpQuery, queryClient, type RouteQuery, routeQuery } from '@/shared/api';

export function paymentQuery(id: string): RouteQuery<'payment'> {
  return routeQuery('payment', { params: { id } });
}

/** The call-up takes the payment at once, so the form is gone even if the connection drops now. */
export async function startPayment(body: NewPayment): Promise<Payment> {
  const payment = await api('pay', { body });
  queryClient.setQueryData(
    createCallUpQuery(body.callUpId).queryKey,
    (callUp) => callUp && { ...callUp, payment },
  );
  return payment;
}
