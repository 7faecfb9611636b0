import { PaymentProvider } from '@reforco/server/money/provider/payment-provider';
import { ProviderError } from '@reforco/server/money/provider/provider-error';
import { UsersService } from '@reforco/server/people/users/users.service';
import { afterEach, expect, test, vi } from 'vitest';
import { balancesOf, noticesOf, startAuditedWorld, transactionsOf } from '../support/books';

const world = await startAuditedWorld();
const provider = world.stack.server.get(PaymentProvider);

afterEach(() => vi.restoreAllMocks());

test.each([
  { callbacks: 'repeat' },
  { callbacks: 'reorder' },
  { callbacks: 'drop' },
  { callbacks: 'early', payments: 'succeed', refunds: 'succeed', payouts: 'succeed' },
  { callbacks: 'drop', service: 'timeout' },
])(
  'with %j and no idempotency keys, a payment, a refund and a payout each happen once',
  async (faults) => {
    const earner = await world.athleteWith(1500);
    const game = await world.filledCallUp({ spots: 1 });
    await world.bankFaults({ idempotencyKeys: 'ignored', refunds: 'wait', ...faults });

    const payout = await earner.post('/wallet/withdrawals', { amountCents: 1500 });
    const payment = await world.startPayment(game);
    await world.advance(1);
    await world.bankDecides('payments', payment.id);
    await world.bankDecides('payouts', payout.id);
    await world.advance(1);
    await game.organizer.post(`/call-ups/${game.callUp.id}/cancel`);
    await world.advance(1);
    await world.bankDecides(
      'refunds',
      (await world.settled(game.organizer, payment)).refunds[0].id,
    );
    await world.advance(1);

    expect(await world.atBank('payments', payment)).toMatchObject([
      { amountCents: 1650, refundedCents: 1650 },
    ]);
    expect(await world.atBank('payouts', payout)).toMatchObject([{ state: 'succeeded' }]);
    expect(await transactionsOf(game.organizer)).toEqual(['refund done 1650']);
    expect((await transactionsOf(earner))[0]).toBe('withdrawal done 1500');
    expect(
      (await noticesOf(game.organizer)).filter((kind) => /^(payment|refund)/.test(kind)),
    ).toEqual(['refund_sent', 'payment_succeeded']);
  },
);

test('orders wait out an outage, but nobody is then asked to pay for a cancelled call-up', async () => {
  const earner = await world.athleteWith(1500);
  const [paid, wanted, unwanted] = await Promise.all([
    world.paidCallUp({ spots: 1 }),
    world.filledCallUp({ spots: 1 }),
    world.filledCallUp({ spots: 1 }),
  ]);
  await world.bankFaults({ service: 'down' });
  const payout = await earner.post('/wallet/withdrawals', { amountCents: 1500 });
  const delayed = await wanted.organizer.post('/payments', {
    callUpId: wanted.callUp.id,
    method: 'card',
  });
  const abandoned = await world.startPayment(unwanted);
  for (const { organizer, callUp } of [paid, unwanted])
    await organizer.post(`/call-ups/${callUp.id}/cancel`);
  await world.advance(10);
  expect(await world.settled(wanted.organizer, delayed)).toMatchObject({
    state: 'pending',
    actionUrl: null,
  });
  expect(await transactionsOf(paid.organizer)).toEqual(['refund pending 1650']);

  await world.bankFaults({ service: 'up' });
  await world.advance(5);

  expect((await world.settled(wanted.organizer, delayed)).actionUrl).toContain('/card/');
  expect(await transactionsOf(paid.organizer)).toEqual(['refund done 1650']);
  expect(await world.atBank('payouts', payout)).toHaveLength(1);
  expect(await world.settled(unwanted.organizer, abandoned)).toMatchObject({
    state: 'failed',
    reason: 'expired',
  });
  expect(await world.atBank('payments', abandoned)).toEqual([]);
});

test('an order that the provider rejects fails at once and loses nothing', async () => {
  const earner = await world.athleteWith(1500);
  const game = await world.filledCallUp({ spots: 1 });
  await world.bankFaults({ payments: 'reject', payouts: 'reject' });

  await earner.post('/wallet/withdrawals', { amountCents: 1500 });
  await world.advance(0);

  expect((await balancesOf(earner)).availableCents).toBe(1500);
  expect(await world.startPayment(game)).toMatchObject({
    state: 'failed',
    reason: 'provider_error',
  });
});

