import { z } from 'zod';
import { idParams, instantSchema, pageOf, pageQuerySchema } from '../http/fields';
import type { Routes } from '../http/route';
import { callUpSchema } from './call-ups';
import { reviewSchema } from './reviews';
import { personSchema, sportProfileSchema } from './users';

const roleSchema = z.enum(['athlete', 'organizer']);
export type Role = z.output<typeof roleSchema>;

/** A match that went well is `released` for the athlete and `completed` for the organizer. */
const outcomes = [
  'held',
  'disputed',
  'released',
  'completed',
  'no_show',
  'refunded',
  'dropped_out',
  'cancelled',
] as const;
export type MatchOutcome = (typeof outcomes)[number];

const historyEntrySchema = callUpSchema.extend({
  callUpId: z.string(),
  role: roleSchema,
  counterparts: z.array(personSchema.extend({ actions: z.array(z.enum(['review', 'invite'])) })),
  /** The athlete's pay, unless it was reversed; the organizer's cost, after refunds. */
  amountCents: z.int(),
  outcome: z.enum(outcomes),
  /** Set while the viewer still has someone to review. */
  reviewBy: instantSchema.nullable(),
});
export type HistoryEntry = z.output<typeof historyEntrySchema>;

const publicProfileSchema = personSchema.extend({
  sports: z.array(sportProfileSchema),
  reviews: z.array(reviewSchema),
  favourite: z.boolean(),
  /** The viewer has blocked them. To the one who is blocked, the profile does not exist. */
  blocked: z.boolean(),
  createdAt: instantSchema,
});
export type PublicProfile = z.output<typeof publicProfileSchema>;

export const recordRoutes = {
  history: {
    method: 'GET',
    path: '/history',
    summary: 'Past call-ups in both roles, latest first',
    access: 'signedIn',
    query: pageQuerySchema.extend({ role: roleSchema.optional() }),
    answer: pageOf(historyEntrySchema),
  },
  publicProfile: {
    method: 'GET',
    path: '/users/:id',
    summary: "A person's public profile",
    access: 'signedIn',
    params: idParams,
    answer: publicProfileSchema,
  },
} as const satisfies Routes;
