import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../../matching/applications/applications.module';
import { CallUpsModule } from '../../matching/call-ups/call-ups.module';
import { NotificationsModule } from '../../people/notifications/notifications.module';
import { UsersModule } from '../../people/users/users.module';
import { BookingsModule } from '../bookings/bookings.module';
import { FollowUpsModule } from '../follow-ups/follow-ups.module';
import { LedgerModule } from '../ledger/ledger.module';
import { PaymentsModule } from '../payments/payments.module';
import { RefundsModule } from '../refunds/refunds.module';
import { CheckoutController } from './checkout.controller';
import { CheckoutService } from './checkout.service';
import { OutcomesService } from './outcomes.service';
import { ReceiptsService } from './receipts.service';

@Module({
  imports: [
    UsersModule,
    NotificationsModule,
    CallUpsModule,
    ApplicationsModule,
    FollowUpsModule,
    LedgerModule,
    PaymentsModule,
    RefundsModule,
    BookingsModule,
  ],
  controllers: [CheckoutController],
  providers: [CheckoutService, OutcomesService, ReceiptsService],
})
export class CheckoutModule {}
