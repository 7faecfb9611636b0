import { Module } from '@nestjs/common';
import { CallbacksController } from './callbacks.controller';
import { FollowUpsService } from './follow-ups.service';
import { OrdersService } from './orders.service';

@Module({
  controllers: [CallbacksController],
  providers: [FollowUpsService, OrdersService],
  exports: [FollowUpsService, OrdersService],
})
export class FollowUpsModule {}
