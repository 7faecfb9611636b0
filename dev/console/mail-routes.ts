import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Mailbox } from '../server/mailbox';

const querySchema = z.object({ to: z.string().optional() });

export async function mailRoutes(
  site: FastifyInstance,
  { mailbox }: { mailbox: Mailbox },
): Promise<void> {
  site.get('/mail', ({ query }) => ({ items: mailbox.list(querySchema.parse(query).to) }));
}
