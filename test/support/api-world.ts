import type { DevClock } from '@reforco/dev/server/movable-clock';
import { startStack } from '@reforco/dev/server/stack';
import { Sweeper } from '@reforco/server/platform/jobs/sweeper';
import { afterAll, vi } from 'vitest';
import { dropDatabase, throwawayEnvironment } from './throwaway';
import { World } from './world';

/** A server in this process, on a database of its own, for as long as the test file runs. */
export async function startWorld(settings: Record<string, string> = {}, clock?: DevClock) {
  const environment = { ...(await throwawayEnvironment()), ...settings };
  const stack = await startStack(environment, clock && (async () => clock));
  afterAll(async () => {
    await stack.stop();
    await dropDatabase(environment.DATABASE_URL);
  });
  return Object.assign(new World(environment), {
    stack,
    /** Runs `action` with the clock frozen at `instant` and the background sweeper suspended. */
    async runAt<Result>(instant: string | Date, action: () => Promise<Result>) {
      const sweeper = stack.server.get(Sweeper);
      // Resolves after any sweep in progress, which must not observe `instant`.
      const finalSweep = sweeper.sweep();
      const sweepMock = vi.spyOn(sweeper, 'sweep').mockResolvedValue();
      await finalSweep;
      const clockMock = vi.spyOn(stack.clock, 'now').mockReturnValue(new Date(instant));
      return action().finally(() => {
        clockMock.mockRestore();
        sweepMock.mockRestore();
      });
    },
  });
}
