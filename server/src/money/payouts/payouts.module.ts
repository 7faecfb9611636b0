import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../people/notifications/notifications.module';
import { UsersModule } from '../../people/users/users.module';
import { FollowUpsModule } from '../follow-ups/follow-ups.module';
import { LedgerModule } from '../ledger/ledger.module';
import { TransfersModule } from '../transfers/transfers.module';
import { WalletModule } from '../wallet/wallet.module';
import { PayoutAccountsService } from './payout-accounts.service';
import { PayoutsController } from './payouts.controller';
import { PayoutsService } from './payouts.service';

@Module({
  imports: [
    UsersModule,
    NotificationsModule,
    FollowUpsModule,
    LedgerModule,
    WalletModule,
    TransfersModule,
  ],
  controllers: [PayoutsController],
  providers: [PayoutAccountsService, PayoutsService],
  exports: [PayoutAccountsService],
})
export class PayoutsModule {}
