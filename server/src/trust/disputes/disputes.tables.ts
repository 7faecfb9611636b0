import type { DisputeState, Verdict } from '@reforco/contract';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bookings } from '../../money/bookings/bookings.tables';
import { users } from '../../people/users/users.tables';
import { instant, primaryId } from '../../platform/database/columns';

export const disputes = pgTable(
  'disputes',
  {
    id: primaryId(),
    bookingId: uuid()
      .notNull()
      .unique('disputes_by_booking')
      .references(() => bookings.id),
    openedBy: uuid()
      .notNull()
      .references(() => users.id),
    reason: text().notNull(),
    answer: text(),
    answeredAt: instant(),
    state: text().$type<DisputeState>().notNull().default('open'),
    verdict: text().$type<Verdict>(),
    decidedBy: uuid().references(() => users.id),
    decidedAt: instant(),
    /** Support's own reasons, which neither side sees. */
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('disputes_open')
      .on(table.createdAt, table.id)
      .where(sql`${table.state} = 'open'`),
    index('disputes_by_opener').on(table.openedBy),
  ],
);

export type DisputeRow = typeof disputes.$inferSelect;
