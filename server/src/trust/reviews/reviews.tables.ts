import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { users } from '../../people/users/users.tables';
import { instant, primaryId } from '../../platform/database/columns';

export const reviews = pgTable(
  'reviews',
  {
    id: primaryId(),
    callUpId: uuid()
      .notNull()
      .references(() => callUps.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    targetId: uuid()
      .notNull()
      .references(() => users.id),
    stars: integer().notNull(),
    comment: text(),
    /** A review that support has hidden shows nowhere and counts for nothing. */
    hiddenAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('reviews_once').on(table.authorId, table.callUpId, table.targetId),
    index('reviews_by_target').on(table.targetId, table.createdAt, table.id),
  ],
);

export type ReviewRow = typeof reviews.$inferSelect;
