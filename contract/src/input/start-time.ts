import { DateTime } from 'luxon';
import { z } from 'zod';
import { shifted, windowsMs } from '../rules/deadlines';
import { problem } from './problems';

const notATime = problem({ en: 'Choose a date and a time', pt: 'Escolhe uma data e uma hora' });
const noZone = problem({
  en: 'Give the date and time with their offset, like 2027-03-01T21:00:00Z',
  pt: 'Indica a data e a hora com o fuso, como 2027-03-01T21:00:00Z',
});
const tooSoon = problem({
  en: 'The start must be at least 1 hour from now',
  pt: 'O início tem de ser daqui a pelo menos 1 hora',
});
const tooFar = problem({
  en: 'The start must be at most 30 days from now',
  pt: 'O início tem de ser daqui a 30 dias, no máximo',
});
const skipped = problem({
  en: 'That time does not exist there: the clocks go forward that night',
  pt: 'Essa hora não existe nesse local: os relógios adiantam nessa noite',
});
const repeated = problem({
  en: 'That time happens twice, as the clocks go back that night. Choose which one you mean',
  pt: 'Essa hora acontece duas vezes, porque os relógios atrasam nessa noite. Escolhe qual queres',
});

export const sentInstantSchema = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
    noZone,
  )
  .transform((iso) => new Date(iso));

/** A start that may be published at `now`, which is always the server's. */
export function allowedStartSchema(now: Date): z.ZodDate {
  return z
    .date(notATime)
    .min(shifted(now, windowsMs.shortestNotice), tooSoon)
    .max(shifted(now, windowsMs.longestNotice), tooFar);
}

export interface WallTime {
  /** `2027-03-28` */
  date: string;
  /** `21:00` */
  time: string;
  timeZone: string;
}

/** The instants at which a venue's clocks show this time: one, or none or two at a clock change. */
export function instantsAt({ date, time, timeZone }: WallTime): Date[] {
  const local = DateTime.fromISO(`${date}T${time}`, { zone: timeZone });
  if (local.toFormat('HH:mm') !== time) return [];
  return local
    .getPossibleOffsets()
    .map((each) => each.toJSDate())
    .sort((a, b) => a.getTime() - b.getTime());
}

export const wallTimeSchema = z
  .object({
    date: z.iso.date(notATime),
    time: z.iso.time({ precision: -1, error: notATime }),
    timeZone: z.string(),
    occurrence: z.enum(['first', 'second']).optional(),
  })
  .transform((wallTime, context) => {
    const [first, second] = instantsAt(wallTime);
    if (!first || (second && !wallTime.occurrence)) {
      context.addIssue(first ? repeated : skipped);
      return z.NEVER;
    }
    return second && wallTime.occurrence === 'second' ? second : first;
  });
