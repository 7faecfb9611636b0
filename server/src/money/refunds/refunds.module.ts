import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../people/notifications/notifications.module';
import { PaymentsModule } from '../payments/payments.module';
import { TransfersModule } from '../transfers/transfers.module';
import { RefundsService } from './refunds.service';

@Module({
  imports: [NotificationsModule, TransfersModule, PaymentsModule],
  providers: [RefundsService],
  exports: [RefundsService],
})
export class RefundsModule {}
