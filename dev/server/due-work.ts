import { setTimeout } from 'node:timers/promises';
import type { Server } from '@reforco/server/create-server';
import { Sweeper } from '@reforco/server/platform/jobs/sweeper';
import type { Pool } from 'pg';

/** Jobs locked before this belong to a process that was killed. */
const startedAt = new Date();

/** Resolves once no job is running or waiting for its first try. */
export async function jobsFinished(pool: Pool): Promise<void> {
  const busy =
    'select from graphile_worker.jobs where locked_at >= $1 or (attempts = 0 and run_at <= now()) limit 1';
  while ((await pool.query(busy, [startedAt])).rowCount) await setTimeout(10);
}

export async function runDueWork(server: Server, pool: Pool): Promise<void> {
  await server.get(Sweeper).sweep();
  await jobsFinished(pool);
}
