import {
  Inject,
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';
import { Pool } from 'pg';
import { type Database, onlyRow, type Transaction } from '../database/database';
import { describeError, LOG, type Log } from '../monitoring/log';
import { Metrics } from '../monitoring/metrics';
import { runJobWorker } from './job-worker';
import { Sweeper } from './sweeper';

interface Job<Payload> {
  payload: Payload;
  /** Replaces a waiting job with the same key, but not a running one: handlers must be idempotent. */
  key: string;
}

/** Adds `jobs` in one statement. They commit or roll back with `tx`. */
export type Enqueue<Payload> = (
  tx: Transaction | Database,
  ...jobs: Job<Payload>[]
) => Promise<void>;

@Injectable()
export class Jobs implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly tasks: TaskList = {};
  private readonly shutdown = new AbortController();
  private worker?: Promise<void>;

  constructor(
    private readonly pool: Pool,
    @Inject(LOG) private readonly log: Log,
    metrics: Metrics,
    sweeper: Sweeper,
  ) {
    // graphile-worker's own lock timeout is 4 hours, too long for the jobs of a killed process.
    sweeper.add('unlock stale jobs', () =>
      pool.query(`select graphile_worker.force_unlock_workers(array_agg(locked_by))
        from graphile_worker.jobs where locked_at < now() - interval '5 minutes'`),
    );
    sweeper.add('delete jobs that reached max_attempts', () =>
      pool.query(`select graphile_worker.complete_jobs(array_agg(id))
        from graphile_worker.jobs where attempts >= max_attempts and locked_at is null`),
    );
    metrics.gauge('job_lag_seconds', 'Wait of the oldest job that is due', () => this.lagSeconds());
  }

  /** Call from a constructor. A handler that throws is tried again, ever later. Lower priorities run first. */
  define<Payload>(
    name: string,
    handle: (payload: Payload) => Promise<void>,
    priority = 0,
  ): Enqueue<Payload> {
    this.tasks[name] = (payload) =>
      handle(payload as Payload).catch((err: unknown) => {
        this.log.warn({ err, job: name }, 'job failed');
        // The worker stores this message with the job.
        throw new Error(describeError(err).message);
      });
    return async (tx, ...jobs) => {
      if (jobs.length === 0) return;
      const payloads = sql.param(jobs.map(({ payload }) => JSON.stringify(payload)));
      const keys = sql.param(jobs.map(({ key }) => `${name}:${key}`));
      await tx.execute(
        sql`select graphile_worker.add_job(${name}, payload, priority => ${priority}, job_key => key)
          from unnest(${payloads}::json[], ${keys}::text[]) as jobs (payload, key)`,
      );
    };
  }

  /** Removes the waiting jobs whose key starts this way. One that is running is not tried again. */
  async discard(tx: Transaction, name: string, keyStart: string): Promise<void> {
    await tx.execute(
      sql`select graphile_worker.remove_job(key) from graphile_worker.jobs
        where starts_with(key, ${`${name}:${keyStart}`})`,
    );
  }

  onApplicationBootstrap(): void {
    this.worker = runJobWorker(this.pool, this.tasks, this.log, this.shutdown.signal);
  }

  async onModuleDestroy(): Promise<void> {
    this.shutdown.abort();
    await this.worker;
  }

  private async lagSeconds(): Promise<number> {
    const { rows } = await this.pool.query<{ lag: number }>(
      `select coalesce(extract(epoch from now() - min(run_at)), 0)::float as lag from graphile_worker.jobs
       where locked_at is null and run_at <= now() and attempts < max_attempts`,
    );
    return onlyRow(rows).lag;
  }
}
