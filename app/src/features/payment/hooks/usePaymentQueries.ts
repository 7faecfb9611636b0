import type { CallUpDetail, Payment } from '@reforco/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callUpQuery, paymentQuery } from '../api/payment-api';

export function useCallUp(id: string): UseQueryResult<CallUpDetail> {
  return useQuery(callUpQuery(id));
}

export function usePayment(id: string): UseQueryResult<Payment> {
  return useQuery(paymentQuery(id));
}
