import { sql } from 'drizzle-orm';
import { check, integer, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../people/users/users.tables';
import { instant } from '../../platform/database/columns';

export type UserAccount = 'pending' | 'available';

/** These have entries but no running balance, so no posting waits for another's lock on them. */
export type PlatformAccount =
  | 'provider'
  | 'unassigned'
  | 'fees_held'
  | 'fees_earned'
  | 'refunds_owed'
  | 'payouts_owed'
  | 'given_up'
  | 'paid_outside';

/** The migration `ledger_rules` guards this table and keeps `wallets` in step with it. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    postingKey: text().notNull(),
    line: smallint().notNull(),
    account: text().$type<UserAccount | PlatformAccount>().notNull(),
    userId: uuid().references(() => users.id),
    amountCents: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ name: 'posting_key_used_once', columns: [table.postingKey, table.line] }),
    check(
      'user_accounts_name_their_user',
      sql`(${table.account} in ('pending', 'available')) = (${table.userId} is not null)`,
    ),
  ],
);

export const wallets = pgTable(
  'wallets',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    availableCents: integer().notNull().default(0),
    pendingCents: integer().notNull().default(0),
  },
  (table) => [
    check('wallet_not_negative', sql`${table.availableCents} >= 0 and ${table.pendingCents} >= 0`),
  ],
);
