import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../../matching/applications/applications.module';
import { CallUpsModule } from '../../matching/call-ups/call-ups.module';
import { ChatModule } from '../../matching/chat/chat.module';
import { DiscoveryModule } from '../../matching/discovery/discovery.module';
import { InvitationsModule } from '../../matching/invitations/invitations.module';
import { DeparturesModule } from '../../money/departures/departures.module';
import { StuckMoneyModule } from '../../money/stuck-money/stuck-money.module';
import { AuthModule } from '../../people/auth/auth.module';
import { NotificationsModule } from '../../people/notifications/notifications.module';
import { BlocksModule } from '../../people/users/blocks.module';
import { UsersModule } from '../../people/users/users.module';
import { DisputesModule } from '../disputes/disputes.module';
import { ModerationModule } from '../moderation/moderation.module';
import { ReviewsModule } from '../reviews/reviews.module';
import { DeletionService } from './deletion.service';
import { ErasureService } from './erasure.service';
import { PrivacyController } from './privacy.controller';

@Module({
  imports: [
    UsersModule,
    BlocksModule,
    AuthModule,
    NotificationsModule,
    CallUpsModule,
    ApplicationsModule,
    InvitationsModule,
    ChatModule,
    DiscoveryModule,
    DeparturesModule,
    StuckMoneyModule,
    ReviewsModule,
    DisputesModule,
    ModerationModule,
  ],
  controllers: [PrivacyController],
  providers: [DeletionService, ErasureService],
})
export class PrivacyModule {}
