import { callUps } from '@reforco/server/matching/call-ups/call-ups.tables';
import { users } from '@reforco/server/people/users/users.tables';
import { Database } from '@reforco/server/platform/database/database';
import type { Records } from '@reforco/test/bank/records';
import { desc, eq, inArray, notInArray } from 'drizzle-orm';
import { people, support } from '../seed/people';
import { type Mailbox, signInCodeIn } from '../server/mailbox';
import type { Parts } from '../server/parts';
import type { ListedCallUp, Login, Mail, Order, Overview } from './overview';

const MOST_SHOWN = 50;

async function logins(db: Database): Promise<Login[]> {
  const seeded = [...Object.values(people), support];
  const accounts = await db
    .select({ email: users.email, name: users.displayName })
    .from(users)
    .where(
      inArray(
        users.email,
        seeded.map(({ email }) => email),
      ),
    );
  return seeded.flatMap(({ email, note }) => {
    const name = accounts.find((account) => account.email === email)?.name;
    return name ? { name, email, note } : [];
  });
}

function latestMail(mailbox: Mailbox): Mail[] {
  const all = mailbox.list();
  return all.slice(0, MOST_SHOWN).map((mail, age) => {
    const { to, subject, html } = mail;
    return { serial: all.length - age, to, subject, html, code: signInCodeIn(mail) };
  });
}

async function unfinishedCallUps(db: Database): Promise<ListedCallUp[]> {
  const rows = await db
    .select({ callUp: callUps, organizer: users.displayName })
    .from(callUps)
    .innerJoin(users, eq(users.id, callUps.organizerId))
    .where(notInArray(callUps.state, ['completed', 'cancelled']))
    .orderBy(desc(callUps.createdAt))
    .limit(MOST_SHOWN);
  return rows.map(({ callUp, organizer }) => ({
    ...callUp,
    startsAt: callUp.startsAt.toISOString(),
    organizer,
  }));
}

async function orders(records: Records): Promise<Order[]> {
  const all = await records.newestFirst();
  const byRef = new Map(all.map((record) => [record.ref, record]));
  return all.flatMap((record): Order[] => {
    const { kind, ref, id } = record;
    if (record.kind === 'account')
      return record.visit ? [{ kind, ref, id, state: 'pending', customer: record.email }] : [];
    const source = byRef.get(record.parentRef ?? ref) ?? record;
    const party =
      source.kind === 'account'
        ? { customer: source.email }
        : { customer: source.phone, method: source.method };
    return [{ kind, ref, id, state: record.state, amountCents: record.amountCents, ...party }];
  });
}

export async function readOverview({ bank, clock, mailbox, started }: Parts): Promise<Overview> {
  const db = (await started()).get(Database);
  return {
    now: clock.now().toISOString(),
    logins: await logins(db),
    mail: latestMail(mailbox),
    callUps: await unfinishedCallUps(db),
    orders: await orders(bank.records),
    faults: bank.faults,
  };
}
