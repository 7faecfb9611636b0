import { Injectable } from '@nestjs/common';
import {
  type Athlete,
  type AthleteFilter,
  type Language,
  limits,
  type Page,
  type Point,
} from '@reforco/contract';
import { and, desc, eq, isNull, lte, ne, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import { zonesAround } from '../../people/users/blurred-home';
import { notBlocked } from '../../people/users/not-blocked';
import { personColumns } from '../../people/users/person';
import { includesSport } from '../../people/users/sport-bits';
import { users } from '../../people/users/users.tables';
import { Database } from '../../platform/database/database';
import { distanceKmSql } from '../../platform/database/distance';
import { readCursor, toPage } from '../../platform/database/paging';
import { isFavourite } from './is-favourite';

const blurredHome = { lat: users.homeCellLat, lng: users.homeCellLng };

/** The condition of the index `users_discoverable`. */
const discoverable = and(
  sql`${users.discoverable}`,
  isNull(users.suspendedAt),
  sql`${users.sportBits} <> 0`,
);

const rankSchema = z.tuple([z.int32(), z.guid()]);

function rankedBelow(cursor: string): SQL {
  const [reputation, id] = readCursor(cursor, rankSchema);
  return sql`(${users.reputation}, ${users.id}) < (${reputation}::integer, ${id}::uuid)`;
}

@Injectable()
export class NearbyAthletesService {
  constructor(private readonly db: Database) {}

  /** Takes a page from the top of each zone and merges them, so a crowded city costs no more than a town. */
  async around(
    viewerId: string,
    { sport, cursor, limit, ...centre }: Point & AthleteFilter,
    language: Language,
  ): Promise<Page<Athlete>> {
    const zones = zonesAround(centre, limits.nearbyAthletesKm);
    const bestOfZone = this.db
      .select({ id: users.id, reputation: users.reputation })
      .from(users)
      .where(
        and(
          eq(users.homeZone, sql`zone`),
          discoverable,
          sport && includesSport(users.sportBits, sport),
          lte(distanceKmSql(blurredHome, centre), limits.nearbyAthletesKm),
          ne(users.id, viewerId),
          notBlocked(users.id, viewerId),
          cursor ? rankedBelow(cursor) : undefined,
        ),
      )
      .orderBy(desc(users.reputation), desc(users.id))
      .limit(limit + 1)
      .as('best_of_zone');
    const best = this.db
      .select({ id: bestOfZone.id })
      .from(sql`unnest(${sql.param(zones)}::text[]) as zone`)
      .crossJoinLateral(bestOfZone)
      .orderBy(desc(bestOfZone.reputation), desc(bestOfZone.id))
      .limit(limit + 1)
      .as('best');
    const rows = await this.db
      .select({
        ...personColumns(language),
        sports: users.sports,
        reputation: users.reputation,
        favourite: isFavourite(viewerId, users.id),
      })
      .from(best)
      .innerJoin(users, eq(users.id, best.id))
      .orderBy(desc(users.reputation), desc(users.id));
    return toPage(rows, limit, ({ reputation, id }) => [reputation, id]);
  }
}
