import { Injectable } from '@nestjs/common';
import {
  type CaseEvent,
  getShareCents,
  type Language,
  type PageQuery,
  verdicts,
} from '@reforco/contract';
import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { applications } from '../../matching/applications/applications.tables';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { bookings } from '../../money/bookings/bookings.tables';
import { personColumns } from '../../people/users/person';
import { users } from '../../people/users/users.tables';
import { Database } from '../../platform/database/database';
import { timeOrder, toPage } from '../../platform/database/paging';
import { found } from '../../platform/http/refusal';
import type { Answer } from '../../platform/http/serve';
import { whyNotJudge } from './disputes.rules';
import { disputes } from './disputes.tables';

type Case = Answer<'disputeCase'>;

const organizers = alias(users, 'organizers');
const athletes = alias(users, 'athletes');
const judges = alias(users, 'judges');
const oldestFirst = timeOrder(disputes.createdAt, disputes.id, 'asc');

function selectCases(db: Database, language: Language) {
  return db
    .select({
      dispute: disputes,
      booking: bookings,
      callUp: callUps,
      organizer: personColumns(language, organizers),
      athlete: personColumns(language, athletes),
      appliedAt: applications.createdAt,
      judgeName: judges.displayName,
    })
    .from(disputes)
    .innerJoin(bookings, eq(bookings.id, disputes.bookingId))
    .innerJoin(callUps, eq(callUps.id, bookings.callUpId))
    .innerJoin(organizers, eq(organizers.id, callUps.organizerId))
    .innerJoin(athletes, eq(athletes.id, bookings.athleteId))
    .innerJoin(
      applications,
      and(eq(applications.callUpId, callUps.id), eq(applications.athleteId, athletes.id)),
    )
    .leftJoin(judges, eq(judges.id, disputes.decidedBy));
}

type CaseRow = Awaited<ReturnType<typeof selectCases>>[number];

function timelineOf({ dispute, booking, callUp, appliedAt }: CaseRow): Case['timeline'] {
  const steps: [CaseEvent, Date | null][] = [
    ['applied', appliedAt],
    ['paid', booking.createdAt],
    ['started', callUp.startsAt],
    ['reported', dispute.createdAt],
    ['answered', dispute.answeredAt],
    ['decided', dispute.decidedAt],
  ];
  return steps.flatMap(([event, at]) => (at ? { event, at } : []));
}

function buildCase(row: CaseRow, adminId: string): Case {
  const { dispute, booking, callUp, organizer, athlete, judgeName } = row;
  const objection = whyNotJudge(dispute, booking, adminId);
  return {
    ...dispute,
    callUp,
    organizer,
    athlete,
    judgeName,
    paymentId: booking.paymentId,
    payCents: booking.payCents,
    refundCents: getShareCents(booking),
    timeline: timelineOf(row),
    note: objection === 'own_case' ? null : dispute.note,
    actions: objection ? [] : [...verdicts],
  };
}

/** Disputes as support reads them. */
@Injectable()
export class CasesService {
  constructor(private readonly db: Database) {}

  async waiting(
    adminId: string,
    { cursor, limit }: PageQuery,
    language: Language,
  ): Promise<Answer<'openDisputes'>> {
    const rows = await selectCases(this.db, language)
      .where(and(eq(disputes.state, 'open'), oldestFirst.after(cursor)))
      .orderBy(...oldestFirst.orderBy)
      .limit(limit + 1);
    const cases = rows.map((row) => buildCase(row, adminId));
    return toPage(cases, limit, ({ createdAt, id }) => [createdAt, id]);
  }

  async read(id: string, adminId: string, language: Language): Promise<Case> {
    const row = await selectCases(this.db, language).where(eq(disputes.id, id)).then(found);
    return buildCase(row, adminId);
  }
}
