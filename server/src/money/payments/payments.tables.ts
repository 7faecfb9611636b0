import type { PaymentFailure, PaymentMethod, PaymentState } from '@reforco/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { users } from '../../people/users/users.tables';
import { instant, primaryId } from '../../platform/database/columns';

export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    /** Orders a call-up's tries, even within one millisecond. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    method: text().$type<PaymentMethod>().notNull(),
    callUpId: uuid()
      .notNull()
      .references(() => callUps.id),
    organizerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Those accepted when the payment started, in order of acceptance. */
    athleteIds: uuid().array().notNull(),
    /** For each athlete. */
    payCents: integer().notNull(),
    feeCents: integer().notNull(),
    amountCents: integer().notNull(),
    /** What the provider really took. */
    chargedCents: integer().notNull().default(0),
    /** What has reached the organizer again. */
    refundedCents: integer().notNull().default(0),
    state: text().$type<PaymentState>().notNull().default('pending'),
    reason: text().$type<PaymentFailure>(),
    /** Charged for the wrong amount, so it waits for support. */
    stranded: boolean().notNull().default(false),
    /** Kept only while pending, like `actionUrl`. */
    phone: text(),
    actionUrl: text(),
    providerRef: text(),
    createdAt: instant().notNull(),
    paidAt: instant(),
  },
  (table) => [
    index('payments_by_call_up').on(table.callUpId, table.position),
    index('payments_by_organizer').on(table.organizerId),
    uniqueIndex('payments_one_pending')
      .on(table.callUpId)
      .where(sql`${table.state} = 'pending'`),
    index('payments_stranded')
      .on(table.createdAt)
      .where(sql`${table.stranded}`),
    check('refunds_within_charge', sql`${table.refundedCents} between 0 and ${table.chargedCents}`),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;
