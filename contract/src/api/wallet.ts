import { z } from 'zod';
import { instantSchema, pageOf, pageQuerySchema, sportSchema } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { inQuery, wholeNumber } from '../input/numbers';
import { problem } from '../input/problems';
import { limits } from '../rules/limits';
import { transferStates } from '../rules/states';

const payoutAccountStates = ['none', 'pending', 'ready', 'refused'] as const;

const walletSchema = z.object({
  userId: z.string(),
  availableCents: z.int(),
  pendingCents: z.int(),
  payoutAccount: z.object({
    state: z.enum(payoutAccountStates),
    lastDigits: z.string().nullable(),
  }),
});
export type Wallet = z.output<typeof walletSchema>;

const walletTxnTypes = ['hold', 'release', 'refund', 'withdrawal', 'withdrawal_failed'] as const;

const walletTxnSchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: z.enum(walletTxnTypes),
  /** Always positive: the type gives the direction. */
  amountCents: z.int(),
  bookingId: z.string().nullable(),
  /** A hold is `pending` while held, `done` once released and `failed` once reversed. */
  state: z.enum(transferStates),
  callUpId: z.string().nullable(),
  /** On a refund: the payment that it returns. */
  paymentId: z.string().nullable(),
  sport: sportSchema.nullable(),
  /** The call-up's start, and its venue's time zone. */
  startsAt: instantSchema.nullable(),
  timeZone: z.string().nullable(),
  counterpartName: z.string().nullable(),
  createdAt: instantSchema,
});
export type WalletTxn = z.output<typeof walletTxnSchema>;

export const payoutCentsSchema = z
  .int()
  .min(
    limits.minPayoutCents,
    problem({ en: 'Minimum withdrawal is €10', pt: 'O levantamento mínimo é de 10 €' }),
  );

export const walletRoutes = {
  wallet: {
    method: 'GET',
    path: '/wallet',
    summary: 'Available and pending balances',
    access: 'signedIn',
    answer: walletSchema,
  },
  walletTransactions: {
    method: 'GET',
    path: '/wallet/transactions',
    summary: 'Transactions, newest first',
    access: 'signedIn',
    query: pageQuerySchema,
    answer: pageOf(walletTxnSchema),
  },
  startPayoutOnboarding: {
    method: 'POST',
    path: '/wallet/payout-account',
    summary: "A one-time link to the provider's identity and bank onboarding",
    access: 'recent',
    answer: z.object({ url: z.string() }),
    rate: { calls: 30, perMinutes: 60 },
  },
  withdraw: {
    method: 'POST',
    path: '/wallet/withdrawals',
    summary: 'Send money to the payout account',
    access: 'signedIn',
    body: z.object({ amountCents: payoutCentsSchema }),
    answer: walletTxnSchema,
    creates: true,
  },
  earningsStatement: {
    method: 'GET',
    path: '/wallet/statement.csv',
    summary: "A year's earnings, for a spreadsheet",
    access: 'signedIn',
    query: z.object({ year: inQuery(wholeNumber({ min: 2000, max: 2200 })).optional() }),
    file: 'text/csv; charset=utf-8',
  },
} as const satisfies Routes;

export const walletRefusals = {
  balance_too_low: {
    status: 409,
    en: 'You have only {available} available',
    pt: 'Só tens {available} disponíveis',
  },
  payout_account_required: {
    status: 409,
    en: 'Set up your bank account first',
    pt: 'Configura primeiro a tua conta bancária',
  },
} as const satisfies Refusals;
