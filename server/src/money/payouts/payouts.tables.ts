import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../people/users/users.tables';
import type { PayoutAccount } from '../provider/payment-provider';

/** The provider's latest word on a user's bank account. */
export const payoutAccounts = pgTable('payout_accounts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  state: text().$type<PayoutAccount['state']>().notNull().default('pending'),
  lastDigits: text(),
  /** Counts the times that we asked, so that a slow answer never overwrites a newer one. */
  readings: integer().notNull().default(0),
});

export type PayoutAccountRow = typeof payoutAccounts.$inferSelect;
