import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createDatabaseIfMissing } from '@reforco/dev/server/database';
import { tryPorts } from '@reforco/dev/server/ports';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { allocatePort } from '../support/ports';
import { inCheckout } from '../support/processes';
import { dropDatabase, throwawayEnvironment } from '../support/throwaway';
import { World } from '../support/world';

const START_MS = 50_000;

let settings, world: World;

beforeEach(async () => {
  settings = { ...(await throwawayEnvironment()), DEV_APP_PORT: String(await allocatePort()) };
  world = new World(settings);
  return () => dropDatabase(settings.DATABASE_URL);
});

/** Runs a script in a process group of its own, as a terminal would. */
function npmRun(script: string, changes = {}) {
  const npm = spawn('npm', ['run', '--silent', script], {
    cwd: inCheckout(''),
    env: { ...process.env, NODE_ENV: undefined, DEV_HOST: '', ...settings, ...changes },
    detached: true,
  });
  let output = '';
  for (const stream of [npm.stdout, npm.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(npm, 'close').then(([code]) => ({ code, output }));
  onTestFinished(() => void npm.kill());
  return {
    ended,
    prints: (text: string) => expect.poll(() => output, { timeout: START_MS }).toContain(text),
    pressCtrlC: () => process.kill(-npm.pid!, 'SIGINT') && ended,
    terminate: () => npm.kill() && ended,
  };
}

const ports = () => [settings.PORT, settings.DEV_CONSOLE_PORT, settings.DEV_APP_PORT].map(Number);

test('dev starts the API, the console and the app, prints codes, and Ctrl-C stops all', async () => {
  const dev = npmRun('dev');
  await dev.prints(`App      http://localhost:${settings.DEV_APP_PORT}`);
  await dev.prints(`Console  http://localhost:${settings.DEV_CONSOLE_PORT}`);
  const page = await fetch(`http://localhost:${settings.DEV_APP_PORT}`);
  expect(await page.text()).toContain('<title>Reforço</title>');

  const { email } = await world.support();
  await dev.prints(`Code for ${email}: ${await world.latestCode(email)}`);

  await dev.pressCtrlC();
  expect(await tryPorts(...ports())).toEqual(ports());
});

test('dev:server seeds only the admin with DEV_SEED=0, and dev:reset empties it and the clock', async () => {
  const server = npmRun('dev:server');
  await server.prints(`API      http://localhost:${settings.PORT}`);
  await world.advance(90);
  expect((await server.terminate()).output).not.toContain('App ');
  expect(await tryPorts(...ports())).toEqual(ports());
  expect(await world.sql('select email, admin from users')).toEqual([
    { email: 'support@reforco.test', admin: true },
  ]);
  expect(await world.sql('select lead_ms from dev.clock')).toEqual([{ lead_ms: 5_400_000 }]);

  expect((await npmRun('dev:reset').ended).code).toBe(0);
  expect(
    await world.sql(
      "select lead_ms, to_regclass('users') as users, to_regclass('bank.records') as bank from dev.clock",
    ),
  ).toEqual([{ lead_ms: 0, users: null, bank: null }]);
});

test.each(['dev', 'dev:reset'])('%s leaves a database with other data alone', async (script) => {
  await createDatabaseIfMissing(settings.DATABASE_URL);
  await world.sql('create table invoices as select 1 as number');
  expect(await npmRun(script).ended).toEqual({
    code: 1,
    output: expect.stringMatching(/^.* was not set up by dev.* set DATABASE_URL .*\n$/),
  });
  expect(await world.sql('select * from invoices')).toEqual([{ number: 1 }]);
});

test('with no database, one line says what to set', async () => {
  const DATABASE_URL = `postgres://127.0.0.1:${await allocatePort()}/reforco_dev`;
  expect(await npmRun('dev', { DATABASE_URL }).ended).toEqual({
    code: 1,
    output: expect.stringMatching(/^Cannot use PostgreSQL .* set DATABASE_URL to its address\.\n$/),
  });
});

test.each(['PORT', 'DEV_CONSOLE_PORT', 'DEV_APP_PORT'])(
  'with %s taken, one line says so',
  async (setting) => {
    const holder = createServer().listen(Number(settings[setting]), '127.0.0.1');
    onTestFinished(() => void holder.close());
    expect(await npmRun('dev').ended).toEqual({
      code: 1,
      output: `Port ${settings[setting]} is taken: set ${setting} to a free one.\n`,
    });
  },
);
