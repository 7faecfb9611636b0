import { z } from 'zod';
import { apiErrorSchema } from '../http/errors';
import { idParams, instantSchema } from '../http/fields';
import type { Routes } from '../http/route';
import { applicationSchema } from './applications';
import { bookingSchema } from './bookings';
import { callUpSchema } from './call-ups';
import { disputeSchema } from './disputes';
import { paymentSchema } from './payments';
import { reviewSchema } from './reviews';
import { personSchema } from './users';

export const callUpActions = [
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

export const applicationActions = ['accept', 'reject', 'withdraw'] as const;
export type ApplicationAction = (typeof applicationActions)[number];

export const bookingActions = ['confirm', 'dispute', 'answer', 'review'] as const;
export type BookingAction = (typeof bookingActions)[number];

/** What the action's own route would answer now. */
const refusalSchema = apiErrorSchema.pick({ code: true, message: true });

const applicantSchema = applicationSchema.extend({
  athlete: personSchema,
  latestReview: reviewSchema.pick({ stars: true, comment: true }).nullable(),
  /** Withdrawn after being accepted. */
  droppedOut: z.boolean(),
  actions: z.array(z.enum(applicationActions)),
  whyNot: z.object({ accept: refusalSchema.optional() }),
});
export type Applicant = z.output<typeof applicantSchema>;

const bookedAthleteSchema = bookingSchema.extend({
  athlete: personSchema,
  dispute: disputeSchema.nullable(),
  /** What the viewer gave the other party. */
  starsGiven: z.int().nullable(),
  actions: z.array(z.enum(bookingActions)),
});
export type BookedAthlete = z.output<typeof bookedAthleteSchema>;

const callUpDetailSchema = callUpSchema.extend({
  organizer: personSchema,
  /** Like `bookings`: all of them for the organizer, and an athlete's own for the athlete. */
  applications: z.array(applicantSchema),
  bookings: z.array(bookedAthleteSchema),
  /** The latest payment, for the organizer alone. */
  payment: paymentSchema.nullable(),
  actions: z.array(z.enum(callUpActions)),
  /** For the closed actions that a viewer would look for. */
  whyNot: z
    .object({
      apply: refusalSchema,
      pay: refusalSchema,
      raise: refusalSchema,
      replace: refusalSchema,
    })
    .partial(),
  invited: z.boolean(),
  /** From the viewer's own home. */
  distanceKm: z.number().nullable(),
  spotsToReplace: z.int(),
  /** The latest call-up published to replace this one's drop-outs. */
  replacementId: z.string().nullable(),
  completedAt: instantSchema.nullable(),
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
