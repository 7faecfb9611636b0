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
import { waitUntil } from '../support/wait-until';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const SEED = Number(process.env.SEED ?? 9);

const cluster = await Cluster.start(1);
const [server] = cluster.servers;
afterAll(() => cluster.stop());

async function createScenario() {
  await cluster.console.delete('/bank/faults');
  const [payee] = (await cluster.completedCallUp({ spots: 1 })).athletes;
  const [unpaid, paid] = await Promise.all([
    cluster.filledCallUp({ spots: 1 }),
    cluster.paidCallUp({ spots: 1 }),
    cluster.setUpPayouts(payee),
  ]);
  // With idempotency keys ignored, the stand-in's statement shows any order that is sent twice.
  await cluster.console.post('/bank/faults', { ...AUTO_APPROVE, idempotencyKeys: 'ignored' });
  return { payee, unpaid, paid };
}

function sendOrders({ payee, unpaid, paid }) {
  return Promise.all([
    postWithRetry(unpaid.organizer, '/payments', buildMbWayPayment(unpaid.callUp)),
    postWithRetry(paid.organizer, `/call-ups/${paid.callUp.id}/cancel`),
    postWithRetry(payee, '/wallet/withdrawals', { amountCents: 1000 }),
  ]);
}

async function measureOrderDurationMs() {
  const scenario = await createScenario();
  const startMs = performance.now();
  await sendOrders(scenario);
  await waitUntil(async () => (await countPendingOrders(cluster)) === 0, { intervalMs: 1 });
  return performance.now() - startMs;
}

async function expectOneNotification(user, expectedKind) {
  const kinds = await noticesOf(user);
  expect(kinds.filter((kind) => kind === expectedKind)).toEqual([expectedKind]);
}

// Kills are timed relative to an uninterrupted run, so that they hit work in flight on any machine.
const orderDurationMs = await measureOrderDurationMs();
const killPercentages = fc.sample(fc.noBias(fc.nat(100)), { seed: SEED, numRuns: KILL_COUNT });

test.for(killPercentages)(
  'a payment, a refund and a payout complete once after SIGKILL at %i percent',
  async (percentage, { annotate }) => {
    const { payee, unpaid, paid } = await createScenario();
    const responses = sendOrders({ payee, unpaid, paid });
    await setTimeout((orderDurationMs * percentage) / 100);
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
