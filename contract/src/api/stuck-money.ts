import { z } from 'zod';
import { idParams, instantSchema, pageOf, pageQuerySchema } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { optionalParagraph } from '../input/text';
import { limits } from '../rules/limits';

const stuckKinds = [
  'refund_failed',
  'refund_pending',
  'payment_pending',
  'payout_pending',
  'wrong_amount',
  'payout_returned',
] as const;
export const remedies = [
  'ask_again',
  'retry',
  'refund',
  'paid_outside',
  'settle_difference',
] as const;
export type Remedy = (typeof remedies)[number];

const stuckMoneySchema = z.object({
  id: z.string(),
  kind: z.enum(stuckKinds),
  amountCents: z.int(),
  /** For `wrong_amount`: the provider's amount minus the amount ordered. Otherwise 0. */
  differenceCents: z.int(),
  userId: z.string(),
  displayName: z.string(),
  callUpId: z.string().nullable(),
  /** The payment itself, or the one that is refunded. Null for a payout. */
  paymentId: z.string().nullable(),
  providerRef: z.string().nullable(),
  since: instantSchema,
  /** Empty when the money is the admin's own and every remedy would move it. */
  actions: z.array(z.enum(remedies)),
});
export type StuckMoney = z.output<typeof stuckMoneySchema>;

export const stuckMoneyRoutes = {
  stuckMoney: {
    method: 'GET',
    path: '/admin/stuck-money',
    summary: 'Money that needs a person, oldest first',
    access: 'admin',
    query: pageQuerySchema,
    answer: pageOf(stuckMoneySchema),
  },
  settleStuckMoney: {
    method: 'POST',
    path: '/admin/stuck-money/:id/settle',
    summary: "Apply one of an item's actions",
    access: 'admin',
    params: idParams,
    body: z.object({ action: z.enum(remedies), note: optionalParagraph(limits.supportNote) }),
  },
} as const satisfies Routes;

export const stuckMoneyRefusals = {
  remedy_not_open: {
    status: 409,
    en: 'That no longer applies to this item',
    pt: 'Essa ação já não se aplica a este caso',
  },
} as const satisfies Refusals;
