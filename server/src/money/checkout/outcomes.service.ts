import { Injectable } from '@nestjs/common';
import { feeSlices, getShareCents, isUnpaid, type PaymentFailure } from '@reforco/contract';
import { RosterService } from '../../matching/applications/roster.service';
import { asOf } from '../../matching/call-ups/call-ups.rules';
import { CallUpsService } from '../../matching/call-ups/call-ups.service';
import type { CallUpRow } from '../../matching/call-ups/call-ups.tables';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { Clock } from '../../platform/clock';
import { Database, type Transaction } from '../../platform/database/database';
import { athletesOf } from '../bookings/bookings.rules';
import { BookingsService, type Share } from '../bookings/bookings.service';
import type { OrderAnswer } from '../follow-ups/orders.service';
import { LedgerService } from '../ledger/ledger.service';
import { PaymentsService } from '../payments/payments.service';
import type { PaymentRow } from '../payments/payments.tables';
import { RefundsService } from '../refunds/refunds.service';
import { ReceiptsService } from './receipts.service';

/** A payment with its locked call-up. */
interface Checkout {
  callUp: CallUpRow;
  payment: PaymentRow;
}

const noLongerPending = { phone: null, actionUrl: null };

function sharesOf({ id: paymentId, athleteIds, payCents, feeCents }: PaymentRow): Share[] {
  const slices = feeSlices(feeCents, athleteIds.length);
  return athleteIds.map((athleteId, place) => ({
    paymentId,
    athleteId,
    payCents,
    feeCents: slices[place] ?? 0,
  }));
}

/** The one place where the provider's word on a payment takes effect, whichever way it came. */
@Injectable()
export class OutcomesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly callUps: CallUpsService,
    private readonly roster: RosterService,
    private readonly ledger: LedgerService,
    private readonly payments: PaymentsService,
    private readonly refunds: RefundsService,
    private readonly bookings: BookingsService,
    private readonly receipts: ReceiptsService,
    private readonly notifications: NotificationsService,
  ) {}

  /** A stale or repeated answer changes nothing, but a charge is booked whenever it turns up. */
  apply({ id, callUpId }: PaymentRow, answer: OrderAnswer): Promise<PaymentRow> {
    const { state, providerRef, actionUrl, reason = 'declined' } = answer;
    return this.db.transaction(async (tx) => {
      const callUp = await this.callUps.lock(tx, callUpId);
      const payment = await this.payments.get(id, tx);
      if (state === 'succeeded' && !payment.paidAt)
        return this.charge(tx, { callUp, payment }, answer);
      if (payment.state !== 'pending') return payment;
      const taken = await this.payments.change(tx, payment, { providerRef, actionUrl });
      return state === 'failed' ? this.fail(tx, { callUp, payment: taken }, reason) : taken;
    });
  }

  private async charge(
    tx: Transaction,
    { callUp, payment: asked }: Checkout,
    { providerRef, amountCents: chargedCents }: OrderAnswer,
  ): Promise<PaymentRow> {
    const payment = await this.payments.change(tx, asked, {
      providerRef,
      chargedCents,
      paidAt: this.clock.now(),
      stranded: chargedCents > 0 && chargedCents !== asked.amountCents,
    });
    await this.ledger.post(tx, {
      key: `charged:${payment.id}`,
      moves: [{ from: 'provider', to: 'unassigned', cents: chargedCents }],
    });
    return chargedCents === payment.amountCents
      ? this.succeed(tx, { callUp, payment })
      : this.fail(tx, { callUp, payment }, 'wrong_amount');
  }

  private async fail(
    tx: Transaction,
    checkout: Checkout,
    reason: PaymentFailure,
  ): Promise<PaymentRow> {
    const { callUp, payment } = checkout;
    if (this.isAwaited(checkout))
      await this.notifications.notify(tx, [payment.organizerId], 'payment_failed', {
        callUp,
        amountCents: payment.amountCents,
      });
    await this.letRosterGo(tx, checkout);
    return this.payments.change(tx, payment, { ...noLongerPending, state: 'failed', reason });
  }

  private async succeed(tx: Transaction, checkout: Checkout): Promise<PaymentRow> {
    const { callUp, payment } = checkout;
    const playing = this.isAwaited(checkout) ? await this.roster.accepted(tx, callUp.id) : [];
    if (playing.length > 0) {
      await this.book(tx, checkout, athletesOf(playing));
    } else {
      await this.refunds.start(tx, payment.id, { amountCents: payment.chargedCents });
      await this.letRosterGo(tx, checkout);
    }
    const paid = await this.payments.change(tx, payment, {
      ...noLongerPending,
      state: 'succeeded',
      reason: null,
    });
    await this.receipts.mail(tx, callUp, paid);
    return paid;
  }

  private async book(tx: Transaction, checkout: Checkout, playingIds: string[]): Promise<void> {
    const { payment } = checkout;
    const shares = sharesOf(payment);
    const isPlaying = ({ athleteId }: Share): boolean => playingIds.includes(athleteId);
    const callUp = await this.roster.markPaid(tx, checkout.callUp, shares.length);
    await this.bookings.hold(tx, callUp, shares.filter(isPlaying));
    for (const left of shares.filter((share) => !isPlaying(share)))
      await this.refunds.start(tx, payment.id, {
        amountCents: getShareCents(left),
        counterpartId: left.athleteId,
      });
    await this.notifications.notify(tx, [payment.organizerId], 'payment_succeeded', {
      callUp,
      amountCents: payment.amountCents,
    });
  }

  private isAwaited({ callUp, payment }: Checkout): boolean {
    return payment.state === 'pending' && isUnpaid(asOf(callUp, this.clock.now()));
  }

  /** Only the pending payment holds the roster: by now a later try may have frozen it again. */
  private async letRosterGo(tx: Transaction, { callUp, payment }: Checkout): Promise<void> {
    if (payment.state === 'pending') await this.roster.unfreeze(tx, callUp);
  }
}
