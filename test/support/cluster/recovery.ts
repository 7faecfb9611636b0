import { randomUUID } from 'node:crypto';
import type { User } from '../client';
import { waitUntil } from '../wait-until';
import type { Cluster } from './cluster';

/** Lets time pass, a minute at a time, until no payment, refund or payout is left pending. */
export async function moneySettled(cluster: Cluster) {
  await waitUntil(
    async () => {
      const pending = await cluster.sql(`select from payments where state = 'pending'
        union all select from transfers where state = 'pending'`);
      if (pending.length > 0) await cluster.advance(1);
      return pending.length === 0;
    },
    { pauseMs: 300, timeoutMs: 40_000 },
  );
}

export const bankDecidesAtOnce = { payments: 'succeed', payouts: 'succeed' };

/** Posts as the app does, under one Idempotency-Key, until the server gives a real answer. */
export function insist(user: User, path: string, body?: unknown) {
  const headers = { 'idempotency-key': randomUUID() };
  return waitUntil(
    async () => {
      const answer = await user.request('POST', path, body, headers);
      return answer.status < 500 && answer;
    },
    { pauseMs: 100, timeoutMs: 50_000 },
  );
}
