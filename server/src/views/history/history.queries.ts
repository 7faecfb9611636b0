import {
  type Language,
  type Page,
  type PageQuery,
  type Role,
  shifted,
  windowsMs,
} from '@reforco/contract';
import { and, eq, inArray, isNotNull, lte, ne, or, type SQL, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { applications } from '../../matching/applications/applications.tables';
import { type CallUpRow, callUps } from '../../matching/call-ups/call-ups.tables';
import { bookings } from '../../money/bookings/bookings.tables';
import { payments } from '../../money/payments/payments.tables';
import { transfers } from '../../money/transfers/transfers.tables';
import { notBlocked } from '../../people/users/not-blocked';
import { personColumns } from '../../people/users/person';
import { users } from '../../people/users/users.tables';
import type { Database } from '../../platform/database/database';
import { timeOrder, toPage } from '../../platform/database/paging';
import { reviews } from '../../trust/reviews/reviews.tables';

export type HistoryQuery = PageQuery & { role?: Role };

const organizedOrder = timeOrder(callUps.startsAt, callUps.id, 'desc');
const playedOrder = timeOrder(applications.startsAt, applications.callUpId, 'desc');

/** Started, called off or lapsed, whether or not the sweeper has got to it. */
function isPast(now: Date): SQL | undefined {
  return or(
    lte(callUps.startsAt, now),
    inArray(callUps.state, ['completed', 'cancelled']),
    and(ne(callUps.state, 'paid'), lte(callUps.startsAt, shifted(now, windowsMs.payBeforeStart))),
  );
}

/** An application that never won a spot, or lost it to a rejection, is no part of a history. */
function wasAGame(now: Date): SQL | undefined {
  const { acceptanceOrder, droppedOutAt, state } = applications;
  return or(
    and(isNotNull(droppedOutAt), ne(state, 'applied')),
    and(isNotNull(acceptanceOrder), inArray(state, ['accepted', 'expired']), isPast(now)),
  );
}

/** Each role reads one page from its own index, so a long history costs no more than a short one. */
export async function readPastCallUps(
  db: Database,
  viewerId: string,
  { role, cursor, limit }: HistoryQuery,
  now: Date,
): Promise<Page<CallUpRow>> {
  const wants = (wanted: Role): SQL => sql`${!role || role === wanted}`;
  const organized = db
    .select({ id: callUps.id })
    .from(callUps)
    .where(
      and(
        wants('organizer'),
        eq(callUps.organizerId, viewerId),
        isPast(now),
        organizedOrder.after(cursor),
      ),
    )
    .orderBy(...organizedOrder.orderBy)
    .limit(limit + 1);
  const played = db
    .select({ id: callUps.id })
    .from(applications)
    .innerJoin(callUps, eq(callUps.id, applications.callUpId))
    .where(
      and(
        wants('athlete'),
        eq(applications.athleteId, viewerId),
        wasAGame(now),
        playedOrder.after(cursor),
      ),
    )
    .orderBy(...playedOrder.orderBy)
    .limit(limit + 1);
  const rows = await db
    .select()
    .from(callUps)
    .where(inArray(callUps.id, unionAll(organized, played)))
    .orderBy(...organizedOrder.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, ({ startsAt, id }) => [startsAt, id]);
}

/** A row for each athlete whom the viewer booked, and one for each game that they joined. */
export function readDealings(
  db: Database,
  callUpIds: string[],
  viewerId: string,
  language: Language,
) {
  const isOwnGame = eq(applications.athleteId, viewerId);
  const isOwnBooking = and(eq(callUps.organizerId, viewerId), isNotNull(bookings.id));
  const counterpartId = sql`case when ${isOwnGame} then ${callUps.organizerId} else ${applications.athleteId} end`;
  return db
    .select({
      callUpId: applications.callUpId,
      droppedOutAt: applications.droppedOutAt,
      booking: { state: bookings.state, payCents: bookings.payCents },
      counterpart: personColumns(language),
      reviewId: reviews.id,
      reachable: sql<boolean>`${users.deletedAt} is null and ${users.suspendedAt} is null
        and ${notBlocked(viewerId, users.id)}`,
    })
    .from(applications)
    .innerJoin(callUps, eq(callUps.id, applications.callUpId))
    .innerJoin(users, eq(users.id, counterpartId))
    .leftJoin(
      bookings,
      and(eq(bookings.callUpId, callUps.id), eq(bookings.athleteId, applications.athleteId)),
    )
    .leftJoin(
      reviews,
      and(
        eq(reviews.authorId, viewerId),
        eq(reviews.callUpId, callUps.id),
        eq(reviews.targetId, users.id),
      ),
    )
    .where(and(inArray(applications.callUpId, callUpIds), or(isOwnGame, isOwnBooking)))
    .orderBy(applications.acceptanceOrder);
}

export type Dealing = Awaited<ReturnType<typeof readDealings>>[number];

/** What each call-up cost its organizer. A refund counts from the moment that it is owed. */
export async function readCosts(db: Database, callUpIds: string[]): Promise<Map<string, number>> {
  const refunded = db
    .select({ cents: sql`coalesce(sum(${transfers.amountCents}), 0)` })
    .from(transfers)
    .where(eq(transfers.paymentId, payments.id));
  const rows = await db
    .select({
      callUpId: payments.callUpId,
      cents: sql<number>`sum(${payments.chargedCents} - ${refunded})::integer`,
    })
    .from(payments)
    .where(inArray(payments.callUpId, callUpIds))
    .groupBy(payments.callUpId);
  return new Map(rows.map(({ callUpId, cents }) => [callUpId, cents]));
}
