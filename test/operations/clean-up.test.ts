import { expect, test } from 'vitest';
import { startWorld } from '../support/api-world';
import { buildMailJobSql } from './mail-job';

const world = await startWorld();

const ONE_YEAR_AGO = `now() - interval '1 year'`;

/** These tables expire by system time, which tests cannot advance. */
const EXPIRY_ASSIGNMENTS = {
  sign_in_codes: `expires_at = ${ONE_YEAR_AGO}`,
  passkey_challenges: `expires_at = ${ONE_YEAR_AGO}`,
  sign_ins: `used_at = ${ONE_YEAR_AGO}`,
  submissions: `created_at = ${ONE_YEAR_AGO}`,
  rate_counters: 'expire = 0',
  wakes: `created_at = ${ONE_YEAR_AGO}`,
};

async function findNonEmptyTables(tables) {
  const rows = await Promise.all(tables.map((table) => world.sql(`select from ${table}`)));
  return tables.filter((_, index) => rows[index].length > 0);
}

/** Adds a mail job and applies the SQL `assignments` to it, in one transaction. */
function insertMailJob(recipient, assignments) {
  return world.sql(`${buildMailJobSql(recipient)};
    update graphile_worker._private_jobs set ${assignments} where key = '${recipient}'`);
}

const listJobs = () => world.sql('select key from graphile_worker.jobs');

test('the sweeper deletes rows only after they expire', async () => {
  const { organizer } = await world.paidCallUp({ spots: 1 });
  await organizer.request('POST', '/call-ups', await world.newCallUp(), { 'idempotency-key': 'a' });
  await organizer.post('/auth/passkeys/options');
  await organizer.post('/auth/codes', { email: organizer.email });
  const tables = [...Object.keys(EXPIRY_ASSIGNMENTS), 'alerts'];
  await world.advance(0);
  expect(await findNonEmptyTables(tables)).toEqual(tables);

  for (const [table, assignment] of Object.entries(EXPIRY_ASSIGNMENTS))
    await world.sql(`update ${table} set ${assignment}`);
  await world.advance(10 * 24 * 60);
  // That sweep ended the call-ups, which inserted new rows into `wakes`.
  await world.sql(`update wakes set ${EXPIRY_ASSIGNMENTS.wakes}`);
  await world.advance(0);
  expect(await findNonEmptyTables(tables)).toEqual([]);
});

test('a job locked by a killed process runs again', async () => {
  await insertMailJob(
    'ana@example.pt',
    `attempts = 1, locked_by = 'killed', locked_at = now() - interval '6 minutes'`,
  );
  await world.advance(0);
  await expect.poll(listJobs).toEqual([]);
  expect(await world.mailTo('ana@example.pt')).toHaveLength(1);
});

test('a job that reached max_attempts is deleted', async () => {
  await insertMailJob('rui@example.pt', 'attempts = max_attempts');
  await world.advance(0);
  await expect.poll(listJobs).toEqual([]);
  expect(await world.mailTo('rui@example.pt')).toEqual([]);
});
