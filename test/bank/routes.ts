import type { FastifyInstance } from 'fastify';
import { type CommandOptions, commandRoutes } from './command-routes';
import { merchantRoutes } from './merchant-routes';
import { pageRoutes } from './pages/page-routes';

export const BANK_PATH = '/bank';

/** The bank's three faces: to the merchant, to customers and to whoever commands it. */
export async function bankRoutes(
  site: FastifyInstance,
  { bank, settled }: CommandOptions,
): Promise<void> {
  await site.register(merchantRoutes, { bank, prefix: `${BANK_PATH}/api` });
  await site.register(pageRoutes, { bank, prefix: BANK_PATH });
  await site.register(commandRoutes, { bank, settled, prefix: BANK_PATH });
}
