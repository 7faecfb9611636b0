import { createServer } from '@reforco/server/create-server';
import { explainTakenPort } from '@reforco/server/platform/command';
import { createPool } from '@reforco/server/platform/database/database';
import { smtpMailer } from '@reforco/server/platform/mail/smtp-mailer';
import { createLog } from '@reforco/server/platform/monitoring/log';
import { type ConsoleParts, createConsole } from '../console/console-server';
import { createDatabaseIfMissing } from './database';
import { Mailbox } from './mailbox';
import { MovableClock } from './movable-clock';
import { type DevSettings, readDevSettings } from './settings';

export interface Stack extends ConsoleParts {
  settings: DevSettings;
  stop(): Promise<void>;
}

/** The real server with the stand-ins handed in, and the console that drives them. */
export async function startStack(environment: NodeJS.ProcessEnv): Promise<Stack> {
  const mailbox = new Mailbox();
  const settings = readDevSettings(environment, await mailbox.open());
  const log = createLog(settings.LOG_LEVEL);
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const pool = createPool(settings.DATABASE_URL, 4, log);
  const clock = await MovableClock.open(pool);
  const server = await createServer(settings, {
    clock,
    log,
    mailer: smtpMailer(settings),
    // A phone on the local network has no certificate to check.
    mayUsePlainHttp: () => true,
  });
  const parts = { server, pool, clock, mailbox };
  const site = createConsole(parts);
  const port = settings.DEV_CONSOLE_PORT;
  await site.listen({ host: '127.0.0.1', port }).catch(explainTakenPort('DEV_CONSOLE_PORT', port));
  return {
    ...parts,
    settings,
    async stop() {
      await site.close();
      await server.close();
      await Promise.all([mailbox.close(), pool.end()]);
    },
  };
}
