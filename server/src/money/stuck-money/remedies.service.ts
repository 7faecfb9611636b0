import { Injectable } from '@nestjs/common';
import type { Remedy } from '@reforco/contract';
import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { UsersService } from '../../people/users/users.service';
import { Clock } from '../../platform/clock';
import { Database, type Reader, type Transaction } from '../../platform/database/database';
import { enforceRule, Refusal } from '../../platform/http/refusal';
import { FollowUpsService } from '../follow-ups/follow-ups.service';
import { PaymentsService } from '../payments/payments.service';
import { payments } from '../payments/payments.tables';
import { RefundsService } from '../refunds/refunds.service';
import { TransfersService } from '../transfers/transfers.service';
import { walletTxns } from '../wallet/wallet.tables';
import {
  checkRemedyPermitted,
  getRemedies,
  type StuckItem,
  StuckMoneyService,
} from './stuck-money.service';
import { appliedRemedies } from './stuck-money.tables';

/** Their notes are accounting records: nothing else says how that money was paid. */
const OUTSIDE_REMEDIES: Remedy[] = ['paid_outside', 'settle_difference'];

@Injectable()
export class RemediesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly followUps: FollowUpsService,
    private readonly transfers: TransfersService,
    private readonly payments: PaymentsService,
    private readonly refunds: RefundsService,
    private readonly stuck: StuckMoneyService,
  ) {}

  async applyRemedy(
    itemId: string,
    remedy: Remedy,
    adminId: string,
    note: string | null,
  ): Promise<void> {
    const item = await this.openTo(remedy, itemId, this.db);
    enforceRule(checkRemedyPermitted(item, remedy, adminId));
    if (remedy === 'ask_again') return this.askAgain(item);
    await this.db.transaction(async (tx) => {
      await this.users.lock(tx, [item.userId]);
      const { kind } = await this.openTo(remedy, itemId, tx);
      await this.moveMoney(tx, item, remedy);
      await tx
        .insert(appliedRemedies)
        .values({ itemId, kind, remedy, adminId, note, createdAt: this.clock.now() });
    });
  }

  /** Erases support's notes on the payments and transfers of `userId`, except `OUTSIDE_REMEDIES`. */
  async erase(tx: Transaction, userId: string): Promise<void> {
    const itemIds = unionAll(
      tx.select({ id: payments.id }).from(payments).where(eq(payments.organizerId, userId)),
      tx.select({ id: walletTxns.id }).from(walletTxns).where(eq(walletTxns.userId, userId)),
    );
    const { itemId, remedy } = appliedRemedies;
    await tx
      .update(appliedRemedies)
      .set({ note: null })
      .where(and(inArray(itemId, itemIds), notInArray(remedy, OUTSIDE_REMEDIES)));
  }

  private async openTo(remedy: Remedy, itemId: string, reader: Reader): Promise<StuckItem> {
    const item = await this.stuck.find(reader, itemId);
    if (!item || !getRemedies(item).includes(remedy)) throw new Refusal('remedy_not_open');
    return item;
  }

  private async askAgain({ orderKind: kind, orderId: id }: StuckItem): Promise<void> {
    if (!(await this.followUps.askNow({ kind, id }))) throw new Refusal('provider_unavailable');
  }

  private async moveMoney(
    tx: Transaction,
    item: StuckItem,
    remedy: Exclude<Remedy, 'ask_again'>,
  ): Promise<void> {
    if (remedy === 'refund') return this.refundWrongCharge(tx, item.id);
    const transfer = await this.transfers.lock(tx, item);
    return remedy === 'retry'
      ? this.transfers.retry(tx, transfer)
      : this.transfers.settleOutside(tx, transfer);
  }

  private async refundWrongCharge(tx: Transaction, paymentId: string): Promise<void> {
    const payment = await this.payments.get(paymentId, tx);
    await this.payments.change(tx, payment, { stranded: false });
    await this.refunds.start(tx, paymentId, { amountCents: payment.chargedCents });
  }
}
