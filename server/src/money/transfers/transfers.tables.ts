import type { TransferState } from '@reforco/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../people/users/users.tables';
import { instant } from '../../platform/database/columns';
import { walletTxns } from '../wallet/wallet.tables';

export type TransferKind = 'refund' | 'payout';

/** Money on its way out: a refund to an organizer, or a payout to an athlete. */
export const transfers = pgTable(
  'transfers',
  {
    id: uuid()
      .primaryKey()
      .references(() => walletTxns.id),
    /** What the provider knows it by: `id` at first, and a new one for each retry. */
    orderId: uuid().notNull().unique('transfers_order_id_unique'),
    kind: text().$type<TransferKind>().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    paymentId: uuid(),
    /** The provider's reference for the payment refunded, or for the account paid. */
    destinationRef: text().notNull(),
    amountCents: integer().notNull(),
    /** The provider's part: `amountCents` less any difference that support settled outside. */
    orderCents: integer().notNull(),
    state: text().$type<TransferState>().notNull().default('pending'),
    providerRef: text(),
    /** What the provider sent instead of `orderCents`. Booked when support settles the difference. */
    missentCents: integer().notNull().default(0),
    /** Failed and still owed, or sent for the wrong amount, so it waits for support. */
    stranded: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    stateSince: instant().notNull(),
  },
  (table) => [
    index('transfers_by_payment').on(table.paymentId),
    index('transfers_unfinished')
      .on(table.userId)
      .where(sql`${table.state} = 'pending' or ${table.stranded}`),
    check('transfers_move_money', sql`${table.amountCents} > 0`),
  ],
);

export type TransferRow = typeof transfers.$inferSelect;
