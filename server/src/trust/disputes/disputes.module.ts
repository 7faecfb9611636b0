import { Module } from '@nestjs/common';
import { ChatModule } from '../../matching/chat/chat.module';
import { BookingsModule } from '../../money/bookings/bookings.module';
import { NotificationsModule } from '../../people/notifications/notifications.module';
import { CasesService } from './cases.service';
import { DisputesController } from './disputes.controller';
import { DisputesService } from './disputes.service';

@Module({
  imports: [NotificationsModule, ChatModule, BookingsModule],
  controllers: [DisputesController],
  providers: [DisputesService, CasesService],
  exports: [DisputesService],
})
export class DisputesModule {}
