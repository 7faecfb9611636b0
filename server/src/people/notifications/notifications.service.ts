import { Injectable } from '@nestjs/common';
import { DAY_MS, HOUR_MS, type NotificationKind, shifted } from '@reforco/contract';
import { and, eq, inArray, isNull, lt, type SQL } from 'drizzle-orm';
import { Clock } from '../../platform/clock';
import { Database, type Transaction } from '../../platform/database/database';
import { Sweeper } from '../../platform/jobs/sweeper';
import { users } from '../users/users.tables';
import { type CallUpFacts, gameOf } from './game';
import { NoticeMail } from './mail/notice-mail';
import {
  type AlertKind,
  alertMails,
  alertReads,
  alerts,
  inboxes,
  notices,
  wakes,
} from './notifications.tables';
import { appIsClosed, PRESENCE_MS } from './presence';
import { handling, isMuted } from './topics';

/** Alerts go soon after their game, so that matching them never slows with the years. */
const ALERT_KEPT_AFTER_START_MS = 7 * DAY_MS;
/** An app that has been away for longer refreshes by itself. */
const WAKE_KEPT_MS = HOUR_MS;

export interface Particulars {
  callUp?: CallUpFacts;
  /** The other party. */
  personId?: string;
  amountCents?: number;
}

function threadNotices(userIds: string[], callUpId: string): SQL | undefined {
  return and(
    eq(notices.kind, 'message'),
    inArray(notices.userId, userIds),
    eq(notices.callUpId, callUpId),
  );
}

/** Tells people what happened. Nobody hears of it unless the caller's transaction commits. */
@Injectable()
export class NotificationsService {
  constructor(
    private readonly clock: Clock,
    private readonly mail: NoticeMail,
    db: Database,
    sweeper: Sweeper,
  ) {
    sweeper.add('forget old alerts', (now) => db.delete(alerts).where(lt(alerts.expiresAt, now)));
    sweeper.add('forget old wakes', () =>
      db.delete(wakes).where(lt(wakes.createdAt, shifted(new Date(), -WAKE_KEPT_MS))),
    );
  }

  async notify(
    tx: Transaction,
    userIds: string[],
    kind: NotificationKind,
    { callUp, personId, amountCents }: Particulars = {},
  ): Promise<void> {
    if (userIds.length === 0) return;
    const now = this.clock.now();
    const { id, mutedInApp, mutedByMail } = users;
    const recipients = await tx
      .select({ id, mutedInApp, mutedByMail, away: appIsClosed(now) })
      .from(users)
      .leftJoin(inboxes, eq(inboxes.userId, id))
      .where(and(inArray(id, userIds), isNull(users.deletedAt)));
    if (recipients.length === 0) return;
    // A notice about the account is mailed even to an open app, which may be in the wrong hands.
    const { mailed, topic } = handling[kind];
    const written = await tx
      .insert(notices)
      .values(
        recipients.map((user) => ({
          userId: user.id,
          kind,
          callUpId: callUp?.id,
          game: callUp && gameOf(callUp),
          personId,
          amountCents,
          shown: !isMuted(kind, user.mutedInApp),
          mailDueAt: mailed && topic && !user.away ? shifted(now, PRESENCE_MS) : null,
          createdAt: now,
        })),
      )
      .onConflictDoNothing()
      .returning({ id: notices.id, mailDueAt: notices.mailDueAt });
    const notWaiting = written.filter(({ mailDueAt }) => !mailDueAt);
    if (mailed) await this.mail.send(tx, notWaiting);
  }

  /** A thread has one notice in each inbox, which comes back to the top once it has been read. */
  async announceMessage(
    tx: Transaction,
    memberIds: string[],
    sent: { callUp: CallUpFacts; personId: string },
  ): Promise<void> {
    const others = memberIds.filter((id) => id !== sent.personId);
    await tx.delete(notices).where(and(threadNotices(others, sent.callUp.id), notices.read));
    await this.notify(tx, others, 'message', sent);
    await this.wake(tx, memberIds);
  }

  async markThreadRead(tx: Transaction, userId: string, callUpId: string): Promise<void> {
    await tx
      .update(notices)
      .set({ read: true })
      .where(threadNotices([userId], callUpId));
  }

  /** Tells every athlete whom the call-up reaches. */
  async alert(tx: Transaction, kind: AlertKind, callUp: CallUpFacts): Promise<void> {
    const { id: callUpId, organizerId, sport, lat, lng, startsAt } = callUp;
    await tx.insert(alerts).values({
      kind,
      callUpId,
      organizerId,
      sport,
      lat,
      lng,
      game: gameOf(callUp),
      expiresAt: shifted(startsAt, ALERT_KEPT_AFTER_START_MS),
      createdAt: this.clock.now(),
    });
  }

  async withdrawAlerts(tx: Transaction, callUpId: string): Promise<void> {
    await tx.delete(alerts).where(eq(alerts.callUpId, callUpId));
  }

  /** Has these users' screens refresh, with no notice. */
  async wake(tx: Transaction, userIds: string[]): Promise<void> {
    if (userIds.length === 0) return;
    await tx.insert(wakes).values([...new Set(userIds)].map((userId) => ({ userId })));
  }

  async erase(tx: Transaction, userId: string): Promise<void> {
    for (const table of [notices, alertReads, alertMails, inboxes])
      await tx.delete(table).where(eq(table.userId, userId));
  }
}
