import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const submissions = pgTable(
  'submissions',
  {
    keyHash: text().primaryKey(),
    contentHash: text().notNull(),
    createdId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [index('submissions_by_age').on(table.createdAt)],
);

/** rate-limiter-flexible's own layout, column order included. */
export const rateCounters = pgTable(
  'rate_counters',
  {
    key: text().primaryKey(),
    points: integer().notNull().default(0),
    expire: bigint({ mode: 'number' }),
  },
  (table) => [index('rate_counters_by_expiry').on(table.expire)],
);
