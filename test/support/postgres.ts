import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { allocatePort } from './ports';
import { run } from './processes';

const NOBODY_ID = 65_534;

const binDirectory = (await run('pg_config', ['--bindir'])).stdout.trim();

export const resolvePostgresBinary = (name: string) => join(binDirectory, name);

/** Starts a temporary PostgreSQL server. Tests must not restart the one at `DATABASE_URL`. */
export async function startTemporaryPostgres() {
  const directory = mkdtempSync(join(tmpdir(), 'reforco-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : undefined;
  if (owner) chownSync(directory, owner.uid, owner.gid);
  const port = await allocatePort();
  const serverOptions = `-p ${port} -h 127.0.0.1 -k ${directory}`;
  const runPgCtl = (...args: string[]) =>
    run(resolvePostgresBinary('pg_ctl'), ['-D', 'data', '-l', 'log', ...args], {
      cwd: directory,
      ...owner,
    });
  await runPgCtl('initdb', '-o', '-U postgres -A trust -E UTF8 --no-locale --no-sync');
  await runPgCtl('start', '-o', serverOptions);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** Mode `immediate` skips the shutdown checkpoint, so the server runs crash recovery. */
    restart: (mode: 'fast' | 'immediate') => runPgCtl('restart', '-m', mode, '-o', serverOptions),
    async stop() {
      await runPgCtl('stop', '-m', 'immediate');
      rmSync(directory, { recursive: true });
    },
  };
}
