import type { ReportAction, ReportReason, ReportSubject } from '@reforco/contract';
import { isNull, sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../people/users/users.tables';
import { instant, primaryId } from '../../platform/database/columns';

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporterId: userId(),
    /** The person reported, or the author of what was. */
    reportedId: userId(),
    subject: text().$type<ReportSubject>().notNull(),
    subjectId: uuid().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    details: text(),
    closedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('reports_open').on(table.createdAt, table.id).where(isNull(table.closedAt)),
    uniqueIndex('reports_one_open_each')
      .on(table.subjectId, table.reporterId)
      .where(isNull(table.closedAt)),
    index('reports_by_reporter').on(table.reporterId),
    index('reports_by_reported').on(table.reportedId),
  ],
);

export type ReportRow = typeof reports.$inferSelect;

/** Who in support did what to whom, and why. */
export const moderationLog = pgTable(
  'moderation_log',
  {
    id: primaryId(),
    adminId: userId(),
    action: text().$type<ReportAction | 'reinstate'>().notNull(),
    userId: userId(),
    reportId: uuid().references(() => reports.id),
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('moderation_log_suspensions')
      .on(table.createdAt, table.userId)
      .where(sql`${table.action} = 'suspend'`),
    index('moderation_log_by_user').on(table.userId),
  ],
);
