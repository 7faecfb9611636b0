import type { ServerResponse } from 'node:http';
import { Injectable } from '@nestjs/common';
import { type InboxQuery, type Language, SECOND_MS } from '@reforco/contract';
import { Clock } from '../../../platform/clock';
import { Database } from '../../../platform/database/database';
import { notePoll } from '../presence';
import { buildInboxPage, type InboxAnswer, InboxService } from './inbox.service';
import { catches, type Recipient } from './recipient';
import { type FreshAlert, type Waiter, WaitingRoom } from './waiting-room';

/** Made from memory: one call-up may answer thousands of polls. */
function answerWithAlerts(
  { id, head, catchment, alertsMuted }: Recipient,
  alerts: FreshAlert[],
  limit: number,
  language: Language,
): InboxAnswer | undefined {
  const caught = alerts.filter(
    (alert) => alert.seq > head && catchment && catches(catchment, alert),
  );
  if (caught.length === 0) return undefined;
  const shown = alertsMuted ? [] : caught;
  const { items, nextCursor } = buildInboxPage(id, shown, limit, ({ words }) => words[language]);
  return {
    items,
    nextCursor,
    latest: String(Math.max(...caught.map(({ seq }) => seq))),
    changed: true,
    unreadCount: shown.length,
  };
}

@Injectable()
export class PollsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly inbox: InboxService,
    private readonly room: WaitingRoom,
  ) {}

  /** Answers once there is news, the wait is over, the client has gone or the server is stopping. */
  async hold(
    userId: string,
    query: InboxQuery,
    language: Language,
    response: ServerResponse,
  ): Promise<InboxAnswer> {
    const waiter = this.room.enter(userId);
    const timer = setTimeout(waiter.release, response.destroyed ? 0 : query.wait * SECOND_MS);
    response.once('close', waiter.release);
    try {
      return await this.firstNews(userId, waiter, query, language);
    } finally {
      clearTimeout(timer);
      this.room.leave(userId, waiter);
    }
  }

  private async firstNews(
    userId: string,
    waiter: Waiter,
    query: InboxQuery,
    language: Language,
  ): Promise<InboxAnswer> {
    waiter.addressed = false;
    const recipient = await this.inbox.recipient(userId);
    await notePoll(this.db, recipient, this.clock.now());
    const stored = await this.inbox.read(recipient, query, language);
    while (!stored.changed) {
      await waiter.waitForEvents();
      if (waiter.released) break;
      // Their profile may be what changed, so the alerts are matched afresh too.
      if (waiter.addressed) return this.firstNews(userId, waiter, query, language);
      const answer = answerWithAlerts(recipient, waiter.alerts.splice(0), query.limit, language);
      if (answer) return answer;
    }
    return stored;
  }
}
