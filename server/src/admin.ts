import { emailSchema } from '@reforco/contract';
import { eq } from 'drizzle-orm';
import { auditBooks } from './money/audit/audit';
import { openDatabase } from './open-database';
import { users } from './people/users/users.tables';
import { runCommand } from './platform/command';
import { createDatabase, type Database } from './platform/database/database';
import { createLog } from './platform/monitoring/log';
import { readSettings, settingsSchema, StartError } from './platform/settings';

interface Result {
  ok: boolean;
  text: string;
}

const adminSchema = settingsSchema.pick({ DATABASE_URL: true, DATABASE_CONNECTIONS: true });

async function setAdmin(db: Database, email: string, admin: boolean): Promise<Result> {
  const { rowCount } = await db.update(users).set({ admin }).where(eq(users.email, email));
  return rowCount
    ? { ok: true, text: `${email} is ${admin ? 'now' : 'no longer'} an admin.` }
    : { ok: false, text: `No account has the address ${email}. Its owner must sign in first.` };
}

async function audit(db: Database): Promise<Result> {
  const faults = await auditBooks(db);
  return faults.length === 0
    ? { ok: true, text: 'The books hold.' }
    : { ok: false, text: ['The books do not hold.', ...faults].join('\n') };
}

function commandFrom([name, ...operands]: string[]): (db: Database) => Promise<Result> {
  if (name === 'audit' && operands.length === 0) return audit;
  const email = emailSchema.safeParse(operands.join(' ')).data;
  if (email && (name === 'grant' || name === 'revoke'))
    return (db) => setAdmin(db, email, name === 'grant');
  throw new StartError('Usage: npm run admin -- grant EMAIL | revoke EMAIL | audit');
}

await runCommand(async () => {
  const command = commandFrom(process.argv.slice(2));
  const pool = await openDatabase(readSettings(adminSchema, process.env), createLog('warn'));
  const { ok, text } = await command(createDatabase(pool)).finally(() => pool.end());
  (ok ? process.stdout : process.stderr).write(`${text}\n`);
  process.exitCode = ok ? 0 : 1;
});
