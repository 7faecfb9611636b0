import { Injectable } from '@nestjs/common';
import type { NewReview } from '@reforco/contract';
import { and, count, eq, sql } from 'drizzle-orm';
import { CallUpsService } from '../../matching/call-ups/call-ups.service';
import type { CallUpRow } from '../../matching/call-ups/call-ups.tables';
import { type BookingRow, bookings } from '../../money/bookings/bookings.tables';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { checkUserActive } from '../../people/users/users.rules';
import { UsersService } from '../../people/users/users.service';
import { Clock } from '../../platform/clock';
import { onlyRow, type Reader, type Transaction } from '../../platform/database/database';
import { enforceRule, found, Refusal } from '../../platform/http/refusal';
import { countsFor } from './reviews.queries';
import { whyNotReview } from './reviews.rules';
import { type ReviewRow, reviews } from './reviews.tables';

@Injectable()
export class ReviewsService {
  constructor(
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly callUps: CallUpsService,
    private readonly notifications: NotificationsService,
  ) {}

  get(id: string, reader: Reader): Promise<ReviewRow> {
    return reader.select().from(reviews).where(eq(reviews.id, id)).then(found);
  }

  /** Gives the review's id. A block is no objection, or blocking would be a way to dodge a review. */
  async write(
    tx: Transaction,
    callUpId: string,
    authorId: string,
    sent: NewReview,
  ): Promise<string> {
    const pair = [authorId, sent.targetId];
    const callUp = await this.callUps.get(callUpId, tx);
    const createdAt = this.clock.now();
    enforceRule(whyNotReview(callUp, await this.bookingBetween(tx, callUp, pair), createdAt));
    const locked = await this.users.lock(tx, pair);
    enforceRule(checkUserActive(onlyRow(locked.filter(({ id }) => id === authorId))));

    const [review] = await tx
      .insert(reviews)
      .values({ ...sent, callUpId, authorId, createdAt })
      .onConflictDoNothing()
      .returning({ id: reviews.id });
    if (!review) throw new Refusal('already_reviewed');
    await this.recomputeRating(tx, sent.targetId);
    await this.notifications.notify(tx, [sent.targetId], 'reviewed', {
      callUp,
      personId: authorId,
    });
    return review.id;
  }

  async hide(tx: Transaction, id: string): Promise<void> {
    const { targetId } = await this.get(id, tx);
    await this.users.lock(tx, [targetId]);
    await tx.update(reviews).set({ hiddenAt: this.clock.now() }).where(eq(reviews.id, id));
    await this.recomputeRating(tx, targetId);
  }

  /** Erases what was said about a deleted person. What they wrote of others stays. */
  async erase(tx: Transaction, targetId: string): Promise<void> {
    await tx.update(reviews).set({ comment: null }).where(eq(reviews.targetId, targetId));
  }

  private async bookingBetween(
    tx: Transaction,
    callUp: CallUpRow,
    pair: string[],
  ): Promise<BookingRow | undefined> {
    const athleteId = pair.find((id) => id !== callUp.organizerId);
    if (!athleteId || !pair.includes(callUp.organizerId)) return undefined;
    const [booking] = await tx
      .select()
      .from(bookings)
      .where(and(eq(bookings.callUpId, callUp.id), eq(bookings.athleteId, athleteId)));
    return booking;
  }

  /** The caller has locked the person, so that two reviews at once both count. */
  private async recomputeRating(tx: Transaction, targetId: string): Promise<void> {
    const rating = await tx
      .select({
        ratingAvg: sql<number>`coalesce(avg(${reviews.stars}), 0)::float`,
        ratingCount: count(),
      })
      .from(reviews)
      .where(countsFor(targetId))
      .then(onlyRow);
    await this.users.setStanding(tx, targetId, rating);
  }
}
