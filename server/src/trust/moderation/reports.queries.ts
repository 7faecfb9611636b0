import type { Language, Page, PageQuery } from '@reforco/contract';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { messages } from '../../matching/chat/chat.tables';
import { personColumns, shownName } from '../../people/users/person';
import { users } from '../../people/users/users.tables';
import type { Reader } from '../../platform/database/database';
import { timeOrder, toPage } from '../../platform/database/paging';
import { found } from '../../platform/http/refusal';
import { reviews } from '../reviews/reviews.tables';
import { reports } from './moderation.tables';

const reporters = alias(users, 'reporters');
const oldestFirst = timeOrder(reports.createdAt, reports.id, 'asc');

function selectReports(reader: Reader, language: Language) {
  return reader
    .select({
      ...getTableColumns(reports),
      reporterName: shownName(language, reporters),
      reported: personColumns(language),
      reportedIsActive: sql<boolean>`${users.deletedAt} is null and ${users.suspendedAt} is null`,
      reviewedId: reviews.targetId,
      content: sql<string | null>`case ${reports.subject}
        when 'call_up' then concat_ws(' · ', ${callUps.venueName}, nullif(${callUps.notes}, ''))
        when 'message' then ${messages.text}
        when 'review' then concat_ws(' ', repeat('★', ${reviews.stars}), ${reviews.comment})
      end`,
      callUp: { sport: callUps.sport, position: callUps.position },
      stillShows: sql<boolean>`case ${reports.subject}
        when 'user' then ${users.photoUrl} is not null
        when 'call_up' then ${callUps.hiddenAt} is null
        when 'message' then ${messages.hiddenAt} is null and ${messages.text} is not null
        when 'review' then ${reviews.hiddenAt} is null
      end`,
    })
    .from(reports)
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .innerJoin(users, eq(users.id, reports.reportedId))
    .leftJoin(callUps, eq(callUps.id, reports.subjectId))
    .leftJoin(messages, eq(messages.id, reports.subjectId))
    .leftJoin(reviews, eq(reviews.id, reports.subjectId));
}

/** A report, with its subject as that stands now. */
export type ReportFile = Awaited<ReturnType<typeof selectReports>>[number];

export function readReport(reader: Reader, id: string, language: Language): Promise<ReportFile> {
  return selectReports(reader, language).where(eq(reports.id, id)).then(found);
}

export async function readOpenReports(
  reader: Reader,
  { cursor, limit }: PageQuery,
  language: Language,
): Promise<Page<ReportFile>> {
  const rows = await selectReports(reader, language)
    .where(and(isNull(reports.closedAt), oldestFirst.after(cursor)))
    .orderBy(...oldestFirst.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}
