import { Module } from '@nestjs/common';
import { ApplicationsModule } from './applications/applications.module';
import { ChatModule } from './chat/chat.module';
import { DiscoveryModule } from './discovery/discovery.module';
import { InvitationsModule } from './invitations/invitations.module';
import { ListingModule } from './listing/listing.module';
import { PlacesModule } from './places/places.module';
import { PublishingModule } from './publishing/publishing.module';
import { SharingModule } from './sharing/sharing.module';

@Module({
  imports: [
    PlacesModule,
    ApplicationsModule,
    ChatModule,
    InvitationsModule,
    PublishingModule,
    ListingModule,
    DiscoveryModule,
    SharingModule,
  ],
})
export class MatchingModule {}
