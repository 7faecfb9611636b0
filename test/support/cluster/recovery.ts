import { randomUUID } from 'node:crypto';
import type { User } from '../client';
import { waitUntil } from '../wait-until';
import type { Cluster } from './cluster';

/** Settings for `POST /bank/faults` that make the stand-in approve every order immediately. */
export const AUTO_APPROVE = { payments: 'succeed', payouts: 'succeed' };

export async function countPendingOrders(cluster: Cluster) {
  const rows = await cluster.sql(`select from payments where state = 'pending'
    union all select from transfers where state = 'pending'`);
  return rows.length;
}

/** Advances the clock in 1-minute steps until no payment, refund or payout is pending. */
export async function settlePendingOrders(cluster: Cluster) {
  await waitUntil(
    async () => {
      if ((await countPendingOrders(cluster)) === 0) return true;
      await cluster.advance(1);
      return false;
    },
    { intervalMs: 300, timeoutMs: 40_000 },
  );
}

/** Retries a POST with one Idempotency-Key, as the app does, until its status is below 500. */
export function postWithRetry(user: User, path: string, body?: unknown) {
  const headers = { 'idempotency-key': randomUUID() };
  return waitUntil(
    async () => {
      const response = await user.request('POST', path, body, headers);
      return response.status < 500 && response;
    },
    { intervalMs: 100, timeoutMs: 50_000 },
  );
}
