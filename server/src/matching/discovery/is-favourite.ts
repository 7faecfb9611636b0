import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { favourites } from './favourites.tables';

export function isFavourite(ownerId: string, athleteId: string | SQLWrapper): SQL<boolean> {
  const kept = and(eq(favourites.ownerId, ownerId), eq(favourites.athleteId, athleteId));
  return sql`exists (select from ${favourites} where ${kept})`;
}
