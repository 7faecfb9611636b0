import type { TransferState, WalletTxn } from '@reforco/contract';
import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { users } from '../../people/users/users.tables';
import { instant, primaryId } from '../../platform/database/columns';

/** What a user sees of the ledger. Each row is written in the same transaction as its posting. */
export const walletTxns = pgTable(
  'wallet_txns',
  {
    id: primaryId(),
    /** Orders rows that were written in the same millisecond. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    type: text().$type<WalletTxn['type']>().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    state: text().$type<TransferState>().notNull(),
    amountCents: integer().notNull(),
    callUpId: uuid().references(() => callUps.id),
    counterpartId: uuid(),
    bookingId: uuid(),
    paymentId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('wallet_txns_by_user').on(table.userId, table.position),
    index('wallet_txns_open_holds')
      .on(table.bookingId)
      .where(sql`${table.type} = 'hold' and ${table.state} = 'pending'`),
  ],
);
