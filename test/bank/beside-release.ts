import { fileURLToPath } from 'node:url';
import { createLocalSite } from '@reforco/dev/console/local-site';
import { mailRoutes } from '@reforco/dev/console/mail-routes';
import { createDatabaseIfMissing } from '@reforco/dev/server/database';
import { Mailbox } from '@reforco/dev/server/mailbox';
import { createPool } from '@reforco/server/platform/database/database';
import { createLog } from '@reforco/server/platform/monitoring/log';
import { Bank } from './bank';
import { Records } from './records';
import { BANK_PATH, bankRoutes } from './routes';

export interface StandIns {
  bank: Bank;
  mailbox: Mailbox;
  /** The settings that point a release server at them. */
  environment: Record<'SMTP_URL' | 'PAYMENT_PROVIDER' | 'BANK_URL', string>;
  stop(): Promise<void>;
}

/** The bank and the mailbox behind the console's routes, for servers that run in other processes. */
export async function startStandIns({
  DATABASE_URL,
  DEV_CONSOLE_PORT,
}: Record<'DATABASE_URL' | 'DEV_CONSOLE_PORT', string>): Promise<StandIns> {
  await createDatabaseIfMissing(DATABASE_URL);
  const pool = createPool(DATABASE_URL, 4, createLog('silent'));
  const bankUrl = `http://127.0.0.1:${DEV_CONSOLE_PORT}${BANK_PATH}`;
  const bank = new Bank(await Records.open(pool), bankUrl);
  const mailbox = new Mailbox();
  const site = createLocalSite();
  await site.register(mailRoutes, { mailbox });
  await site.register(bankRoutes, { bank, settled: () => Promise.resolve() });
  site.get('/clock', () => ({ now: new Date() }));
  await site.listen({ host: '127.0.0.1', port: Number(DEV_CONSOLE_PORT) });
  return {
    bank,
    mailbox,
    environment: {
      SMTP_URL: await mailbox.open(),
      PAYMENT_PROVIDER: fileURLToPath(new URL('provider.js', import.meta.url)),
      BANK_URL: bankUrl,
    },
    async stop() {
      await site.close();
      await Promise.all([mailbox.close(), pool.end()]);
    },
  };
}
