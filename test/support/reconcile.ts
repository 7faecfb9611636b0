import { auditBooks } from '@reforco/server/money/audit/audit';
import { createDatabase, createPool } from '@reforco/server/platform/database/database';
import { createLog } from '@reforco/server/platform/monitoring/log';
import { expect } from 'vitest';
import type { Json } from './client';
import type { World } from './world';

export async function auditDatabase(url: string) {
  const pool = createPool(url, 1, createLog('silent'));
  return auditBooks(createDatabase(pool)).finally(() => pool.end());
}

const sum = (lines: Json[], field: string) => lines.reduce((total, line) => total + line[field], 0);

const WAS_SENT_BY_PROVIDER = `transfers.state = 'done' and not exists (
  select from ledger_entries where posting_key = 'paid_outside:' || transfers.id)`;

/**
 * Once nothing is on its way: the audit holds, and our books equal the bank's own to the cent.
 * Gives the bank's lines for the money that moved.
 */
export async function expectBooksToHold(world: World) {
  expect(await auditDatabase(world.addresses.DATABASE_URL)).toEqual([]);

  const statement = await world.console.get('/bank/statement');
  const ids = [...statement.payments, ...statement.payouts].map(({ id }) => id);
  expect(ids.length - new Set(ids).size, 'orders that the bank got twice').toBe(0);
  const [payments, payouts] = [statement.payments, statement.payouts].map((lines: Json[]) =>
    lines
      .filter(({ state }) => state === 'succeeded')
      .sort((one, other) => (one.id < other.id ? -1 : 1)),
  ) as [Json[], Json[]];
  expect(
    await world.sql(`select id, 'succeeded' as state, charged_cents as "amountCents",
      (select coalesce(sum(order_cents), 0)::int from transfers
        where payment_id = payments.id and ${WAS_SENT_BY_PROVIDER}) as "refundedCents"
      from payments where paid_at is not null order by id`),
  ).toEqual(payments);
  expect(
    await world.sql(`select order_id as id, 'succeeded' as state, order_cents as "amountCents"
      from transfers where kind = 'payout' and ${WAS_SENT_BY_PROVIDER}
      order by order_id`),
  ).toEqual(payouts);
  expect(
    await world.sql(`select -coalesce(sum(amount_cents), 0)::int as cents
      from ledger_entries where account = 'provider'`),
  ).toEqual([
    {
      cents:
        sum(payments, 'amountCents') - sum(payments, 'refundedCents') - sum(payouts, 'amountCents'),
    },
  ]);
  return { payments, payouts };
}
