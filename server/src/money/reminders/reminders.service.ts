import { Injectable } from '@nestjs/common';
import { DAY_MS, HOUR_MS, MINUTE_MS, shifted, windowsMs } from '@reforco/contract';
import { and, eq, gt, inArray, lt, lte, not, notExists, type SQL } from 'drizzle-orm';
import { RosterService } from '../../matching/applications/roster.service';
import { CallUpsService } from '../../matching/call-ups/call-ups.service';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { Clock } from '../../platform/clock';
import { Database, type Reader, type Transaction } from '../../platform/database/database';
import { Sweeper } from '../../platform/jobs/sweeper';
import { type ReminderKind, sentReminders } from './reminders.tables';

const BEFORE_START_MS = 2 * HOUR_MS;
/** Someone who has just accepted or paid needs no reminder of it. */
const SINCE_LAST_CHANGE_MS = 5 * MINUTE_MS;
/** Longer than any reminder stays due. */
const REMEMBERED_MS = 7 * DAY_MS;

function startsSoon(now: Date, noSoonerThanMs: number): SQL | undefined {
  return and(
    gt(callUps.startsAt, shifted(now, noSoonerThanMs)),
    lte(callUps.startsAt, shifted(now, BEFORE_START_MS)),
    lte(callUps.updatedAt, shifted(now, -SINCE_LAST_CHANGE_MS)),
  );
}

interface Reminder {
  kind: ReminderKind;
  /** Holds for the call-ups that call for it. */
  when: (now: Date) => SQL | undefined;
  athletesToo?: true;
}

const reminders: Reminder[] = [
  {
    kind: 'pay_reminder',
    when: (now) =>
      and(
        inArray(callUps.state, ['open', 'filled']),
        gt(callUps.spotsFilled, 0),
        not(callUps.rosterFrozen),
        startsSoon(now, windowsMs.payBeforeStart),
      ),
  },
  {
    kind: 'game_reminder',
    when: (now) => and(eq(callUps.state, 'paid'), startsSoon(now, 0)),
    athletesToo: true,
  },
];

/** Sends the reminders that precede a match. */
@Injectable()
export class RemindersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly callUps: CallUpsService,
    private readonly roster: RosterService,
    private readonly notifications: NotificationsService,
    sweeper: Sweeper,
  ) {
    for (const reminder of reminders) {
      sweeper.addForEach(
        `send ${reminder.kind}`,
        (reader, now) => this.findDueCallUps(reader, reminder, now),
        ({ id }) => db.transaction((tx) => this.send(tx, reminder, id)),
      );
    }
    sweeper.add('forget old reminders', (now) =>
      db.delete(sentReminders).where(lt(sentReminders.sentAt, shifted(now, -REMEMBERED_MS))),
    );
  }

  private isDue({ kind, when }: Reminder, now: Date): SQL | undefined {
    const sent = and(eq(sentReminders.callUpId, callUps.id), eq(sentReminders.kind, kind));
    return and(when(now), notExists(this.db.select().from(sentReminders).where(sent)));
  }

  private findDueCallUps(reader: Reader, reminder: Reminder, now: Date): Promise<{ id: string }[]> {
    return reader.select({ id: callUps.id }).from(callUps).where(this.isDue(reminder, now));
  }

  private async send(tx: Transaction, reminder: Reminder, id: string): Promise<void> {
    const { kind, athletesToo } = reminder;
    const callUp = await this.callUps.lock(tx, id);
    const now = this.clock.now();
    if (!(await tx.$count(callUps, and(eq(callUps.id, id), this.isDue(reminder, now))))) return;
    await tx.insert(sentReminders).values({ callUpId: id, kind, sentAt: now });
    const athletes = athletesToo ? await this.roster.accepted(tx, id) : [];
    const userIds = [callUp.organizerId, ...athletes.map(({ athleteId }) => athleteId)];
    await this.notifications.notify(tx, userIds, kind, { callUp });
  }
}
