import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../../platform/clock';
import type { Reader, Transaction } from '../../platform/database/database';
import { ledgerEntries, type PlatformAccount, type UserAccount, wallets } from './ledger.tables';

export type Account = PlatformAccount | { account: UserAccount; userId: string };

interface Move {
  from: Account;
  to: Account;
  cents: number;
}

export interface Posting {
  /** Names the event, which the database will then never book again. */
  key: string;
  moves: Move[];
}

export interface Balances {
  availableCents: number;
  pendingCents: number;
}

export const pendingOf = (userId: string): Account => ({ account: 'pending', userId });
export const availableOf = (userId: string): Account => ({ account: 'available', userId });

type Entry = Pick<typeof ledgerEntries.$inferInsert, 'account' | 'userId' | 'amountCents'>;

function entry(account: Account, amountCents: number): Entry {
  return { ...(typeof account === 'string' ? { account } : account), amountCents };
}

@Injectable()
export class LedgerService {
  constructor(private readonly clock: Clock) {}

  /** The caller has locked every user whose wallet moves. */
  async post(tx: Transaction, ...postings: Posting[]): Promise<void> {
    const createdAt = this.clock.now();
    const entries = postings.flatMap(({ key, moves }) =>
      moves
        .filter(({ cents }) => cents !== 0)
        .flatMap(({ from, to, cents }) => [entry(from, -cents), entry(to, cents)])
        .map((row, index) => ({ ...row, postingKey: key, line: index + 1, createdAt })),
    );
    if (entries.length > 0) await tx.insert(ledgerEntries).values(entries);
  }

  async balancesOf(reader: Reader, userId: string): Promise<Balances> {
    const [wallet] = await reader.select().from(wallets).where(eq(wallets.userId, userId));
    return wallet ?? { availableCents: 0, pendingCents: 0 };
  }
}
