import { Injectable } from '@nestjs/common';
import { shifted, windowsMs } from '@reforco/contract';
import { and, eq, gt, lte, not, type SQL } from 'drizzle-orm';
import { CallUpsService } from '../../matching/call-ups/call-ups.service';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { Clock } from '../../platform/clock';
import { Database, type Transaction } from '../../platform/database/database';
import { Sweeper } from '../../platform/jobs/sweeper';
import { bookings } from './bookings.tables';

/** The match has ended, and the booking can still be confirmed. */
function isReminderDue(now: Date): SQL | undefined {
  return and(
    eq(bookings.state, 'held'),
    not(bookings.confirmReminderSent),
    gt(bookings.confirmBy, now),
    lte(bookings.confirmBy, shifted(now, windowsMs.confirmAfterEnd)),
  );
}

/** Reminds an organizer to confirm the match, once for all the bookings of a call-up. */
@Injectable()
export class ConfirmRemindersService {
  constructor(
    private readonly clock: Clock,
    private readonly callUps: CallUpsService,
    private readonly notifications: NotificationsService,
    db: Database,
    sweeper: Sweeper,
  ) {
    sweeper.addForEach(
      'send confirm_reminder',
      (reader, now) =>
        reader
          .selectDistinct({ callUpId: bookings.callUpId })
          .from(bookings)
          .where(isReminderDue(now)),
      ({ callUpId }) => db.transaction((tx) => this.sendReminder(tx, callUpId)),
    );
  }

  private async sendReminder(tx: Transaction, callUpId: string): Promise<void> {
    const callUp = await this.callUps.lock(tx, callUpId);
    const { rowCount } = await tx
      .update(bookings)
      .set({ confirmReminderSent: true })
      .where(and(eq(bookings.callUpId, callUpId), isReminderDue(this.clock.now())));
    if (rowCount)
      await this.notifications.notify(tx, [callUp.organizerId], 'confirm_reminder', { callUp });
  }
}
