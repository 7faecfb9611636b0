import { index, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../people/users/users.tables';
import { instant, primaryId } from '../../platform/database/columns';
import { callUps } from '../call-ups/call-ups.tables';

export const invitations = pgTable(
  'invitations',
  {
    id: primaryId(),
    callUpId: uuid()
      .notNull()
      .references(() => callUps.id),
    athleteId: uuid()
      .notNull()
      .references(() => users.id),
    /** Whose daily limit it counts against. Nobody's, when a replacement sent it. */
    senderId: uuid().references(() => users.id),
    /** The call-up's, so that an athlete's live invitations are one index range. */
    startsAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('invitations_one_per_athlete').on(table.callUpId, table.athleteId),
    index('invitations_by_athlete').on(table.athleteId, table.startsAt, table.callUpId),
    index('invitations_by_sender').on(table.senderId, table.createdAt),
  ],
);

export type InvitationRow = typeof invitations.$inferSelect;
