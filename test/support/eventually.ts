import { setTimeout } from 'node:timers/promises';

/** Repeats `attempt` until it gives something truthy without throwing. */
export async function eventually<Result>(
  attempt: () => Promise<Result> | Result,
  { timeoutMs = 20_000, pauseMs = 25 } = {},
) {
  const deadline = Date.now() + timeoutMs;
  let cause: unknown;
  while (Date.now() < deadline) {
    try {
      const result = await attempt();
      if (result) return result;
    } catch (error) {
      cause = error;
    }
    await setTimeout(pauseMs);
  }
  throw new Error(`Never came true: ${attempt}`, { cause });
}
