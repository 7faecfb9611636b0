import { expect } from 'vitest';
import { expectBooksToHold } from '../support/reconcile';
import type { Season } from './season';

type Amounts = [subject: string, cents: number][];

/** Names every subject whose two totals differ. */
function expectSameCents(what: string, found: Amounts, expected: Amounts) {
  const excess = new Map<string, number>();
  for (const [subject, cents] of found) excess.set(subject, (excess.get(subject) ?? 0) + cents);
  for (const [subject, cents] of expected) excess.set(subject, (excess.get(subject) ?? 0) - cents);
  expect(
    [...excess].filter(([, cents]) => cents !== 0),
    what,
  ).toEqual([]);
}

/** With nothing left under way, each cent charged is with an athlete, back with its organizer, or our fee. */
export async function expectEveryCentWithItsOwner(season: Season) {
  const { entitlements, sql } = season;
  const { payments, payouts } = await expectBooksToHold(season.world);
  const booked =
    await sql(`select payment_id, athlete_id, athlete_ids, call_ups.id as call_up_id, call_ups.pay_cents
    from bookings join payments on payments.id = payment_id join call_ups on call_ups.id = bookings.call_up_id`);
  const shares = booked.map((booking) => ({ ...booking, ...entitlements.of(booking) }));
  expectSameCents(
    'what each payment cost its organizer',
    payments.map(({ id, amountCents, refundedCents }) => [
      id,
      amountCents - refundedCents - entitlements.centsElsewhere(id),
    ]),
    shares.map(({ payment_id, pay, fee }) => [payment_id, pay + fee]),
  );

  const payees = new Map(
    (await sql('select order_id, user_id from transfers')).map((row) => [
      row.order_id,
      row.user_id,
    ]),
  );
  const wallets = await sql('select * from wallets');
  expectSameCents(
    'what each athlete received',
    [
      ...wallets.map(({ user_id, available_cents }) => [
        user_id,
        available_cents + entitlements.centsElsewhere(user_id),
      ]),
      ...payouts.map(({ id, amountCents }) => [payees.get(id), amountCents]),
    ] as Amounts,
    shares.map(({ athlete_id, pay }) => [athlete_id, pay]),
  );

  const kept = await sql(`select account, sum(amount_cents)::float as cents from ledger_entries
    where account not in ('provider', 'available', 'given_up', 'paid_outside') group by account`);
  expectSameCents(
    'what we still hold',
    kept.map(({ account, cents }) => [account, cents]),
    shares.map(({ fee }) => ['fees_earned', fee]),
  );
  expect(
    await sql(
      'select id from users join wallets on user_id = id where deleted_at is not null and available_cents > 0',
    ),
    'deleted users with a balance',
  ).toEqual([]);
}
