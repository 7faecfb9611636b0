import { MINUTE_MS, POLL_SECONDS, SECOND_MS, shifted } from '@reforco/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/database';
import { inboxes } from './notifications.tables';

/** Polls are recorded this coarsely so that few of them write. */
const RECORDED_EVERY_MS = MINUTE_MS;

/** An open app has a poll recorded at least this often. */
export const PRESENCE_MS = RECORDED_EVERY_MS + 2 * POLL_SECONDS * SECOND_MS;

export async function notePoll(
  db: Database,
  user: { id: string; polledAt: Date | null },
  now: Date,
): Promise<void> {
  if (user.polledAt && user.polledAt > shifted(now, -RECORDED_EVERY_MS)) return;
  await db
    .insert(inboxes)
    .values({ userId: user.id, polledAt: now })
    .onConflictDoUpdate({ target: inboxes.userId, set: { polledAt: now } });
}

/** For a query that left-joins `inboxes`. */
export function appIsClosed(now: Date): SQL<boolean> {
  return sql`coalesce(${inboxes.polledAt} < ${shifted(now, -PRESENCE_MS)}, true)`;
}
