import { createServer } from './create-server';
import { systemClock } from './platform/clock';
import { runCommand } from './platform/command';
import { isLoopback } from './platform/loopback';
import { smtpMailer } from './platform/mail/smtp-mailer';
import { createLog } from './platform/monitoring/log';
import { readSettings, settingsSchema } from './platform/settings';

await runCommand(async () => {
  const settings = readSettings(settingsSchema, process.env);
  const server = await createServer(settings, {
    clock: systemClock,
    log: createLog(settings.LOG_LEVEL),
    mailer: smtpMailer(settings),
    mayUsePlainHttp: isLoopback,
  });
  server.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
});
