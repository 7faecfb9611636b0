import { type Language, limits, type NoticeTopic, type SportProfile } from '@reforco/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';
import { bitsOfSportsColumn } from './sport-bits';

const counter = () => integer().notNull().default(0);
const topics = () => text().array().$type<NoticeTopic[]>().notNull().default([]);

const box = customType<{ data: string }>({ dataType: () => 'box' });
const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/**
 * The rating, steadied by three imagined reviews of 3.5 so that one 5 does not beat forty 4.9s,
 * times the share of matches turned up to. Matches played break ties.
 */
const reputation = sql`(round(
  1000 * (rating_avg * rating_count + 10.5) / (rating_count + 3)
  * (matches_played + 5) / (matches_played + no_shows + 5)
) * 1000 + least(matches_played, 999))::integer`;

export const users = pgTable('users', {
  id: primaryId(),
  email: text().unique(),
  displayName: text(),
  photoUrl: text(),
  homeLat: doublePrecision(),
  homeLng: doublePrecision(),
  /** The blurred home, which is all that other people's searches work on. */
  homeZone: text(),
  homeCellLat: doublePrecision(),
  homeCellLng: doublePrecision(),
  radiusKm: integer().notNull().default(limits.radiusKm.usual),
  sports: jsonb().$type<SportProfile[]>().notNull().default([]),
  sportBits: integer().notNull().generatedAlwaysAs(bitsOfSportsColumn),
  /** When the home, the radius or the set of sports last changed. */
  reachChangedAt: instant(),
  ratingAvg: doublePrecision().notNull().default(0),
  ratingCount: counter(),
  matchesPlayed: counter(),
  noShows: counter(),
  dropOuts: counter(),
  lateCancellations: counter(),
  unpaidCallUps: counter(),
  reputation: integer().notNull().generatedAlwaysAs(reputation),
  language: text().$type<Language>().notNull(),
  discoverable: boolean().notNull().default(true),
  mutedInApp: topics(),
  mutedByMail: topics(),
  pushToken: text(),
  payoutAccountId: text(),
  payoutReady: boolean().notNull().default(false),
  admin: boolean().notNull().default(false),
  suspendedAt: instant(),
  deletedAt: instant(),
  createdAt: instant().notNull(),
});

export type UserRow = typeof users.$inferSelect;

/** A narrow copy of each active athlete's profile, to find a call-up's audience from one index. */
export const athleteReach = pgTable('athlete_reach', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  area: box().notNull(),
  radiusKm: smallint().notNull(),
  sportBits: integer().notNull(),
});

export const photos = pgTable('photos', {
  id: primaryId(),
  userId: uuid()
    .notNull()
    .unique()
    .references(() => users.id),
  content: bytes().notNull(),
});
