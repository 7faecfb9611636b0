import { Injectable } from '@nestjs/common';
import type { PageQuery } from '@reforco/contract';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { applications } from '../../matching/applications/applications.tables';
import { holdsTimeAfter } from '../../matching/applications/held-time';
import { asOf } from '../../matching/call-ups/call-ups.rules';
import { callUps } from '../../matching/call-ups/call-ups.tables';
import { whyNotChat } from '../../matching/chat/chat.rules';
import { unreadMessages } from '../../matching/chat/unread-messages';
import { Clock } from '../../platform/clock';
import { Database } from '../../platform/database/database';
import { timeOrder, toPage } from '../../platform/database/paging';
import type { Answer } from '../../platform/http/serve';

const soonestFirst = timeOrder(applications.startsAt, applications.callUpId, 'asc');

/** The games that an athlete has applied to or is accepted for, until each one ends. */
@Injectable()
export class GamesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async list(athleteId: string, { cursor, limit }: PageQuery): Promise<Answer<'games'>> {
    const now = this.clock.now();
    const rows = await this.db
      .select({
        ...getTableColumns(callUps),
        applicationState: applications.state,
        unreadMessages: unreadMessages(callUps.id, athleteId),
      })
      .from(applications)
      .innerJoin(callUps, eq(callUps.id, applications.callUpId))
      .where(and(holdsTimeAfter(athleteId, now), soonestFirst.after(cursor)))
      .orderBy(...soonestFirst.orderBy)
      .limit(limit + 1);
    const { items, nextCursor } = toPage(rows, limit, ({ startsAt, id }) => [startsAt, id]);
    const games = items.map((game) => {
      const isInChat = !whyNotChat(game, { state: game.applicationState }, athleteId);
      return { ...asOf(game, now), unreadMessages: isInChat ? game.unreadMessages : 0 };
    });
    return { items: games.filter(({ state }) => state !== 'cancelled'), nextCursor };
  }
}
