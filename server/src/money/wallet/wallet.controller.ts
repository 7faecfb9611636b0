import { Controller, StreamableFile } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { StatementService } from './statement.service';
import { WalletService } from './wallet.service';

@Controller()
export class WalletController {
  constructor(
    private readonly wallet: WalletService,
    private readonly statements: StatementService,
  ) {}

  @Serve('walletTransactions')
  transactions(
    @Input() { viewer, query, language }: Call<'walletTransactions'>,
  ): Promise<Answer<'walletTransactions'>> {
    return this.wallet.transactions(viewer.id, query, language);
  }

  @Serve('earningsStatement')
  async statement(
    @Input() { viewer, query, language }: Call<'earningsStatement'>,
  ): Promise<StreamableFile> {
    const year = query.year ?? this.statements.currentYear();
    const csv = await this.statements.buildEarningsCsv(viewer.id, year, language);
    return new StreamableFile(Buffer.from(csv), {
      disposition: `attachment; filename="reforco-${year}.csv"`,
    });
  }
}
