import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../../matching/applications/applications.module';
import { CallUpsModule } from '../../matching/call-ups/call-ups.module';
import { NotificationsModule } from '../../people/notifications/notifications.module';
import { UsersModule } from '../../people/users/users.module';
import { LedgerModule } from '../ledger/ledger.module';
import { RefundsModule } from '../refunds/refunds.module';
import { WalletModule } from '../wallet/wallet.module';
import { BookingsController } from './bookings.controller';
import { BookingsService } from './bookings.service';
import { ConfirmRemindersService } from './confirm-reminders.service';
import { HoldsService } from './holds.service';

@Module({
  imports: [
    UsersModule,
    NotificationsModule,
    CallUpsModule,
    ApplicationsModule,
    LedgerModule,
    WalletModule,
    RefundsModule,
  ],
  controllers: [BookingsController],
  providers: [BookingsService, ConfirmRemindersService, HoldsService],
  exports: [BookingsService],
})
export class BookingsModule {}
