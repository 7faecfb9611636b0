import { and, desc, eq, gt, lte, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../../../platform/database/database';
import { users } from '../../users/users.tables';
import { alertReads, alerts, notices } from '../notifications.tables';
import type { Happening } from '../wording';
import { caughtBy, type Recipient } from './recipient';

/** A notice or an alert, as it stands in one inbox. */
export interface Entry extends Happening {
  id: string;
  seq: number;
  callUpId: string | null;
  read: boolean;
  createdAt: Date;
}

/** A stretch of the order. */
export interface Span {
  after: number;
  through: number;
}

export function within(seq: SQLWrapper, { after, through }: Span): SQL | undefined {
  return and(gt(seq, after), lte(seq, through));
}

function shownTo({ id }: Recipient, span: Span): SQL | undefined {
  return and(eq(notices.userId, id), notices.shown, within(notices.seq, span));
}

function alertIsRead({ id, alertsReadThrough }: Recipient): SQL<boolean> {
  const mark = and(eq(alertReads.userId, id), eq(alertReads.alertId, alerts.id));
  return sql`(${lte(alerts.seq, alertsReadThrough)} or exists (select from ${alertReads} where ${mark}))`;
}

export async function newestNotices(
  db: Database,
  recipient: Recipient,
  span: Span,
  limit: number,
): Promise<Entry[]> {
  if (recipient.lastAddressed <= span.after) return [];
  const { id, seq, kind, callUpId, game, amountCents, read, createdAt } = notices;
  const personName = users.displayName;
  return db
    .select({ id, seq, kind, callUpId, game, amountCents, read, createdAt, personName })
    .from(notices)
    .leftJoin(users, eq(users.id, notices.personId))
    .where(shownTo(recipient, span))
    .orderBy(desc(seq))
    .limit(limit);
}

export async function readNewestAlerts(
  db: Database,
  recipient: Recipient,
  span: Span,
  limit: number,
): Promise<Entry[]> {
  if (!recipient.catchment || recipient.lastAlertSeq <= span.after) return [];
  const { id, seq, kind, callUpId, game, createdAt } = alerts;
  return db
    .select({ id, seq, kind, callUpId, game, createdAt, read: alertIsRead(recipient) })
    .from(alerts)
    .where(and(caughtBy(recipient.catchment), within(seq, span)))
    .orderBy(desc(seq))
    .limit(limit);
}

export async function countUnread(
  db: Database,
  recipient: Recipient,
  span: Span,
  atMost: number,
): Promise<number> {
  const { catchment, alertsMuted, alertsReadThrough } = recipient;
  const unreadAlerts = and(
    catchment && !alertsMuted ? caughtBy(catchment) : sql`false`,
    within(alerts.seq, { ...span, after: Math.max(span.after, alertsReadThrough) }),
    not(alertIsRead(recipient)),
  );
  const unread = db
    .select({ seq: notices.seq })
    .from(notices)
    .where(and(shownTo(recipient, span), not(notices.read)))
    .unionAll(db.select({ seq: alerts.seq }).from(alerts).where(unreadAlerts))
    .limit(atMost);
  return db.$count(unread.as('unread'));
}
