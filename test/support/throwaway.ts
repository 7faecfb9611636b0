import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { databaseName, siblingDatabase, withClient } from '@reforco/dev/server/database';
import { DEFAULT_DATABASE_URL } from '@reforco/dev/server/settings';
import { allocatePort } from './ports';

const envFile = new URL('../../.env', import.meta.url);
const fromFile = existsSync(envFile) ? parseEnv(readFileSync(envFile, 'utf8')) : {};
const serverUrl = process.env.DATABASE_URL || fromFile.DATABASE_URL || DEFAULT_DATABASE_URL;

/** The address of a database that does not exist yet, on `DATABASE_URL`'s server. */
export function throwawayDatabaseUrl() {
  return siblingDatabase(serverUrl, `reforco_test_${randomBytes(6).toString('hex')}`);
}

export async function dropDatabase(url: string) {
  await withClient(siblingDatabase(url, 'postgres'), (client) =>
    client.query(`drop database if exists ${databaseName(url)} with (force)`),
  );
}

/** Settings for a dev stack that shares nothing with any other. */
export async function throwawayEnvironment() {
  return {
    DATABASE_URL: throwawayDatabaseUrl(),
    DATABASE_CONNECTIONS: '10',
    PORT: String(await allocatePort()),
    DEV_CONSOLE_PORT: String(await allocatePort()),
    DEV_SEED: '0',
    LOG_LEVEL: 'error',
  };
}
