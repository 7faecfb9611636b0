import { and, eq, inArray, notInArray, type SQL, sum } from 'drizzle-orm';
import { applications } from '../../matching/applications/applications.tables';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import type { Reader } from '../../platform/database/database';
import type { Answer } from '../../platform/http/serve';
import { unsettledStates } from '../bookings/bookings.rules';
import { bookings } from '../bookings/bookings.tables';
import { payments } from '../payments/payments.tables';
import { transfers } from '../transfers/transfers.tables';

type Blocker = Answer<'deletionOutlook'>['blockers'][number];

async function unsettledBookings(
  reader: Reader,
  heldKind: Blocker['kind'],
  whose: SQL | undefined,
): Promise<Blocker[]> {
  const rows = await reader
    .select({
      callUp: callUps,
      state: bookings.state,
      confirmBy: bookings.confirmBy,
      amountCents: sum(bookings.payCents).mapWith(Number),
    })
    .from(bookings)
    .innerJoin(callUps, eq(callUps.id, bookings.callUpId))
    .where(and(whose, inArray(bookings.state, unsettledStates)))
    .groupBy(callUps.id, bookings.state, bookings.confirmBy)
    .orderBy(callUps.startsAt, bookings.state);
  return rows.map(({ state, confirmBy, ...held }) =>
    state === 'held'
      ? { ...held, kind: heldKind, clearsAt: confirmBy }
      : { ...held, kind: 'dispute_open', clearsAt: null },
  );
}

async function pendingPayments(reader: Reader, userId: string): Promise<Blocker[]> {
  const itsPendingPayment = and(eq(payments.callUpId, callUps.id), eq(payments.state, 'pending'));
  const paying = await reader
    .select({ callUp: callUps, amountCents: payments.amountCents })
    .from(callUps)
    .innerJoin(payments, itsPendingPayment)
    .where(eq(payments.organizerId, userId));
  const paidFor = await reader
    .select({ callUp: callUps, amountCents: payments.payCents })
    .from(applications)
    .innerJoin(callUps, eq(callUps.id, applications.callUpId))
    .innerJoin(payments, itsPendingPayment)
    .where(and(eq(applications.athleteId, userId), eq(applications.state, 'accepted')));
  return [...paying, ...paidFor].map((row) => ({
    ...row,
    kind: 'payment_pending',
    clearsAt: null,
  }));
}

async function pendingPayouts(reader: Reader, userId: string): Promise<Blocker[]> {
  const rows = await reader
    .select({ amountCents: transfers.amountCents })
    .from(transfers)
    .where(
      and(
        eq(transfers.userId, userId),
        eq(transfers.kind, 'payout'),
        eq(transfers.state, 'pending'),
      ),
    );
  return rows.map((row) => ({ ...row, kind: 'payout_pending', callUp: null, clearsAt: null }));
}

/** A user's money that is held, or may yet become a hold or a balance, in either role. */
export async function moneyUnderWay(reader: Reader, userId: string): Promise<Blocker[]> {
  const organized = and(
    eq(callUps.organizerId, userId),
    notInArray(callUps.state, ['completed', 'cancelled']),
  );
  return [
    ...(await unsettledBookings(reader, 'pay_held', eq(bookings.athleteId, userId))),
    ...(await unsettledBookings(reader, 'match_unconfirmed', organized)),
    ...(await pendingPayments(reader, userId)),
    ...(await pendingPayouts(reader, userId)),
  ];
}
