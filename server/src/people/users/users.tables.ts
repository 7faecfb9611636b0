import { type Language, limits, type NoticeTopic, type SportProfile } from '@reforco/contract';
import { boolean, doublePrecision, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../../platform/database/columns';

const counter = () => integer().notNull().default(0);
const topics = () => text().array().$type<NoticeTopic[]>().notNull().default([]);

export const users = pgTable('users', {
  id: primaryId(),
  email: text().unique(),
  displayName: text(),
  photoUrl: text(),
  homeLat: doublePrecision(),
  homeLng: doublePrecision(),
  radiusKm: integer().notNull().default(limits.radiusKm.usual),
  sports: jsonb().$type<SportProfile[]>().notNull().default([]),
  ratingAvg: doublePrecision().notNull().default(0),
  ratingCount: counter(),
  matchesPlayed: counter(),
  noShows: counter(),
  dropOuts: counter(),
  lateCancellations: counter(),
  unpaidCallUps: counter(),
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
