import { createServer, type Server } from '@reforco/server/create-server';
import { providerAddresses } from '@reforco/server/money/provider/load-provider';
import { explainTakenPort } from '@reforco/server/platform/command';
import { createPool } from '@reforco/server/platform/database/database';
import { smtpMailer } from '@reforco/server/platform/mail/smtp-mailer';
import { createLog, type Log } from '@reforco/server/platform/monitoring/log';
import { connectToBank } from '@reforco/test/bank/adapter';
import { Bank } from '@reforco/test/bank/bank';
import { pageRoutes } from '@reforco/test/bank/pages/page-routes';
import { Records } from '@reforco/test/bank/records';
import { BANK_PATH } from '@reforco/test/bank/routes';
import { fastify, type FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { createConsole } from '../console/console-server';
import { seedSupport } from '../seed/accounts';
import { createDatabaseIfMissing } from './database';
import { Mailbox } from './mailbox';
import { type DevClock, MovableClock } from './movable-clock';
import type { Parts } from './parts';
import { type DevSettings, readDevSettings } from './settings';

export interface Stack extends Parts {
  server: Server;
  stop(): Promise<void>;
}

/** The console stays on loopback, so a phone gets the bank's pages from a port of their own. */
function bankPagesUrl({ DEV_HOST, DEV_BANK_PORT, DEV_CONSOLE_PORT }: DevSettings): string {
  const host = DEV_HOST ? `${DEV_HOST}:${DEV_BANK_PORT}` : `localhost:${DEV_CONSOLE_PORT}`;
  return `http://${host}${BANK_PATH}`;
}

async function openSites(parts: Parts): Promise<FastifyInstance[]> {
  const { DEV_HOST, DEV_BANK_PORT, DEV_CONSOLE_PORT } = parts.settings;
  const site = createConsole(parts);
  await site
    .listen({ host: '127.0.0.1', port: DEV_CONSOLE_PORT })
    .catch(explainTakenPort('DEV_CONSOLE_PORT', DEV_CONSOLE_PORT));
  if (!DEV_HOST) return [site];
  const pages = fastify({ forceCloseConnections: true });
  await pages
    .register(pageRoutes, { bank: parts.bank, prefix: BANK_PATH })
    .listen({ host: '0.0.0.0', port: DEV_BANK_PORT })
    .catch(explainTakenPort('DEV_BANK_PORT', DEV_BANK_PORT));
  return [site, pages];
}

async function startServer({ settings, clock }: Parts, log: Log): Promise<Server> {
  const bankUrl = `http://127.0.0.1:${settings.DEV_CONSOLE_PORT}${BANK_PATH}`;
  const onLoopback = providerAddresses({ PUBLIC_URL: `http://127.0.0.1:${settings.PORT}` });
  const addresses = { ...providerAddresses(settings), callbackUrl: onLoopback.callbackUrl };
  return createServer(settings, {
    clock,
    log,
    mailer: smtpMailer(settings),
    // A phone on the local network has no certificate to check.
    mayUsePlainHttp: () => true,
    provider: await connectToBank(bankUrl, addresses),
  });
}

/** The real server with the stand-ins handed in, and the console that drives them. */
export async function startStack(
  environment: NodeJS.ProcessEnv,
  openClock: (pool: Pool) => Promise<DevClock> = MovableClock.open,
): Promise<Stack> {
  const mailbox = new Mailbox();
  const settings = readDevSettings(environment, await mailbox.open());
  const log = createLog(settings.LOG_LEVEL);
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const pool = createPool(settings.DATABASE_URL, 4, log);
  const clock = await openClock(pool);
  const bank = new Bank(await Records.open(pool), bankPagesUrl(settings));
  const parts: Parts = { settings, pool, clock, mailbox, bank, started: () => starting };
  const sites = openSites(parts);
  const starting = sites.then(() => startServer(parts, log));
  const server = await starting;
  await seedSupport(server);
  return {
    ...parts,
    server,
    async stop() {
      await server.close();
      await Promise.all((await sites).map((site) => site.close()));
      await Promise.all([mailbox.close(), pool.end()]);
    },
  };
}
