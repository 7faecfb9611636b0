import { Injectable } from '@nestjs/common';
import {
  type Actor,
  type BookingState,
  bookingTransitions,
  type CancelTerms,
  canMove,
  confirmDeadline,
  type Verdict,
} from '@reforco/contract';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { RosterService } from '../../matching/applications/roster.service';
import { CallUpsService } from '../../matching/call-ups/call-ups.service';
import type { CallUpRow } from '../../matching/call-ups/call-ups.tables';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { UsersService } from '../../people/users/users.service';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Reader, type Transaction } from '../../platform/database/database';
import { enforceRule, found } from '../../platform/http/refusal';
import { Sweeper } from '../../platform/jobs/sweeper';
import { athletesOf, isDueForRelease, unsettledStates, whyNotDecide } from './bookings.rules';
import { type BookingRow, bookings } from './bookings.tables';
import { HoldsService } from './holds.service';

/** A booking with its locked call-up. */
export interface LockedBooking {
  callUp: CallUpRow;
  booking: BookingRow;
}

export type Share = Pick<BookingRow, 'paymentId' | 'athleteId' | 'payCents' | 'feeCents'>;

interface Step {
  to: BookingState;
  by: Actor;
}

const outcomes: Record<Verdict, BookingState> = {
  release: 'released',
  refund: 'refunded',
  no_show: 'no_show',
};

