import { createServer } from './create-server';
import { loadProvider, providerAddresses, providerSetting } from './money/provider/load-provider';
import { systemClock } from './platform/clock';
import { runCommand } from './platform/command';
import { isLoopback } from './platform/loopback';
import { smtpMailer } from './platform/mail/smtp-mailer';
import { createLog } from './platform/monitoring/log';
import { readSettings, settingsSchema } from './platform/settings';

const releaseSchema = settingsSchema.extend({ PAYMENT_PROVIDER: providerSetting });

await runCommand(async () => {
  const settings = readSettings(releaseSchema, process.env);
  const server = await createServer(settings, {
    clock: systemClock,
    log: createLog(settings.LOG_LEVEL),
    mailer: smtpMailer(settings),
    mayUsePlainHttp: isLoopback,
    provider: await loadProvider(settings.PAYMENT_PROVIDER, providerAddresses(settings)),
  });
  server.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
});
