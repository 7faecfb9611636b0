import { z } from 'zod';
import { idParams, instantSchema } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { optionalParagraph } from '../input/text';
import { limits } from '../rules/limits';
import { applicationStates } from '../rules/states';

export const newApplicationSchema = z.object({
  message: optionalParagraph(limits.applicationMessage),
});

export const applicationSchema = z.object({
  id: z.string(),
  callUpId: z.string(),
  athleteId: z.string(),
  message: z.string().nullable(),
  state: z.enum(applicationStates),
  createdAt: instantSchema,
});
export type Application = z.output<typeof applicationSchema>;

export const applicationRoutes = {
  apply: {
    method: 'POST',
    path: '/call-ups/:id/applications',
    summary: 'Apply to a call-up',
    access: 'member',
    params: idParams,
    body: newApplicationSchema,
    answer: applicationSchema,
    creates: true,
    rate: { calls: 600, perMinutes: 60 },
  },
  acceptApplication: {
    method: 'POST',
    path: '/applications/:id/accept',
    summary: 'Accept an applicant',
    access: 'member',
    params: idParams,
    answer: applicationSchema,
  },
  rejectApplication: {
    method: 'POST',
    path: '/applications/:id/reject',
    summary: 'Reject an applicant, or an accepted athlete before payment starts',
    access: 'signedIn',
    params: idParams,
    answer: applicationSchema,
  },
  withdrawApplication: {
    method: 'POST',
    path: '/applications/:id/withdraw',
    summary: 'Leave a call-up; refused if `seenState` shows that an acceptance went unseen',
    access: 'signedIn',
    params: idParams,
    body: z.object({ seenState: z.enum(applicationStates).optional() }),
    answer: applicationSchema,
  },
} as const satisfies Routes;

export const applicationRefusals = {
  overlap: {
    status: 409,
    en: 'This overlaps your game at {venue} on {start}',
    pt: 'Este jogo sobrepõe-se ao que tens em {venue} a {start}',
  },
  accepted_meanwhile: {
    status: 409,
    en: 'You have just been accepted. Leaving now counts as a no-show',
    pt: 'A tua candidatura acabou de ser aceite. Sair agora conta como falta',
  },
  own_call_up: {
    status: 409,
    en: 'You cannot apply to your own call-up',
    pt: 'Não podes candidatar-te à tua própria convocatória',
  },
  sport_not_played: {
    status: 409,
    en: 'Add this sport to your profile to apply',
    pt: 'Adiciona este desporto ao teu perfil para te candidatares',
  },
  applicant_unavailable: {
    status: 409,
    en: 'This athlete is no longer available',
    pt: 'Esta pessoa já não está disponível',
  },
  application_applied: {
    status: 409,
    en: 'You have already applied to this call-up',
    pt: 'Já te candidataste a esta convocatória',
  },
  application_accepted: {
    status: 409,
    en: 'This application is already accepted',
    pt: 'Esta candidatura já foi aceite',
  },
  application_rejected: {
    status: 409,
    en: 'This application was turned down',
    pt: 'Esta candidatura foi recusada',
  },
  application_withdrawn: {
    status: 409,
    en: 'This application was withdrawn',
    pt: 'Esta candidatura foi retirada',
  },
  application_expired: {
    status: 409,
    en: 'This application has expired',
    pt: 'Esta candidatura expirou',
  },
} as const satisfies Refusals;
