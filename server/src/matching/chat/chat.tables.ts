import { integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../people/users/users.tables';
import { instant, primaryId } from '../../platform/database/columns';
import { callUps } from '../call-ups/call-ups.tables';

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    callUpId: uuid()
      .notNull()
      .references(() => callUps.id),
    /** Counts up within a thread, under the call-up's lock. */
    place: integer().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    /** Null once its sender has deleted their account. */
    text: text(),
    hiddenAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('messages_in_order').on(table.callUpId, table.place),
    uniqueIndex('messages_sent_once').on(table.senderId, table.callUpId, table.clientId),
  ],
);

export type MessageRow = typeof messages.$inferSelect;

export const threadReads = pgTable(
  'thread_reads',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    callUpId: uuid()
      .notNull()
      .references(() => callUps.id),
    throughPlace: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.callUpId] })],
);

/** The only threads that support may read. */
export const disputedThreads = pgTable('disputed_threads', {
  callUpId: uuid()
    .primaryKey()
    .references(() => callUps.id),
});
