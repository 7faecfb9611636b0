import { explainUnreachableDatabase } from '@reforco/server/platform/database/migrate';
import { Client, escapeIdentifier } from 'pg';

export function databaseName(url: string): string {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** The address of another database on the same server. */
export function siblingDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

export async function withClient<Result>(
  url: string,
  use: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect().catch(explainUnreachableDatabase);
  try {
    return await use(client);
  } finally {
    await client.end();
  }
}

/** Tells whether it had to. */
export function createDatabaseIfMissing(url: string): Promise<boolean> {
  const name = databaseName(url);
  return withClient(siblingDatabase(url, 'postgres'), async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount) return false;
    await client.query(
      `create database ${escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
    return true;
  });
}
