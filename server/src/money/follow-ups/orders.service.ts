import { Inject, Injectable } from '@nestjs/common';
import { type PaymentFailure, SECOND_MS, shifted } from '@reforco/contract';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { Clock } from '../../platform/clock';
import { Database } from '../../platform/database/database';
import { LOG, type Log } from '../../platform/monitoring/log';
import type { ProviderResult } from '../provider/payment-provider';
import { providerErrorKind } from '../provider/provider-error';
import { about, type Inquiry } from './follow-ups.service';
import { followUps } from './follow-ups.tables';

const LEASE_MS = 20 * SECOND_MS;

/** An order that the provider never took has no reference. */
export type OrderAnswer = Omit<ProviderResult, 'providerRef'> & { providerRef: string | null };

export function neverTaken(reason: PaymentFailure): OrderAnswer {
  return { state: 'failed', reason, providerRef: null, amountCents: 0 };
}

interface OrderCalls {
  lookUp(): Promise<OrderAnswer | null>;
  send(): Promise<OrderAnswer>;
}

/** Gets each payment, refund and payout to the provider once, even if it has no idempotency keys. */
@Injectable()
export class OrdersService {
  /** This process's own orders are never taken for lost, even if the clock jumps past their lease. */
  private readonly beingSent = new Set<string>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    @Inject(LOG) private readonly log: Log,
  ) {}

  /** Null while there is nothing to apply. Never call it inside a transaction. */
  async answerTo(
    inquiry: Inquiry,
    order: { state: string; providerRef: string | null },
    calls: OrderCalls,
  ): Promise<OrderAnswer | null> {
    const { sendingUntil, startedAt } = inquiry;
    if (sendingUntil === null) return this.send(inquiry, isNull(followUps.sendingUntil), calls);
    const leaseIsOver = sendingUntil <= startedAt && !this.beingSent.has(inquiry.id);
    const known = await calls.lookUp();
    const wasLost = !known && order.state === 'pending' && !order.providerRef && leaseIsOver;
    return wasLost ? this.send(inquiry, eq(followUps.sendingUntil, sendingUntil), calls) : known;
  }

  private async send(
    inquiry: Inquiry,
    nobodySentMeanwhile: SQL,
    calls: OrderCalls,
  ): Promise<OrderAnswer | null> {
    if (!(await this.lease(inquiry, LEASE_MS, nobodySentMeanwhile))) return null;
    this.beingSent.add(inquiry.id);
    const renewal = setInterval(() => {
      this.lease(inquiry, LEASE_MS).catch((err) => this.log.warn({ err }, 'lease not renewed'));
    }, LEASE_MS / 4);
    try {
      return await calls.send();
    } catch (err) {
      const kind = providerErrorKind(err);
      // After an `unknown` error the lease runs on, giving a slow order time to show up.
      if (kind === 'unavailable') await this.lease(inquiry, 0);
      if (kind !== 'rejected') throw err;
      this.log.warn({ err, kind: inquiry.kind, id: inquiry.id }, 'provider rejected an order');
      // It may have been rejected as the duplicate of one that was slow to show up.
      return (await calls.lookUp()) ?? neverTaken('provider_error');
    } finally {
      clearInterval(renewal);
      this.beingSent.delete(inquiry.id);
    }
  }

  private async lease(inquiry: Inquiry, forMs: number, onlyIf?: SQL): Promise<boolean> {
    const { rowCount } = await this.db
      .update(followUps)
      .set({ sendingUntil: shifted(this.clock.now(), forMs) })
      .where(and(about(inquiry), onlyIf));
    return rowCount === 1;
  }
}
