import type { CallUpDetail, Payment } from '@reforco/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createCallUpQuery } from '@/shared/api';
import { paymentQuery } from '../api/payment-api';

export function useCallUp(id: string): UseQueryResult<CallUpDetail> {
  return useQuery(createCallUpQuery(id));
}

export function usePayment(id: string): UseQueryResult<Payment> {
  return useQuery(paymentQuery(id));
}
