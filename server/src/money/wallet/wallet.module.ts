import { Module } from '@nestjs/common';
import { StatementService } from './statement.service';
import { WalletController } from './wallet.controller';
import { WalletService } from './wallet.service';

@Module({
  controllers: [WalletController],
  providers: [WalletService, StatementService],
  exports: [WalletService],
})
export class WalletModule {}
