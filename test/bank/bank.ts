import { randomBytes } from 'node:crypto';
import { MINUTE_MS, type PaymentFailure } from '@reforco/contract';
import type { ProviderAddresses } from '@reforco/server/money/provider/load-provider';
import type { CallbackSubject } from '@reforco/server/money/provider/payment-provider';
import { BankRefusal, known } from './bank-refusal';
import { Courier } from './courier';
import { type Faults, noFaults } from './faults';
import type { Account, Records, Transfer, TransferKind } from './records';
import { totalCents } from './statement';

export type Order = Omit<Transfer, 'ref' | 'state' | 'reason'>;

export interface Decision {
  outcome: 'succeeded' | 'failed';
  reason?: PaymentFailure;
  /** Settles for this amount instead of the one asked. */
  amountCents?: number;
}

const LINK_LIFETIME_MS = 10 * MINUTE_MS;

const firstStates = {
  wait: { state: 'pending' },
  succeed: { state: 'succeeded' },
  fail: { state: 'failed', reason: 'declined' },
} as const;

const newRef = (prefix: string): string => `${prefix}_${randomBytes(12).toString('hex')}`;

/** Banks return refunds and payouts that they had reported done. Nothing else is undone. */
function canBecome({ kind, state }: Transfer, outcome: Decision['outcome']): boolean {
  return state === 'pending' || (outcome === 'failed' && kind !== 'payment');
}

/** A payment provider that does as it is told. It knows the server only by its callback address. */
export class Bank {
  faults = noFaults;
  merchant: ProviderAddresses = { callbackUrl: '', returnUrl: '' };
  readonly courier = new Courier(() => this.merchant.callbackUrl);
  private readonly turns = new Map<string, Promise<unknown>>();

  constructor(
    readonly records: Records,
    /** Where a customer's browser finds the card and onboarding pages. */
    readonly pagesUrl: string,
  ) {}

  async setFaults(changes: Partial<Faults>): Promise<Faults> {
    this.faults = { ...this.faults, ...changes };
    if (this.faults.callbacks !== 'reorder') await this.courier.sendHeldBack();
    return this.faults;
  }

  async take(order: Order): Promise<Transfer> {
    const transfer = await this.inTurn(order.parentRef ?? order.id, () => this.book(order));
    if (this.faults.callbacks === 'early') await this.callBack(transfer);
    else if (transfer.state !== 'pending') void this.callBack(transfer);
    return transfer;
  }

  /** Giving the same outcome again only repeats the callback. */
  async decide(kind: TransferKind, id: string, decision: Decision): Promise<Transfer> {
    const { outcome, reason = 'declined', amountCents } = decision;
    const decided = await this.inTurn(id, async () => {
      const transfer = known(await this.records.byId(kind, id));
      if (transfer.state === outcome) return transfer;
      if (!canBecome(transfer, outcome))
        throw new BankRefusal(409, `This ${kind} has already ${transfer.state}`);
      return this.records.save({
        ...transfer,
        state: outcome,
        reason: outcome === 'failed' ? reason : undefined,
        amountCents: amountCents ?? transfer.amountCents,
      });
    });
    await this.callBack(decided);
    return decided;
  }

  /** An account that is ready stays so until the new visit ends. */
  startOnboarding(holder: Pick<Account, 'id' | 'email' | 'language'>): Promise<Account> {
    return this.inTurn(holder.id, async () => {
      const account = await this.records.byId('account', holder.id);
      return this.records.save<Account>({
        ...holder,
        kind: 'account',
        ref: account?.ref ?? newRef('account'),
        state: account?.state === 'ready' ? 'ready' : 'pending',
        lastDigits: account?.lastDigits ?? null,
        visit: { token: newRef('visit'), expiresAt: Date.now() + LINK_LIFETIME_MS, opened: false },
      });
    });
  }

  async endOnboarding(
    id: string,
    outcome: Decision['outcome'],
    lastDigits = '0154',
  ): Promise<Account> {
    const account = await this.inTurn(id, async () =>
      this.records.save<Account>({
        ...known(await this.records.byId('account', id)),
        ...(outcome === 'succeeded'
          ? { state: 'ready', lastDigits }
          : { state: 'refused', lastDigits: null }),
        visit: null,
      }),
    );
    await this.callBack(account);
    return account;
  }

  private async book(order: Order): Promise<Transfer> {
    const earlier = await this.records.byId(order.kind, order.id);
    if (earlier && this.faults.idempotencyKeys === 'honoured') return earlier;
    const treatment = this.faults[`${order.kind}s`];
    if (treatment === 'reject' || !(await this.isCovered(order)))
      throw new BankRefusal(422, `The bank does not take this ${order.kind}`);
    return this.records.save({ ...order, ...firstStates[treatment], ref: newRef(order.kind) });
  }

  private async isCovered({ kind, parentRef = '', amountCents }: Order): Promise<boolean> {
    if (kind === 'payment') return true;
    if (kind === 'payout')
      return (await this.records.byRef('account', parentRef))?.state === 'ready';
    const payment = await this.records.byRef('payment', parentRef);
    const refunds = (await this.records.refundsOf(parentRef)).filter(
      ({ state }) => state !== 'failed',
    );
    return (
      payment?.state === 'succeeded' && totalCents(refunds) + amountCents <= payment.amountCents
    );
  }

  private callBack(subject: CallbackSubject): Promise<void> {
    return this.courier.send(subject, this.faults.callbacks);
  }

  /** Changes under one key happen one after another. */
  private inTurn<Result>(key: string, change: () => Promise<Result>): Promise<Result> {
    const turn = (this.turns.get(key) ?? Promise.resolve()).then(change, change);
    this.turns.set(key, turn);
    return turn;
  }
}
