import {
  allowedStartSchema,
  amountAsTyped,
  anyPosition,
  type CallUp,
  type Language,
  newCallUpSchema,
  noPlace,
  payCentsSchema,
  type Sport,
  typedAmountSchema,
  usualPositions,
  wallTimeSchema,
} from '@reforco/contract';
import { z } from 'zod';
import type { NamedPoint } from '@/shared/places';
import type { CallUpToPublish } from './api/new-call-up-api';
import { daysOnOffer, sameTimeNextWeek, type Start, zoneOf } from './start';

/** A call-up as its form holds it. */
export interface Draft {
  sport: Sport | null;
  position: string;
  venue: NamedPoint | null;
  /** Search text with no result selected yet. Never sent; it makes `venue` invalid. */
  venueSearch: string;
  /** Left blank, the venue goes by the name that it was found under. */
  venueName: string;
  startsAt: Start;
  durationMin: number;
  spots: number;
  /** Euros as typed, under the name by which the server refuses them. */
  payCents: string;
  notes: string;
}

export const typedPaySchema = typedAmountSchema.pipe(payCentsSchema);

export function draftSchema(now: Date): z.ZodType<CallUpToPublish, Draft> {
  const { lat, lng, ...fields } = newCallUpSchema.shape;
  const checked = z.object({
    ...fields,
    venue: z.object({ lat, lng }, noPlace),
    startsAt: wallTimeSchema.pipe(allowedStartSchema(now)).transform((at) => at.toISOString()),
    payCents: typedPaySchema,
  });
  return z.preprocess(
    (draft: Draft) => ({
      ...draft,
      venue: draft.venueSearch.trim() ? null : draft.venue,
      venueName: draft.venueName.trim() || draft.venue?.name,
      startsAt: { ...draft.startsAt, timeZone: zoneOf(draft.venue) },
    }),
    checked.transform(({ venue, ...details }) => ({ ...details, ...venue })),
  );
}

/** What a change of sport leaves of a position. An unlisted sport has its position typed. */
export function positionIn(sport: Sport | null, position: string): string {
  if (sport === 'other') return '';
  const isUsual = sport && usualPositions[sport].some((usual) => usual === position);
  return isUsual ? position : anyPosition;
}

export function blankDraft(sport: Sport | null, now: Date): Draft {
  return {
    sport,
    position: positionIn(sport, anyPosition),
    venue: null,
    venueSearch: '',
    venueName: '',
    startsAt: { date: daysOnOffer(now, zoneOf(null)).min, time: '' },
    durationMin: 60,
    spots: 1,
    payCents: '',
    notes: '',
  };
}

export function repeatOf(callUp: CallUp, now: Date, language: Language): Draft {
  const { sport, position, venueName, lat, lng, durationMin, spots, notes } = callUp;
  return {
    sport,
    position,
    venue: { name: venueName, lat, lng },
    venueSearch: '',
    venueName: '',
    startsAt: sameTimeNextWeek(callUp, now),
    durationMin,
    spots,
    payCents: amountAsTyped(callUp.payCents, language),
    notes,
  };
}
