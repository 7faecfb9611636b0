import { setTimeout } from 'node:timers/promises';
import { Sweeper } from '@reforco/server/platform/jobs/sweeper';
import type { Parts } from './parts';

/** Jobs locked before this belong to a process that was killed. */
const startedAt = new Date();

const busyJobs =
  'select from graphile_worker.jobs where locked_at >= $1 or (attempts = 0 and run_at <= now()) limit 1';

/** Resolves once no callback is on its way, and no job is running or waiting for its first try. */
export async function waitUntilIdle({ pool, bank }: Parts): Promise<void> {
  const { courier } = bank;
  // A job that ends during the query may have started a callback, so `isBusy` is read again.
  while (courier.isBusy || (await pool.query(busyJobs, [startedAt])).rowCount || courier.isBusy)
    await setTimeout(5);
}

export async function runDueWork(parts: Parts): Promise<void> {
  const server = await parts.started();
  await server.get(Sweeper).sweep();
  await waitUntilIdle(parts);
}
