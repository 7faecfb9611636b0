import { boxAround, distanceKm, type Point, type Sport } from '@reforco/contract';
import { and, between, eq, gte, inArray, lte, notInArray, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../../platform/database/database';
import { distanceKmSql } from '../../../platform/database/distance';
import { found } from '../../../platform/http/refusal';
import { hiddenFrom } from '../../users/not-blocked';
import { users } from '../../users/users.tables';
import { type AlertRow, alerts, inboxes, notices, wakes } from '../notifications.tables';
import { head } from './head';

/** Which alerts are for an athlete. */
export interface Catchment {
  home: Point;
  radiusKm: number;
  sports: Sport[];
  /** An alert from before the present home, radius and sports is no news. */
  since: Date;
  /** The athlete, and anyone with a block between them. */
  ignoredOrganizers: string[];
}

/** A user as of one place in the order, `head`. */
export interface Recipient {
  id: string;
  head: number;
  /** The place of their last notice or wake. */
  lastAddressed: number;
  /** The `seq` of the newest alert in any location. */
  lastAlertSeq: number;
  catchment?: Catchment;
  alertsMuted: boolean;
  alertsReadThrough: number;
  polledAt: Date | null;
}

export function catches(catchment: Catchment, alert: AlertRow): boolean {
  return (
    catchment.sports.includes(alert.sport) &&
    alert.createdAt >= catchment.since &&
    !catchment.ignoredOrganizers.includes(alert.organizerId) &&
    distanceKm(catchment.home, alert) <= catchment.radiusKm
  );
}

/** `catches`, for use inside a query. */
export function caughtBy(catchment: Catchment): SQL | undefined {
  const { south, north, west, east } = boxAround(catchment.home, catchment.radiusKm);
  return and(
    inArray(alerts.sport, catchment.sports),
    between(alerts.lat, south, north),
    between(alerts.lng, west, east),
    gte(alerts.createdAt, catchment.since),
    notInArray(alerts.organizerId, catchment.ignoredOrganizers),
    lte(distanceKmSql(catchment.home, alerts), catchment.radiusKm),
  );
}

export function prepareRecipients(db: Database): (id: string) => Promise<Recipient> {
  const query = db
    .select({
      head,
      lastAddressed: sql`greatest(0,
        (select max(seq) from ${notices} where ${notices.userId} = ${users.id}),
        (select max(seq) from ${wakes} where ${wakes.userId} = ${users.id}))`.mapWith(Number),
      lastAlertSeq: sql`(select coalesce(max(seq), 0) from ${alerts})`.mapWith(Number),
      blocked: sql<string[]>`array${hiddenFrom(users.id)}`,
      lat: users.homeLat,
      lng: users.homeLng,
      radiusKm: users.radiusKm,
      sports: users.sports,
      since: sql`coalesce(${users.reachChangedAt}, ${users.createdAt})`.mapWith(users.createdAt),
      suspendedAt: users.suspendedAt,
      mutedInApp: users.mutedInApp,
      alertsReadThrough: inboxes.alertsReadThrough,
      polledAt: inboxes.polledAt,
    })
    .from(users)
    .leftJoin(inboxes, eq(inboxes.userId, users.id))
    .where(eq(users.id, sql.placeholder('id')))
    .prepare('recipient');

  return async (id) => {
    const { lat, lng, ...row } = await query.execute({ id }).then(found);
    const isAthlete = lat !== null && lng !== null && row.sports.length > 0 && !row.suspendedAt;
    return {
      id,
      head: row.head,
      lastAddressed: row.lastAddressed,
      lastAlertSeq: row.lastAlertSeq,
      alertsMuted: row.mutedInApp.includes('callUps'),
      alertsReadThrough: row.alertsReadThrough ?? 0,
      polledAt: row.polledAt,
      catchment: isAthlete
        ? {
            home: { lat, lng },
            radiusKm: row.radiusKm,
            sports: row.sports.map(({ sport }) => sport),
            since: row.since,
            ignoredOrganizers: [id, ...row.blocked],
          }
        : undefined,
    };
  };
}
