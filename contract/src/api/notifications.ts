import { z } from 'zod';
import { idParams, instantSchema, pageOf, pageQuerySchema, userIdParams } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { inQuery, wholeNumber } from '../input/numbers';
import type { Wording } from '../wording/language';
import { type NoticeTopic, noticeTopics } from './users';

export const POLL_SECONDS = 15;
/** For one user, on each server process. */
export const MOST_WAITING_POLLS = 10;
export const MOST_UNREAD_COUNTED = 100;

export const notificationKinds = [
  'call_up_nearby',
  'pay_raised',
  'invited',
  'applied',
  'application_withdrawn',
  'accepted',
  'rejected',
  'application_expired',
  'dropped_out',
  'call_up_cancelled',
  'call_up_lapsed',
  'payment_succeeded',
  'payment_failed',
  'pay_held',
  'pay_released',
  'refund_sent',
  'refund_delayed',
  'dispute_opened',
  'dispute_answered',
  'dispute_released',
  'dispute_refunded',
  'payout_account_ready',
  'payout_account_refused',
  'payout_sent',
  'payout_failed',
  'review_open',
  'reviewed',
  'message',
  'pay_reminder',
  'game_reminder',
  'confirm_reminder',
  'content_hidden',
  'suspended',
  'reinstated',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

export const noticeTopicNames: Record<NoticeTopic, Wording> = {
  callUps: { en: 'Call-ups near me', pt: 'Convocatórias perto de mim' },
  roster: { en: 'Applications and games', pt: 'Candidaturas e jogos' },
  chat: { en: 'Messages', pt: 'Mensagens' },
  money: { en: 'Payments', pt: 'Pagamentos' },
  reminders: { en: 'Reminders', pt: 'Lembretes' },
};

const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(notificationKinds),
  callUpId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.output<typeof notificationSchema>;

const inboxSchema = pageOf(notificationSchema).extend({
  /** The value to send as the next `after`. */
  latest: z.string(),
  /** Whether anything on this user's screens changed. Not every change deserves an item. */
  changed: z.boolean(),
  /** Among all that came since `after`, on this page or not. */
  unreadCount: z.int(),
});
export type Inbox = z.output<typeof inboxSchema>;

const inboxQuerySchema = pageQuerySchema.extend({
  after: z
    .string()
    .regex(/^\d{1,15}$/)
    .optional(),
  wait: inQuery(wholeNumber({ min: 0, max: POLL_SECONDS })).default(0),
});
export type InboxQuery = z.output<typeof inboxQuerySchema>;

const unsubscribeLink = {
  path: '/unsubscribe/:userId/:topic/:signature',
  access: 'open',
  params: userIdParams.extend({ topic: z.enum(noticeTopics), signature: z.string() }),
  file: 'text/html; charset=utf-8',
} as const;

export const notificationRoutes = {
  notifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'The inbox, newest first; with `wait`, held until there is news',
    access: 'signedIn',
    query: inboxQuerySchema,
    answer: inboxSchema,
  },
  markNotificationRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark one notification as read',
    access: 'signedIn',
    params: idParams,
  },
  markAllNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark every notification as read',
    access: 'signedIn',
  },
  unsubscribePage: {
    ...unsubscribeLink,
    method: 'GET',
    summary: "The page behind a mail's unsubscribe link",
  },
  unsubscribe: {
    ...unsubscribeLink,
    method: 'POST',
    summary: 'Stop the mails on one topic, in one click (RFC 8058)',
  },
} as const satisfies Routes;

export const notificationRefusals = {
  too_many_polls: {
    status: 429,
    en: 'Too many open connections. Try again shortly',
    pt: 'Demasiadas ligações abertas. Tenta de novo daqui a pouco',
  },
} as const satisfies Refusals;
