import type { ApplicationState } from '@reforco/contract';
import {
  and,
  between,
  eq,
  getTableName,
  gt,
  gte,
  isNull,
  ne,
  not,
  notInArray,
  sql,
} from 'drizzle-orm';
import { type PgSelect, unionAll } from 'drizzle-orm/pg-core';
import { hiddenFrom } from '../../people/users/not-blocked';
import { athleteReach, users } from '../../people/users/users.tables';
import type { Database } from '../../platform/database/database';
import { distanceKmSql } from '../../platform/database/distance';
import { applications } from '../applications/applications.tables';
import { callUps } from '../call-ups/call-ups.tables';
import { invitations } from '../invitations/invitations.tables';
import { rowVersion } from './call-up-cache';

const given = sql.placeholder;
const athleteId = given('athleteId');
const lapsedUpTo = sql`${given('lapsedUpTo')}`;

const distanceKm = distanceKmSql(athleteReach, callUps);
const sportsPlayed = sql`jsonb_to_recordset(${users.sports}) as played (sport text)`;
const playedSport = sql`played.sport`;

/** PostgreSQL keeps a box as its north-east and south-west corners, each as x and y. */
const withinReach = sql`(
  ${callUps.lat} between (${athleteReach.area}[1])[1] and (${athleteReach.area}[0])[1]
  and ${callUps.lng} between (${athleteReach.area}[1])[0] and (${athleteReach.area}[0])[0]
  and ${distanceKm} <= ${athleteReach.radiusKm}
)`;

/** Suspending an organizer cancels their open call-ups, so that needs no test here. */
const isWanted = and(
  // A literal, so that the prepared plan can use the partial index.
  sql`${callUps.state} = 'open'`,
  eq(callUps.sport, playedSport),
  gt(callUps.startsAt, lapsedUpTo),
  sql`(${callUps.startsAt}, ${callUps.id}) > (${given('afterStart')}, ${given('afterId')})`,
  isNull(callUps.hiddenAt),
  ne(callUps.organizerId, athleteId),
  notInArray(callUps.organizerId, hiddenFrom(athleteId)),
  gte(callUps.payCents, given('minPayCents')),
  between(callUps.lng, given('west'), given('east')),
  between(callUps.lat, given('south'), given('north')),
);

const ownInvitations = and(
  eq(invitations.athleteId, athleteId),
  gt(invitations.startsAt, lapsedUpTo),
);

/** One sport's share of a page: what is within reach, and what an invitation brings from afar. */
function selectOffersInSport(db: Database) {
  const { id, startsAt, lat, lng, sport, payCents } = callUps;
  const columns = { id, startsAt, lat, lng, sport, payCents, version: rowVersion.as('version') };
  const nearby = db
    .select(columns)
    .from(callUps)
    .where(and(withinReach, isWanted))
    .orderBy(callUps.startsAt, callUps.id)
    .limit(given('limit'));
  const fromAfar = db
    .select(columns)
    .from(invitations)
    .innerJoin(callUps, eq(callUps.id, invitations.callUpId))
    .where(and(ownInvitations, not(withinReach), isWanted));
  // Under the table's own name, so that the table's columns address it.
  return unionAll(nearby, fromAfar).as(getTableName(callUps));
}

function joinOffers<Query extends PgSelect>(db: Database, fromReach: Query) {
  return fromReach
    .innerJoin(users, eq(users.id, athleteReach.userId))
    .innerJoin(sportsPlayed, sql`${playedSport} = coalesce(${given('sport')}, ${playedSport})`)
    .crossJoinLateral(selectOffersInSport(db))
    .where(eq(athleteReach.userId, athleteId));
}

export function prepareListQuery(db: Database) {
  // Each of these is read once for the whole page.
  const statesByCallUp = db
    .select({ states: sql`jsonb_object_agg(${applications.callUpId}, ${applications.state})` })
    .from(applications)
    .where(and(eq(applications.athleteId, athleteId), gt(applications.startsAt, lapsedUpTo)));
  const invitedTo = db.select({ id: invitations.callUpId }).from(invitations).where(ownInvitations);
  const listed = db.select({
    id: callUps.id,
    version: sql<string>`${callUps}.version`,
    distanceKm,
    applicationState: sql<ApplicationState | null>`${statesByCallUp} ->> ${callUps.id}::text`,
    invited: sql<boolean>`${callUps.id} = any(array${invitedTo})`,
  });
  return joinOffers(db, listed.from(athleteReach).$dynamic())
    .orderBy(callUps.startsAt, callUps.id)
    .limit(given('limit'))
    .prepare('nearby_call_ups');
}

export function preparePinsQuery(db: Database) {
  const { id, lat, lng, sport, payCents } = callUps;
  const pins = db.select({ id, lat, lng, sport, payCents });
  return joinOffers(db, pins.from(athleteReach).$dynamic()).prepare('call_up_pins');
}
