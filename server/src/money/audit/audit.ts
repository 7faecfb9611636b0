import { inArray, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/database';
import { unsettledStates } from '../bookings/bookings.rules';
import { bookings } from '../bookings/bookings.tables';
import { ledgerEntries, type PlatformAccount } from '../ledger/ledger.tables';

/** Two ways to reach the same sums. Each gives rows of a subject and cents. */
interface Check {
  rule: string;
  found: SQL;
  expected: SQL;
  /** Whether less than expected is also right. */
  atMost?: true;
}

type Difference = { subject: string; found: string; expected: string };

const FAULTS_SHOWN_PER_CHECK = 20;

const unsettled = sql`bookings where ${inArray(bookings.state, unsettledStates)}`;

function accountCheck(rule: string, accounts: PlatformAccount[], centsFrom: SQL): Check {
  const subject = sql`${accounts.join(' + ')}::text`;
  return {
    rule,
    found: sql`select ${subject}, amount_cents from ledger_entries
      where ${inArray(ledgerEntries.account, accounts)}`,
    expected: sql`select ${subject}, ${centsFrom}`,
  };
}

const checks: Check[] = [
  {
    rule: 'Each posting sums to zero',
    found: sql`select posting_key, amount_cents from ledger_entries`,
    expected: sql`select ''::text, 0`,
  },
  {
    rule: 'Each wallet equals its entries',
    found: sql`select 'available of ' || user_id, available_cents from wallets
      union all select 'pending of ' || user_id, pending_cents from wallets`,
    expected: sql`select account || ' of ' || user_id, amount_cents from ledger_entries
      where user_id is not null`,
  },
  {
    rule: 'Pending equals held plus disputed bookings',
    found: sql`select 'user ' || user_id, pending_cents from wallets`,
    expected: sql`select 'user ' || athlete_id, pay_cents from ${unsettled}`,
  },
  {
    rule: 'Available equals released bookings, less payouts and what was given up',
    found: sql`select 'user ' || user_id, available_cents from wallets`,
    expected: sql`select 'user ' || athlete_id, pay_cents from bookings where state = 'released'
      union all select 'user ' || user_id, -amount_cents from transfers where kind = 'payout'
      union all select 'user ' || user_id, order_cents from transfers
        where kind = 'payout' and state = 'failed' and not stranded
      union all select 'user ' || user_id, amount_cents from ledger_entries
        where posting_key = 'given_up:' || user_id`,
  },
  {
    rule: 'No payment is refunded beyond its charge',
    found: sql`select 'payment ' || payment_id, amount_cents from transfers where kind = 'refund'`,
    expected: sql`select 'payment ' || id, charged_cents from payments`,
    atMost: true,
  },
  {
    rule: 'Each payment shows the refunds that were sent',
    found: sql`select 'payment ' || id, refunded_cents from payments`,
    expected: sql`select 'payment ' || payment_id, amount_cents from transfers
      where kind = 'refund' and state = 'done'`,
  },
  accountCheck(
    'Held fees equal those of held and disputed bookings',
    ['fees_held'],
    sql`fee_cents from ${unsettled}`,
  ),
  accountCheck(
    'Only charges for the wrong amount are unassigned',
    ['unassigned'],
    sql`charged_cents from payments where stranded`,
  ),
  accountCheck(
    'Refunds owed equal those not yet sent',
    ['refunds_owed'],
    sql`order_cents from transfers where kind = 'refund' and (state = 'pending' or stranded)`,
  ),
  accountCheck(
    'Payouts owed equal those not yet sent',
    ['payouts_owed'],
    sql`order_cents from transfers where kind = 'payout' and (state = 'pending' or stranded)`,
  ),
  accountCheck(
    'Money out less money in equals transfers less charges',
    ['provider', 'paid_outside'],
    sql`cents from (select order_cents from transfers where state = 'done'
      union all select amount_cents - order_cents from transfers
      union all select -charged_cents from payments) as moved (cents)`,
  ),
];

function differences({ found, expected, atMost }: Check): SQL {
  return sql`select subject, sum(found) as found, sum(expected) as expected
    from (
      select subject, cents as found, 0 as expected from (${found}) as one (subject, cents)
      union all select subject, 0, cents from (${expected}) as other (subject, cents)
    ) as both_sides
    group by subject having sum(found) ${atMost ? sql`>` : sql`<>`} sum(expected)
    order by subject limit ${FAULTS_SHOWN_PER_CHECK}`;
}

/** One line for each fault in the books. Reads one snapshot, so the service can keep running. */
export function auditBooks(db: Database): Promise<string[]> {
  return db.transaction(
    async (tx) => {
      const faults: string[] = [];
      for (const check of checks) {
        const { rows } = await tx.execute<Difference>(differences(check));
        for (const { subject, found, expected } of rows)
          faults.push(`${check.rule}: ${subject} has ${found} cents against ${expected}`);
      }
      return faults;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
