import { Injectable } from '@nestjs/common';
import {
  type Actor,
  type ApplicationState,
  type CancelReason,
  isUnpaid,
  priceFor,
} from '@reforco/contract';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { Clock } from '../../platform/clock';
import { Database, type Reader, type Transaction } from '../../platform/database/database';
import { Sweeper } from '../../platform/jobs/sweeper';
import { CallUpsService } from '../call-ups/call-ups.service';
import { type CallUpRow, callUps } from '../call-ups/call-ups.tables';
import { VenuesService } from '../places/venues.service';
import { liveStates } from './applications.rules';
import { type ApplicationRow, applications } from './applications.tables';

/** The steps of a call-up that concern all its parties. Each takes the locked row and gives the new one. */
@Injectable()
export class RosterService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly venues: VenuesService,
    private readonly callUps: CallUpsService,
    private readonly notifications: NotificationsService,
    sweeper: Sweeper,
  ) {
    sweeper.addForEach(
      'start matches',
      (reader, now) => this.findDueToStart(reader, now),
      ({ id }) => db.transaction(async (tx) => this.wakeParties(tx, await callUps.lock(tx, id))),
    );
  }

  /** Earliest accepted first. */
  accepted(reader: Reader, callUpId: string): Promise<ApplicationRow[]> {
    return reader
      .select()
      .from(applications)
      .where(and(eq(applications.callUpId, callUpId), eq(applications.state, 'accepted')))
      .orderBy(applications.acceptanceOrder);
  }

  /** After an athlete took or left a spot. Until it is paid, this makes a call-up filled or open. */
  async recount(tx: Transaction, callUp: CallUpRow, by: Actor): Promise<CallUpRow> {
    const spotsFilled = (await this.accepted(tx, callUp.id)).length;
    const to = spotsFilled < callUp.spots ? 'open' : 'filled';
    const counted =
      isUnpaid(callUp) && callUp.state !== to
        ? await this.callUps.move(tx, callUp, { to, by }, { spotsFilled })
        : await this.callUps.change(tx, callUp, { spotsFilled });
    return this.wakeParties(tx, counted);
  }

  async freeze(tx: Transaction, callUp: CallUpRow): Promise<CallUpRow> {
    return this.wakeParties(tx, await this.callUps.change(tx, callUp, { rosterFrozen: true }));
  }

  async unfreeze(tx: Transaction, callUp: CallUpRow): Promise<CallUpRow> {
    return this.wakeParties(tx, await this.callUps.change(tx, callUp, { rosterFrozen: false }));
  }

  /** An athlete who left while the payment was pending still counts as charged, and leaves a spot to replace. */
  async markPaid(tx: Transaction, callUp: CallUpRow, playersCharged: number): Promise<CallUpRow> {
    const paid = await this.callUps.move(
      tx,
      callUp,
      { to: 'paid', by: 'provider' },
      { spots: playersCharged, ...priceFor(callUp.payCents, playersCharged), rosterFrozen: false },
    );
    const leftOver = await this.expire(tx, paid, ['applied']);
    await this.notifications.notify(tx, leftOver, 'application_expired', { callUp: paid });
    return this.wakeParties(tx, paid);
  }

  async cancel(tx: Transaction, callUp: CallUpRow, reason: CancelReason): Promise<CallUpRow> {
    const cancelled = await this.callUps.move(
      tx,
      callUp,
      { to: 'cancelled', by: reason === 'unpaid' ? 'clock' : reason },
      { cancelReason: reason, rosterFrozen: false },
    );
    const athleteIds = await this.expire(tx, cancelled, liveStates);
    await this.notifications.notify(tx, athleteIds, 'call_up_cancelled', { callUp });
    if (reason !== 'organizer') {
      const kind = reason === 'unpaid' ? 'call_up_lapsed' : 'call_up_cancelled';
      await this.notifications.notify(tx, [callUp.organizerId], kind, { callUp });
    }
    return this.wakeParties(tx, cancelled);
  }

  async complete(tx: Transaction, callUp: CallUpRow, by: Actor): Promise<CallUpRow> {
    const completedAt = this.clock.now();
    const completed = await this.callUps.move(tx, callUp, { to: 'completed', by }, { completedAt });
    return this.wakeParties(tx, completed);
  }

  async hide(tx: Transaction, callUp: CallUpRow): Promise<CallUpRow> {
    const hidden = await this.callUps.change(tx, callUp, { hiddenAt: this.clock.now(), notes: '' });
    await this.notifications.withdrawAlerts(tx, callUp.id);
    await this.venues.forget(tx, callUp);
    return this.wakeParties(tx, hidden);
  }

  /** Refreshes the screens of the organizer and of everyone who applied, with no notice. */
  async wakeParties(tx: Transaction, callUp: CallUpRow): Promise<CallUpRow> {
    const applicants = await tx
      .select({ id: applications.athleteId })
      .from(applications)
      .where(eq(applications.callUpId, callUp.id));
    await this.notifications.wake(tx, [callUp.organizerId, ...applicants.map(({ id }) => id)]);
    return callUp;
  }

  /** Gives the ids of the athletes concerned. */
  private async expire(
    tx: Transaction,
    callUp: CallUpRow,
    states: ApplicationState[],
  ): Promise<string[]> {
    const expired = await tx
      .update(applications)
      .set({ state: 'expired' })
      .where(and(eq(applications.callUpId, callUp.id), inArray(applications.state, states)))
      .returning({ athleteId: applications.athleteId });
    return expired.map(({ athleteId }) => athleteId);
  }

  private findDueToStart(reader: Reader, now: Date): Promise<{ id: string }[]> {
    return reader
      .select({ id: callUps.id })
      .from(callUps)
      .where(and(eq(callUps.state, 'paid'), lte(callUps.startsAt, now)));
  }
}
