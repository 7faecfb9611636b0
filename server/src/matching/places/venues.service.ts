import { Injectable } from '@nestjs/common';
import type { Place, Point } from '@reforco/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import { users } from '../../people/users/users.tables';
import { Database, type Transaction } from '../../platform/database/database';
import { distanceKmSql } from '../../platform/database/distance';
import { keyOf, wordsOf } from './spelling';
import { nearestTown, townsNamed } from './towns';
import { venues } from './venues.tables';

interface Venue extends Point {
  venueName: string;
}

function identityOf(venue: Venue): { nameKey: string; town: string } {
  const { name, municipality, isSeat } = nearestTown(venue);
  return {
    nameKey: keyOf(wordsOf(venue.venueName)),
    town: isSeat ? name : `${name}, ${municipality}`,
  };
}

/** The venues of earlier call-ups. */
@Injectable()
export class VenuesService {
  constructor(private readonly db: Database) {}

  /** The latest pin stands, so one organizer can put right what another misplaced. */
  async remember(tx: Transaction, venue: Venue): Promise<void> {
    const { nameKey, town } = identityOf(venue);
    if (nameKey === '' || townsNamed(nameKey).length > 0) return;
    const pin = { name: venue.venueName, lat: venue.lat, lng: venue.lng };
    const words = sql`setweight(to_tsvector('simple', ${nameKey}), 'A') || to_tsvector('simple', ${keyOf(wordsOf(town))})`;
    await tx
      .insert(venues)
      .values({ nameKey, town, words, ...pin })
      .onConflictDoUpdate({ target: [venues.nameKey, venues.town], set: pin });
  }

  async forget(tx: Transaction, venue: Venue): Promise<void> {
    const { nameKey, town } = identityOf(venue);
    await tx.delete(venues).where(and(eq(venues.nameKey, nameKey), eq(venues.town, town)));
  }

  /** Most towns have a "Pavilhão Municipal", so those nearest the searcher's home come first. */
  async search(key: string, viewerId: string, limit: number): Promise<Place[]> {
    const prefixes = key.split(' ').map((word, place) => `${word}:*${place === 0 ? 'A' : ''}`);
    const home = { lat: users.homeLat, lng: users.homeLng };
    const rows = await this.db
      .select({ name: venues.name, lat: venues.lat, lng: venues.lng, area: venues.town })
      .from(venues)
      .innerJoin(users, eq(users.id, viewerId))
      .where(sql`${venues.words} @@ to_tsquery('simple', ${prefixes.join(' & ')})`)
      .orderBy(desc(eq(venues.nameKey, key)), distanceKmSql(venues, home), venues.nameKey)
      .limit(limit);
    return rows.map((venue) => ({ ...venue, approximate: false }));
  }
}
