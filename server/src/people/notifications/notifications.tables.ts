import type { NotificationKind, Sport } from '@reforco/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { users } from '../users/users.tables';
import type { Game } from './game';

export type AlertKind = Extract<NotificationKind, 'call_up_nearby' | 'pay_raised'>;

/** A place in the one order that notices, alerts and wakes share. A trigger stamps it at commit. */
const seq = () => bigint({ mode: 'number' }).notNull().default(0);

/** Addressed to one user. It holds no name and no message: the words are made when it is read. */
export const notices = pgTable(
  'notices',
  {
    id: primaryId(),
    seq: seq(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text().$type<NotificationKind>().notNull(),
    callUpId: uuid(),
    game: jsonb().$type<Game>(),
    personId: uuid(),
    amountCents: integer(),
    /** False when its topic was muted in the app. It may still go by mail. */
    shown: boolean().notNull().default(true),
    read: boolean().notNull().default(false),
    /** Set while its mail waits to see whether the app is really still open. */
    mailDueAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('notices_by_user').on(table.userId, table.seq),
    index('notices_in_order').on(table.seq),
    index('notices_unread')
      .on(table.userId, table.shown, table.seq)
      .where(sql`not ${table.read}`),
    uniqueIndex('notices_one_per_thread')
      .on(table.userId, table.callUpId)
      .where(sql`${table.kind} = 'message'`),
    index('notices_awaiting_mail')
      .on(table.mailDueAt)
      .where(sql`${table.mailDueAt} is not null`),
  ],
);

/** One row for a call-up's whole audience, matched to each athlete when they read. */
export const alerts = pgTable(
  'alerts',
  {
    id: primaryId(),
    seq: seq(),
    kind: text().$type<AlertKind>().notNull(),
    callUpId: uuid().notNull(),
    organizerId: uuid().notNull(),
    sport: text().$type<Sport>().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    game: jsonb().$type<Game>().notNull(),
    expiresAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    // In a city the newest alerts soon fill a page; in the country the few nearby are found by place.
    index('alerts_in_order').on(table.seq, table.sport, table.lat, table.lng),
    index('alerts_by_place').on(table.sport, table.lat, table.lng, table.seq),
    index('alerts_by_call_up').on(table.callUpId),
    index('alerts_by_expiry').on(table.expiresAt),
  ],
);

export type AlertRow = typeof alerts.$inferSelect;

export const alertReads = pgTable(
  'alert_reads',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    alertId: uuid()
      .notNull()
      .references(() => alerts.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.alertId] }),
    index('alert_reads_by_alert').on(table.alertId),
  ],
);

/** Says only that something on a user's screens has changed. */
export const wakes = pgTable(
  'wakes',
  {
    id: primaryId(),
    seq: seq(),
    userId: uuid().notNull(),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [
    index('wakes_by_user').on(table.userId, table.seq),
    index('wakes_in_order').on(table.seq),
    index('wakes_by_age').on(table.createdAt),
  ],
);

export const inboxes = pgTable('inboxes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  /** Every alert up to here counts as read. */
  alertsReadThrough: seq(),
  /** Roughly when the app last held a poll open. */
  polledAt: instant(),
});

/** Who was mailed about which call-up, so that nobody gets one twice or too many. */
export const alertMails = pgTable(
  'alert_mails',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    callUpId: uuid().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.callUpId] }),
    index('alert_mails_by_age').on(table.sentAt),
  ],
);