test('a payout that is rejected as a duplicate is not credited back', async () => {
  const earner = await world.athleteWith(1500);
  const { createPayout } = provider;
  vi.spyOn(provider, 'createPayout').mockImplementation(async (order) => {
    await createPayout(order);
    throw new ProviderError('rejected', 'Duplicate reference');
  });

  const payout = await earner.post('/wallet/withdrawals', { amountCents: 1500 });
  await world.advance(0);
  await world.bankDecides('payouts', payout.id);

  expect((await transactionsOf(earner))[0]).toBe('withdrawal done 1500');
});

test('an order that was lost on its way is sent again, once it has had time to show up', async () => {
  const game = await world.filledCallUp({ spots: 1 });
  vi.spyOn(provider, 'createPayment').mockRejectedValueOnce(new Error('Connection reset'));

  const payment = await world.runAt(await world.now(), async () => {
    await world.startPayment(game);
    return world.startPayment(game);
  });
  expect(await world.atBank('payments', payment)).toEqual([]);

  await world.advance(1);
  expect(await world.atBank('payments', payment)).toHaveLength(1);
});

test('a charge that turns up after its payment had failed is refunded, sparing the next try', async () => {
  const game = await world.filledCallUp({ spots: 1 });
  await world.bankFaults({ payments: 'reject' });
  const failed = await world.startPayment(game);
  await world.bankFaults({ payments: 'wait' });
  const retried = await world.startPayment(game);

  await provider.createPayment({ ...failed, language: 'en' });
  await world.bankDecides('payments', failed.id);

  expect(await world.settled(game.organizer, failed)).toMatchObject({
    state: 'refunded',
    refundedCents: 1650,
  });
  expect(
    (await game.organizer.refused('POST', `/applications/${game.applications[0].id}/reject`)).code,
  ).toBe('roster_frozen');
  await world.bankDecides('payments', retried.id);
  expect(await transactionsOf(game.athletes[0])).toEqual(['hold pending 1500']);
});

test('a declined payment that later succeeds without a callback is refunded', async () => {
  const { organizer, callUp } = await world.filledCallUp({ spots: 1 });
  const declined = await world.pay(organizer, callUp, 'failed');
  await world.advance(0);

  const { records } = world.stack.bank;
  await records.save({ ...(await records.byId('payment', declined.id)), state: 'succeeded' });
  await world.advance(1);

  expect(await world.atBank('payments', declined)).toMatchObject([{ refundedCents: 1650 }]);
});

test('a transfer that is returned a week later is noticed with no callback', async () => {
  const earner = await world.athleteWith(1500);
  const payout = await earner.post('/wallet/withdrawals', { amountCents: 1500 });
  await world.bankDecides('payouts', payout.id);
  await world.advance(7 * 24 * 60);

  await world.bankFaults({ callbacks: 'drop' });
  await world.bankDecides('payouts', payout.id, 'failed');
  await world.advance(24 * 60);

  expect((await balancesOf(earner)).availableCents).toBe(1500);
});

test('inquiries that find a payout and its account unchanged do not lock the user', async () => {
  const athlete = await world.athleteWith(1500);
  await world.bankFaults({ payouts: 'succeed', callbacks: 'drop' });
  const payout = await athlete.post('/wallet/withdrawals', { amountCents: 1500 });
  await world.advance(0);
  const getPayoutSpy = vi.spyOn(provider, 'getPayout');
  const lockSpy = vi.spyOn(world.stack.server.get(UsersService), 'lock');

  await world.advance(60);

  expect(getPayoutSpy).toHaveBeenCalledWith(expect.objectContaining({ id: payout.id }));
  expect(lockSpy.mock.calls.flatMap(([, userIds]) => userIds)).not.toContain(athlete.id);
});

test('a provider that hangs holds no lock: the call-up can still be cancelled', async () => {
  const game = await world.filledCallUp({ spots: 1 });
  const { createPayment } = provider;
  vi.spyOn(provider, 'createPayment').mockImplementation(async (order) => {
    await game.organizer.post(`/call-ups/${game.callUp.id}/cancel`);
    return createPayment(order);
  });
  await world.bankFaults({ payments: 'succeed' });

  const payment = await world.startPayment(game);

  expect((await world.settled(game.organizer, payment)).state).toBe('refunded');
});

test('a callback with no signature is refused', async () => {
  const claim = { kind: 'payment', id: crypto.randomUUID(), state: 'succeeded' };

  expect((await world.anonymous.refused('POST', '/provider/callbacks', claim)).status).toBe(403);
});
