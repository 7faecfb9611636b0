import { StartError } from '@reforco/server/platform/settings';
import type { Client } from 'pg';
import { createDatabaseIfMissing, databaseName, withClient } from './database';
import { CLOCK_TABLE, createClockTable } from './movable-clock';

const userSchemas =
  "select oid, nspname from pg_namespace where nspname !~ '^(pg_|information_schema$)'";

/** Only dev keeps a clock in its database. */
async function wasSetUpByDev(client: Client): Promise<boolean> {
  const { rowCount } = await client.query(
    "select from pg_attribute where attrelid = to_regclass($1) and attname = 'lead_ms'",
    [CLOCK_TABLE],
  );
  return Boolean(rowCount);
}

/** Leaves out the migrators' own bookkeeping. */
async function tablesOf(client: Client): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(
    `select format('%I.%I', nspname, relname) as name
     from pg_class join (${userSchemas}) schemas on schemas.oid = relnamespace
     where relkind = 'r' and nspname not in ('drizzle', 'graphile_worker')`,
  );
  return rows.map(({ name }) => name);
}

async function holdsData(client: Client): Promise<boolean> {
  for (const table of await tablesOf(client))
    if ((await client.query(`select from ${table} limit 1`)).rowCount) return true;
  return false;
}

function notOurs(url: string): StartError {
  return new StartError(
    `The database "${databaseName(url)}" was not set up by dev, so it is left alone: set DATABASE_URL to another.`,
  );
}

/** Marks the database as dev's, unless someone's data is in it: test logins must never join that. */
export async function claimDatabase(url: string): Promise<void> {
  await createDatabaseIfMissing(url);
  await withClient(url, async (client) => {
    if (await wasSetUpByDev(client)) return;
    if (await holdsData(client)) throw notOurs(url);
    await client.query(createClockTable);
  });
}

export async function emptyDatabase(url: string): Promise<void> {
  const isNew = await createDatabaseIfMissing(url);
  await withClient(url, async (client) => {
    if (!isNew && !(await wasSetUpByDev(client))) throw notOurs(url);
    const { rows } = await client.query<{ nspname: string }>(userSchemas);
    const schemas = rows.map(({ nspname }) => client.escapeIdentifier(nspname)).join();
    await client.query(`drop schema ${schemas} cascade; create schema public; ${createClockTable}`);
  });
}
