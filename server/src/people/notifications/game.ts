import type { Sport } from '@reforco/contract';

/** What a notification says about a call-up, as it stood then. */
export interface Game {
  sport: Sport;
  position: string;
  venueName: string;
  startsAt: string;
  durationMin: number;
  timeZone: string;
  payCents: number;
}

/** The part of a call-up's row that notifications need. */
export interface CallUpFacts extends Omit<Game, 'startsAt'> {
  id: string;
  organizerId: string;
  lat: number;
  lng: number;
  startsAt: Date;
}

export function gameOf(callUp: CallUpFacts): Game {
  const { sport, position, venueName, durationMin, timeZone, payCents } = callUp;
  const startsAt = callUp.startsAt.toISOString();
  return { sport, position, venueName, startsAt, durationMin, timeZone, payCents };
}
