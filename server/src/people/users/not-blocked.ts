import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { Reader } from '../../platform/database/database';
import { blocks } from './blocks.tables';

/** A user's id, or the column that holds it. */
type UserId = string | SQLWrapper;

function between(one: UserId, other: UserId): SQL {
  const { blockerId, blockedId } = blocks;
  return sql`((${blockerId} = ${one} and ${blockedId} = ${other})
    or (${blockerId} = ${other} and ${blockedId} = ${one}))`;
}

/** True when neither has blocked the other. */
export function notBlocked(one: UserId, other: UserId): SQL<boolean> {
  return sql`not exists (select from ${blocks} where ${between(one, other)})`;
}

/** The ids on the other side of a user's blocks: one read, where `notBlocked` takes one a row. */
export function hiddenFrom(userId: UserId): SQL {
  const { blockerId, blockedId } = blocks;
  return sql`(select ${blockedId} from ${blocks} where ${blockerId} = ${userId}
    union all select ${blockerId} from ${blocks} where ${blockedId} = ${userId})`;
}

/** Whether either has blocked the other. */
export async function areBlocked(reader: Reader, one: string, other: string): Promise<boolean> {
  return (await reader.$count(blocks, between(one, other))) > 0;
}

export function hasBlocked(blockerId: string, blockedId: string): SQL<boolean> {
  const isThatBlock = and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
  return sql`exists (select from ${blocks} where ${isThatBlock})`;
}
