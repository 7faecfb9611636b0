import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { balancesOf, noticesOf, transactionsOf } from '../support/books';
import { Cluster } from '../support/cluster/cluster';
import { AUTO_APPROVE, postWithRetry, settlePendingOrders } from '../support/cluster/recovery';
import { buildMbWayPayment } from '../support/mb-way';
import { startTemporaryPostgres } from '../support/postgres';
import { expectBooksToHold } from '../support/reconcile';
import { waitUntil } from '../support/wait-until';
import { buildMailJobSql } from './mail-job';

const CALL_UPS_PER_ORGANIZER = 6;

const postgres = await startTemporaryPostgres();
afterAll(() => postgres.stop());
const cluster = await Cluster.start(1, { DATABASE_URL: postgres.url });
const [server] = cluster.servers;
afterAll(() => cluster.stop());

afterEach(async () => {
  await cluster.console.delete('/bank/faults');
  await expectBooksToHold(cluster);
});

/** Long-polls from `startCursor`, as the app does, until `expectedCount` notifications arrive. */
async function collectNotifications(user, startCursor, expectedCount) {
  const notifications = [];
  let cursor = startCursor;
  await waitUntil(
    async () => {
      const { items, latest } = await user.get(`/notifications?after=${cursor}&wait=15`);
      notifications.push(...items);
      cursor = latest;
      return notifications.length >= expectedCount;
    },
    { timeoutMs: 50_000 },
  );
  return notifications;
}

describe.each(['fast', 'immediate'])('a PostgreSQL restart in %s mode', (mode) => {
  test('loses no payment or alert under load', async () => {
    const games = await Promise.all([1, 2, 3, 4].map(() => cluster.filledCallUp({ spots: 1 })));
    const listener = await cluster.signUp({ sports: ['tennis'] });
    const tennisCallUp = await cluster.newCallUp({ sport: 'tennis' });
    await cluster.console.post('/bank/faults', AUTO_APPROVE);
    const { latest } = await listener.get('/notifications');
    const alerts = collectNotifications(listener, latest, games.length * CALL_UPS_PER_ORGANIZER);

    const publishedIds = [];
    const writers = games.map(async ({ organizer, callUp }, gameIndex) => {
      for (let index = 0; index < CALL_UPS_PER_ORGANIZER; index++) {
        if (index === gameIndex)
          await postWithRetry(organizer, '/payments', buildMbWayPayment(callUp));
        publishedIds.push((await postWithRetry(organizer, '/call-ups', tennisCallUp)).body.id);
      }
    });
    await waitUntil(() => publishedIds.length > 0, { intervalMs: 1 });
    await postgres.restart(mode);
    await Promise.all(writers);
    await settlePendingOrders(cluster);

    expect((await alerts).map(({ callUpId }) => callUpId).sort()).toEqual(publishedIds.sort());
    for (const { athletes } of games)
      expect(await balancesOf(athletes[0])).toEqual({ availableCents: 0, pendingCents: 1500 });
  });

  test('is followed by a new LISTEN connection, which wakes held polls', async () => {
    const [organizer, athlete] = await Promise.all([cluster.signUp(), cluster.signUp()]);
    await postgres.restart(mode);
    await expect
      .poll(() => cluster.sql(`select from pg_stat_activity where application_name = 'inbox feed'`))
      .toHaveLength(1);

    const { latest } = await athlete.get('/notifications');
    const heldPoll = athlete.get(`/notifications?after=${latest}&wait=15`);
    await server.waitForPollCount(1);
    const callUp = await cluster.publish(organizer);
    expect((await heldPoll).items).toMatchObject([{ callUpId: callUp.id }]);
  });
});

/** Adds a mail job, and terminates the connection on which `triggerEvent` reaches the job's row. */
async function runJobWithConnectionLoss(recipient, triggerEvent) {
  // A sequence is not transactional, so `nextval` outlives the terminated transaction.
  await cluster.sql(`drop sequence if exists terminations;
    create sequence terminations;
    create or replace function terminate_connection() returns trigger language plpgsql as $$
      begin perform nextval('terminations'), pg_terminate_backend(pg_backend_pid()); return null; end $$;
    create or replace trigger terminate_connection before ${triggerEvent} on graphile_worker._private_jobs
      for each row when (old.key = '${recipient}') execute function terminate_connection();
    ${buildMailJobSql(recipient)}`);
  await expect.poll(() => cluster.sql('select from terminations where is_called')).toHaveLength(1);
}

