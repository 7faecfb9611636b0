import {
  atVenue,
  type RouteRequest,
  type Sport,
  type UsualPosition,
  type Verdict,
} from '@reforco/contract';
import type { Name } from './people';
import type { Venue } from './venues';

export type Rating = [stars: number, comment?: string];

/** An athlete who applied and was accepted. */
export interface Player {
  name: Name;
  /** The organizer's review of them, and theirs of the organizer. */
  got?: Rating;
  gave?: Rating;
  /** Stays open without a verdict. */
  dispute?: { reason: string; answer?: string; verdict?: Verdict };
}

export interface Game {
  organizer: Name;
  wanted: [Sport, UsualPosition];
  venue: Venue;
  /** Days from today, and the time on the clocks there. */
  start: [days: number, hour: number, minute?: number];
  spots: number;
  euros: number;
  notes?: string;
  /** They apply, and get no answer. */
  applicants?: Name[];
  invited?: Name[];
  players?: Player[];
  chat?: [Name, string][];
  /** The last step that its organizer takes. */
  upTo?: 'paying' | 'cancelling' | 'confirming';
}

export function startOf({ start: [days, hour, minute = 0] }: Game, today: Date): Date {
  return atVenue(today, 'Europe/Lisbon', 'pt')
    .plus({ days })
    .set({ hour, minute })
    .startOf('minute')
    .toJSDate();
}

export function callUpFor(game: Game, startsAt: Date): RouteRequest<'publishCallUp'>['body'] {
  const [sport, position] = game.wanted;
  return {
    ...game.venue,
    sport,
    position,
    startsAt: startsAt.toISOString(),
    durationMin: sport === 'futsal' ? 60 : 90,
    spots: game.spots,
    payCents: game.euros * 100,
    notes: game.notes,
  };
}
