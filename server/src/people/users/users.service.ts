import { Injectable } from '@nestjs/common';
import type { Language, Preferences, Profile } from '@reforco/contract';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Reader, type Transaction } from '../../platform/database/database';
import { found } from '../../platform/http/refusal';
import { type UserRow, users } from './users.tables';

type Tally = 'matchesPlayed' | 'noShows' | 'dropOuts' | 'lateCancellations' | 'unpaidCallUps';

/** What later modules work out and the user's row keeps. */
type Standing = Pick<
  UserRow,
  'ratingAvg' | 'ratingCount' | 'payoutAccountId' | 'payoutReady' | 'admin'
>;

@Injectable()
export class UsersService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  get(id: string, reader: Reader = this.db): Promise<UserRow> {
    return reader.select().from(users).where(eq(users.id, id)).then(found);
  }

  findOrCreate(tx: Transaction, email: string, language: Language): Promise<UserRow> {
    return tx
      .insert(users)
      .values({ email, language, createdAt: this.clock.now() })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning()
      .then(onlyRow);
  }

  /** Locks go call-up, users, wallets: take every user that the transaction will change in one call. */
  lock(tx: Transaction, ids: string[]): Promise<UserRow[]> {
    return tx
      .select()
      .from(users)
      .where(inArray(users.id, ids))
      .orderBy(users.id)
      .for('no key update');
  }

  saveProfile(id: string, profile: Profile): Promise<UserRow> {
    return this.db.transaction((tx) => this.changeAccount(tx, id, profile));
  }

  savePreferences(id: string, preferences: Partial<Preferences>): Promise<UserRow> {
    if (Object.keys(preferences).length === 0) return this.get(id);
    return this.db.transaction((tx) => this.changeAccount(tx, id, preferences));
  }

  async addToRecord(tx: Transaction, id: string, ...tallies: Tally[]): Promise<void> {
    const increments = Object.fromEntries(
      tallies.map((tally) => [tally, sql`${users[tally]} + 1`]),
    );
    await tx.update(users).set(increments).where(eq(users.id, id));
  }

  async setStanding(tx: Transaction, id: string, standing: Partial<Standing>): Promise<void> {
    await tx.update(users).set(standing).where(eq(users.id, id));
  }

  /** A request that races a deletion must not write personal data back. */
  private changeAccount(
    tx: Transaction,
    id: string,
    changes: PgUpdateSetSource<typeof users>,
  ): Promise<UserRow> {
    return tx
      .update(users)
      .set(changes)
      .where(and(eq(users.id, id), isNull(users.deletedAt)))
      .returning()
      .then(found);
  }
}
