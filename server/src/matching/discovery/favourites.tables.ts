import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../people/users/users.tables';
import { instant } from '../../platform/database/columns';

export const favourites = pgTable(
  'favourites',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    athleteId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.athleteId] }),
    index('favourites_by_athlete').on(table.athleteId),
  ],
);
