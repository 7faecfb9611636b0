import { describe, expect, test } from 'vitest';
import { startAuditedWorld } from '../support/books';
import { fromSource, startNode } from '../support/processes';

const world = await startAuditedWorld();
const earner = await world.athleteWith(2500);
await earner.post('/wallet/withdrawals', { amountCents: 1000 });
const { athletes, applications } = await world.paidCallUp();
await athletes[0].post(`/applications/${applications[0].id}/withdraw`);
await world.advance(0);

const entries = (values: string) =>
  `insert into ledger_entries (posting_key, line, account, user_id, amount_cents, created_at)
   select key, line, account, owner::uuid, cents, now() from (values ${values}) as given (key, line, account, owner, cents)`;

/** Changes one column by force, as a bad restore might, for as long as `look` takes. */
async function withBrokenBooks<Result>(
  { table, column, by, where = 'true' }: Record<string, string>,
  look: () => Promise<Result>,
) {
  const shift = (sign: string) =>
    world.sql(`alter table ledger_entries disable trigger append_only;
      update ${table} set ${column} = ${column} ${sign} (${by}) where ${where};
      alter table ledger_entries enable trigger append_only`);
  await shift('+');
  return look().finally(() => shift('-'));
}

async function admin(...args: string[]) {
  const command = startNode([...fromSource('server/src/admin.ts'), ...args], {
    DATABASE_URL: world.addresses.DATABASE_URL,
  });
  return { code: await command.exited, output: command.output() };
}

test.each([
  ['an unbalanced posting', entries(`('x', 1, 'provider', null, 1)`), /sum to zero/],
  ['a changed entry', 'update ledger_entries set amount_cents = 0', /cannot be changed/],
  ['a removed entry', 'delete from ledger_entries', /cannot be changed/],
  [
    'a repeated key',
    'insert into ledger_entries select * from ledger_entries',
    /posting_key_used_once/,
  ],
  [
    'a negative wallet',
    entries(`('x', 1, 'available', '${earner.id}', -1501), ('x', 2, 'provider', null, 1501)`),
    /wallet_not_negative/,
  ],
])('the database refuses %s', async (_, statement, reason) => {
  await expect(world.sql(statement)).rejects.toThrow(reason);
});

test.each([
  {
    rule: 'Each posting sums to zero',
    table: 'ledger_entries',
    column: 'amount_cents',
    by: '1',
    where: "account = 'fees_earned'",
  },
  { rule: 'Each wallet equals its entries', table: 'wallets', column: 'available_cents', by: '1' },
  {
    rule: 'Pending equals held',
    table: 'bookings',
    column: 'pay_cents',
    by: '1',
    where: "state = 'held'",
  },
  {
    rule: 'Available equals released',
    table: 'bookings',
    column: 'pay_cents',
    by: '1',
    where: "state = 'released'",
  },
  {
    rule: 'No payment is refunded beyond',
    table: 'transfers',
    column: 'amount_cents',
    by: '1651',
    where: "kind = 'refund'",
  },
  { rule: 'Each payment shows the refunds', table: 'payments', column: 'refunded_cents', by: '1' },
  { rule: 'Held fees', table: 'bookings', column: 'fee_cents', by: '1' },
  {
    rule: 'Payouts owed',
    table: 'transfers',
    column: 'order_cents',
    by: '1',
    where: "kind = 'payout'",
  },
  { rule: 'Money out less money in', table: 'payments', column: 'charged_cents', by: '1' },
])('the audit finds a break of $rule', async (damage) => {
  expect(await withBrokenBooks(damage, world.audit)).toContainEqual(
    expect.stringContaining(damage.rule),
  );
});

describe('npm run admin', () => {
  test('audit exits 0 only while the books hold', async () => {
    expect(await admin('audit')).toEqual({ code: 0, output: 'The books hold.\n' });

    const damage = { table: 'wallets', column: 'available_cents', by: '1' };
    expect(await withBrokenBooks(damage, () => admin('audit'))).toEqual({
      code: 1,
      output: expect.stringContaining(`available of ${earner.id} has 1501 cents against 1500`),
    });
  });

  test('grant and revoke take effect at once, and a mistake is explained', async () => {
    const supportAnswers = async () => (await earner.request('GET', '/admin/stuck-money')).status;
    const [granted, unknown, incomplete] = await Promise.all([
      admin('grant', earner.email.toUpperCase()),
      admin('grant', 'nobody@example.pt'),
      admin('grant'),
    ]);
    expect([granted.code, await supportAnswers()]).toEqual([0, 200]);
    expect(unknown).toEqual({ code: 1, output: expect.stringContaining('No account') });
    expect(incomplete).toEqual({ code: 1, output: expect.stringContaining('Usage:') });

    expect([(await admin('revoke', earner.email)).code, await supportAnswers()]).toEqual([0, 403]);
  });
});
