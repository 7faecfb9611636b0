import { Injectable } from '@nestjs/common';
import { type InboxQuery, type Language, MOST_UNREAD_COUNTED } from '@reforco/contract';
import { and, eq, not } from 'drizzle-orm';
import { z } from 'zod';
import { Database } from '../../../platform/database/database';
import { readCursor, toPage } from '../../../platform/database/paging';
import { found } from '../../../platform/http/refusal';
import type { Answer } from '../../../platform/http/serve';
import { alertReads, alerts, inboxes, notices } from '../notifications.tables';
import { type Words, formatNotification } from '../wording';
import { countUnread, type Entry, readNewestAlerts, newestNotices } from './entries';
import { head } from './head';
import { prepareRecipients, type Recipient } from './recipient';

export type InboxAnswer = Answer<'notifications'>;

const seqKey = z.tuple([z.int()]);

type InboxPage = Pick<InboxAnswer, 'items' | 'nextCursor'>;

/** Lists each field, because object spread is slow and this runs once per waiting poll. */
function buildItem(userId: string, entry: Entry, words: Words): InboxPage['items'][number] {
  const { id, kind, callUpId, read, createdAt } = entry;
  return { id, userId, kind, callUpId, title: words.title, body: words.body, read, createdAt };
}

export function buildInboxPage<Item extends Entry>(
  userId: string,
  entries: Item[],
  limit: number,
  getWords: (entry: Item) => Words,
): InboxPage {
  const newestFirst = entries.toSorted((one, other) => other.seq - one.seq);
  const { items, nextCursor } = toPage(newestFirst, limit, ({ seq }) => [seq]);
  return { items: items.map((entry) => buildItem(userId, entry, getWords(entry))), nextCursor };
}

@Injectable()
export class InboxService {
  readonly recipient: (id: string) => Promise<Recipient>;

  constructor(private readonly db: Database) {
    this.recipient = prepareRecipients(db);
  }

  async read(
    recipient: Recipient,
    { after, cursor, limit }: InboxQuery,
    language: Language,
  ): Promise<InboxAnswer> {
    const news = { after: Number(after ?? 0), through: recipient.head };
    const span = cursor ? { ...news, through: readCursor(cursor, seqKey)[0] - 1 } : news;
    const [own, nearby] = await Promise.all([
      newestNotices(this.db, recipient, span, limit + 1),
      readNewestAlerts(this.db, recipient, span, limit + 1),
    ]);
    const shown = recipient.alertsMuted ? own : [...own, ...nearby];
    const isAllThereIs = !cursor && shown.length <= limit;
    return {
      ...buildInboxPage(recipient.id, shown, limit, (entry) => formatNotification(entry, language)),
      latest: String(recipient.head),
      changed: after ? recipient.lastAddressed > news.after || nearby.length > 0 : shown.length > 0,
      unreadCount: isAllThereIs
        ? shown.filter(({ read }) => !read).length
        : await countUnread(this.db, recipient, news, MOST_UNREAD_COUNTED),
    };
  }

  markRead(userId: string, id: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      const { rowCount } = await tx
        .update(notices)
        .set({ read: true })
        .where(and(eq(notices.id, id), eq(notices.userId, userId)));
      if (rowCount) return;
      await tx.select().from(alerts).where(eq(alerts.id, id)).for('key share').then(found);
      await tx.insert(alertReads).values({ userId, alertId: id }).onConflictDoNothing();
    });
  }

  async markAllRead(userId: string): Promise<void> {
    await this.db
      .insert(inboxes)
      .values({ userId, alertsReadThrough: head })
      .onConflictDoUpdate({ target: inboxes.userId, set: { alertsReadThrough: head } });
    await this.db
      .update(notices)
      .set({ read: true })
      .where(and(eq(notices.userId, userId), not(notices.read)));
  }
}
