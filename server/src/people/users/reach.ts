import { boxAround, type Point, type Sport } from '@reforco/contract';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/database';
import { distanceKmSql } from '../../platform/database/distance';
import { bitsOf, includesSport } from './sport-bits';
import { athleteReach, type UserRow } from './users.tables';

type Reach = Pick<UserRow, 'homeLat' | 'homeLng' | 'radiusKm' | 'sports'>;

/** Positions and levels play no part in matching. */
export function hasSameReach(one: Reach, other: Reach): boolean {
  return (
    one.homeLat === other.homeLat &&
    one.homeLng === other.homeLng &&
    one.radiusKm === other.radiusKm &&
    bitsOf(one.sports) === bitsOf(other.sports)
  );
}

/** Undefined for someone who only organizes. */
export function reachRowOf(
  userId: string,
  { homeLat: lat, homeLng: lng, radiusKm, sports }: Reach,
): typeof athleteReach.$inferInsert | undefined {
  if (lat === null || lng === null || sports.length === 0) return undefined;
  const { west, south, east, north } = boxAround({ lat, lng }, radiusKm);
  const area = `(${west},${south}),(${east},${north})`;
  return { userId, lat, lng, area, radiusKm, sportBits: bitsOf(sports) };
}

export async function storeReach(tx: Transaction, user: UserRow): Promise<void> {
  const row = user.suspendedAt ? undefined : reachRowOf(user.id, user);
  await tx.delete(athleteReach).where(eq(athleteReach.userId, user.id));
  if (row) await tx.insert(athleteReach).values(row);
}

/** Holds for the rows of `athleteReach` whose athlete plays the sport and would travel to the venue. */
export function reaches(venue: Point, sport: Sport): SQL {
  return sql`(
    ${athleteReach.area} && box(point(${venue.lng}, ${venue.lat}))
    and ${includesSport(athleteReach.sportBits, sport)}
    and ${distanceKmSql(athleteReach, venue)} <= ${athleteReach.radiusKm}
  )`;
}
