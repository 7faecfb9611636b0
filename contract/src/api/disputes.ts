import { z } from 'zod';
import { idParams, instantSchema, pageOf, pageQuerySchema } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { optionalParagraph, paragraph } from '../input/text';
import { limits } from '../rules/limits';
import { disputeStates } from '../rules/states';

export const verdicts = ['release', 'refund', 'no_show'] as const;
export type Verdict = (typeof verdicts)[number];

export const newDisputeSchema = z.object({ reason: paragraph(limits.statement) });
export const disputeAnswerSchema = z.object({ answer: paragraph(limits.statement) });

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
    answer: pageOf(disputeSchema),
  },
  resolveDispute: {
    method: 'POST',
    path: '/admin/disputes/:id/resolve',
    summary: 'Give the verdict',
    access: 'admin',
    params: idParams,
    body: z.object({ verdict: z.enum(verdicts), note: optionalParagraph(limits.supportNote) }),
    answer: disputeSchema,
  },
} as const satisfies Routes;

export const disputeRefusals = {
  dispute_closed: {
    status: 409,
    en: 'This dispute has already been decided',
    pt: 'Esta disputa já foi decidida',
  },
} as const satisfies Refusals;
