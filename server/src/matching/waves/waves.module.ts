import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../people/notifications/notifications.module';
import { CallUpsModule } from '../call-ups/call-ups.module';
import { WavesService } from './waves.service';

@Module({
  imports: [NotificationsModule, CallUpsModule],
  providers: [WavesService],
  exports: [WavesService],
})
export class WavesModule {}
