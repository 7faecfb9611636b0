import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { type Language, type Preferences, type Profile, routes } from '@reforco/contract';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { Clock } from '../../platform/clock';
import { Database, onlyRow, type Reader, type Transaction } from '../../platform/database/database';
import { found } from '../../platform/http/refusal';
import { blurHome } from './blurred-home';
import { hasSameReach, storeReach } from './reach';
import { photos, type UserRow, users } from './users.tables';

type Tally = 'matchesPlayed' | 'noShows' | 'dropOuts' | 'lateCancellations' | 'unpaidCallUps';

/** What later modules work out and the user's row keeps. */
type Standing = Pick<
  UserRow,
  'ratingAvg' | 'ratingCount' | 'payoutAccountId' | 'payoutReady' | 'admin'
>;

const erased = {
  email: null,
  displayName: null,
  homeLat: null,
  homeLng: null,
  homeZone: null,
  homeCellLat: null,
  homeCellLng: null,
  sports: [],
  pushToken: null,
  discoverable: false,
  admin: false,
} satisfies Partial<UserRow>;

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
    return this.db.transaction(async (tx) => {
      const before = await this.lock(tx, [id]).then(found);
      if (hasSameReach(before, profile)) return this.changeAccount(tx, id, profile);
      return this.changeReach(tx, id, {
        ...profile,
        ...blurHome({ lat: profile.homeLat, lng: profile.homeLng }),
        reachChangedAt: this.clock.now(),
      });
    });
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

  /** Each photo gets a new address, so that phones can keep it for good. */
  async setPhoto(tx: Transaction, id: string, content: Buffer): Promise<UserRow> {
    const photo = { id: randomUUID(), userId: id, content };
    const photoUrl = routes.photo.path.replace(':id', photo.id);
    const user = await this.changeAccount(tx, id, { photoUrl });
    await tx.insert(photos).values(photo).onConflictDoUpdate({ target: photos.userId, set: photo });
    return user;
  }

  async removePhoto(tx: Transaction, id: string): Promise<void> {
    await tx.update(users).set({ photoUrl: null }).where(eq(users.id, id));
    await tx.delete(photos).where(eq(photos.userId, id));
  }

  suspend(tx: Transaction, id: string): Promise<UserRow> {
    return this.changeReach(tx, id, { suspendedAt: this.clock.now() });
  }

  reinstate(tx: Transaction, id: string): Promise<UserRow> {
    return this.changeReach(tx, id, { suspendedAt: null });
  }

  /** Erases all that identifies the person. The row stays, for the ledger and the reviews. */
  async anonymise(tx: Transaction, id: string): Promise<void> {
    await this.changeReach(tx, id, { ...erased, deletedAt: this.clock.now() });
    await this.removePhoto(tx, id);
  }

  private async changeReach(
    tx: Transaction,
    id: string,
    changes: PgUpdateSetSource<typeof users>,
  ): Promise<UserRow> {
    const user = await this.changeAccount(tx, id, changes);
    await storeReach(tx, user);
    return user;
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
