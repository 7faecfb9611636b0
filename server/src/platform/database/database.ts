import { drizzle, NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import type { Log } from '../monitoring/log';

export abstract class Database extends NodePgDatabase {}

export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** For reads that work both inside and outside a transaction. */
export type Reader = Database | Transaction;

export function createPool(url: string, connections: number, log: Log): Pool {
  const pool = new Pool({
    connectionString: url,
    max: connections,
    connectionTimeoutMillis: 10_000,
  });
  // Without listeners, a connection that PostgreSQL drops would end the process.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'database connection lost')),
  );
  pool.on('error', () => undefined);
  return pool;
}

const naming = { casing: 'snake_case' } as const;

/** Kept for each connection, because a new instance converts every column name again. */
const databasesByClient = new WeakMap<PoolClient, Database>();

export function wrapConnection(client: PoolClient): Database {
  const db = databasesByClient.get(client) ?? drizzle(client, naming);
  databasesByClient.set(client, db);
  return db;
}

export function createDatabase(pool: Pool): Database {
  const db = drizzle(pool, naming);
  // On a pool, Drizzle never gives back a connection whose `begin` failed, as when PostgreSQL restarts.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await wrapConnection(client).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}

/** The row of a statement that always gives one, such as an insert with `returning`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement gave no row');
  return row;
}
