import { DAY_MS, MINUTE_MS } from '@reforco/contract';
import { bankRoutes } from '@reforco/test/bank/routes';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { runDueWork, workFinished } from '../server/due-work';
import type { Parts } from '../server/parts';
import { createLocalSite } from './local-site';
import { mailRoutes } from './mail-routes';

const LONGEST_JUMP_MINUTES = (3660 * DAY_MS) / MINUTE_MS;

const jumpSchema = z.object({ advanceMinutes: z.number().min(0).max(LONGEST_JUMP_MINUTES) });

export function createConsole(parts: Parts): FastifyInstance {
  const { bank, clock, mailbox } = parts;
  const site = createLocalSite();
  site.register(mailRoutes, { mailbox });
  site.register(bankRoutes, { bank, settled: () => workFinished(parts) });
  site.get('/clock', () => ({ now: clock.now() }));
  site.post('/clock', async ({ body }) => {
    await clock.advance(jumpSchema.parse(body).advanceMinutes * MINUTE_MS);
    await runDueWork(parts);
    return { now: clock.now() };
  });
  return site;
}
