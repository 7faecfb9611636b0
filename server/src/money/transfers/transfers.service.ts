import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { TransferState } from '@reforco/contract';
import { eq } from 'drizzle-orm';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { UsersService } from '../../people/users/users.service';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Transaction } from '../../platform/database/database';
import { FollowUpsService, type Inquiry } from '../follow-ups/follow-ups.service';
import type { Stage } from '../follow-ups/follow-ups.tables';
import { type OrderAnswer, OrdersService } from '../follow-ups/orders.service';
import { type Account, LedgerService } from '../ledger/ledger.service';
import { type NewWalletTxn, WalletService } from '../wallet/wallet.service';
import {
  buildDifferencePosting,
  buildPaidOutsidePosting,
  buildStatePostings,
  getNextState,
  isAlreadyApplied,
  owedAccounts,
} from './transfers.rules';
import { type TransferKind, type TransferRow, transfers } from './transfers.tables';

interface NewTransfer extends Omit<NewWalletTxn, 'id' | 'type' | 'state'> {
  kind: TransferKind;
  from: Account;
  destinationRef: string;
}

/** What differs between a refund and a payout. */
interface Carrier {
  send(transfer: TransferRow): Promise<OrderAnswer>;
  lookUp(transfer: TransferRow): Promise<OrderAnswer | null>;
  /** Runs once when the transfer becomes done and once when it fails, with its user locked. */
  settled(tx: Transaction, transfer: TransferRow): Promise<void>;
}

const stages: Record<TransferState, Stage> = {
  pending: 'pending',
  done: 'watched',
  failed: 'closed',
};

/** A transfer changes only under the lock on its user. */
@Injectable()
export class TransfersService {
  private readonly carriers = new Map<TransferKind, Carrier>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly followUps: FollowUpsService,
    private readonly orders: OrdersService,
    private readonly ledger: LedgerService,
    private readonly wallet: WalletService,
    private readonly notifications: NotificationsService,
  ) {}

  /** Call from a constructor. */
  define(kind: TransferKind, carrier: Carrier): void {
    this.carriers.set(kind, carrier);
    this.followUps.define(kind, (inquiry) => this.refreshTransfer(inquiry, carrier));
  }

  /** Books the money as owed, and sends it once the transaction commits. Gives the transfer's id. */
  async start(
    tx: Transaction,
    { kind, from, destinationRef, ...txn }: NewTransfer,
  ): Promise<string> {
    const type = kind === 'payout' ? 'withdrawal' : 'refund';
    const id = randomUUID();
    await this.wallet.record(tx, { ...txn, id, type, state: 'pending' });
    const now = this.clock.now();
    await tx.insert(transfers).values({
      ...txn,
      id,
      orderId: id,
      orderCents: txn.amountCents,
      kind,
      destinationRef,
      createdAt: now,
      stateSince: now,
    });
    await this.ledger.post(tx, {
      key: `${kind}:${id}`,
      moves: [{ from, to: owedAccounts[kind], cents: txn.amountCents }],
    });
    await this.order(tx, { kind, orderId: id, userId: txn.userId });
    return id;
  }

  /** The provider would answer the old order with its old failure, so this is a new one. */
  async retry(tx: Transaction, transfer: TransferRow): Promise<void> {
    await this.change(tx, transfer, { orderId: randomUUID(), providerRef: null });
    await this.order(tx, await this.move(tx, transfer, 'pending'));
  }

  /** Records that support paid, by other means, whatever the provider did not send. */
  async settleOutside(tx: Transaction, transfer: TransferRow): Promise<void> {
    if (transfer.missentCents > 0) {
      await this.ledger.post(tx, buildDifferencePosting(transfer));
      // `orderId` stays, because the bank can still return `missentCents`.
      await this.change(tx, transfer, { orderCents: transfer.missentCents });
    } else {
      await this.ledger.post(tx, buildPaidOutsidePosting(transfer));
      // Under the old `orderId`, the order's failure would be booked as a return.
      await this.change(tx, transfer, { orderId: randomUUID() });
    }
    await this.settle(tx, transfer, 'done');
  }

  async strand(tx: Transaction, transfer: TransferRow, missentCents = 0): Promise<void> {
    await this.change(tx, transfer, { stranded: true, missentCents });
  }

  async lock(
    tx: Transaction,
    { id, userId }: Pick<TransferRow, 'id' | 'userId'>,
  ): Promise<TransferRow> {
    await this.users.lock(tx, [userId]);
    return tx.select().from(transfers).where(eq(transfers.id, id)).then(onlyRow);
  }

  private async order(
    tx: Transaction,
    { kind, orderId: id, userId }: Pick<TransferRow, 'kind' | 'orderId' | 'userId'>,
  ): Promise<void> {
    await this.followUps.open(tx, { kind, id });
    await this.followUps.askSoon(tx, { kind, id });
    await this.notifications.wake(tx, [userId]);
  }

  private async refreshTransfer(inquiry: Inquiry, carrier: Carrier): Promise<Stage> {
    const [transfer] = await this.db
      .select()
      .from(transfers)
      .where(eq(transfers.orderId, inquiry.id));
    if (!transfer) return 'closed';
    const answer = await this.orders.answerTo(inquiry, transfer, {
      send: () => carrier.send(transfer),
      lookUp: () => carrier.lookUp(transfer),
    });
    // Most inquiries find no change, and must not contend for the user's lock.
    if (!answer || isAlreadyApplied(transfer, answer)) return stages[transfer.state];
    return stages[await this.db.transaction((tx) => this.apply(tx, transfer, answer))];
  }

  /** The one place where the provider's word on a transfer takes effect. Gives the order's state. */
  private async apply(
    tx: Transaction,
    asked: TransferRow,
    answer: OrderAnswer,
  ): Promise<TransferState> {
    const transfer = await this.lock(tx, asked);
    const wasRetried = transfer.orderId !== asked.orderId;
    if (wasRetried) return 'failed';
    if (!transfer.providerRef) await this.change(tx, transfer, { providerRef: answer.providerRef });
    const state = getNextState(transfer, answer);
    if (state !== transfer.state) {
      await this.ledger.post(tx, ...buildStatePostings(transfer, state));
      await this.settle(tx, transfer, state);
    } else if (state === 'pending' && answer.state === 'succeeded') {
      await this.strand(tx, transfer, answer.amountCents);
    }
    return state;
  }

  private async settle(tx: Transaction, transfer: TransferRow, to: TransferState): Promise<void> {
    const settled = await this.move(tx, transfer, to);
    await this.carriers.get(transfer.kind)?.settled(tx, settled);
  }

  private async move(
    tx: Transaction,
    transfer: TransferRow,
    state: TransferState,
  ): Promise<TransferRow> {
    await this.wallet.setState(tx, transfer.id, state);
    const stateSince = this.clock.now();
    return this.change(tx, transfer, { state, stateSince, stranded: false, missentCents: 0 });
  }

  private change(
    tx: Transaction,
    { id }: TransferRow,
    changes: Partial<TransferRow>,
  ): Promise<TransferRow> {
    return tx.update(transfers).set(changes).where(eq(transfers.id, id)).returning().then(onlyRow);
  }
}
