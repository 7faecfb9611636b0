import type { Language, PaymentFailure, PaymentMethod } from '@reforco/contract';
import type {
  PayoutAccount,
  ProviderResult,
} from '@reforco/server/money/provider/payment-provider';
import { onlyRow } from '@reforco/server/platform/database/database';
import type { Pool } from 'pg';

export const transferKinds = ['payment', 'refund', 'payout'] as const;
export type TransferKind = (typeof transferKinds)[number];

export interface Transfer {
  ref: string;
  kind: TransferKind;
  /** The merchant's id for it. */
  id: string;
  amountCents: number;
  state: ProviderResult['state'];
  reason?: PaymentFailure;
  /** A refund's payment, or a payout's account. */
  parentRef?: string;
  method?: PaymentMethod;
  phone?: string | null;
  language?: Language;
}

export interface Account extends PayoutAccount {
  ref: string;
  kind: 'account';
  /** The merchant's id for its holder. */
  id: string;
  email: string;
  language: Language;
  /** The onboarding under way. Its link is spent once `opened`. */
  visit: { token: string; expiresAt: number; opened: boolean } | null;
}

type BankRecord = Transfer | Account;
type RecordOf<Kind> = Kind extends 'account' ? Account : Transfer;

/** The bank's own books, in a schema that the server never reads. */
export class Records {
  private constructor(private readonly pool: Pool) {}

  static async open(pool: Pool): Promise<Records> {
    await pool.query(`
      create schema if not exists bank;
      create table if not exists bank.records (
        ref text primary key,
        serial bigint generated always as identity,
        record jsonb not null
      );
      create index if not exists by_id on bank.records ((record ->> 'id'));
      create index if not exists by_parent on bank.records ((record ->> 'parentRef'))`);
    return new Records(pool);
  }

  async save<Saved extends BankRecord>(record: Saved): Promise<Saved> {
    const { rows } = await this.pool.query<{ record: Saved }>(
      `insert into bank.records (ref, record) values ($1, $2)
       on conflict (ref) do update set record = excluded.record returning record`,
      [record.ref, record],
    );
    return onlyRow(rows).record;
  }

  async byRef<Kind extends BankRecord['kind']>(
    kind: Kind,
    ref: string,
  ): Promise<RecordOf<Kind> | undefined> {
    return (await this.select(kind, 'ref = $2', ref))[0];
  }

  async byId<Kind extends BankRecord['kind']>(
    kind: Kind,
    id: string,
  ): Promise<RecordOf<Kind> | undefined> {
    return (await this.select(kind, "record ->> 'id' = $2", id))[0];
  }

  refundsOf(paymentRef: string): Promise<Transfer[]> {
    return this.select('refund', "record ->> 'parentRef' = $2", paymentRef);
  }

  all<Kind extends BankRecord['kind']>(kind: Kind): Promise<RecordOf<Kind>[]> {
    return this.select(kind, 'true');
  }

  async newestFirst(): Promise<BankRecord[]> {
    const { rows } = await this.pool.query<{ record: BankRecord }>(
      'select record from bank.records order by serial desc',
    );
    return rows.map(({ record }) => record);
  }

  /** Oldest first. */
  private async select<Kind extends BankRecord['kind']>(
    kind: Kind,
    condition: string,
    ...values: string[]
  ): Promise<RecordOf<Kind>[]> {
    const { rows } = await this.pool.query<{ record: RecordOf<Kind> }>(
      `select record from bank.records where record ->> 'kind' = $1 and ${condition} order by serial`,
      [kind, ...values],
    );
    return rows.map(({ record }) => record);
  }
}
