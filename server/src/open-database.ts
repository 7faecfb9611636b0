import { fileURLToPath } from 'node:url';
import type { Pool } from 'pg';
import { createPool } from './platform/database/database';
import { migrateDatabase } from './platform/database/migrate';
import type { Log } from './platform/monitoring/log';
import type { Settings } from './platform/settings';

// This file stays at the top of src/, so the path holds in the built server too.
const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));

export async function openDatabase(
  settings: Pick<Settings, 'DATABASE_URL' | 'DATABASE_CONNECTIONS'>,
  log: Log,
): Promise<Pool> {
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS, log);
  await migrateDatabase(pool, migrationsFolder);
  return pool;
}
