import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../../matching/applications/applications.module';
import { CallUpsModule } from '../../matching/call-ups/call-ups.module';
import { NotificationsModule } from '../../people/notifications/notifications.module';
import { RemindersService } from './reminders.service';

@Module({
  imports: [NotificationsModule, CallUpsModule, ApplicationsModule],
  providers: [RemindersService],
})
export class RemindersModule {}
