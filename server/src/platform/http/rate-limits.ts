import { Injectable } from '@nestjs/common';
import { MINUTE_MS, type Rate, SECOND_MS } from '@reforco/contract';
import { getTableName, lt } from 'drizzle-orm';
import { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { Database } from '../database/database';
import { Sweeper } from '../jobs/sweeper';
import { KeyedHash } from '../keyed-hash';
import { rateCounters } from './http.tables';
import { Refusal } from './refusal';

/** Counters in PostgreSQL, shared by every process. Not for use inside a transaction. */
@Injectable()
export class RateLimits {
  private readonly counters: RateLimiterPostgres;

  constructor(
    private readonly hash: KeyedHash,
    pool: Pool,
    db: Database,
    sweeper: Sweeper,
  ) {
    this.counters = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(rateCounters),
      tableCreated: true,
      clearExpiredByTimeout: false,
      // Required, but every call brings its own rate.
      points: 1,
      duration: 1,
    });
    sweeper.add('forget old rate counters', () =>
      db.delete(rateCounters).where(lt(rateCounters.expire, Date.now())),
    );
  }

  /** Counts one `action` by `who`, refusing it if that passes the rate. */
  async spend(action: string, who: string, { calls, perMinutes }: Rate): Promise<void> {
    const { consumedPoints, msBeforeNext } = await this.counters.penalty(
      this.hash.of(action, who),
      1,
      { customDuration: perMinutes * 60 },
    );
    if (consumedPoints <= calls) return;
    throw new Refusal('too_many_requests', {
      retryAfterSeconds: Math.ceil(msBeforeNext / SECOND_MS),
      values: () => ({ minutes: Math.ceil(msBeforeNext / MINUTE_MS) }),
    });
  }

  async reset(action: string, who: string): Promise<void> {
    await this.counters.delete(this.hash.of(action, who));
  }
}
