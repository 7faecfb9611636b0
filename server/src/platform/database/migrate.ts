import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Pool } from 'pg';
import { StartError } from '../settings';

export function explainUnreachableDatabase(error: NodeJS.ErrnoException): never {
  throw new StartError(
    `Cannot use PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to its address.`,
  );
}

/** Processes that start together take turns, since Drizzle's migrator has no lock of its own. */
export async function migrateDatabase(pool: Pool, migrationsFolder: string): Promise<void> {
  const client = await pool.connect().catch(explainUnreachableDatabase);
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({ pgPool: pool });
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
