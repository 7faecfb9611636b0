import { DAY_MS, MINUTE_MS } from '@reforco/contract';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { runDueWork } from '../server/due-work';
import type { Parts } from '../server/parts';

const LONGEST_JUMP_MINUTES = (3660 * DAY_MS) / MINUTE_MS;

const jumpSchema = z.object({ advanceMinutes: z.number().min(0).max(LONGEST_JUMP_MINUTES) });

export async function clockRoutes(site: FastifyInstance, parts: Parts): Promise<void> {
  const { clock } = parts;
  site.get('/clock', () => ({ now: clock.now() }));
  site.post('/clock', async ({ body }) => {
    await clock.advance(jumpSchema.parse(body).advanceMinutes * MINUTE_MS);
    await runDueWork(parts);
    return { now: clock.now() };
  });
}
