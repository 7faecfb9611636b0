import { and, eq, gt, isNull, ne, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { messages, threadReads } from './chat.tables';

/** How many of a thread's messages a member has yet to read, for use inside a query. */
export function unreadMessages(callUpId: string | SQLWrapper, userId: string): SQL<number> {
  const mark = and(eq(threadReads.userId, userId), eq(threadReads.callUpId, callUpId));
  const readThrough = sql`coalesce((select ${threadReads.throughPlace} from ${threadReads} where ${mark}), 0)`;
  const unread = and(
    eq(messages.callUpId, callUpId),
    gt(messages.place, readThrough),
    ne(messages.senderId, userId),
    isNull(messages.hiddenAt),
  );
  return sql`(select count(*)::integer from ${messages} where ${unread})`;
}
