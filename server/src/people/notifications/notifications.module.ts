import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module';
import { Feed } from './inbox/feed';
import { InboxController } from './inbox/inbox.controller';
import { InboxService } from './inbox/inbox.service';
import { PollsService } from './inbox/polls.service';
import { WaitingRoom } from './inbox/waiting-room';
import { AlertMail } from './mail/alert-mail';
import { Letters } from './mail/letters';
import { NoticeMail } from './mail/notice-mail';
import { UnsubscribeController } from './mail/unsubscribe.controller';
import { NotificationsService } from './notifications.service';

@Module({
  imports: [UsersModule],
  controllers: [InboxController, UnsubscribeController],
  providers: [
    NotificationsService,
    InboxService,
    Feed,
    WaitingRoom,
    PollsService,
    Letters,
    NoticeMail,
    AlertMail,
  ],
  exports: [NotificationsService, AlertMail],
})
export class NotificationsModule {}
