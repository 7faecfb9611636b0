import { and, between, eq, getTableColumns, gt, gte, isNull, ne, type SQL, sql } from 'drizzle-orm';
import { alias, union } from 'drizzle-orm/pg-core';
import { notBlocked } from '../../people/users/not-blocked';
import { athleteReach, users } from '../../people/users/users.tables';
import type { Database } from '../../platform/database/database';
import { distanceKmSql } from '../../platform/database/distance';
import { applications } from '../applications/applications.tables';
import { callUps } from '../call-ups/call-ups.tables';
import { invitations } from '../invitations/invitations.tables';

const given = sql.placeholder;
const athleteId = given('athleteId');
const organizers = alias(users, 'organizers');
const soonestFirst = [callUps.startsAt, callUps.id];
const distanceKm = distanceKmSql(athleteReach, callUps);

/** PostgreSQL keeps a box as its north-east and south-west corners, each as x and y. */
const withinReach = and(
  between(callUps.lng, sql`(${athleteReach.area}[1])[0]`, sql`(${athleteReach.area}[0])[0]`),
  between(callUps.lat, sql`(${athleteReach.area}[1])[1]`, sql`(${athleteReach.area}[0])[1]`),
  sql`${distanceKm} <= ${athleteReach.radiusKm}`,
);

const passesFilter = and(
  sql`${callUps.sport} = coalesce(${given('sport')}, ${callUps.sport})`,
  gte(callUps.payCents, given('minPayCents')),
  between(callUps.lng, given('west'), given('east')),
  between(callUps.lat, given('south'), given('north')),
  sql`(${callUps.startsAt}, ${callUps.id}) > (${given('afterStart')}, ${given('afterId')})`,
);

function isOnOffer(db: Database): SQL | undefined {
  const sportsPlayed = db
    .select({ sport: sql`jsonb_array_elements(${users.sports}) ->> 'sport'` })
    .from(users)
    .where(eq(users.id, athleteId));
  const organizerSuspendedAt = db
    .select({ at: organizers.suspendedAt })
    .from(organizers)
    .where(eq(organizers.id, callUps.organizerId));
  return and(
    // A literal, so that the prepared plan can use the partial index.
    sql`${callUps.state} = 'open'`,
    gt(callUps.startsAt, sql`${given('lapsedUpTo')}`),
    sql`${callUps.sport} = any(array${sportsPlayed})`,
    isNull(callUps.hiddenAt),
    ne(callUps.organizerId, athleteId),
    notBlocked(athleteId, callUps.organizerId),
    isNull(organizerSuspendedAt),
  );
}

/** The ids on one page of the list: those within reach, and those that an invitation brings from afar. */
function pageOfIds(db: Database) {
  const wanted = and(isOnOffer(db), passesFilter);
  const nearby = db
    .select({ id: callUps.id })
    .from(callUps)
    .where(and(wanted, withinReach))
    .orderBy(...soonestFirst)
    .limit(given('limit'));
  const invited = db
    .select({ id: callUps.id })
    .from(invitations)
    .innerJoin(callUps, eq(callUps.id, invitations.callUpId))
    .where(
      and(
        eq(invitations.athleteId, athleteId),
        gt(invitations.startsAt, sql`${given('lapsedUpTo')}`),
        wanted,
      ),
    );
  return union(nearby, invited).as('listed');
}

export function prepareListQuery(db: Database) {
  const listed = pageOfIds(db);
  return db
    .select({
      ...getTableColumns(callUps),
      distanceKm,
      applicationState: applications.state,
      invited: sql<boolean>`${invitations.id} is not null`,
    })
    .from(athleteReach)
    .crossJoinLateral(listed)
    .innerJoin(callUps, eq(callUps.id, listed.id))
    .leftJoin(
      applications,
      and(eq(applications.callUpId, callUps.id), eq(applications.athleteId, athleteId)),
    )
    .leftJoin(
      invitations,
      and(eq(invitations.callUpId, callUps.id), eq(invitations.athleteId, athleteId)),
    )
    .where(eq(athleteReach.userId, athleteId))
    .orderBy(...soonestFirst)
    .limit(given('limit'))
    .prepare('nearby_call_ups');
}

export function preparePinsQuery(db: Database) {
  const listed = pageOfIds(db);
  const { id, lat, lng, sport, payCents } = callUps;
  return db
    .select({ id, lat, lng, sport, payCents })
    .from(athleteReach)
    .crossJoinLateral(listed)
    .innerJoin(callUps, eq(callUps.id, listed.id))
    .where(eq(athleteReach.userId, athleteId))
    .orderBy(...soonestFirst)
    .prepare('call_up_pins');
}
