import { Module } from '@nestjs/common';
import { NotificationsModule } from '../../people/notifications/notifications.module';
import { UsersModule } from '../../people/users/users.module';
import { ApplicationsModule } from '../applications/applications.module';
import { CallUpsModule } from '../call-ups/call-ups.module';
import { InvitationsModule } from '../invitations/invitations.module';
import { PlacesModule } from '../places/places.module';
import { PublishingController } from './publishing.controller';
import { PublishingService } from './publishing.service';

@Module({
  imports: [
    UsersModule,
    NotificationsModule,
    PlacesModule,
    CallUpsModule,
    ApplicationsModule,
    InvitationsModule,
  ],
  controllers: [PublishingController],
  providers: [PublishingService],
})
export class PublishingModule {}
