import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { run } from './processes';
import { freePort } from './throwaway';

const { stdout: programs } = await run('pg_config', ['--bindir']);

export const postgresProgram = (name: string) => join(programs.trim(), name);

const NOBODY = 65_534;

/** A PostgreSQL of the test's own, since `DATABASE_URL`'s server is not ours to restart. */
export async function startOwnPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'reforco-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder}`;
  const control = (...args: string[]) =>
    run(postgresProgram('pg_ctl'), ['-D', 'data', '-l', 'log', ...args], { cwd: folder, ...owner });
  await control('initdb', '-o', '-U postgres -A trust -E UTF8 --no-locale --no-sync');
  await control('start', '-o', options);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    /** `immediate` is a crash, with recovery afterwards. */
    restart: (mode: 'fast' | 'immediate') => control('restart', '-m', mode, '-o', options),
    async stop() {
      await control('stop', '-m', 'immediate');
      rmSync(folder, { recursive: true });
    },
  };
}
