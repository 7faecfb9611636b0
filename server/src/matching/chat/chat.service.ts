import { Injectable } from '@nestjs/common';
import { type Language, type NewMessage, type PageQuery, type Wording } from '@reforco/contract';
import { and, desc, eq, lt, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { NotificationsService } from '../../people/notifications/notifications.service';
import { shownName } from '../../people/users/person';
import { checkUserActive } from '../../people/users/users.rules';
import { UsersService } from '../../people/users/users.service';
import { users } from '../../people/users/users.tables';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Reader, type Transaction } from '../../platform/database/database';
import { readCursor, toPage } from '../../platform/database/paging';
import type { Viewer } from '../../platform/http/call';
import { enforceRule, found } from '../../platform/http/refusal';
import type { Answer } from '../../platform/http/serve';
import { applications } from '../applications/applications.tables';
import { CallUpsService } from '../call-ups/call-ups.service';
import type { CallUpRow } from '../call-ups/call-ups.tables';
import { whyNotChat } from './chat.rules';
import { disputedThreads, type MessageRow, messages, threadReads } from './chat.tables';
import { unreadMessages } from './unread-messages';

const removedText: Wording = { en: 'Message removed', pt: 'Mensagem removida' };

const placeKey = z.tuple([z.int32()]);

function lastPlace(callUpId: string): SQL<number> {
  return sql`(select coalesce(max(${messages.place}), 0) from ${messages}
    where ${eq(messages.callUpId, callUpId)})`;
}

function selectMessages(reader: Reader, language: Language) {
  const removed = sql<boolean>`(${messages.text} is null or ${messages.hiddenAt} is not null)`;
  return reader
    .select({
      id: messages.id,
      callUpId: messages.callUpId,
      place: messages.place,
      senderId: messages.senderId,
      senderName: shownName(language),
      clientId: messages.clientId,
      text: sql<string>`case when ${removed} then ${removedText[language]} else ${messages.text} end`,
      removed,
      createdAt: messages.createdAt,
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId));
}

@Injectable()
export class ChatService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly callUps: CallUpsService,
    private readonly users: UsersService,
    private readonly notifications: NotificationsService,
  ) {}

  async thread(
    callUpId: string,
    viewer: Viewer,
    { cursor, limit }: PageQuery,
    language: Language,
  ): Promise<Answer<'messages'>> {
    const isJudging =
      viewer.admin &&
      (await this.db.$count(disputedThreads, eq(disputedThreads.callUpId, callUpId))) > 0;
    if (!isJudging) await this.requireMember(this.db, await this.callUps.get(callUpId), viewer.id);
    const before = cursor ? lt(messages.place, readCursor(cursor, placeKey)[0]) : undefined;
    const rows = await selectMessages(this.db, language)
      .where(and(eq(messages.callUpId, callUpId), before))
      .orderBy(desc(messages.place))
      .limit(limit + 1);
    return toPage(rows, limit, ({ place }) => [place]);
  }

  send(
    callUpId: string,
    senderId: string,
    { clientId, text }: NewMessage,
    language: Language,
  ): Promise<Answer<'sendMessage'>> {
    const thisMessage = and(
      eq(messages.senderId, senderId),
      eq(messages.callUpId, callUpId),
      eq(messages.clientId, clientId),
    );
    return this.db.transaction(async (tx) => {
      const callUp = await this.callUps.lock(tx, callUpId);
      // Before any refusal: a message that was stored must not show as failed on a retry.
      const [stored] = await selectMessages(tx, language).where(thisMessage);
      if (stored) return stored;
      await this.requireMember(tx, callUp, senderId);
      enforceRule(checkUserActive(await this.users.lock(tx, [senderId]).then(found)));
      const place = sql`${lastPlace(callUpId)} + 1`;
      await tx
        .insert(messages)
        .values({ callUpId, place, senderId, clientId, text, createdAt: this.clock.now() });
      await this.notifications.announceMessage(tx, await this.members(tx, callUp), {
        callUp,
        personId: senderId,
      });
      return selectMessages(tx, language).where(thisMessage).then(onlyRow);
    });
  }

  markRead(callUpId: string, userId: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      await this.requireMember(tx, await this.callUps.lock(tx, callUpId), userId);
      const throughPlace = lastPlace(callUpId);
      await tx
        .insert(threadReads)
        .values({ userId, callUpId, throughPlace })
        .onConflictDoUpdate({
          target: [threadReads.userId, threadReads.callUpId],
          set: { throughPlace },
        });
      await this.notifications.markThreadRead(tx, userId, callUpId);
    });
  }

  async unreadCount(callUpId: string, userId: string): Promise<number> {
    const { rows } = await this.db.execute<{ unread: number }>(
      sql`select ${unreadMessages(callUpId, userId)} as unread`,
    );
    return onlyRow(rows).unread;
  }

  /** One message, refused unless the viewer belongs to its thread. */
  async messageSeenBy(id: string, viewerId: string, reader: Reader = this.db): Promise<MessageRow> {
    const message = await reader.select().from(messages).where(eq(messages.id, id)).then(found);
    await this.requireMember(reader, await this.callUps.get(message.callUpId, reader), viewerId);
    return message;
  }

  async openToSupport(tx: Transaction, callUpId: string, open: boolean): Promise<void> {
    if (open) await tx.insert(disputedThreads).values({ callUpId }).onConflictDoNothing();
    else await tx.delete(disputedThreads).where(eq(disputedThreads.callUpId, callUpId));
  }

  async hide(tx: Transaction, id: string): Promise<void> {
    const { callUpId } = await tx
      .update(messages)
      .set({ hiddenAt: this.clock.now() })
      .where(eq(messages.id, id))
      .returning()
      .then(found);
    await this.notifications.wake(tx, await this.members(tx, await this.callUps.get(callUpId, tx)));
  }

  async erase(tx: Transaction, userId: string): Promise<void> {
    await tx.update(messages).set({ text: null }).where(eq(messages.senderId, userId));
    await tx.delete(threadReads).where(eq(threadReads.userId, userId));
  }

  private async requireMember(reader: Reader, callUp: CallUpRow, userId: string): Promise<void> {
    const [application] = await reader
      .select({ state: applications.state })
      .from(applications)
      .where(and(eq(applications.callUpId, callUp.id), eq(applications.athleteId, userId)));
    enforceRule(whyNotChat(callUp, application, userId));
  }

  private async members(tx: Transaction, callUp: CallUpRow): Promise<string[]> {
    const accepted = await tx
      .select({ id: applications.athleteId })
      .from(applications)
      .where(and(eq(applications.callUpId, callUp.id), eq(applications.state, 'accepted')));
    return [callUp.organizerId, ...accepted.map(({ id }) => id)];
  }
}
