import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../people/notifications/notifications.module';
import { UsersModule } from '../../people/users/users.module';
import { FollowUpsModule } from '../follow-ups/follow-ups.module';
import { LedgerModule } from '../ledger/ledger.module';
import { WalletModule } from '../wallet/wallet.module';
import { TransfersService } from './transfers.service';

@Module({
  imports: [UsersModule, NotificationsModule, FollowUpsModule, LedgerModule, WalletModule],
  providers: [TransfersService],
  exports: [TransfersService],
})
export class TransfersModule {}
