import { setTimeout } from 'node:timers/promises';

/** Polls `condition` every `intervalMs`, and returns its first truthy result. Errors are retried. */
export async function waitUntil<Result>(
  condition: () => Promise<Result> | Result,
  { timeoutMs = 20_000, intervalMs = 25 } = {},
) {
  const deadline = Date.now() + timeoutMs;
  let lastError: unknown;
  while (Date.now() < deadline) {
    try {
      const result = await condition();
      if (result) return result;
    } catch (error) {
      lastError = error;
    }
    await setTimeout(intervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${condition}`, { cause: lastError });
}
