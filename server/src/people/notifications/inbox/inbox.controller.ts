import { Controller, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { type Call, Input } from '../../../platform/http/call';
import { Serve } from '../../../platform/http/serve';
import { type InboxAnswer, InboxService } from './inbox.service';
import { PollsService } from './polls.service';

@Controller()
export class InboxController {
  constructor(
    private readonly inbox: InboxService,
    private readonly polls: PollsService,
  ) {}

  @Serve('notifications')
  async notifications(
    @Input() { viewer, query, language }: Call<'notifications'>,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<InboxAnswer> {
    if (query.wait > 0) return this.polls.hold(viewer.id, query, language, reply.raw);
    return this.inbox.read(await this.inbox.recipient(viewer.id), query, language);
  }

  @Serve('markNotificationRead')
  markRead(@Input() { viewer, params }: Call<'markNotificationRead'>): Promise<void> {
    return this.inbox.markRead(viewer.id, params.id);
  }

  @Serve('markAllNotificationsRead')
  markAllRead(@Input() { viewer }: Call<'markAllNotificationsRead'>): Promise<void> {
    return this.inbox.markAllRead(viewer.id);
  }
}
