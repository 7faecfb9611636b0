import { z } from 'zod';
import { idParams, instantSchema, pageOf, pageQuerySchema, sportSchema } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { inQuery, wholeNumber } from '../input/numbers';
import { coordinateSchema, isInPortugal, outsidePortugal } from '../input/point';
import { sentInstantSchema } from '../input/start-time';
import { line, optionalParagraph } from '../input/text';
import { limits } from '../rules/limits';
import { applicationStates, callUpStates } from '../rules/states';

export const payCentsSchema = wholeNumber(limits.payCents, {
  en: 'The pay must be from €5 to €200',
  pt: 'O valor tem de ser de 5 € a 200 €',
});

export const newCallUpSchema = z
  .object({
    sport: sportSchema,
    position: line(limits.position),
    venueName: line(limits.venueName),
    lat: coordinateSchema,
    lng: coordinateSchema,
    startsAt: sentInstantSchema,
    durationMin: wholeNumber(limits.durationMin),
    spots: wholeNumber(limits.spots),
    payCents: payCentsSchema,
    notes: optionalParagraph(limits.notes),
  })
  .refine(isInPortugal, { error: outsidePortugal, path: ['lat'] });
export type NewCallUp = z.output<typeof newCallUpSchema>;

const cancelReasons = ['organizer', 'unpaid', 'support'] as const;
export type CancelReason = (typeof cancelReasons)[number];

