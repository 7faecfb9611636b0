import type { DevClock } from '@reforco/dev/server/movable-clock';
import { startStack } from '@reforco/dev/server/stack';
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
    /** Holds the clock at one instant, with no sweep first: for exact deadlines and a late sweeper. */
    async atExactly<Result>(instant: string | Date, act: () => Promise<Result>) {
      const held = vi.spyOn(stack.clock, 'now').mockReturnValue(new Date(instant));
      return act().finally(() => held.mockRestore());
    },
  });
}
