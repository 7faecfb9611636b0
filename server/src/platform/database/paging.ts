import type { Page } from '@reforco/contract';
import { asc, desc, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { Refusal } from '../http/refusal';

/** A cursor is the sort key of the last row that was sent. */
export function readCursor<Schema extends z.ZodType>(
  cursor: string,
  key: Schema,
): z.output<Schema> {
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('bad_cursor');
  }
}

/** Takes up to `limit + 1` rows: the spare one shows that there is a next page. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

export const cursorInstantSchema = z.iso.datetime().startsWith('2');

const timeKeySchema = z.tuple([cursorInstantSchema, z.guid()]);

export interface TimeOrder {
  orderBy: SQL[];
  after(cursor: string | undefined): SQL | undefined;
}

/** Keyset paging on an instant and an id. Pair it with `toPage` and the key `[instant, id]`. */
export function timeOrder(time: SQLWrapper, id: SQLWrapper, direction: 'asc' | 'desc'): TimeOrder {
  const [sorted, beyond] = direction === 'asc' ? [asc, sql`>`] : [desc, sql`<`];
  return {
    orderBy: [sorted(time), sorted(id)],
    after(cursor) {
      if (!cursor) return undefined;
      const [lastTime, lastId] = readCursor(cursor, timeKeySchema);
      return sql`(${time}, ${id}) ${beyond} (${lastTime}::timestamptz, ${lastId}::uuid)`;
    },
  };
}
