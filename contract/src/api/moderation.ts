import { pageOf, pageQuerySchema, userIdParams } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { personSchema } from './users';

export const reportSubjects = ['user', 'call_up', 'message', 'review'] as const;
export type ReportSubject = (typeof reportSubjects)[number];

export const moderationRoutes = {
  blockedPeople: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'The people one has blocked',
    access: 'signedIn',
    query: pageQuerySchema,
    answer: pageOf(personSchema),
  },
  block: {
    method: 'PUT',
    path: '/me/blocks/:userId',
    summary: 'Block a person, hiding each from the other',
    access: 'signedIn',
    params: userIdParams,
  },
  unblock: {
    method: 'DELETE',
    path: '/me/blocks/:userId',
    summary: 'Unblock a person',
    access: 'signedIn',
    params: userIdParams,
  },
} as const satisfies Routes;

export const moderationRefusals = {
  not_oneself: {
    status: 400,
    en: 'You cannot do this to yourself',
    pt: 'Não podes fazer isto à tua própria conta',
  },
} as const satisfies Refusals;
