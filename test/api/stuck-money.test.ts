import { afterEach, expect, test } from 'vitest';
import { noticesOf, startAuditedWorld, transactionsOf } from '../support/books';
import { Client, type Json } from '../support/client';
import { allocatePort } from '../support/ports';

const metricsPort = await allocatePort();
const world = await startAuditedWorld({ METRICS_PORT: String(metricsPort) });
const support = await world.support();

const stuck = async () => (await support.get('/admin/stuck-money')).items;
const settlePath = ({ id }: Json) => `/admin/stuck-money/${id}/settle`;

async function settle(item: Json, action: string, note?: string) {
  await support.post(settlePath(item), { action, note });
  await world.advance(0);
}

async function cancelledGame() {
  const game = await world.paidCallUp({ spots: 1 });
  await game.organizer.post(`/call-ups/${game.callUp.id}/cancel`);
  const [refund] = (await world.settled(game.organizer, game.payment)).refunds;
  return { ...game, refund };
}

afterEach(async () => expect(await stuck()).toEqual([]));

test('a refund that fails after succeeding stays owed until one retry sends it', async () => {
  const { organizer, payment, refund } = await cancelledGame();
  await world.bankDecides('refunds', refund.id, 'failed');

  expect(await world.settled(organizer, payment)).toMatchObject({
    state: 'succeeded',
    refundedCents: 0,
  });
  expect(await transactionsOf(organizer)).toEqual(['refund failed 1650']);
  expect(await noticesOf(organizer)).toContain('refund_delayed');
  expect(await stuck()).toMatchObject([
    { id: refund.id, kind: 'refund_failed', displayName: 'Rui Lopes', paymentId: payment.id },
  ]);
  const metrics = await new Client(`http://127.0.0.1:${metricsPort}`).get('/metrics');
  expect(metrics).toMatch(/^reforco_stuck_money_items 1$/m);
  expect(metrics).toMatch(/^reforco_stuck_money_cents 1650$/m);
  expect((await organizer.refused('POST', settlePath(refund), { action: 'retry' })).status).toBe(
    403,
  );

  const retries = await Promise.all(
    [1, 2].map(() => support.request('POST', settlePath(refund), { action: 'retry' })),
  );
  await world.bankDecides('refunds', refund.id, 'failed');

  expect(retries.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect((await world.settled(organizer, payment)).state).toBe('refunded');
  expect(await transactionsOf(organizer)).toEqual(['refund done 1650']);
  expect(await world.atBank('payments', payment)).toMatchObject([{ refundedCents: 1650 }]);
});

test('a refund that keeps failing can be paid by other means, with who and why on record', async () => {
  await world.bankFaults({ refunds: 'fail' });
  const { organizer, refund } = await cancelledGame();
  await settle(refund, 'retry');

  await settle(refund, 'paid_outside', 'Card closed; sent by transfer');
  await world.bankDecides('refunds', refund.id, 'failed');

  expect(await transactionsOf(organizer)).toEqual(['refund done 1650']);
  expect(
    await world.sql(
      'select remedy, admin_id, note from applied_remedies where item_id = $1 order by created_at',
      [refund.id],
    ),
  ).toEqual([
    { remedy: 'retry', admin_id: support.id, note: null },
    { remedy: 'paid_outside', admin_id: support.id, note: 'Card closed; sent by transfer' },
  ]);
});

test('account deletion keeps only the notes on money that was settled outside', async () => {
  await world.bankFaults({ refunds: 'fail' });
  const { organizer, refund } = await cancelledGame();
  await settle(refund, 'retry', 'Rui phoned twice');
  await settle(refund, 'paid_outside', 'Bank transfer 4711');

  await organizer.delete('/me');

  expect(
    await world.sql('select note from applied_remedies where item_id = $1 order by created_at', [
      refund.id,
    ]),
  ).toEqual([{ note: null }, { note: 'Bank transfer 4711' }]);
});

test('a charge for the wrong amount books nothing, and support returns what was taken', async () => {
  const game = await world.filledCallUp({ spots: 1 });
  const payment = await world.startPayment(game);
  await world.console.post(`/bank/payments/${payment.id}`, {
    outcome: 'succeeded',
    amountCents: 1700,
  });

  expect(await world.settled(game.organizer, payment)).toMatchObject({
    state: 'failed',
    reason: 'wrong_amount',
  });
  expect(await transactionsOf(game.athletes[0])).toEqual([]);
  expect(await stuck()).toMatchObject([
    { kind: 'wrong_amount', amountCents: 1700, differenceCents: 50, actions: ['refund'] },
  ]);
  expect((await support.refused('POST', settlePath(payment), { action: 'retry' })).code).toBe(
    'remedy_not_open',
  );

  await settle(payment, 'refund');

  expect(await world.settled(game.organizer, payment)).toMatchObject({
    state: 'refunded',
    refundedCents: 1700,
  });
  expect((await world.pay(game.organizer, game.callUp)).state).toBe('succeeded');
});

test('a payout for the wrong amount waits until support settles the difference', async () => {
  const athlete = await world.athleteWith(1500);
  const payout = await athlete.post('/wallet/withdrawals', { amountCents: 1500 });
  await world.advance(0);
  await world.console.post(`/bank/payouts/${payout.id}`, {
    outcome: 'succeeded',
    amountCents: 1400,
  });
  expect(await stuck()).toMatchObject([
    { kind: 'wrong_amount', differenceCents: -100, actions: ['settle_difference'] },
  ]);

  await settle(payout, 'settle_difference');

  expect((await transactionsOf(athlete))[0]).toBe('withdrawal done 1500');
  expect(
    await world.sql(
      'select account, amount_cents from ledger_entries where posting_key = $1 and amount_cents > 0 order by line',
      [`difference_settled:${payout.id}`],
    ),
  ).toEqual([
    { account: 'provider', amount_cents: 1400 },
    { account: 'paid_outside', amount_cents: 100 },
  ]);
});

test('settling a difference is refused once the whole refund has failed', async () => {
  await world.bankFaults({ refunds: 'wait' });
  const { refund } = await cancelledGame();
  await world.console.post(`/bank/refunds/${refund.id}`, {
    outcome: 'succeeded',
    amountCents: 1600,
  });
  const [staleAction] = (await stuck())[0].actions;
  await world.bankDecides('refunds', refund.id, 'failed');

  const refusal = await support.refused('POST', settlePath(refund), { action: staleAction });

  expect(refusal.code).toBe('remedy_not_open');
  await settle(refund, 'paid_outside');
});

test('a payout that is returned after its account was deleted stays owed', async () => {
  const athlete = await world.athleteWith(1500);
  await world.bankFaults({ payouts: 'succeed' });
  const payout = await athlete.post('/wallet/withdrawals', { amountCents: 1200 });
  await world.advance(0);
  await athlete.delete('/me?giveUpCents=300');

  await world.bankDecides('payouts', payout.id, 'failed');

  expect(await stuck()).toMatchObject([
    { kind: 'payout_returned', amountCents: 1200, displayName: 'Former user' },
  ]);
  await settle(payout, 'retry');
});

test('what stays pending for too long is listed oldest first, and can be asked about again', async () => {
  const athlete = await world.athleteWith(1500);
  await world.bankFaults({ refunds: 'wait' });
  const payout = await athlete.post('/wallet/withdrawals', { amountCents: 1500 });
  const { refund } = await cancelledGame();
  const payment = await world.startPayment(await world.filledCallUp({ spots: 1 }));
  expect(await stuck()).toEqual([]);
  await world.advance(3 * 24 * 60);

  const first = await support.get('/admin/stuck-money?limit=2');
  const second = await support.get(`/admin/stuck-money?cursor=${first.nextCursor}`);
  expect(first.items).toMatchObject([{ kind: 'payout_pending' }, { kind: 'refund_pending' }]);
  expect(second).toMatchObject({ items: [{ kind: 'payment_pending' }], nextCursor: null });

  await world.bankFaults({ service: 'down', callbacks: 'drop' });
  await world.bankDecides('payouts', payout.id);
  expect((await support.refused('POST', settlePath(payout), { action: 'ask_again' })).status).toBe(
    503,
  );
  await world.bankDecides('refunds', refund.id);
  await world.bankDecides('payments', payment.id, 'failed');
  await world.bankFaults({ service: 'up' });
  for (const item of [payout, refund, payment]) await settle(item, 'ask_again');
});

test('an admin cannot settle their own stuck money', async () => {
  const { organizer, refund } = await cancelledGame();
  await world.bankDecides('refunds', refund.id, 'failed');
  await world.advance(0);
  await world.sql('update users set admin = true where id = $1', [organizer.id]);

  const error = await organizer.refused('POST', settlePath(refund), { action: 'paid_outside' });
  expect(error).toMatchObject({ status: 403, code: 'own_case' });
  await settle(refund, 'retry');
});

test('an admin is offered no remedy that moves their own money', async () => {
  const { organizer, refund } = await cancelledGame();
  await world.bankDecides('refunds', refund.id, 'failed');
  await world.advance(0);
  await world.sql('update users set admin = true where id = $1', [organizer.id]);

  const { items } = await organizer.get('/admin/stuck-money');
  expect(items).toMatchObject([{ id: refund.id, actions: [] }]);
  await settle(refund, 'retry');
});
