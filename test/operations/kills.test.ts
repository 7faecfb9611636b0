import { once } from 'node:events';
import { createDatabaseIfMissing } from '@reforco/dev/server/database';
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
import { dropDatabase, throwawayDatabaseUrl } from '../support/throwaway';
import { startDatabaseProxy } from './database-proxy';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const SEED = Number(process.env.SEED ?? 9);
/** About how many database messages the server sends to complete the three orders. */
const MAX_MESSAGE_COUNT = 200;

const databaseUrl = throwawayDatabaseUrl();
await createDatabaseIfMissing(databaseUrl);
afterAll(() => dropDatabase(databaseUrl));
const proxy = await startDatabaseProxy(databaseUrl);
afterAll(() => proxy.stop());
const cluster = await Cluster.start(1, { DATABASE_URL: proxy.url });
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

/** Counts messages and not milliseconds, so that the kill hits work in flight on any machine. */
async function killAfterMessages(messageCount) {
  for (let index = 0; index < messageCount; index++) await once(proxy.traffic, 'message');
  await server.kill();
}

async function expectOneNotification(user, expectedKind) {
  const kinds = await noticesOf(user);
  expect(kinds.filter((kind) => kind === expectedKind)).toEqual([expectedKind]);
}

const messageCounts = fc.sample(fc.noBias(fc.nat(MAX_MESSAGE_COUNT)), {
  seed: SEED,
  numRuns: KILL_COUNT,
});

test.for(messageCounts)(
  'a payment, a refund and a payout complete once after SIGKILL at database message %i',
  async (messageCount, { annotate }) => {
    const { payee, unpaid, paid } = await createScenario();
    const responses = sendOrders({ payee, unpaid, paid });
    await killAfterMessages(messageCount);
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