/** A booking changes only under the lock on its call-up. */
@Injectable()
export class BookingsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly callUps: CallUpsService,
    private readonly roster: RosterService,
    private readonly holds: HoldsService,
    private readonly notifications: NotificationsService,
    sweeper: Sweeper,
  ) {
    sweeper.addForEach(
      'release unconfirmed bookings',
      (reader, now) => this.findDueForRelease(reader, now),
      ({ id }) => this.releaseIfDue(id),
    );
  }

  get(id: string, reader: Reader = this.db): Promise<BookingRow> {
    return reader.select().from(bookings).where(eq(bookings.id, id)).then(found);
  }

  ofCallUp(reader: Reader, callUpId: string): Promise<BookingRow[]> {
    return reader.select().from(bookings).where(eq(bookings.callUpId, callUpId));
  }

  async heldFor(reader: Reader, callUpId: string): Promise<BookingRow[]> {
    return (await this.ofCallUp(reader, callUpId)).filter(({ state }) => state === 'held');
  }

  async lock(tx: Transaction, id: string): Promise<LockedBooking> {
    const { callUpId } = await this.get(id, tx);
    const callUp = await this.callUps.lock(tx, callUpId);
    return { callUp, booking: await this.get(id, tx) };
  }

  async hold(tx: Transaction, callUp: CallUpRow, shares: Share[]): Promise<void> {
    await this.users.lock(tx, athletesOf(shares));
    const terms = {
      callUpId: callUp.id,
      confirmBy: confirmDeadline(callUp),
      createdAt: this.clock.now(),
    };
    const held = await tx
      .insert(bookings)
      .values(shares.map((share) => ({ ...share, ...terms })))
      .returning();
    await this.holds.place(tx, callUp, held);
    await this.notifications.notify(tx, athletesOf(held), 'pay_held', {
      callUp,
      personId: callUp.organizerId,
      amountCents: callUp.payCents,
    });
  }

  confirmBooking(id: string, viewerId: string): Promise<BookingRow> {
    return this.db.transaction(async (tx) => {
      // Read before locking: if `now` >= `startsAt`, `lock` then moves the call-up to `in_progress`.
      const now = this.clock.now();
      const { callUp, booking } = await this.lock(tx, id);
      enforceRule(whyNotDecide('confirmed', callUp, booking, viewerId, now));
      const confirmed = await this.move(tx, [booking], { to: 'confirmed', by: 'organizer' });
      return this.release(tx, { callUp, booking: onlyRow(confirmed) }, 'organizer');
    });
  }

  /** The pay stays pending, and is no longer released by itself. */
  async freeze(
    tx: Transaction,
    { callUp, booking }: LockedBooking,
    viewerId: string,
  ): Promise<void> {
    enforceRule(whyNotDecide('disputed', callUp, booking, viewerId, this.clock.now()));
    await this.move(tx, [booking], { to: 'disputed', by: 'organizer' });
    await this.notifications.wake(tx, [callUp.organizerId, booking.athleteId]);
  }

  settleOnVerdict(tx: Transaction, locked: LockedBooking, verdict: Verdict): Promise<BookingRow> {
    return this.settle(tx, locked, { to: outcomes[verdict], by: 'support' });
  }

  /** Does nothing for an athlete who had not been paid for. */
  async refundDropOut(tx: Transaction, callUp: CallUpRow, athleteId: string): Promise<void> {
    const booking = (await this.heldFor(tx, callUp.id)).find(
      (held) => held.athleteId === athleteId,
    );
    if (booking) await this.settle(tx, { callUp, booking }, { to: 'refunded', by: 'athlete' });
  }

  /** The caller has locked the athletes. */
  async refundCancelled(tx: Transaction, held: BookingRow[], terms: CancelTerms): Promise<void> {
    await this.move(tx, held, { to: 'refunded', by: 'organizer' });
    await this.holds.refundTogether(tx, held, terms);
  }

  private findDueForRelease(reader: Reader, now: Date): Promise<{ id: string }[]> {
    return reader
      .select({ id: bookings.id })
      .from(bookings)
      .where(and(eq(bookings.state, 'held'), lte(bookings.confirmBy, now)));
  }

  private releaseIfDue(id: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      const locked = await this.lock(tx, id);
      if (isDueForRelease(locked.booking, this.clock.now()))
        await this.release(tx, locked, 'clock');
    });
  }

  private async release(tx: Transaction, locked: LockedBooking, by: Actor): Promise<BookingRow> {
    const { callUp, booking } = locked;
    await this.notifications.notify(tx, [booking.athleteId], 'pay_released', {
      callUp,
      personId: callUp.organizerId,
      amountCents: booking.payCents,
    });
    return this.settle(tx, locked, { to: 'released', by });
  }

  private async settle(tx: Transaction, locked: LockedBooking, step: Step): Promise<BookingRow> {
    const { callUp, booking } = locked;
    const { athleteId } = booking;
    await this.users.lock(tx, [athleteId]);
    const settled = await this.move(tx, [booking], step).then(onlyRow);
    if (step.to === 'released') {
      await this.holds.release(tx, callUp, booking);
      await this.users.addToRecord(tx, athleteId, 'matchesPlayed');
    } else {
      await this.holds.refundShare(tx, booking);
      if (step.to === 'no_show') await this.users.addToRecord(tx, athleteId, 'noShows');
    }
    await this.notifications.wake(tx, [callUp.organizerId, athleteId]);
    await this.completeIfSettled(tx, callUp, step.by);
    return settled;
  }

  private async completeIfSettled(tx: Transaction, callUp: CallUpRow, by: Actor): Promise<void> {
    const all = await this.ofCallUp(tx, callUp.id);
    if (all.some(({ state }) => unsettledStates.includes(state))) return;
    await this.roster.complete(tx, callUp, by);
    const reviewable = athletesOf(all.filter(({ state }) => state !== 'refunded'));
    if (reviewable.length === 0) return;
    const reviewers = [callUp.organizerId, ...reviewable];
    await this.notifications.notify(tx, reviewers, 'review_open', { callUp });
  }

  private move(tx: Transaction, rows: BookingRow[], { to, by }: Step): Promise<BookingRow[]> {
    for (const { state: from } of rows)
      if (!canMove(bookingTransitions, { from, to, by }))
        throw new Error(`The ${by} cannot take a booking from ${from} to ${to}`);
    const ids = rows.map(({ id }) => id);
    const settledAt = unsettledStates.includes(to) ? null : this.clock.now();
    return tx
      .update(bookings)
      .set({ state: to, settledAt })
      .where(inArray(bookings.id, ids))
      .returning();
  }
}
