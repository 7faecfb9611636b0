import { z } from 'zod';
import { instantSchema } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { inQuery, wholeNumber } from '../input/numbers';
import { limits } from '../rules/limits';
import { callUpSchema } from './call-ups';

const deletionBlockerSchema = z.object({
  kind: z.enum([
    'pay_held',
    'match_unconfirmed',
    'dispute_open',
    'payment_pending',
    'payout_pending',
    'balance',
  ]),
  amountCents: z.int(),
  callUp: callUpSchema.pick({ id: true, sport: true, startsAt: true, timeZone: true }).nullable(),
  /** When held money is released by itself. */
  clearsAt: instantSchema.nullable(),
});
export type DeletionBlocker = z.output<typeof deletionBlockerSchema>;

const deletionOutlookSchema = z.object({
  blockers: z.array(deletionBlockerSchema),
  /** A balance too small to withdraw, which deleting the account gives up. */
  remainderCents: z.int(),
});
export type DeletionOutlook = z.output<typeof deletionOutlookSchema>;

export const privacyRoutes = {
  deletionOutlook: {
    method: 'GET',
    path: '/me/deletion',
    summary: 'What stands in the way of deleting the account',
    access: 'signedIn',
    answer: deletionOutlookSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account; needs a recent sign-in once nothing else blocks it',
    access: 'signedIn',
    query: z.object({
      /** The exact remainder, so that nobody gives up more than they were shown. */
      giveUpCents: inQuery(wholeNumber({ min: 0, max: limits.minPayoutCents - 1 })).default(0),
    }),
  },
  exportData: {
    method: 'GET',
    path: '/me/export',
    summary: "All of one's data",
    access: 'signedIn',
    file: 'application/json; charset=utf-8',
    rate: { calls: 20, perMinutes: 60 },
  },
} as const satisfies Routes;

export const privacyRefusals = {
  money_pending: {
    status: 409,
    en: 'Pending payments must settle first',
    pt: 'Os pagamentos pendentes têm de ser concluídos primeiro',
  },
  balance_left: {
    status: 409,
    en: 'Withdraw your balance of {amount} first',
    pt: 'Levanta primeiro o teu saldo de {amount}',
  },
  remainder_left: {
    status: 409,
    en: 'Your balance of {amount} is too small to withdraw. Play one more game, or choose to give it up',
    pt: 'O teu saldo de {amount} não chega para levantar. Faz mais um jogo ou escolhe abdicar dele',
  },
} as const satisfies Refusals;
