import { Injectable } from '@nestjs/common';
import { formatEuros } from '@reforco/contract';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { UsersService } from '../../people/users/users.service';
import { onlyRow, type Transaction } from '../../platform/database/database';
import { Refusal } from '../../platform/http/refusal';
import { FollowUpsService } from '../follow-ups/follow-ups.service';
import { availableOf, LedgerService } from '../ledger/ledger.service';
import { PaymentProvider } from '../provider/payment-provider';
import { TransfersService } from '../transfers/transfers.service';
import type { TransferRow } from '../transfers/transfers.tables';
import { WalletService } from '../wallet/wallet.service';

@Injectable()
export class PayoutsService {
  constructor(
    private readonly users: UsersService,
    private readonly followUps: FollowUpsService,
    private readonly ledger: LedgerService,
    private readonly wallet: WalletService,
    private readonly transfers: TransfersService,
    private readonly notifications: NotificationsService,
    provider: PaymentProvider,
  ) {
    transfers.define('payout', {
      send: ({ orderId: id, orderCents: amountCents, destinationRef: accountRef }) =>
        provider.createPayout({ id, amountCents, accountRef }),
      lookUp: ({ orderId: id, providerRef, destinationRef: accountRef }) =>
        provider.getPayout({ id, providerRef, accountRef }),
      settled: (tx, payout) => this.settled(tx, payout),
    });
  }

  /** Debits the balance at once. Gives the wallet transaction's id. */
  async withdraw(tx: Transaction, userId: string, amountCents: number): Promise<string> {
    const { payoutReady, payoutAccountId } = await this.users.lock(tx, [userId]).then(onlyRow);
    const { availableCents } = await this.ledger.balancesOf(tx, userId);
    if (amountCents > availableCents)
      throw new Refusal('balance_too_low', {
        field: 'amountCents',
        values: (language) => ({ available: formatEuros(availableCents, language) }),
      });
    if (!payoutReady || !payoutAccountId) throw new Refusal('payout_account_required');
    return this.transfers.start(tx, {
      kind: 'payout',
      from: availableOf(userId),
      userId,
      amountCents,
      destinationRef: payoutAccountId,
    });
  }

  private async settled(tx: Transaction, payout: TransferRow): Promise<void> {
    const { userId, amountCents, state } = payout;
    if (state === 'done')
      return this.notifications.notify(tx, [userId], 'payout_sent', { amountCents });
    // A deleted user can no longer reach their wallet, so their money stays owed.
    const { deletedAt } = await this.users.get(userId, tx);
    return deletedAt ? this.transfers.strand(tx, payout) : this.creditBack(tx, payout);
  }

  private async creditBack(
    tx: Transaction,
    { id, userId, orderCents: amountCents }: TransferRow,
  ): Promise<void> {
    await this.ledger.post(tx, {
      key: `credited_back:${id}`,
      moves: [{ from: 'payouts_owed', to: availableOf(userId), cents: amountCents }],
    });
    await this.wallet.record(tx, { userId, amountCents, type: 'withdrawal_failed', state: 'done' });
    await this.notifications.notify(tx, [userId], 'payout_failed', { amountCents });
    // The likeliest cause is an account that the provider no longer accepts.
    await this.followUps.askSoon(tx, { kind: 'account', id: userId });
  }
}
