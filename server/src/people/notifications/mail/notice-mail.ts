import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull, lte, not, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { Database, type Transaction } from '../../../platform/database/database';
import { Sweeper } from '../../../platform/jobs/sweeper';
import { users } from '../../users/users.tables';
import { inboxes, notices } from '../notifications.tables';
import { isMuted } from '../topics';
import { Letters } from './letters';

const MOST_PER_SWEEP = 2000;

const otherParty = alias(users, 'other_party');

const missed = and(
  not(notices.read),
  or(isNull(inboxes.polledAt), lte(inboxes.polledAt, notices.createdAt)),
);

/** Mails the notices that did not reach an open app. */
@Injectable()
export class NoticeMail {
  constructor(
    private readonly letters: Letters,
    db: Database,
    sweeper: Sweeper,
  ) {
    sweeper.add('mail missed notices', (now) => db.transaction((tx) => this.sendDue(tx, now)));
  }

  async send(tx: Transaction, due: { id: string }[], only?: SQL): Promise<void> {
    if (due.length === 0) return;
    const ids = due.map(({ id }) => id);
    const rows = await tx
      .select({
        notice: notices,
        personName: otherParty.displayName,
        addressee: { userId: users.id, email: users.email, language: users.language },
        muted: users.mutedByMail,
      })
      .from(notices)
      .innerJoin(users, eq(users.id, notices.userId))
      .leftJoin(otherParty, eq(otherParty.id, notices.personId))
      .leftJoin(inboxes, eq(inboxes.userId, notices.userId))
      .where(and(inArray(notices.id, ids), only));
    const deliveries = rows
      .filter(({ notice, muted }) => !isMuted(notice.kind, muted))
      .map(({ notice, personName, addressee }) => ({
        addressee,
        happening: { ...notice, personName },
      }));
    await this.letters.queue(tx, deliveries);
  }

  private async sendDue(tx: Transaction, now: Date): Promise<void> {
    const due = tx
      .select({ id: notices.id })
      .from(notices)
      .where(lte(notices.mailDueAt, now))
      .limit(MOST_PER_SWEEP)
      .for('no key update', { skipLocked: true });
    const taken = await tx
      .update(notices)
      .set({ mailDueAt: null })
      .where(inArray(notices.id, due))
      .returning({ id: notices.id });
    await this.send(tx, taken, missed);
  }
}
