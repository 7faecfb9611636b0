import { Module } from '@nestjs/common';
import { Feed } from './inbox/feed';
import { InboxController } from './inbox/inbox.controller';
import { InboxService } from './inbox/inbox.service';
import { PollsService } from './inbox/polls.service';
import { WaitingRoom } from './inbox/waiting-room';
import { NotificationsService } from './notifications.service';

@Module({
  controllers: [InboxController],
  providers: [NotificationsService, InboxService, Feed, WaitingRoom, PollsService],
  exports: [NotificationsService],
})
export class NotificationsModule {}
