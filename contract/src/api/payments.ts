import { z } from 'zod';
import { idParams, idSchema, instantSchema } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { mobileSchema } from '../input/contact';
import { problem } from '../input/problems';
import { paymentStates, transferStates } from '../rules/states';
import { callUpSchema } from './call-ups';

export const paymentMethods = ['card', 'mbway'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const paymentFailures = [
  'declined',
  'expired',
  'insufficient_funds',
  'unknown_phone',
  'provider_error',
  'wrong_amount',
] as const;
export type PaymentFailure = (typeof paymentFailures)[number];

export const newPaymentSchema = z.discriminatedUnion(
  'method',
  [
    z.object({ callUpId: idSchema, method: z.literal('card') }),
    z.object({ callUpId: idSchema, method: z.literal('mbway'), phone: mobileSchema }),
  ],
  problem({ en: 'Choose card or MB Way', pt: 'Escolhe cartão ou MB Way' }),
);
export type NewPayment = z.output<typeof newPaymentSchema>;

export const paymentSchema = z.object({
  id: z.string(),
  callUpId: z.string(),
  organizerId: z.string(),
  method: z.enum(paymentMethods),
  /** The payer's own MB Way number, kept only while the payment is pending. */
  phone: z.string().nullable(),
  amountCents: z.int(),
  feeCents: z.int(),
  refundedCents: z.int(),
  providerRef: z.string().nullable(),
  state: z.enum(paymentStates),
  /** The provider's card page. */
  actionUrl: z.string().nullable(),
  reason: z.enum(paymentFailures).nullable(),
  lines: z.array(z.object({ athleteId: z.string(), displayName: z.string(), payCents: z.int() })),
  refunds: z.array(
    z.object({
      id: z.string(),
      amountCents: z.int(),
      state: z.enum(transferStates),
      createdAt: instantSchema,
    }),
  ),
  createdAt: instantSchema,
  paidAt: instantSchema.nullable(),
});
export type Payment = z.output<typeof paymentSchema>;

export const paymentRoutes = {
  pay: {
    method: 'POST',
    path: '/payments',
    summary: 'Pay for the accepted athletes; gives the pending payment if there is one',
    access: 'member',
    body: newPaymentSchema,
    answer: paymentSchema,
    creates: true,
    rate: { calls: 120, perMinutes: 60 },
  },
  payment: {
    method: 'GET',
    path: '/payments/:id',
    summary: 'A payment, with all that its receipt shows',
    access: 'signedIn',
    params: idParams,
    answer: paymentSchema,
  },
  cancelCallUp: {
    method: 'POST',
    path: '/call-ups/:id/cancel',
    summary: 'Cancel before the start; refused if the refund is no longer `seenRefundCents`',
    access: 'signedIn',
    params: idParams,
    body: z.object({ seenRefundCents: z.int().optional() }),
    answer: callUpSchema,
  },
  providerCallback: {
    method: 'POST',
    path: '/provider/callbacks',
    summary: 'News from the payment provider',
    access: 'open',
    file: 'text/plain',
  },
  providerCallbackByGet: {
    method: 'GET',
    path: '/provider/callbacks',
    summary: 'News from a payment provider that calls by GET',
    access: 'open',
    file: 'text/plain',
  },
  providerReturn: {
    method: 'GET',
    path: '/provider/return',
    summary: "Where the provider's pages send the browser when they finish",
    access: 'open',
    file: 'text/html; charset=utf-8',
  },
} as const satisfies Routes;

export const paymentRefusals = {
  refund_changed: {
    status: 409,
    en: 'Cancelling now refunds {refund}. Check it and confirm again',
    pt: 'Se cancelares agora, o reembolso é de {refund}. Revê e confirma de novo',
  },
  provider_unavailable: {
    status: 503,
    en: 'We could not reach our payment provider. Try again shortly',
    pt: 'Não conseguimos contactar o serviço de pagamentos. Tenta de novo daqui a pouco',
  },
} as const satisfies Refusals;
