import { type Payment, SECOND_MS, windowsMs } from '@reforco/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshQueries, serverNow } from '@/shared/api';
import { paymentQuery } from '../api/payment-api';

const POLL_MS = 2 * SECOND_MS;

/** Counted from the payment's own start, so that a reopened app resumes the same wait. */
export function waitLeftMs({ createdAt }: Payment, now: Date): number {
  const waitedMs = Math.max(0, now.getTime() - Date.parse(createdAt));
  return Math.max(0, windowsMs.paymentWait - waitedMs);
}

/** Polls a pending payment for four minutes. A later result comes with the app's live updates. */
export function useFollowedPayment(known: Payment | null): Payment | null {
  const wasPending = known?.state === 'pending';
  const { data: polled } = useQuery({
    ...paymentQuery(known?.id ?? ''),
    enabled: wasPending,
    refetchInterval: () => wasPending && waitLeftMs(known, serverNow()) > 0 && POLL_MS,
  });
  const payment = wasPending ? (polled ?? known) : known;

  const hasJustEnded = wasPending && payment?.state !== 'pending';
  useEffect(() => {
    if (hasJustEnded) void refreshQueries();
  }, [hasJustEnded]);

  return payment;
}
