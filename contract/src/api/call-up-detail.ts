import { z } from 'zod';
import { idParams } from '../http/fields';
import type { Routes } from '../http/route';
import { applicationSchema } from './applications';
import { bookingSchema } from './bookings';
import { callUpSchema } from './call-ups';
import { disputeSchema } from './disputes';
import { paymentSchema } from './payments';
import { personSchema } from './users';

const callUpActions = [
  'apply',
  'withdraw',
  'pay',
  'cancel',
  'raise',
  'invite',
  'replace',
  'repeat',
  'chat',
  'review',
  'share',
  'calendar',
  'report',
] as const;
export type CallUpAction = (typeof callUpActions)[number];

const callUpDetailSchema = callUpSchema.extend({
  organizer: personSchema,
  applications: z.array(
    applicationSchema.extend({
      athlete: personSchema,
      actions: z.array(z.enum(['accept', 'reject', 'withdraw'])),
    }),
  ),
  bookings: z.array(
    bookingSchema.extend({
      athlete: personSchema,
      dispute: disputeSchema.nullable(),
      actions: z.array(z.enum(['confirm', 'dispute', 'answer', 'review'])),
    }),
  ),
  /** The latest payment, for the organizer alone. */
  payment: paymentSchema.nullable(),
  actions: z.array(z.enum(callUpActions)),
  unreadMessages: z.int(),
  shareUrl: z.string(),
});
export type CallUpDetail = z.output<typeof callUpDetailSchema>;

export const callUpDetailRoutes = {
  callUp: {
    method: 'GET',
    path: '/call-ups/:id',
    summary: 'A call-up, with what this viewer may see and do',
    access: 'signedIn',
    params: idParams,
    answer: callUpDetailSchema,
  },
} as const satisfies Routes;
