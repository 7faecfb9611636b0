import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../people/notifications/notifications.module';
import { UsersModule } from '../../people/users/users.module';
import { CallUpsModule } from '../call-ups/call-ups.module';
import { PlacesModule } from '../places/places.module';
import { ApplicationsController } from './applications.controller';
import { ApplicationsService } from './applications.service';
import { ApplyingService } from './applying.service';
import { RosterService } from './roster.service';

@Module({
  imports: [UsersModule, NotificationsModule, PlacesModule, CallUpsModule],
  controllers: [ApplicationsController],
  providers: [ApplicationsService, ApplyingService, RosterService],
  exports: [ApplicationsService, RosterService],
})
export class ApplicationsModule {}
