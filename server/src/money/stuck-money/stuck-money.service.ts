import { Injectable } from '@nestjs/common';
import {
  DAY_MS,
  type Language,
  MINUTE_MS,
  type PageQuery,
  type Remedy,
  shifted,
  type StuckMoney,
} from '@reforco/contract';
import { and, count, eq, lte, or, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { shownName } from '../../people/users/person';
import { users } from '../../people/users/users.tables';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Reader } from '../../platform/database/database';
import { timeOrder, toPage } from '../../platform/database/paging';
import type { Objection } from '../../platform/http/refusal';
import type { Answer } from '../../platform/http/serve';
import { Metrics } from '../../platform/monitoring/metrics';
import { payments } from '../payments/payments.tables';
import { type TransferKind, transfers } from '../transfers/transfers.tables';
import { walletTxns } from '../wallet/wallet.tables';

/** An approval takes minutes; a bank transfer may wait out a weekend. */
const timeoutMs = { payment: 30 * MINUTE_MS, transfer: 3 * DAY_MS };

type Kind = StuckMoney['kind'];
type OrderKind = 'payment' | TransferKind;

export interface StuckItem {
  id: string;
  kind: Kind;
  userId: string;
  orderKind: OrderKind;
  orderId: string;
}

export function getRemedies({ kind, orderKind }: StuckItem): Remedy[] {
  if (kind === 'wrong_amount') return [orderKind === 'payment' ? 'refund' : 'settle_difference'];
  if (kind === 'refund_failed' || kind === 'payout_returned') return ['retry', 'paid_outside'];
  return ['ask_again'];
}

/** An admin may query the provider about their own item, but may not move its money. */
export function checkRemedyPermitted(item: StuckItem, remedy: Remedy, adminId: string): Objection {
  return remedy !== 'ask_again' && item.userId === adminId ? 'own_case' : undefined;
}

function selectStuckPayments(reader: Reader, now: Date) {
  const { stranded, chargedCents, amountCents, createdAt } = payments;
  const isOverdue = and(
    eq(payments.state, 'pending'),
    lte(createdAt, shifted(now, -timeoutMs.payment)),
  );
  return reader
    .select({
      id: payments.id,
      kind: sql<Kind>`case when ${stranded} then 'wrong_amount' else 'payment_pending' end`.as(
        'kind',
      ),
      orderKind: sql<OrderKind>`'payment'`.as('order_kind'),
      orderId: sql<string>`${payments.id}`.as('order_id'),
      amountCents:
        sql<number>`case when ${stranded} then ${chargedCents} else ${amountCents} end`.as('cents'),
      differenceCents:
        sql<number>`case when ${stranded} then ${chargedCents} - ${amountCents} else 0 end`.as(
          'difference_cents',
        ),
      userId: payments.organizerId,
      callUpId: sql<string | null>`${payments.callUpId}`.as('call_up_id'),
      paymentId: sql<string | null>`${payments.id}`.as('payment_id'),
      providerRef: payments.providerRef,
      since: createdAt,
    })
    .from(payments)
    .where(or(sql`${stranded}`, isOverdue));
}

function selectStuckTransfers(reader: Reader, now: Date) {
  const { stranded, kind, state, stateSince } = transfers;
  const isOverdue = and(eq(state, 'pending'), lte(stateSince, shifted(now, -timeoutMs.transfer)));
  return reader
    .select({
      id: transfers.id,
      kind: sql<Kind>`case when not ${stranded} then ${kind} || '_pending'
        when ${state} = 'pending' then 'wrong_amount'
        when ${kind} = 'refund' then 'refund_failed' else 'payout_returned' end`,
      orderKind: sql<OrderKind>`${kind}`,
      orderId: transfers.orderId,
      amountCents: transfers.orderCents,
      differenceCents: sql<number>`case when ${stranded} and ${state} = 'pending'
        then ${transfers.missentCents} - ${transfers.orderCents} else 0 end`,
      userId: transfers.userId,
      callUpId: walletTxns.callUpId,
      paymentId: transfers.paymentId,
      providerRef: transfers.providerRef,
      since: stateSince,
    })
    .from(transfers)
    .innerJoin(walletTxns, eq(walletTxns.id, transfers.id))
    .where(or(sql`${stranded}`, isOverdue));
}

/** Money that will not move on without a person. */
@Injectable()
export class StuckMoneyService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    metrics: Metrics,
  ) {
    metrics.gauge(
      'stuck_money_items',
      'Items that wait for support',
      async () => (await this.totals()).items,
    );
    metrics.gauge(
      'stuck_money_cents',
      'Money that waits for support',
      async () => (await this.totals()).cents,
    );
  }

  async listItems(
    adminId: string,
    { cursor, limit }: PageQuery,
    language: Language,
  ): Promise<Answer<'stuckMoney'>> {
    const stuck = this.stuck(this.db);
    const order = timeOrder(stuck.since, stuck.id, 'asc');
    const rows = await this.db
      .select({
        id: stuck.id,
        kind: stuck.kind,
        orderKind: stuck.orderKind,
        orderId: stuck.orderId,
        amountCents: stuck.amountCents,
        differenceCents: stuck.differenceCents,
        userId: stuck.userId,
        callUpId: stuck.callUpId,
        paymentId: stuck.paymentId,
        providerRef: stuck.providerRef,
        since: stuck.since,
        displayName: shownName(language),
      })
      .from(stuck)
      .innerJoin(users, eq(users.id, stuck.userId))
      .where(order.after(cursor))
      .orderBy(...order.orderBy)
      .limit(limit + 1);
    const items = rows.map((row) => ({
      ...row,
      actions: getRemedies(row).filter((remedy) => !checkRemedyPermitted(row, remedy, adminId)),
    }));
    return toPage(items, limit, (last) => [last.since, last.id]);
  }

  async find(reader: Reader, id: string): Promise<StuckItem | undefined> {
    const stuck = this.stuck(reader);
    const [item] = await reader.select().from(stuck).where(eq(stuck.id, id));
    return item;
  }

  private totals(): Promise<{ items: number; cents: number }> {
    const stuck = this.stuck(this.db);
    return this.db
      .select({
        items: count(),
        cents: sql`coalesce(sum(${stuck.amountCents}), 0)`.mapWith(Number),
      })
      .from(stuck)
      .then(onlyRow);
  }

  private stuck(reader: Reader) {
    const now = this.clock.now();
    return unionAll(selectStuckPayments(reader, now), selectStuckTransfers(reader, now)).as(
      'stuck',
    );
  }
}
