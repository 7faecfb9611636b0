import type { CallUpState, CancelReason, Sport } from '@reforco/contract';
import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../../people/users/users.tables';
import { instant, primaryId } from '../../platform/database/columns';

export const callUps = pgTable(
  'call_ups',
  {
    id: primaryId(),
    organizerId: uuid()
      .notNull()
      .references(() => users.id),
    sport: text().$type<Sport>().notNull(),
    position: text().notNull(),
    venueName: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    geohash: text().notNull(),
    timeZone: text().notNull(),
    startsAt: instant().notNull(),
    durationMin: integer().notNull(),
    spots: integer().notNull(),
    spotsFilled: integer().notNull().default(0),
    /** Spots emptied by drop-outs that a replacement call-up has taken over. */
    spotsReplaced: integer().notNull().default(0),
    payCents: integer().notNull(),
    feeCents: integer().notNull(),
    totalCents: integer().notNull(),
    notes: text().notNull(),
    state: text().$type<CallUpState>().notNull().default('open'),
    cancelReason: text().$type<CancelReason>(),
    /** True while a payment is pending. */
    rosterFrozen: boolean().notNull().default(false),
    raises: integer().notNull().default(0),
    replacesId: uuid().references((): AnyPgColumn => callUps.id),
    hiddenAt: instant(),
    completedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    // The athlete's list walks this in order for each sport, and reads only the rows nearby.
    index('call_ups_open')
      .on(table.sport, table.startsAt, table.id, table.lat, table.lng)
      .where(sql`${table.state} = 'open'`),
    index('call_ups_awaiting_start')
      .on(table.state, table.startsAt)
      .where(sql`${table.state} in ('open', 'filled', 'paid')`),
    index('call_ups_by_organizer').on(table.organizerId, table.startsAt, table.id),
    index('call_ups_unfinished_by_organizer')
      .on(table.organizerId, table.startsAt, table.id)
      .where(sql`${table.state} not in ('completed', 'cancelled')`),
    check('call_ups_spots_not_exceeded', sql`${table.spotsFilled} between 0 and ${table.spots}`),
  ],
);

export type CallUpRow = typeof callUps.$inferSelect;
