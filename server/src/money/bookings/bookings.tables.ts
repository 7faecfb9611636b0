import type { BookingState } from '@reforco/contract';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { users } from '../../people/users/users.tables';
import { instant, primaryId } from '../../platform/database/columns';
import { payments } from '../payments/payments.tables';

export const bookings = pgTable(
  'bookings',
  {
    id: primaryId(),
    state: text().$type<BookingState>().notNull().default('held'),
    callUpId: uuid()
      .notNull()
      .references(() => callUps.id),
    athleteId: uuid()
      .notNull()
      .references(() => users.id),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    payCents: integer().notNull(),
    /** This booking's slice of the service fee. */
    feeCents: integer().notNull(),
    confirmBy: instant().notNull(),
    /** A flag, not a `sent_reminders` row, so that a partial index omits reminded bookings. */
    confirmReminderSent: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    settledAt: instant(),
  },
  (table) => [
    uniqueIndex('bookings_one_per_athlete').on(table.callUpId, table.athleteId),
    index('bookings_by_athlete').on(table.athleteId, table.state),
    index('bookings_awaiting_release')
      .on(table.confirmBy)
      .where(sql`${table.state} = 'held'`),
    index('bookings_awaiting_reminder')
      .on(table.confirmBy)
      .where(sql`${table.state} = 'held' and not ${table.confirmReminderSent}`),
  ],
);

export type BookingRow = typeof bookings.$inferSelect;
