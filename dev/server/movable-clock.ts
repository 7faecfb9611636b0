import type { Clock } from '@reforco/server/platform/clock';
import { onlyRow } from '@reforco/server/platform/database/database';
import type { Pool } from 'pg';

export const CLOCK_TABLE = 'dev.clock';

export const createClockTable = `
  create schema if not exists dev;
  create table if not exists ${CLOCK_TABLE} (single boolean primary key, lead_ms float8 not null);
  insert into ${CLOCK_TABLE} values (true, 0) on conflict do nothing`;

export interface DevClock extends Clock {
  advance(ms: number): Promise<void>;
}

/** Real time plus a lead that only grows, kept in the database so that it outlasts a restart. */
export class MovableClock implements DevClock {
  private leadMs = 0;

  private constructor(private readonly pool: Pool) {}

  static async open(pool: Pool): Promise<MovableClock> {
    await pool.query(createClockTable);
    const clock = new MovableClock(pool);
    await clock.advance(0);
    return clock;
  }

  now(): Date {
    return new Date(Date.now() + this.leadMs);
  }

  async advance(ms: number): Promise<void> {
    const { rows } = await this.pool.query<{ lead_ms: number }>(
      `update ${CLOCK_TABLE} set lead_ms = lead_ms + $1 returning lead_ms`,
      [ms],
    );
    this.leadMs = onlyRow(rows).lead_ms;
  }
}