export const callUpSchema = z.object({
  id: z.string(),
  organizerId: z.string(),
  sport: sportSchema,
  position: z.string(),
  venueName: z.string(),
  lat: z.number(),
  lng: z.number(),
  geohash: z.string(),
  timeZone: z.string(),
  startsAt: instantSchema,
  durationMin: z.int(),
  spots: z.int(),
  spotsFilled: z.int(),
  payCents: z.int(),
  feeCents: z.int(),
  totalCents: z.int(),
  notes: z.string(),
  state: z.enum(callUpStates),
  cancelReason: z.enum(cancelReasons).nullable(),
  /** The call-up whose drop-out this one replaces. */
  replacesId: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type CallUp = z.output<typeof callUpSchema>;

const nearbyCallUpSchema = callUpSchema.extend({
  distanceKm: z.number(),
  applicationState: z.enum(applicationStates).nullable(),
  invited: z.boolean(),
});
export type NearbyCallUp = z.output<typeof nearbyCallUpSchema>;

const pinSchema = callUpSchema.pick({
  id: true,
  lat: true,
  lng: true,
  sport: true,
  payCents: true,
});
export type Pin = z.output<typeof pinSchema>;

const venueSchema = callUpSchema.pick({ venueName: true, lat: true, lng: true });
export type Venue = z.output<typeof venueSchema>;

const edgeSchema = inQuery(z.number().min(-180).max(180)).optional();

const callUpFilterSchema = z.object({
  sport: sportSchema.optional(),
  minPayCents: inQuery(wholeNumber({ min: 0, max: 1_000_000 })).optional(),
  west: edgeSchema,
  south: edgeSchema,
  east: edgeSchema,
  north: edgeSchema,
});
export type CallUpFilter = z.output<typeof callUpFilterSchema>;

export const callUpRoutes = {
  nearbyCallUps: {
    method: 'GET',
    path: '/call-ups',
    summary: "Open call-ups in one's sports and radius, soonest first",
    access: 'signedIn',
    query: callUpFilterSchema.extend(pageQuerySchema.shape),
    answer: pageOf(nearbyCallUpSchema),
  },
  callUpPins: {
    method: 'GET',
    path: '/call-ups/pins',
    summary: 'Every call-up of that list as a map pin',
    access: 'signedIn',
    query: callUpFilterSchema,
    answer: pageOf(pinSchema),
  },
  publishCallUp: {
    method: 'POST',
    path: '/call-ups',
    summary: 'Publish a call-up and alert the athletes in reach',
    access: 'member',
    body: newCallUpSchema,
    answer: callUpSchema,
    creates: true,
    rate: { calls: 300, perMinutes: 60 },
  },
  raisePay: {
    method: 'POST',
    path: '/call-ups/:id/raise',
    summary: 'Raise the pay and alert again',
    access: 'member',
    params: idParams,
    body: z.object({ payCents: payCentsSchema }),
    answer: callUpSchema,
  },
  findReplacement: {
    method: 'POST',
    path: '/call-ups/:id/replacement',
    summary: 'After a drop-out, publish a linked call-up and invite the earlier applicants',
    access: 'member',
    params: idParams,
    answer: callUpSchema,
    creates: true,
  },
  recentVenues: {
    method: 'GET',
    path: '/me/venues',
    summary: "The venues of one's latest call-ups",
    access: 'signedIn',
    answer: pageOf(venueSchema),
  },
  calendarEntry: {
    method: 'GET',
    path: '/call-ups/:id/calendar.ics',
    summary: 'The game as a calendar entry',
    access: 'signedIn',
    params: idParams,
    file: 'text/calendar; charset=utf-8',
  },
  sharePage: {
    method: 'GET',
    path: '/c/:id',
    summary: 'The page behind a share link',
    access: 'open',
    params: z.object({ id: z.string() }),
    file: 'text/html; charset=utf-8',
  },
} as const satisfies Routes;

export const callUpRefusals = {
  call_up_not_paid: {
    status: 409,
    en: 'This call-up has not been paid yet',
    pt: 'Esta convocatória ainda não foi paga',
  },
  call_up_filled: {
    status: 409,
    en: 'All the spots are filled',
    pt: 'As vagas já estão todas preenchidas',
  },
  call_up_paid: {
    status: 409,
    en: 'This call-up is already paid, and its team is set',
    pt: 'Esta convocatória já está paga e a equipa está fechada',
  },
  call_up_started: {
    status: 409,
    en: 'This game has already started',
    pt: 'Este jogo já começou',
  },
  call_up_completed: {
    status: 409,
    en: 'This call-up is already completed',
    pt: 'Esta convocatória já está concluída',
  },
  call_up_cancelled: {
    status: 409,
    en: 'This call-up was cancelled',
    pt: 'Esta convocatória foi cancelada',
  },
  pay_deadline_passed: {
    status: 409,
    en: 'This call-up was cancelled, as it was still unpaid 30 minutes before the start',
    pt: 'Esta convocatória foi cancelada por não estar paga 30 minutos antes do início',
  },
  call_up_unavailable: {
    status: 409,
    en: 'This call-up is not available',
    pt: 'Esta convocatória não está disponível',
  },
  roster_frozen: {
    status: 409,
    en: 'A payment is under way. Wait for its result first',
    pt: 'Há um pagamento em curso. Espera primeiro pelo resultado',
  },
  nobody_accepted: {
    status: 409,
    en: 'Accept at least one athlete before paying',
    pt: 'Aceita pelo menos uma candidatura antes de pagar',
  },
  raise_limit: {
    status: 409,
    en: 'The pay can be raised only twice',
    pt: 'O valor só pode ser aumentado duas vezes',
  },
  pay_at_maximum: {
    status: 409,
    en: 'The pay is already at the maximum of €200',
    pt: 'O valor já está no máximo de 200 €',
  },
  raise_not_higher: {
    status: 409,
    en: 'The new pay must be more than {pay}',
    pt: 'O novo valor tem de ser superior a {pay}',
  },
  nobody_to_replace: {
    status: 409,
    en: 'There is no drop-out left to replace in this call-up',
    pt: 'Não há nenhuma desistência por substituir nesta convocatória',
  },
  too_late_to_replace: {
    status: 409,
    en: "The game starts in less than 1 hour, and a call-up needs at least 1 hour's notice",
    pt: 'O jogo começa daqui a menos de 1 hora e uma convocatória precisa de pelo menos 1 hora de antecedência',
  },
} as const satisfies Refusals;
