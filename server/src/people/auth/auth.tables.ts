import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { users } from '../users/users.tables';

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const signIns = pgTable(
  'sign_ins',
  {
    id: primaryId(),
    tokenHash: text().notNull().unique('sign_ins_by_token'),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** When the user last proved who they are. */
    provedAt: instant().notNull(),
    usedAt: instant().notNull(),
  },
  (table) => [
    index('sign_ins_by_user').on(table.userId),
    index('sign_ins_by_use').on(table.usedAt),
  ],
);
