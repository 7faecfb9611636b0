import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@reforco/contract';
import { Logger, run, type Runner, type TaskList } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Log } from '../monitoring/log';

const CONCURRENCY = 8;
const RESTART_DELAY_MS = SECOND_MS;

function startRunner(pool: Pool, tasks: TaskList, log: Log): Promise<Runner> {
  return run({
    pgPool: pool,
    taskList: tasks,
    parsedCronItems: [],
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (_, message) => log.debug(message)),
    // Without batching, nothing awaits the write of a job's result, so its failure ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/** Rejects when `runner` cannot store a job's result. It then takes no more jobs. */
async function rejectOnFatalError(runner: Runner): Promise<never> {
  const [{ error }] = await once(runner.events, 'pool:fatalError');
  throw error;
}

/** Runs `tasks` until `signal` aborts, and replaces a runner that fails. */
export async function runJobWorker(
  pool: Pool,
  tasks: TaskList,
  log: Log,
  signal: AbortSignal,
): Promise<void> {
  const aborted = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const runner = await startRunner(pool, tasks, log);
      // After a fatal error, `runner.promise` and `runner.stop()` may never settle.
      const fatalError = rejectOnFatalError(runner);
      try {
        await Promise.race([fatalError, runner.promise, aborted]);
      } finally {
        await Promise.race([fatalError, runner.stop()]);
      }
    } catch (err) {
      log.warn({ err }, 'job worker failed');
      await setTimeout(RESTART_DELAY_MS);
    }
  }
}
