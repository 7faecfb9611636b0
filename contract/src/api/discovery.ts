import { z } from 'zod';
import {
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuerySchema,
  sportSchema,
  userIdParams,
} from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { pointQuerySchema } from '../input/point';
import { personSchema, sportProfileSchema } from './users';

const athleteSchema = personSchema.extend({
  sports: z.array(sportProfileSchema),
  favourite: z.boolean(),
});
export type Athlete = z.output<typeof athleteSchema>;

const athleteFilterSchema = pageQuerySchema.extend({ sport: sportSchema.optional() });
export type AthleteFilter = z.output<typeof athleteFilterSchema>;

const invitationSchema = z.object({
  id: z.string(),
  callUpId: z.string(),
  athleteId: z.string(),
  createdAt: instantSchema,
});

export const discoveryRoutes = {
  nearbyAthletes: {
    method: 'GET',
    path: '/athletes',
    summary: 'Athletes within 15 km of a point, by reputation',
    access: 'member',
    query: pointQuerySchema.safeExtend(athleteFilterSchema.shape),
    answer: pageOf(athleteSchema),
  },
  favourites: {
    method: 'GET',
    path: '/me/favourites',
    summary: "One's favourite athletes",
    access: 'signedIn',
    query: athleteFilterSchema,
    answer: pageOf(athleteSchema),
  },
  addFavourite: {
    method: 'PUT',
    path: '/me/favourites/:userId',
    summary: 'Add a favourite',
    access: 'member',
    params: userIdParams,
  },
  removeFavourite: {
    method: 'DELETE',
    path: '/me/favourites/:userId',
    summary: 'Remove a favourite',
    access: 'signedIn',
    params: userIdParams,
  },
  invite: {
    method: 'POST',
    path: '/call-ups/:id/invitations',
    summary: 'Invite an athlete to apply',
    access: 'member',
    params: idParams,
    body: z.object({ athleteId: idSchema }),
    answer: invitationSchema,
    creates: true,
  },
  invitations: {
    method: 'GET',
    path: '/call-ups/:id/invitations',
    summary: "The invitations to one's own call-up, latest first",
    access: 'signedIn',
    params: idParams,
    query: pageQuerySchema,
    answer: pageOf(invitationSchema),
  },
} as const satisfies Routes;

export const discoveryRefusals = {
  own_favourite: {
    status: 409,
    en: 'You cannot add yourself to your favourites',
    pt: 'Não podes adicionar-te aos teus favoritos',
  },
  invitation_limit: {
    status: 429,
    en: 'You can send {limit} invitations a day. Try again tomorrow',
    pt: 'Podes enviar {limit} convites por dia. Tenta de novo amanhã',
  },
  invitee_lacks_sport: {
    status: 409,
    en: "This athlete does not play the call-up's sport",
    pt: 'Esta pessoa não pratica o desporto da convocatória',
  },
  invitee_has_applied: {
    status: 409,
    en: 'This athlete has already applied',
    pt: 'Esta pessoa já se candidatou',
  },
  invitee_is_organizer: {
    status: 409,
    en: 'You cannot invite yourself',
    pt: 'Não podes convidar-te para a tua própria convocatória',
  },
} as const satisfies Refusals;
