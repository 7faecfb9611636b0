import { z } from 'zod';
import { idParams, pageOf, pageQuerySchema } from '../http/fields';
import type { Routes } from '../http/route';
import { callUpSchema } from './call-ups';
import { reviewSchema } from './reviews';
import { personSchema, sportProfileSchema } from './users';

const roleSchema = z.enum(['athlete', 'organizer']);
export type Role = z.output<typeof roleSchema>;

const historyEntrySchema = callUpSchema.extend({
  callUpId: z.string(),
  role: roleSchema,
  counterparts: z.array(personSchema),
  amountCents: z.int(),
  outcome: z.string(),
});
export type HistoryEntry = z.output<typeof historyEntrySchema>;

const publicProfileSchema = personSchema.extend({
  sports: z.array(sportProfileSchema),
  reviews: z.array(reviewSchema),
  favourite: z.boolean(),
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
