import { Controller } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { WalletService } from './wallet.service';

@Controller()
export class WalletController {
  constructor(private readonly wallet: WalletService) {}

  @Serve('walletTransactions')
  transactions(
    @Input() { viewer, query, language }: Call<'walletTransactions'>,
  ): Promise<Answer<'walletTransactions'>> {
    return this.wallet.transactions(viewer.id, query, language);
  }
}
