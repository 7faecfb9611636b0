import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { users } from '../users/users.tables';

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text().primaryKey(),
    codeHash: text().notNull(),
    tries: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sign_in_codes_by_expiry').on(table.expiresAt)],
);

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

export const passkeys = pgTable(
  'passkeys',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    credentialId: text().notNull().unique('passkeys_by_credential'),
    /** COSE, as base64url. */
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    name: text(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [index('passkeys_by_user').on(table.userId)],
);
export type PasskeyRow = typeof passkeys.$inferSelect;

export const passkeyChallenges = pgTable(
  'passkey_challenges',
  {
    id: primaryId(),
    /** Who is adding a passkey. Null for signing in. */
    userId: uuid().references(() => users.id),
    challenge: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('passkey_challenges_by_expiry').on(table.expiresAt)],
);
