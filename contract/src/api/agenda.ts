import { z } from 'zod';
import { pageOf, pageQuerySchema } from '../http/fields';
import type { Routes } from '../http/route';
import { applicationStates, callUpStates } from '../rules/states';
import { callUpSchema } from './call-ups';

const organizerSteps = ['choose', 'pay', 'replace', 'confirm'] as const;
export type OrganizerStep = (typeof organizerSteps)[number];

const organizedCallUpSchema = callUpSchema.extend({
  /** What the call-up is waiting for its organizer to do. */
  nextStep: z.enum(organizerSteps).nullable(),
  waitingApplicants: z.int(),
  unreadMessages: z.int(),
});
export type OrganizedCallUp = z.output<typeof organizedCallUpSchema>;

const gameSchema = callUpSchema.extend({
  applicationState: z.enum(applicationStates),
  unreadMessages: z.int(),
});
export type Game = z.output<typeof gameSchema>;

export const agendaRoutes = {
  organizedCallUps: {
    method: 'GET',
    path: '/me/call-ups',
    summary: 'The call-ups one organizes, those that need action first',
    access: 'signedIn',
    query: pageQuerySchema.extend({ state: z.enum(callUpStates).optional() }),
    answer: pageOf(organizedCallUpSchema),
  },
  games: {
    method: 'GET',
    path: '/me/games',
    summary: "One's applications and coming games, soonest first",
    access: 'signedIn',
    query: pageQuerySchema,
    answer: pageOf(gameSchema),
  },
} as const satisfies Routes;
