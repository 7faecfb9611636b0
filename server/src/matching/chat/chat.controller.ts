import { Controller } from '@nestjs/common';
import { type Call, Input } from '../../platform/http/call';
import { type Answer, Serve } from '../../platform/http/serve';
import { ChatService } from './chat.service';

@Controller()
export class ChatController {
  constructor(private readonly chat: ChatService) {}

  @Serve('messages')
  messages(
    @Input() { params, viewer, query, language }: Call<'messages'>,
  ): Promise<Answer<'messages'>> {
    return this.chat.thread(params.id, viewer, query, language);
  }

  @Serve('sendMessage')
  sendMessage(
    @Input() { params, viewer, body, language }: Call<'sendMessage'>,
  ): Promise<Answer<'sendMessage'>> {
    return this.chat.send(params.id, viewer.id, body, language);
  }

  @Serve('markThreadRead')
  markThreadRead(@Input() { params, viewer }: Call<'markThreadRead'>): Promise<void> {
    return this.chat.markRead(params.id, viewer.id);
  }
}
