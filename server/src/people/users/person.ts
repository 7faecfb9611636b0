import { formerUserName, type Language } from '@reforco/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { alias } from 'drizzle-orm/pg-core';
import { users } from './users.tables';

type UsersTable = typeof users | ReturnType<typeof alias<typeof users, string>>;

/** A deleted account has no name, and shows as "Former user". */
export function shownName(language: Language, table: UsersTable = users): SQL<string> {
  return sql`coalesce(${table.displayName}, ${formerUserName[language]})`;
}

/** Selects the contract's `Person`. */
export function personColumns(language: Language, table: UsersTable = users) {
  return {
    id: table.id,
    photoUrl: table.photoUrl,
    ratingAvg: table.ratingAvg,
    ratingCount: table.ratingCount,
    matchesPlayed: table.matchesPlayed,
    noShows: table.noShows,
    dropOuts: table.dropOuts,
    lateCancellations: table.lateCancellations,
    unpaidCallUps: table.unpaidCallUps,
    displayName: shownName(language, table),
    deleted: sql<boolean>`${table.deletedAt} is not null`,
  };
}
