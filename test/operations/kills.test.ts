import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { balancesOf, noticesOf } from '../support/books';
import { Cluster } from '../support/cluster/cluster';
import {
  AUTO_APPROVE,
  countPendingOrders,
  postWithRetry,
  settlePendingOrders,
} from '../support/cluster/recovery';
import { buildMbWayPayment } from '../support/mb-way';
import { expectBooksToHold } from '../support/reconcile';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const MAX_KILL_DELAY_MS = 200;

const cluster = await Cluster.start(1);
const [server] = cluster.servers;
afterAll(() => cluster.stop());

const killDelays = fc.sample(fc.noBias(fc.nat(MAX_KILL_DELAY_MS)), {
  seed: 9,
  numRuns: KILL_COUNT,
});

async function expectOneNotification(user, expectedKind) {
  const kinds = await noticesOf(user);
  expect(kinds.filter((kind) => kind === expectedKind)).toEqual([expectedKind]);
}

test.for(killDelays)(
  'a payment, a refund and a payout each complete once after SIGKILL at %i ms',
  async (delayMs, { annotate }) => {
    await cluster.console.delete('/bank/faults');
    const [payee] = (await cluster.completedCallUp({ spots: 1 })).athletes;
    const [unpaid, paid] = await Promise.all([
      cluster.filledCallUp({ spots: 1 }),
      cluster.paidCallUp({ spots: 1 }),
      cluster.setUpPayouts(payee),
    ]);
    // With idempotency keys ignored, the stand-in's statement shows any order that is sent twice.
    await cluster.console.post('/bank/faults', { ...AUTO_APPROVE, idempotencyKeys: 'ignored' });

    const responses = Promise.all([
      postWithRetry(unpaid.organizer, '/payments', buildMbWayPayment(unpaid.callUp)),
      postWithRetry(paid.organizer, `/call-ups/${paid.callUp.id}/cancel`),
      postWithRetry(payee, '/wallet/withdrawals', { amountCents: 1000 }),
    ]);
    await setTimeout(delayMs);
    await server.kill();
    await annotate(`${await countPendingOrders(cluster)} orders pending at SIGKILL`);
    await server.start();
    await responses;
    await settlePendingOrders(cluster);

    await expectBooksToHold(cluster);
    expect(await balancesOf(unpaid.athletes[0])).toEqual({ availableCents: 0, pendingCents: 1500 });
    expect((await paid.organizer.get(`/payments/${paid.payment.id}`)).state).toBe('refunded');
    expect(await balancesOf(payee)).toEqual({ availableCents: 500, pendingCents: 0 });
    await expectOneNotification(unpaid.organizer, 'payment_succeeded');
    await expectOneNotification(unpaid.athletes[0], 'pay_held');
    await expectOneNotification(paid.organizer, 'refund_sent');
    await expectOneNotification(paid.athletes[0], 'call_up_cancelled');
    await expectOneNotification(payee, 'payout_sent');
  },
);
