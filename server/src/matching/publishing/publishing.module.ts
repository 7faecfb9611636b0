import { Module } from '@nestjs/common';
import { UsersModule } from '../../people/users/users.module';
import { ApplicationsModule } from '../applications/applications.module';
import { CallUpsModule } from '../call-ups/call-ups.module';
import { InvitationsModule } from '../invitations/invitations.module';
import { PlacesModule } from '../places/places.module';
import { WavesModule } from '../waves/waves.module';
import { PublishingController } from './publishing.controller';
import { PublishingService } from './publishing.service';

@Module({
  imports: [
    UsersModule,
    PlacesModule,
    CallUpsModule,
    ApplicationsModule,
    InvitationsModule,
    WavesModule,
  ],
  controllers: [PublishingController],
  providers: [PublishingService],
})
export class PublishingModule {}
