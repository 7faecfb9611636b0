import { Injectable } from '@nestjs/common';
import { inArray, sql } from 'drizzle-orm';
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

/**
 * Decoded call-up rows: neighbours list the same ones, and decoding dominates a list's cost.
 * Callers read each `version` from the database, so no process serves a stale row.
 */
@Injectable()
export class CallUpCache {
  private readonly entries = new LRUCache<string, { callUp: CallUpRow; version: string }>({
    max: MAX_ROW_COUNT,
  });

  constructor(private readonly db: Database) {}

  /** Reads, in one query, the rows that are not cached at the `version` in `keys`. */
  async refreshRows(keys: RowKey[]): Promise<void> {
    const staleIds = keys
      .filter(({ id, version }) => this.entries.get(id)?.version !== version)
      .map(({ id }) => id);
    if (staleIds.length === 0) return;
    const rows = await this.db
      .select({ callUp: callUps, version: rowVersion })
      .from(callUps)
      .where(inArray(callUps.id, staleIds));
    // V8 stores Drizzle's wide rows as hash tables. A copy is ten times faster to spread.
    for (const { callUp, version } of rows)
      this.entries.set(callUp.id, { callUp: { ...callUp }, version });
  }

  getRow(id: string): CallUpRow {
    const entry = this.entries.get(id);
    if (!entry) throw new Error(`Call-up ${id} is not cached: call refreshRows first`);
    return entry.callUp;
  }
}
