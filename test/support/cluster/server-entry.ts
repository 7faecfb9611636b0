// Entry point of a cluster's server process. CLOCK_FILE holds the clock offset in milliseconds.
import { readFileSync } from 'node:fs';
import { createServer } from '@reforco/server/create-server';
import { providerAddresses } from '@reforco/server/money/provider/load-provider';
import { Sweeper } from '@reforco/server/platform/jobs/sweeper';
import { isLoopback } from '@reforco/server/platform/loopback';
import { smtpMailer } from '@reforco/server/platform/mail/smtp-mailer';
import { createLog } from '@reforco/server/platform/monitoring/log';
import { readSettings, settingsSchema } from '@reforco/server/platform/settings';
import { connectToBank } from '../../bank/adapter';

const { BANK_URL, CLOCK_FILE } = process.env;
const settings = readSettings(settingsSchema, process.env);
const starting = createServer(settings, {
  clock: { now: () => new Date(Date.now() + Number(readFileSync(CLOCK_FILE!, 'utf8'))) },
  log: createLog(settings.LOG_LEVEL),
  mailer: smtpMailer(settings),
  mayUsePlainHttp: isLoopback,
  provider: await connectToBank(BANK_URL!, providerAddresses(settings)),
});
process.on('SIGUSR2', () => void starting.then((server) => server.get(Sweeper).sweep()));
