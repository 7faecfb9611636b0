import { Injectable } from '@nestjs/common';
import type { CallUpState, PageQuery } from '@reforco/contract';
import { and, desc, eq, getTableColumns, gt, lte, not, type SQL, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { applications } from '../../matching/applications/applications.tables';
import { asOf } from '../../matching/call-ups/call-ups.rules';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { unreadMessages } from '../../matching/chat/unread-messages';
import { bookings } from '../../money/bookings/bookings.tables';
import { Clock } from '../../platform/clock';
import { Database } from '../../platform/database/database';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Answer } from '../../platform/http/serve';
import {
  compareStandings,
  FINISHED_GROUP,
  nextStepOf,
  type Standing,
  standingOf,
  standingSchema,
  type Tallied,
} from './urgency';

const unfinished = sql`(${callUps.state} not in ('completed', 'cancelled'))`;

function earlierThan([group, startsAt, id]: Standing): SQL | undefined {
  if (group !== FINISHED_GROUP) return undefined;
  return sql`(${callUps.startsAt}, ${callUps.id}) < (${startsAt}::timestamptz, ${id}::uuid)`;
}

/** An organizer's call-ups: those that wait for them, then the rest by state, then the finished. */
@Injectable()
export class OrganizedService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async list(
    organizerId: string,
    { cursor, limit, state }: PageQuery & { state?: CallUpState },
  ): Promise<Answer<'organizedCallUps'>> {
    const now = this.clock.now();
    const last = cursor ? readCursor(cursor, standingSchema) : undefined;
    const wantedOfThePast = and(state && eq(callUps.state, state), last && earlierThan(last));
    const candidates = await this.candidates(organizerId, now, wantedOfThePast, limit + 1);
    const rows = candidates
      .map((row) => asOf(row, now))
      .map((row) => ({ ...row, nextStep: nextStepOf(row, now) }))
      .map((row) => ({ ...row, standing: standingOf(row) }))
      .filter((row) => !state || row.state === state)
      .filter(({ standing }) => !last || compareStandings(standing, last) > 0)
      .sort((one, other) => compareStandings(one.standing, other.standing));
    return toPage(rows, limit, ({ standing }) => standing);
  }

  /** All that may still need the organizer, which thirty days bound, and one page of the past. */
  private candidates(
    organizerId: string,
    now: Date,
    wantedOfThePast: SQL | undefined,
    limit: number,
  ): Promise<Tallied[]> {
    const { db } = this;
    const idsOf = (...conditions: (SQL | undefined)[]) =>
      db
        .select({ id: callUps.id })
        .from(callUps)
        .where(and(eq(callUps.organizerId, organizerId), ...conditions));
    const chosen = unionAll(
      idsOf(unfinished),
      idsOf(not(unfinished), gt(callUps.startsAt, now)),
      idsOf(not(unfinished), lte(callUps.startsAt, now), wantedOfThePast)
        .orderBy(desc(callUps.startsAt), desc(callUps.id))
        .limit(limit),
    ).as('chosen');
    const waiting = and(eq(applications.callUpId, callUps.id), eq(applications.state, 'applied'));
    const held = and(eq(bookings.callUpId, callUps.id), eq(bookings.state, 'held'));
    return db
      .select({
        ...getTableColumns(callUps),
        waitingApplicants: db.$count(applications, waiting),
        unconfirmedAthletes: db.$count(bookings, and(held, gt(bookings.confirmBy, now))),
        unreadMessages: unreadMessages(callUps.id, organizerId),
      })
      .from(chosen)
      .innerJoin(callUps, eq(callUps.id, chosen.id));
  }
}
