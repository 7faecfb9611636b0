import type { ApplicationState } from '@reforco/contract';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../people/users/users.tables';
import { instant, primaryId } from '../../platform/database/columns';
import { callUps } from '../call-ups/call-ups.tables';

/** One row for each athlete and call-up: applying again reuses it. */
export const applications = pgTable(
  'applications',
  {
    id: primaryId(),
    callUpId: uuid()
      .notNull()
      .references(() => callUps.id),
    athleteId: uuid()
      .notNull()
      .references(() => users.id),
    message: text(),
    state: text().$type<ApplicationState>().notNull(),
    /** Counts up within a call-up, so that two acceptances in one instant still have an order. */
    acceptanceOrder: integer(),
    /** Set when the athlete left after being accepted. */
    droppedOutAt: instant(),
    /** The call-up's, which never change. Kept here so that an athlete's coming games are one index range. */
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('applications_one_per_athlete').on(table.callUpId, table.athleteId),
    index('applications_by_athlete').on(table.athleteId, table.startsAt, table.callUpId),
  ],
);

export type ApplicationRow = typeof applications.$inferSelect;
