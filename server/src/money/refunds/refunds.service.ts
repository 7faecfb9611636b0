import { Injectable } from '@nestjs/common';
import type { PaymentState } from '@reforco/contract';
import { and, eq } from 'drizzle-orm';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { onlyRow, type Transaction } from '../../platform/database/database';
import { PaymentsService } from '../payments/payments.service';
import { type PaymentRow, payments } from '../payments/payments.tables';
import { PaymentProvider } from '../provider/payment-provider';
import { TransfersService } from '../transfers/transfers.service';
import { type TransferRow, transfers } from '../transfers/transfers.tables';

interface Refund {
  amountCents: number;
  /** The athlete and the booking, when it returns one share. */
  counterpartId?: string;
  bookingId?: string;
}

function stateWith({ chargedCents, reason }: PaymentRow, refundedCents: number): PaymentState {
  if (refundedCents === 0) return reason ? 'failed' : 'succeeded';
  return refundedCents < chargedCents ? 'partially_refunded' : 'refunded';
}

@Injectable()
export class RefundsService {
  constructor(
    private readonly payments: PaymentsService,
    private readonly transfers: TransfersService,
    private readonly notifications: NotificationsService,
    provider: PaymentProvider,
  ) {
    transfers.define('refund', {
      send: ({ orderId: id, orderCents: amountCents, destinationRef: paymentRef }) =>
        provider.createRefund({ id, amountCents, paymentRef }),
      lookUp: ({ orderId: id, providerRef, destinationRef: paymentRef }) =>
        provider.getRefund({ id, providerRef, paymentRef }),
      settled: (tx, refund) => this.settled(tx, refund),
    });
  }

  /** Sends part of a charge, which no booking holds any longer, back the way it came. */
  async start(tx: Transaction, paymentId: string, refund: Refund): Promise<void> {
    const { organizerId, callUpId, providerRef } = await this.payments.get(paymentId, tx);
    if (!providerRef) throw new Error('A payment that the provider never took cannot be refunded');
    await this.transfers.start(tx, {
      ...refund,
      kind: 'refund',
      from: 'unassigned',
      userId: organizerId,
      callUpId,
      paymentId,
      destinationRef: providerRef,
    });
  }

  private async settled(tx: Transaction, refund: TransferRow): Promise<void> {
    const { payment, callUp } = await tx
      .select({ payment: payments, callUp: callUps })
      .from(transfers)
      .innerJoin(payments, eq(payments.id, transfers.paymentId))
      .innerJoin(callUps, eq(callUps.id, payments.callUpId))
      .where(eq(transfers.id, refund.id))
      .then(onlyRow);
    await this.recount(tx, payment);
    const hasFailed = refund.state === 'failed';
    if (hasFailed) await this.transfers.strand(tx, refund);
    const kind = hasFailed ? 'refund_delayed' : 'refund_sent';
    await this.notifications.notify(tx, [refund.userId], kind, {
      callUp,
      amountCents: refund.amountCents,
    });
  }

  private async recount(tx: Transaction, payment: PaymentRow): Promise<void> {
    const sent = await tx
      .select({ cents: transfers.amountCents })
      .from(transfers)
      .where(and(eq(transfers.paymentId, payment.id), eq(transfers.state, 'done')));
    const refundedCents = sent.reduce((sum, { cents }) => sum + cents, 0);
    const state = stateWith(payment, refundedCents);
    await this.payments.change(tx, payment, { refundedCents, state });
  }
}
