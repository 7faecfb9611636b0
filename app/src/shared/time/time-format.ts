import {
  atVenue,
  DAY_MS,
  endOf,
  fillIn,
  formatMonthName,
  formatShortMonthName,
  HOUR_MS,
  type Language,
  MINUTE_MS,
  type Wording,
  zoneNames,
} from '@reforco/contract';
import type { DateTime } from 'luxon';

type Instant = Date | string;

interface Slot {
  startsAt: Instant;
  durationMin: number;
  timeZone: string;
}

const nearDays: Record<number, Wording | undefined> = {
  [-1]: { en: 'Yesterday', pt: 'Ontem' },
  0: { en: 'Today', pt: 'Hoje' },
  1: { en: 'Tomorrow', pt: 'Amanhã' },
};

/** Spelled out because the system's short names for Portugal are whole words. */
const weekdays: Record<Language, string[]> = {
  en: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
  pt: ['Seg', 'Ter', 'Qua', 'Qui', 'Sex', 'Sáb', 'Dom'],
};

const justNow: Wording = { en: 'Just now', pt: 'Agora mesmo' };
const sinceThen: Wording = { en: '{span} ago', pt: 'Há {span}' };

/** Where `zone` is left out, it is the phone's. */
export interface TimeFormat {
  now: Date;
  /** Calendar days from today: 0 today, 1 tomorrow, -1 yesterday. */
  daysAhead: (instant: Instant, zone?: string) => number;
  /** `Today`, `Sat 9 Jan`, or in another year `9 Jan 2026`. */
  day: (instant: Instant, zone?: string) => string;
  /** `Azores`, or null while the phone's clock shows the same time as the zone's. */
  zoneLabel: (instant: Instant, zone?: string) => string | null;
  /** `21:00` or `21:00 (Azores)`. */
  clock: (instant: Instant, zone?: string) => string;
  /** `Today, 21:00`. */
  dayAndClock: (instant: Instant, zone?: string) => string;
  /** For the middle of a sentence: `today, 20:30` or `hoje às 20:30`. */
  formatInline: (instant: Instant, zone?: string) => string;
  /** Follows "by" or "até". Like `formatInline`, but today is `20:30` or `às 20:30`. */
  deadline: (instant: Instant, zone?: string) => string;
  /** `Today, 21:00–22:00`. */
  range: (slot: Slot) => string;
  /** `5 min ago`, or the day and time once a day has passed. */
  ago: (instant: Instant) => string;
  /** `January`, or in another year `January 2026`. */
  month: (instant: Instant, zone?: string) => string;
}

function dayNumber(moment: DateTime): number {
  return Math.floor((moment.toMillis() + moment.offset * MINUTE_MS) / DAY_MS);
}

export function timeFormat(now: Date, language: Language, phoneZone = 'system'): TimeFormat {
  const local = (instant: Instant, zone = phoneZone): DateTime => atVenue(instant, zone, language);
  const isThisYear = (moment: DateTime): boolean => moment.year === local(now).year;

  const format: TimeFormat = {
    now,
    daysAhead: (instant, zone) => dayNumber(local(instant, zone)) - dayNumber(local(now, zone)),
    day(instant, zone) {
      const near = nearDays[format.daysAhead(instant, zone)];
      if (near) return near[language];
      const moment = local(instant, zone);
      const date = `${moment.day} ${formatShortMonthName(moment)}`;
      const weekday = weekdays[language][moment.weekday - 1];
      return isThisYear(moment) ? `${weekday} ${date}` : `${date} ${moment.year}`;
    },
    zoneLabel(instant, zone) {
      if (!zone || local(instant, zone).offset === local(instant).offset) return null;
      return zoneNames[zone]?.[language] ?? zone;
    },
    clock(instant, zone) {
      const label = format.zoneLabel(instant, zone);
      return local(instant, zone).toFormat('HH:mm') + (label ? ` (${label})` : '');
    },
    dayAndClock: (instant, zone) => `${format.day(instant, zone)}, ${format.clock(instant, zone)}`,
    formatInline(instant, zone) {
      const nearDay = nearDays[format.daysAhead(instant, zone)]?.[language].toLowerCase();
      const clock = format.clock(instant, zone);
      if (language === 'en') return `${nearDay ?? format.day(instant, zone)}, ${clock}`;
      // No weekday: its abbreviation reads as a word in a sentence, as in "até ter 12 jan".
      const moment = local(instant, zone);
      return `${nearDay ?? `${moment.day} de ${formatMonthName(moment)}`} às ${clock}`;
    },
    deadline(instant, zone) {
      if (format.daysAhead(instant, zone) !== 0) return format.formatInline(instant, zone);
      const clock = format.clock(instant, zone);
      return language === 'pt' ? `às ${clock}` : clock;
    },
    range({ startsAt, durationMin, timeZone }) {
      const from = local(startsAt, timeZone).toFormat('HH:mm');
      const to = format.clock(endOf({ startsAt, durationMin }), timeZone);
      return `${format.day(startsAt, timeZone)}, ${from}–${to}`;
    },
    ago(instant) {
      const elapsed = now.getTime() - new Date(instant).getTime();
      if (elapsed < MINUTE_MS) return justNow[language];
      if (elapsed >= DAY_MS) return format.dayAndClock(instant);
      const [unitMs, unit] = elapsed < HOUR_MS ? [MINUTE_MS, 'min'] : [HOUR_MS, 'h'];
      return fillIn(sinceThen[language], { span: `${Math.floor(elapsed / unitMs)} ${unit}` });
    },
    month(instant, zone) {
      const moment = local(instant, zone);
      const name = formatMonthName(moment) + (isThisYear(moment) ? '' : ` ${moment.year}`);
      return name.charAt(0).toUpperCase() + name.slice(1);
    },
  };
  return format;
}
