import { Module } from '@nestjs/common';
import { ApplicationsModule } from '../../matching/applications/applications.module';
import { CallUpsModule } from '../../matching/call-ups/call-ups.module';
import { ChatModule } from '../../matching/chat/chat.module';
import { DeparturesModule } from '../../money/departures/departures.module';
import { NotificationsModule } from '../../people/notifications/notifications.module';
import { BlocksModule } from '../../people/users/blocks.module';
import { UsersModule } from '../../people/users/users.module';
import { ReviewsModule } from '../reviews/reviews.module';
import { BlockingController } from './blocking.controller';
import { BlockingService } from './blocking.service';
import { DecisionsService } from './decisions.service';
import { ModerationLog } from './moderation-log';
import { ModerationController } from './moderation.controller';
import { ReportsService } from './reports.service';
import { SubjectsService } from './subjects.service';
import { SuspensionsService } from './suspensions.service';

@Module({
  imports: [
    UsersModule,
    BlocksModule,
    NotificationsModule,
    CallUpsModule,
    ApplicationsModule,
    ChatModule,
    DeparturesModule,
    ReviewsModule,
  ],
  controllers: [BlockingController, ModerationController],
  providers: [
    BlockingService,
    DecisionsService,
    ModerationLog,
    ReportsService,
    SubjectsService,
    SuspensionsService,
  ],
  exports: [ModerationLog, ReportsService],
})
export class ModerationModule {}