test.each([
  { result: 'success', recipient: 'ana@example.pt', triggerEvent: 'delete' },
  { result: 'failure', recipient: 'invalid-address', triggerEvent: 'update of last_error' },
])(
  "jobs still run after the connection is lost while a job's $result is stored",
  async ({ result, recipient, triggerEvent }) => {
    await runJobWithConnectionLoss(recipient, triggerEvent);

    const nextRecipient = `after-${result}@example.pt`;
    await cluster.sql(buildMailJobSql(nextRecipient));
    await expect.poll(() => cluster.mailTo(nextRecipient)).toHaveLength(1);
  },
);

describe('during an SMTP outage', () => {
  const { mailbox, environment } = cluster.standIns;

  async function runWithSmtpDown(callback) {
    await mailbox.close();
    await callback().finally(() => mailbox.open(Number(new URL(environment.SMTP_URL).port)));
  }

  test('a request for a sign-in code gets a 503', async () => {
    await runWithSmtpDown(async () => {
      const error = await cluster.anonymous.refused('POST', '/auth/codes', {
        email: 'rui@example.pt',
      });
      expect(error).toMatchObject({ status: 503, code: 'mail_unavailable' });
    });
  });

  test('a receipt is queued, and sent afterwards', async () => {
    const { organizer, callUp } = await cluster.filledCallUp();
    await runWithSmtpDown(async () => {
      expect((await cluster.pay(organizer, callUp)).state).toBe('succeeded');
      await expect
        .poll(() => cluster.sql('select from graphile_worker.jobs where last_error is not null'))
        .not.toEqual([]);
    });

    const listReceipts = async () =>
      (await cluster.mailTo(organizer.email)).filter(({ subject }) => /receipt/i.test(subject));
    await expect.poll(listReceipts).toHaveLength(1);
  });
});

test('a payment, a refund and a payout complete after a provider outage', async () => {
  const [payee] = (await cluster.completedCallUp({ spots: 1 })).athletes;
  await cluster.setUpPayouts(payee);
  const [unpaid, paid] = await Promise.all([cluster.filledCallUp(), cluster.paidCallUp()]);
  await cluster.console.post('/bank/faults', { service: 'down' });
  const payment = await unpaid.organizer.post('/payments', buildMbWayPayment(unpaid.callUp));
  expect(payment.state).toBe('pending');
  await paid.organizer.post(`/call-ups/${paid.callUp.id}/cancel`);
  await payee.post('/wallet/withdrawals', { amountCents: 1500 });
  await cluster.advance(2);
  expect(await transactionsOf(paid.organizer)).toEqual(['refund pending 3300']);

  await cluster.console.post('/bank/faults', { service: 'up', ...AUTO_APPROVE });
  await settlePendingOrders(cluster);
  expect(await noticesOf(unpaid.organizer)).toContain('payment_succeeded');
  expect(await transactionsOf(paid.organizer)).toEqual(['refund done 3300']);
  expect(await noticesOf(payee)).toContain('payout_sent');
});

test('a server that was down across several deadlines processes all of them', async () => {
  const [paid, unpaid, approvedLate] = await Promise.all([
    cluster.paidCallUp({ spots: 1 }),
    cluster.filledCallUp({ spots: 1 }),
    cluster.filledCallUp({ spots: 1 }),
  ]);
  const latePayment = await approvedLate.organizer.post(
    '/payments',
    buildMbWayPayment(approvedLate.callUp),
  );
  await server.kill();
  await cluster.bankDecides('payments', latePayment.id);
  await cluster.advance(7 * 24 * 60);
  await server.start();

  await expect.poll(() => noticesOf(paid.athletes[0])).toContain('pay_released');
  expect(await balancesOf(paid.athletes[0])).toEqual({ availableCents: 1500, pendingCents: 0 });
  await expect.poll(() => noticesOf(unpaid.organizer)).toContain('call_up_lapsed');
  await settlePendingOrders(cluster);
  expect((await approvedLate.organizer.get(`/payments/${latePayment.id}`)).state).toBe('refunded');
});
