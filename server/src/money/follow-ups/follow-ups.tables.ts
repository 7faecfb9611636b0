import { isNotNull } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import type { CallbackSubject } from '../provider/payment-provider';

/** `watched`: settled, but the provider may yet change its mind. */
export type Stage = 'pending' | 'watched' | 'closed';

/** One row for everything that we asked of the provider: when to ask about it next. */
export const followUps = pgTable(
  'follow_ups',
  {
    kind: text().$type<CallbackSubject['kind']>().notNull(),
    id: uuid().notNull(),
    stage: text().$type<Stage>().notNull(),
    stageSince: instant().notNull(),
    dueAt: instant(),
    /** Null until the order is first sent. Until this instant, nobody else may send it. */
    sendingUntil: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.kind] }),
    index('follow_ups_due').on(table.dueAt).where(isNotNull(table.dueAt)),
  ],
);

export type FollowUpRow = typeof followUps.$inferSelect;
