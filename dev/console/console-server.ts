import { MINUTE_MS } from '@reforco/contract';
import type { Server } from '@reforco/server/create-server';
import { fastify, type FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { z } from 'zod';
import { runDueWork } from '../server/due-work';
import type { Mailbox } from '../server/mailbox';
import type { MovableClock } from '../server/movable-clock';

export interface ConsoleParts {
  server: Server;
  pool: Pool;
  clock: MovableClock;
  mailbox: Mailbox;
}

export function createConsole({ server, pool, clock, mailbox }: ConsoleParts): FastifyInstance {
  const site = fastify({ forceCloseConnections: true });
  site.get('/mail', ({ query }) => ({
    items: mailbox.list(z.object({ to: z.string().optional() }).parse(query).to),
  }));
  site.get('/clock', () => ({ now: clock.now() }));
  site.post('/clock', async ({ body }) => {
    const { advanceMinutes } = z.object({ advanceMinutes: z.number().min(0) }).parse(body);
    await clock.advance(advanceMinutes * MINUTE_MS);
    await runDueWork(server, pool);
    return { now: clock.now() };
  });
  return site;
}
