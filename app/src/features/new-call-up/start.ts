import {
  type CallUp,
  type Point,
  publishDeadline,
  shifted,
  timeZoneAt,
  type wallTimeSchema,
  windowsMs,
} from '@reforco/contract';
import { DateTime } from 'luxon';
import type { z } from 'zod';

/** A day and a time as the venue's clocks will show them. */
export type Start = Omit<z.input<typeof wallTimeSchema>, 'timeZone'>;

const MAINLAND = 'Europe/Lisbon';

export function zoneOf(venue: Point | null): string {
  return (venue && timeZoneAt(venue)) ?? MAINLAND;
}

function dayOf(instant: Date, zone: string): string {
  return DateTime.fromJSDate(instant, { zone }).toFormat('yyyy-MM-dd');
}

export function daysOnOffer(now: Date, zone: string): { min: string; max: string } {
  return {
    min: dayOf(shifted(now, windowsMs.shortestNotice), zone),
    max: dayOf(shifted(now, windowsMs.longestNotice), zone),
  };
}

/** The first later week that can still be published. A time that the clocks skip is kept, for the form to refuse. */
export function sameTimeNextWeek(
  { startsAt, timeZone }: Pick<CallUp, 'startsAt' | 'timeZone'>,
  now: Date,
): Start {
  const original = DateTime.fromISO(startsAt, { zone: timeZone });
  const after = (weeks: number): Date => original.plus({ weeks }).toJSDate();
  let weeks = 1;
  while (now > publishDeadline({ startsAt: after(weeks) })) weeks += 1;
  return { date: dayOf(after(weeks), timeZone), time: original.toFormat('HH:mm') };
}
