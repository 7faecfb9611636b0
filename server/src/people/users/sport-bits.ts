import type { Sport, SportProfile } from '@reforco/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Stored, so a sport's bit never changes. A new bit needs its own index on `athlete_reach`. */
const sportBits: Record<Sport, number> = {
  soccer: 1,
  futsal: 2,
  padel: 4,
  paddle_tennis: 8,
  tennis: 16,
  basketball: 32,
  volleyball: 64,
  other: 128,
};

export function bitsOf(sports: SportProfile[]): number {
  return sports.reduce((bits, { sport }) => bits | sportBits[sport], 0);
}

/** `bitsOf` a user's row, for a generated column. */
export const bitsOfSportsColumn = sql.raw(
  Object.entries(sportBits)
    .map(([sport, bit]) => `${bit} * (sports @> '[{"sport": "${sport}"}]')::integer`)
    .join(' + '),
);

export function includesSport(bits: SQLWrapper, sport: Sport): SQL {
  return sql`${bits} & ${sportBits[sport]} <> 0`;
}
