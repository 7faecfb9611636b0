import { Injectable } from '@nestjs/common';
import { isUnpaid, type NewPayment, priceFor } from '@reforco/contract';
import { RosterService } from '../../matching/applications/roster.service';
import { asOf, whyNotPay } from '../../matching/call-ups/call-ups.rules';
import { CallUpsService } from '../../matching/call-ups/call-ups.service';
import { UsersService } from '../../people/users/users.service';
import { Clock } from '../../platform/clock';
import type { Transaction } from '../../platform/database/database';
import type { Submission } from '../../platform/http/call';
import { enforceRule } from '../../platform/http/refusal';
import { Submissions } from '../../platform/http/submissions';
import { athletesOf } from '../bookings/bookings.rules';
import { FollowUpsService, type Inquiry } from '../follow-ups/follow-ups.service';
import type { Stage } from '../follow-ups/follow-ups.tables';
import { neverTaken, type OrderAnswer, OrdersService } from '../follow-ups/orders.service';
import { PaymentsService } from '../payments/payments.service';
import type { PaymentRow } from '../payments/payments.tables';
import { PaymentProvider } from '../provider/payment-provider';
import { OutcomesService } from './outcomes.service';

/** A failed payment stays watched: a delayed order or a second card attempt can still charge it. */
function getFollowUpStage({ state, paidAt }: PaymentRow): Stage {
  if (state === 'pending') return 'pending';
  return paidAt ? 'closed' : 'watched';
}

/** Starts a payment and gets it to the provider. */
@Injectable()
export class CheckoutService {
  constructor(
    private readonly clock: Clock,
    private readonly submissions: Submissions,
    private readonly provider: PaymentProvider,
    private readonly users: UsersService,
    private readonly callUps: CallUpsService,
    private readonly roster: RosterService,
    private readonly followUps: FollowUpsService,
    private readonly orders: OrdersService,
    private readonly payments: PaymentsService,
    private readonly outcomes: OutcomesService,
  ) {
    followUps.define('payment', (inquiry) => this.inquire(inquiry));
  }

  /** Waits for the provider's first answer, which has the card page. Without one, it stays pending. */
  async pay(viewerId: string, request: NewPayment, submission?: Submission): Promise<PaymentRow> {
    const id = await this.submissions.createOnce(submission, (tx) =>
      this.startOrResume(tx, viewerId, request),
    );
    await this.followUps.askNow({ kind: 'payment', id });
    return this.payments.get(id);
  }

  private async startOrResume(
    tx: Transaction,
    viewerId: string,
    request: NewPayment,
  ): Promise<string> {
    const callUp = await this.callUps.lock(tx, request.callUpId);
    enforceRule(whyNotPay(callUp, viewerId, this.clock.now()));
    const pending = await this.payments.pendingOf(tx, callUp.id);
    if (pending) return pending.id;
    const athleteIds = athletesOf(await this.roster.accepted(tx, callUp.id));
    const { feeCents, totalCents } = priceFor(callUp.payCents, athleteIds.length);
    const { id } = await this.payments.create(tx, {
      ...request,
      organizerId: viewerId,
      athleteIds,
      payCents: callUp.payCents,
      feeCents,
      amountCents: totalCents,
    });
    await this.followUps.open(tx, { kind: 'payment', id });
    await this.roster.freeze(tx, callUp);
    return id;
  }

  private async inquire(inquiry: Inquiry): Promise<Stage> {
    const payment = await this.payments.get(inquiry.id);
    const answer = await this.orders.answerTo(inquiry, payment, {
      send: () => this.send(payment),
      lookUp: () => this.provider.getPayment({ id: payment.id, providerRef: payment.providerRef }),
    });
    return getFollowUpStage(answer ? await this.outcomes.apply(payment, answer) : payment);
  }

  /** Nobody is asked to pay for a call-up that was cancelled while the provider was down. */
  private async send(payment: PaymentRow): Promise<OrderAnswer> {
    const { id, amountCents, method, phone } = payment;
    const callUp = await this.callUps.get(payment.callUpId);
    if (!isUnpaid(asOf(callUp, this.clock.now()))) return neverTaken('expired');
    const { language } = await this.users.get(payment.organizerId);
    return this.provider.createPayment({ id, amountCents, method, phone, language });
  }
}
