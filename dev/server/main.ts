import type { ChildProcess } from 'node:child_process';
import { runCommand } from '@reforco/server/platform/command';
import { readSettings } from '@reforco/server/platform/settings';
import { startExpo } from './expo';
import { type ReceivedMail, signInCodeIn } from './mailbox';
import { claimDatabase } from './own-database';
import { checkPorts } from './ports';
import { consoleUrl, devSchema, type DevSettings } from './settings';
import { startStack } from './stack';

const withApp = process.argv.includes('--app');
const firstParent = process.ppid;

function printAddresses(settings: DevSettings): void {
  const { DEV_HOST, DEV_APP_PORT, PUBLIC_URL } = settings;
  if (withApp) console.log(`App      http://${DEV_HOST ?? 'localhost'}:${DEV_APP_PORT}`);
  if (withApp && DEV_HOST) console.log(`Phone    exp://${DEV_HOST}:${DEV_APP_PORT}`);
  console.log(`Console  ${consoleUrl(settings)}\nAPI      ${PUBLIC_URL}`);
}

function printCode(mail: ReceivedMail): void {
  const code = signInCodeIn(mail);
  if (code) console.log(`Code for ${mail.to}: ${code}`);
}

/** Gives the exit code. */
function timeToStop(expo?: ChildProcess): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(0));
    expo?.on('exit', (code) => resolve(code ?? 0));
    // npm passes a signal on to its shell alone, which may die without passing it on to us.
    setInterval(() => process.ppid !== firstParent && resolve(0), 100);
  });
}

await runCommand(async () => {
  const { DATABASE_URL, DEV_HOST, PORT, DEV_CONSOLE_PORT, DEV_APP_PORT, DEV_BANK_PORT } =
    readSettings(devSchema, process.env);
  await checkPorts({
    PORT,
    DEV_CONSOLE_PORT,
    ...(withApp && { DEV_APP_PORT }),
    ...(DEV_HOST && { DEV_BANK_PORT }),
  });
  await claimDatabase(DATABASE_URL);
  const stack = await startStack(process.env);
  stack.mailbox.on('mail', printCode);
  const expo = withApp ? startExpo(stack.settings) : undefined;
  process.on('exit', () => expo?.kill());
  printAddresses(stack.settings);

  const exitCode = await timeToStop(expo);
  expo?.kill();
  await stack.stop();
  process.exit(exitCode);
});
