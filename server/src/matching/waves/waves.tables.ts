import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { callUps } from '../call-ups/call-ups.tables';

/** The next wave of each call-up that is still going out by mail. */
export const waves = pgTable(
  'waves',
  {
    callUpId: uuid()
      .primaryKey()
      .references(() => callUps.id),
    number: integer().notNull(),
    dueAt: instant().notNull(),
  },
  (table) => [index('waves_by_due_time').on(table.dueAt)],
);

export type WaveRow = typeof waves.$inferSelect;
