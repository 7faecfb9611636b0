import { z } from 'zod';
import { idParams, instantSchema, pageOf, pageQuerySchema } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { problem } from '../input/problems';
import { optionalParagraph, paragraph } from '../input/text';
import { limits } from '../rules/limits';
import { disputeStates } from '../rules/states';
import { callUpSchema } from './call-ups';
import { personSchema } from './users';

export const verdicts = ['release', 'refund', 'no_show'] as const;
export type Verdict = (typeof verdicts)[number];

export const newDisputeSchema = z.object({ reason: paragraph(limits.statement) });
const disputeAnswerSchema = z.object({ answer: paragraph(limits.statement) });
const rulingSchema = z.object({
  verdict: z.enum(verdicts, problem({ en: 'Choose an answer', pt: 'Escolhe uma resposta' })),
  note: optionalParagraph(limits.supportNote),
});
export type Ruling = z.output<typeof rulingSchema>;

export const disputeSchema = z.object({
  id: z.string(),
  bookingId: z.string(),
  openedBy: z.string(),
  reason: z.string(),
  answer: z.string().nullable(),
  state: z.enum(disputeStates),
  verdict: z.enum(verdicts).nullable(),
  createdAt: instantSchema,
});
export type Dispute = z.output<typeof disputeSchema>;

const caseEvents = ['applied', 'paid', 'started', 'reported', 'answered', 'decided'] as const;
export type CaseEvent = (typeof caseEvents)[number];

/** A dispute with all that support needs to decide it. */
const disputeCaseSchema = disputeSchema.extend({
  callUp: callUpSchema,
  organizer: personSchema,
  athlete: personSchema,
  paymentId: z.string(),
  /** What a release gives the athlete. */
  payCents: z.int(),
  /** What a refund gives the organizer: the pay and its slice of the fee. */
  refundCents: z.int(),
  timeline: z.array(z.object({ event: z.enum(caseEvents), at: instantSchema })),
  judgeName: z.string().nullable(),
  note: z.string().nullable(),
  /** Empty once decided, and for an admin who is one of the two sides. */
  actions: z.array(z.enum(verdicts)),
});
export type DisputeCase = z.output<typeof disputeCaseSchema>;

export const disputeRoutes = {
  openDispute: {
    method: 'POST',
    path: '/bookings/:id/disputes',
    summary: 'Report a problem, freezing the booking',
    access: 'signedIn',
    params: idParams,
    body: newDisputeSchema,
    answer: disputeSchema,
    creates: true,
  },
  answerDispute: {
    method: 'POST',
    path: '/disputes/:id/answer',
    summary: "Give the athlete's side",
    access: 'signedIn',
    params: idParams,
    body: disputeAnswerSchema,
    answer: disputeSchema,
  },
  openDisputes: {
    method: 'GET',
    path: '/admin/disputes',
    summary: 'Open disputes, oldest first',
    access: 'admin',
    query: pageQuerySchema,
    answer: pageOf(disputeCaseSchema),
  },
  disputeCase: {
    method: 'GET',
    path: '/admin/disputes/:id',
    summary: 'One dispute, open or decided',
    access: 'admin',
    params: idParams,
    answer: disputeCaseSchema,
  },
  resolveDispute: {
    method: 'POST',
    path: '/admin/disputes/:id/resolve',
    summary: 'Give the verdict',
    access: 'admin',
    params: idParams,
    body: rulingSchema,
    answer: disputeSchema,
  },
} as const satisfies Routes;

export const disputeRefusals = {
  dispute_closed: {
    status: 409,
    en: 'This dispute has already been decided',
    pt: 'Esta disputa já foi decidida',
  },
  already_answered: {
    status: 409,
    en: 'You have already given your side',
    pt: 'Já deste a tua versão',
  },
  own_case: {
    status: 403,
    en: 'You are part of this case, so a colleague must decide it',
    pt: 'Fazes parte deste caso, por isso a decisão cabe a outra pessoa do apoio',
  },
} as const satisfies Refusals;
