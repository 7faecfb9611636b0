import { Injectable } from '@nestjs/common';
import { getShareCents, type Ruling, type Verdict } from '@reforco/contract';
import { and, eq, inArray, isNotNull, ne } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { ChatService } from '../../matching/chat/chat.service';
import { BookingsService, type LockedBooking } from '../../money/bookings/bookings.service';
import { bookings } from '../../money/bookings/bookings.tables';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Reader, type Transaction } from '../../platform/database/database';
import { enforceRule, found } from '../../platform/http/refusal';
import { whyNotAnswer, whyNotJudge } from './disputes.rules';
import { type DisputeRow, disputes } from './disputes.tables';

/** A dispute changes only under the lock on its call-up. */
@Injectable()
export class DisputesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly bookings: BookingsService,
    private readonly chat: ChatService,
    private readonly notifications: NotificationsService,
  ) {}

  get(id: string, reader: Reader = this.db): Promise<DisputeRow> {
    return reader.select().from(disputes).where(eq(disputes.id, id)).then(found);
  }

  /** Gives the dispute's id. */
  async open(
    tx: Transaction,
    bookingId: string,
    openedBy: string,
    reason: string,
  ): Promise<string> {
    const { callUp, booking } = await this.bookings.lock(tx, bookingId);
    await this.bookings.freeze(tx, { callUp, booking }, openedBy);
    const { id } = await tx
      .insert(disputes)
      .values({ bookingId, openedBy, reason, createdAt: this.clock.now() })
      .returning({ id: disputes.id })
      .then(onlyRow);
    await this.chat.openToSupport(tx, callUp.id, true);
    await this.notifications.notify(tx, [booking.athleteId], 'dispute_opened', {
      callUp,
      personId: openedBy,
      amountCents: booking.payCents,
    });
    return id;
  }

  answer(id: string, viewerId: string, answer: string): Promise<DisputeRow> {
    return this.db.transaction(async (tx) => {
      const { dispute, callUp, booking } = await this.lock(tx, id);
      enforceRule(whyNotAnswer(dispute, booking, viewerId));
      await this.notifications.notify(tx, [dispute.openedBy], 'dispute_answered', {
        callUp,
        personId: viewerId,
      });
      return this.change(tx, id, { answer, answeredAt: this.clock.now() });
    });
  }

  resolve(id: string, adminId: string, { verdict, note }: Ruling): Promise<DisputeRow> {
    return this.db.transaction(async (tx) => {
      const { dispute, ...locked } = await this.lock(tx, id);
      enforceRule(whyNotJudge(dispute, locked.booking, adminId));
      await this.announce(tx, locked, verdict);
      await this.bookings.settleOnVerdict(tx, locked, verdict);
      const all = await this.bookings.ofCallUp(tx, locked.callUp.id);
      const stillDisputed = all.some(({ state }) => state === 'disputed');
      await this.chat.openToSupport(tx, locked.callUp.id, stillDisputed);
      return this.change(tx, id, {
        state: verdict === 'release' ? 'resolved_release' : 'resolved_refund',
        verdict,
        note,
        decidedBy: adminId,
        decidedAt: this.clock.now(),
      });
    });
  }

  /** Erases the statements of `userId` and support's notes. Each verdict and its author remain. */
  async erase(tx: Transaction, userId: string): Promise<void> {
    const bookingIds = unionAll(
      tx.select({ id: bookings.id }).from(bookings).where(eq(bookings.athleteId, userId)),
      tx.select({ id: disputes.bookingId }).from(disputes).where(eq(disputes.openedBy, userId)),
    );
    const isParty = inArray(disputes.bookingId, bookingIds);
    // Locked in id order, because the other party's deletion updates the same rows.
    await tx
      .select({ id: disputes.id })
      .from(disputes)
      .where(isParty)
      .orderBy(disputes.id)
      .for('no key update');
    await tx.update(disputes).set({ note: null }).where(isParty);
    await tx.update(disputes).set({ reason: '' }).where(eq(disputes.openedBy, userId));
    await tx
      .update(disputes)
      .set({ answer: '' })
      .where(and(isParty, ne(disputes.openedBy, userId), isNotNull(disputes.answer)));
  }

  private async lock(
    tx: Transaction,
    id: string,
  ): Promise<LockedBooking & { dispute: DisputeRow }> {
    const { bookingId } = await this.get(id, tx);
    const locked = await this.bookings.lock(tx, bookingId);
    return { ...locked, dispute: await this.get(id, tx) };
  }

  private async announce(
    tx: Transaction,
    { callUp, booking }: LockedBooking,
    verdict: Verdict,
  ): Promise<void> {
    const { organizerId } = callUp;
    const { athleteId, payCents } = booking;
    const isRelease = verdict === 'release';
    const kind = isRelease ? 'dispute_released' : 'dispute_refunded';
    await this.notifications.notify(tx, [athleteId], kind, {
      callUp,
      personId: organizerId,
      amountCents: payCents,
    });
    await this.notifications.notify(tx, [organizerId], kind, {
      callUp,
      personId: athleteId,
      amountCents: isRelease ? payCents : getShareCents(booking),
    });
  }

  private change(tx: Transaction, id: string, changes: Partial<DisputeRow>): Promise<DisputeRow> {
    return tx.update(disputes).set(changes).where(eq(disputes.id, id)).returning().then(onlyRow);
  }
}
