import { once } from 'node:events';
import { runCommand } from '@reforco/server/platform/command';
import { readSettings } from '@reforco/server/platform/settings';
import { startExpo } from './expo';
import { claimDatabase } from './own-database';
import { checkPorts } from './ports';
import { devSchema } from './settings';
import { printCode, printWelcome } from './terminal';

const withApp = process.argv.includes('--app');
const firstParent = process.ppid;

function watchForStop(): AbortController {
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop.abort());
  // npm passes a signal on to its shell alone, which may die without passing it on to us.
  setInterval(() => process.ppid !== firstParent && stop.abort(), 100);
  return stop;
}

await runCommand(async () => {
  const { DATABASE_URL, DEV_SEED, DEV_HOST, PORT, DEV_CONSOLE_PORT, DEV_APP_PORT, DEV_BANK_PORT } =
    readSettings(devSchema, process.env);
  await checkPorts({
    PORT,
    DEV_CONSOLE_PORT,
    ...(withApp && { DEV_APP_PORT }),
    ...(DEV_HOST && { DEV_BANK_PORT }),
  });
  await claimDatabase(DATABASE_URL);

  // The server takes seconds to load, so the checks above go first.
  console.log('Starting…');
  const [{ seed }, { startStack }] = await Promise.all([import('../seed/seed'), import('./stack')]);
  // From here a stop waits for the seed, so that it is never left half done.
  const stop = watchForStop();
  const stopped = once(stop.signal, 'abort');
  if (DEV_SEED) await seed(DATABASE_URL);
  if (stop.signal.aborted) process.exit();

  const stack = await startStack(process.env);
  stack.mailbox.on('mail', printCode);
  if (withApp) await startExpo(stack.settings, stop);
  if (!stop.signal.aborted) printWelcome(stack.settings, withApp);

  await stopped;
  await stack.stop();
  process.exit();
});
