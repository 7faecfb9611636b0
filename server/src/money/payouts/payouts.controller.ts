import { Controller } from '@nestjs/common';
import type { Wallet } from '@reforco/contract';
import { Database } from '../../platform/database/database';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { Submissions } from '../../platform/http/submissions';
import { LedgerService } from '../ledger/ledger.service';
import { WalletService } from '../wallet/wallet.service';
import { PayoutAccountsService } from './payout-accounts.service';
import { PayoutsService } from './payouts.service';

@Controller()
export class PayoutsController {
  constructor(
    private readonly db: Database,
    private readonly submissions: Submissions,
    private readonly ledger: LedgerService,
    private readonly wallet: WalletService,
    private readonly accounts: PayoutAccountsService,
    private readonly payouts: PayoutsService,
  ) {}

  @Serve('wallet')
  async balances(@Input() { viewer }: Call<'wallet'>): Promise<Wallet> {
    const [balances, payoutAccount] = await Promise.all([
      this.ledger.balancesOf(this.db, viewer.id),
      this.accounts.of(viewer.id),
    ]);
    return { userId: viewer.id, ...balances, payoutAccount };
  }

  @Serve('startPayoutOnboarding')
  async startOnboarding(
    @Input() { viewer }: Call<'startPayoutOnboarding'>,
  ): Promise<Answer<'startPayoutOnboarding'>> {
    return { url: await this.accounts.startOnboarding(viewer.id) };
  }

  @Serve('withdraw')
  async withdraw(
    @Input() { viewer, body, submission, language }: Call<'withdraw'>,
  ): Promise<Answer<'withdraw'>> {
    const id = await this.submissions.createOnce(submission, (tx) =>
      this.payouts.withdraw(tx, viewer.id, body.amountCents),
    );
    return this.wallet.transaction(id, language);
  }
}
