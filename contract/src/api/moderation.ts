import { z } from 'zod';
import {
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageQuerySchema,
  userIdParams,
} from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { problem } from '../input/problems';
import { optionalParagraph } from '../input/text';
import { limits } from '../rules/limits';
import type { Wording } from '../wording/language';
import { personSchema } from './users';

const reportSubjects = ['user', 'call_up', 'message', 'review'] as const;
export type ReportSubject = (typeof reportSubjects)[number];

export const reportReasons = ['abuse', 'scam', 'spam', 'other'] as const;
export type ReportReason = (typeof reportReasons)[number];

export const reportReasonNames: Record<ReportReason, Wording> = {
  abuse: { en: 'Abuse or threats', pt: 'Ofensas ou ameaças' },
  scam: { en: 'Scam or fake', pt: 'Burla ou falsidade' },
  spam: { en: 'Spam', pt: 'Spam' },
  other: { en: 'Something else', pt: 'Outro motivo' },
};

export const newReportSchema = z.object({
  subject: z.enum(reportSubjects),
  subjectId: idSchema,
  reason: z.enum(reportReasons, problem({ en: 'Choose a reason', pt: 'Escolhe um motivo' })),
  details: optionalParagraph(limits.supportNote),
});
export type NewReport = z.output<typeof newReportSchema>;

const reportSchema = z.object({
  id: z.string(),
  subject: z.enum(reportSubjects),
  subjectId: z.string(),
  reason: z.enum(reportReasons),
  details: z.string().nullable(),
  createdAt: instantSchema,
});

/** Suspending the author also hides what was reported. */
export const reportActions = ['dismiss', 'hide', 'suspend'] as const;
export type ReportAction = (typeof reportActions)[number];

export const supportNoteSchema = z.object({ note: optionalParagraph(limits.supportNote) });

const reportDecisionSchema = supportNoteSchema.extend({ action: z.enum(reportActions) });
export type ReportDecision = z.output<typeof reportDecisionSchema>;

const reportCaseSchema = reportSchema.extend({
  reporterName: z.string(),
  /** The person reported, or the author of what was. */
  reported: personSchema,
  /** The reported words as they stand now. Null for a person. */
  content: z.string().nullable(),
  actions: z.array(z.enum(reportActions)),
});
export type ReportCase = z.output<typeof reportCaseSchema>;

const suspensionSchema = personSchema.extend({
  suspendedAt: instantSchema,
  note: z.string().nullable(),
});
export type Suspension = z.output<typeof suspensionSchema>;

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
  report: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a person, call-up, message or review to support',
    access: 'signedIn',
    body: newReportSchema,
    answer: reportSchema,
    creates: true,
    rate: { calls: 30, perMinutes: 60 },
  },
  openReports: {
    method: 'GET',
    path: '/admin/reports',
    summary: 'Open reports, oldest first',
    access: 'admin',
    query: pageQuerySchema,
    answer: pageOf(reportCaseSchema),
  },
  resolveReport: {
    method: 'POST',
    path: '/admin/reports/:id/resolve',
    summary: 'Dismiss a report, hide what it names, or suspend the author',
    access: 'admin',
    params: idParams,
    body: reportDecisionSchema,
  },
  suspensions: {
    method: 'GET',
    path: '/admin/suspensions',
    summary: 'Suspended accounts, latest first',
    access: 'admin',
    query: pageQuerySchema,
    answer: pageOf(suspensionSchema),
  },
  reinstate: {
    method: 'POST',
    path: '/admin/suspensions/:userId/lift',
    summary: 'Reinstate a suspended account',
    access: 'admin',
    params: userIdParams,
    body: supportNoteSchema,
  },
} as const satisfies Routes;

export const moderationRefusals = {
  not_oneself: {
    status: 400,
    en: 'You cannot do this to yourself',
    pt: 'Não podes fazer isto à tua própria conta',
  },
  report_closed: {
    status: 409,
    en: 'This report has already been dealt with',
    pt: 'Esta denúncia já foi tratada',
  },
  nothing_to_hide: {
    status: 409,
    en: 'This report names nothing that can be hidden',
    pt: 'Esta denúncia não tem conteúdo que se possa ocultar',
  },
  account_inactive: {
    status: 409,
    en: 'This account is already suspended or deleted',
    pt: 'Esta conta já está suspensa ou foi eliminada',
  },
  not_suspended: {
    status: 409,
    en: 'This account is not suspended',
    pt: 'Esta conta não está suspensa',
  },
} as const satisfies Refusals;
