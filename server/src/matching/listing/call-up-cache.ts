import { Injectable } from '@nestjs/common';
import { getTableColumns, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { Database } from '../../platform/database/database';
import { type CallUpRow, callUps } from '../call-ups/call-ups.tables';

const MAX_ROW_COUNT = 30_000;

/** The id of the transaction that last wrote the row, so every committed update changes it. */
export const rowVersion = sql<string>`${callUps}.xmin::text`;

interface RowKey {
  id: string;
  version: string;
}

function prepareRowsQuery(db: Database) {
  return db
    .select({ ...getTableColumns(callUps), version: rowVersion })
    .from(callUps)
    .where(sql`${callUps.id} = any(${sql.placeholder('ids')})`)
    .prepare('call_ups_by_id');
}

/**
 * Decoded call-up rows: neighbours list the same ones, and decoding them is costly.
 * Callers read each `version` from the database, so no process serves a stale row.
 */
@Injectable()
export class CallUpCache {
  private readonly rows = new LRUCache<string, CallUpRow & RowKey>({ max: MAX_ROW_COUNT });
  private readonly rowsQuery: ReturnType<typeof prepareRowsQuery>;

  constructor(db: Database) {
    this.rowsQuery = prepareRowsQuery(db);
  }

  /** Reads, in one query, the rows that are not cached at the `version` in `keys`. */
  async refreshRows(keys: RowKey[]): Promise<void> {
    const staleIds = keys
      .filter(({ id, version }) => this.rows.get(id)?.version !== version)
      .map(({ id }) => id);
    if (staleIds.length === 0) return;
    // V8 stores Drizzle's wide rows as hash tables. A copy is ten times faster to spread.
    for (const row of await this.rowsQuery.execute({ ids: staleIds }))
      this.rows.set(row.id, { ...row });
  }

  getRow(id: string): CallUpRow {
    const row = this.rows.get(id);
    if (!row) throw new Error(`Call-up ${id} is not cached: call refreshRows first`);
    return row;
  }
}
