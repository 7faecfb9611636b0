import { Injectable } from '@nestjs/common';
import {
  type ApplicationState,
  formatEuros,
  getCancelTerms,
  hasAcceptedAthletes,
  isUnpaid,
  shifted,
  windowsMs,
} from '@reforco/contract';
import { and, inArray, lte } from 'drizzle-orm';
import { whyNotLeave } from '../../matching/applications/applications.rules';
import { ApplicationsService } from '../../matching/applications/applications.service';
import type { ApplicationRow } from '../../matching/applications/applications.tables';
import { RosterService } from '../../matching/applications/roster.service';
import { whyNotCancel } from '../../matching/call-ups/call-ups.rules';
import { CallUpsService } from '../../matching/call-ups/call-ups.service';
import { type CallUpRow, callUps } from '../../matching/call-ups/call-ups.tables';
import { UsersService } from '../../people/users/users.service';
import { Clock } from '../../platform/clock';
import { Database, type Reader } from '../../platform/database/database';
import { enforceRule, Refusal } from '../../platform/http/refusal';
import { Sweeper } from '../../platform/jobs/sweeper';
import { athletesOf } from '../bookings/bookings.rules';
import { BookingsService } from '../bookings/bookings.service';

/** The ways in which a game, or one athlete's part in it, ends before the start. */
@Injectable()
export class CancellationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly callUps: CallUpsService,
    private readonly applications: ApplicationsService,
    private readonly roster: RosterService,
    private readonly bookings: BookingsService,
    sweeper: Sweeper,
  ) {
    sweeper.addForEach(
      'cancel unpaid call-ups',
      (reader, now) => this.findPastPayDeadline(reader, now),
      ({ id }) => this.lapse(id),
    );
  }

  /** `seenRefundCents` is what the organizer's sheet showed: nobody gets less than they agreed to. */
  cancel(id: string, viewerId: string, seenRefundCents?: number): Promise<CallUpRow> {
    return this.db.transaction(async (tx) => {
      const callUp = await this.callUps.lock(tx, id);
      const now = this.clock.now();
      enforceRule(whyNotCancel(callUp, viewerId, now));
      const held = await this.bookings.heldFor(tx, id);
      const terms = getCancelTerms(callUp, held, now);
      if (seenRefundCents !== undefined && seenRefundCents !== terms.refundCents)
        throw new Refusal('refund_changed', {
          values: (language) => ({ refund: formatEuros(terms.refundCents, language) }),
        });
      await this.users.lock(tx, [viewerId, ...athletesOf(held)]);
      await this.bookings.refundCancelled(tx, held, terms);
      if (terms.isLate && hasAcceptedAthletes(callUp))
        await this.users.addToRecord(tx, viewerId, 'lateCancellations');
      return this.roster.cancel(tx, callUp, 'organizer');
    });
  }

  /** The share of someone who drops out during a payment is refunded when that payment succeeds. */
  leave(id: string, viewerId: string, seenState?: ApplicationState): Promise<ApplicationRow> {
    return this.db.transaction(async (tx) => {
      const { callUp, application } = await this.applications.lock(tx, id);
      enforceRule(whyNotLeave(callUp, application, viewerId, this.clock.now()));
      const left = await this.applications.leave(tx, callUp, application, seenState);
      if (left.droppedOut) await this.bookings.refundDropOut(tx, left.callUp, viewerId);
      return left.application;
    });
  }

  private findPastPayDeadline(reader: Reader, now: Date): Promise<{ id: string }[]> {
    const latestStart = shifted(now, windowsMs.payBeforeStart);
    return reader
      .select({ id: callUps.id })
      .from(callUps)
      .where(and(inArray(callUps.state, ['open', 'filled']), lte(callUps.startsAt, latestStart)));
  }

  private lapse(id: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      const callUp = await this.callUps.lock(tx, id);
      if (!isUnpaid(callUp)) return;
      if (hasAcceptedAthletes(callUp))
        await this.users.addToRecord(tx, callUp.organizerId, 'unpaidCallUps');
      await this.roster.cancel(tx, callUp, 'unpaid');
    });
  }
}
