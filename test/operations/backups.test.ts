import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { createDatabaseIfMissing, databaseName } from '@reforco/dev/server/database';
import { startStack } from '@reforco/dev/server/stack';
import { openDatabase } from '@reforco/server/open-database';
import { createLog } from '@reforco/server/platform/monitoring/log';
import { expect, onTestFinished, test } from 'vitest';
import { resolvePostgresBinary } from '../support/postgres';
import { inCheckout, run } from '../support/processes';
import { auditDatabase } from '../support/reconcile';
import { dropDatabase, throwawayEnvironment } from '../support/throwaway';
import { World } from '../support/world';
import { fillEveryTable } from './fill-every-table';

const DUMP_DIRECTORY = inCheckout('test/operations/dumps');

async function createEmptyWorld() {
  const environment = await throwawayEnvironment();
  await createDatabaseIfMissing(environment.DATABASE_URL);
  onTestFinished(() => dropDatabase(environment.DATABASE_URL));
  return new World(environment);
}

async function runWithServer(world, callback) {
  const stack = await startStack({ ...world.addresses, PUBLIC_URL: world.anonymous.baseUrl });
  await callback(world).finally(() => stack.stop());
}

async function readAllTables(world) {
  const tables = await world.sql(`select tablename from pg_tables where schemaname = 'public'`);
  const rowsByTable = {};
  for (const { tablename } of tables)
    rowsByTable[tablename] = await world.sql(`select * from "${tablename}" t order by t::text`);
  return rowsByTable;
}

function runPgDump({ addresses }, ...options) {
  const excludeStandIns = ['--exclude-schema=bank', '--exclude-schema=dev'];
  return run(resolvePostgresBinary('pg_dump'), [
    ...options,
    ...excludeStandIns,
    addresses.DATABASE_URL,
  ]);
}

async function saveDumpFixture(world, name) {
  const { stdout } = await runPgDump(world, '--no-owner', '--no-privileges', '--inserts');
  // \restrict and \unrestrict are psql commands, which the pg driver cannot run.
  const plainSql = stdout.replace(/^\\(un)?restrict .*/gm, '');
  writeFileSync(join(DUMP_DIRECTORY, `${name}.sql.gz`), gzipSync(plainSql));
}

/** Checks that a server works on the data of `fillEveryTable`, sequences and triggers included. */
async function expectWorkingService(world) {
  const [{ email }] = await world.sql('select email from users where payout_ready');
  const athlete = await world.signIn(email);
  const { availableCents, pendingCents } = await athlete.get('/wallet');
  expect(availableCents + pendingCents).toBe(3500);
  const { latest } = await athlete.get('/notifications');
  await world.advance(30 * 24 * 60);
  const { callUp } = await world.paidCallUp({ spots: 1 });
  const { items } = await athlete.get(`/notifications?after=${latest}`);
  expect(items.map(({ callUpId }) => callUpId)).toContain(callUp.id);
  expect(await auditDatabase(world.addresses.DATABASE_URL)).toEqual([]);
}

test('a pg_dump with rows in every table restores without loss', async () => {
  const original = await createEmptyWorld();
  await runWithServer(original, fillEveryTable);
  const expectedRows = await readAllTables(original);
  const emptyTables = Object.keys(expectedRows).filter((table) => expectedRows[table].length === 0);
  expect(emptyTables).toEqual([]);

  const dumpFile = join(tmpdir(), `${databaseName(original.addresses.DATABASE_URL)}.dump`);
  onTestFinished(() => rmSync(dumpFile));
  await runPgDump(original, '--format=custom', '--file', dumpFile);
  const restored = await createEmptyWorld();
  await run(resolvePostgresBinary('pg_restore'), [
    '--dbname',
    restored.addresses.DATABASE_URL,
    dumpFile,
  ]);
  expect(await readAllTables(restored)).toEqual(expectedRows);
  await runWithServer(restored, expectWorkingService);

  if (process.env.SAVE_DUMP_AS) await saveDumpFixture(original, process.env.SAVE_DUMP_AS);
});

test.each(readdirSync(DUMP_DIRECTORY))('the migrations keep all data of %s', async (fileName) => {
  const world = await createEmptyWorld();
  await world.sql(gunzipSync(readFileSync(join(DUMP_DIRECTORY, fileName))).toString());
  const expectedRows = await readAllTables(world);

  const settings = { DATABASE_URL: world.addresses.DATABASE_URL, DATABASE_CONNECTIONS: 4 };
  const migratedPool = await openDatabase(settings, createLog('silent'));
  await migratedPool.end();
  expect(await readAllTables(world)).toMatchObject(expectedRows);
  await runWithServer(world, expectWorkingService);
});
