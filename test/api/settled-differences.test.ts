import { afterEach, expect, test } from 'vitest';
import { balancesOf, startAuditedWorld } from '../support/books';
import type { Json } from '../support/client';
import { expectBooksToHold } from '../support/reconcile';

const world = await startAuditedWorld();
const admin = await world.support();

async function applyRemedy({ id }: Json, action: string) {
  await admin.post(`/admin/stuck-money/${id}/settle`, { action });
  await world.advance(0);
}

async function sendWrongAmount(kind: 'payouts' | 'refunds', { id }: Json, amountCents: number) {
  await world.console.post(`/bank/${kind}/${id}`, { outcome: 'succeeded', amountCents });
}

/** A payout of 1,500 cents that the bank sent as `sentCents`, with the difference settled. */
async function createSettledPayout(sentCents: number) {
  const athlete = await world.athleteWith(1500);
  const payout = await athlete.post('/wallet/withdrawals', { amountCents: 1500 });
  await world.advance(0);
  await sendWrongAmount('payouts', payout, sentCents);
  await applyRemedy(payout, 'settle_difference');
  return { athlete, payout };
}

/** A refund of 1,650 cents that the bank sent as `sentCents`, with the difference settled. */
async function createSettledRefund(sentCents: number) {
  const { organizer, callUp, payment } = await world.paidCallUp({ spots: 1 });
  await world.bankFaults({ refunds: 'wait' });
  await organizer.post(`/call-ups/${callUp.id}/cancel`);
  const [refund] = (await world.settled(organizer, payment)).refunds;
  await world.bankFaults({ refunds: 'succeed' });
  await sendWrongAmount('refunds', refund, sentCents);
  await applyRemedy(refund, 'settle_difference');
  return { organizer, payment, refund };
}

afterEach(() => expectBooksToHold(world));

test.each([1400, 1600])(
  'a returned payout credits the %i cents that were sent',
  async (sentCents) => {
    const { athlete, payout } = await createSettledPayout(sentCents);

    await world.bankDecides('payouts', payout.id, 'failed');

    expect(await balancesOf(athlete)).toMatchObject({ availableCents: sentCents });
  },
);

test("a deleted user's returned payout is listed with the amount that was sent", async () => {
  const { athlete, payout } = await createSettledPayout(1400);
  await athlete.delete('/me');

  await world.bankDecides('payouts', payout.id, 'failed');

  expect((await admin.get('/admin/stuck-money')).items).toContainEqual(
    expect.objectContaining({ id: payout.id, kind: 'payout_returned', amountCents: 1400 }),
  );
});

test('retrying a returned refund orders only the amount that was sent', async () => {
  const { organizer, payment, refund } = await createSettledRefund(1600);
  await world.bankDecides('refunds', refund.id, 'failed');

  await applyRemedy(refund, 'retry');

  expect(await world.atBank('payments', payment)).toMatchObject([{ refundedCents: 1600 }]);
  expect(await world.settled(organizer, payment)).toMatchObject({ refundedCents: 1650 });
});

test('paying a returned refund outside books only the amount that was sent', async () => {
  const { refund } = await createSettledRefund(1600);
  await world.bankDecides('refunds', refund.id, 'failed');

  await applyRemedy(refund, 'paid_outside');

  const entries = await world.sql(
    `select amount_cents from ledger_entries where posting_key = $1 and account = 'paid_outside'`,
    [`paid_outside:${refund.id}`],
  );
  expect(entries).toEqual([{ amount_cents: 1600 }]);
});
