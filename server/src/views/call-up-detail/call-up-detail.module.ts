import { Module } from '@nestjs/common';
import { ChatModule } from '../../matching/chat/chat.module';
import { PaymentsModule } from '../../money/payments/payments.module';
import { CallUpDetailController } from './call-up-detail.controller';
import { CallUpDetailService } from './call-up-detail.service';

@Module({
  imports: [ChatModule, PaymentsModule],
  controllers: [CallUpDetailController],
  providers: [CallUpDetailService],
})
export class CallUpDetailModule {}
