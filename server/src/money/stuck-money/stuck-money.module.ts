import { Module } from '@nestjs/common';
import { UsersModule } from '../../people/users/users.module';
import { FollowUpsModule } from '../follow-ups/follow-ups.module';
import { PaymentsModule } from '../payments/payments.module';
import { RefundsModule } from '../refunds/refunds.module';
import { TransfersModule } from '../transfers/transfers.module';
import { RemediesService } from './remedies.service';
import { StuckMoneyController } from './stuck-money.controller';
import { StuckMoneyService } from './stuck-money.service';

@Module({
  imports: [UsersModule, FollowUpsModule, TransfersModule, PaymentsModule, RefundsModule],
  controllers: [StuckMoneyController],
  providers: [StuckMoneyService, RemediesService],
  exports: [RemediesService],
})
export class StuckMoneyModule {}
