import { DateTime } from 'luxon';
import { type Language, locales } from './language';

/** An instant as the clocks at the venue show it, ready to be formatted in the reader's language. */
export function atVenue(instant: Date | string, timeZone: string, language: Language): DateTime {
  return DateTime.fromJSDate(new Date(instant), { zone: timeZone }).setLocale(locales[language]);
}

/** `January` or `janeiro`. Luxon's month tokens use `formatToParts`, and return null on iOS. */
export function formatMonthName(dateTime: DateTime): string {
  return dateTime.toLocaleString({ month: 'long' });
}

/** `Jan` or `jan`. The `short` style of Intl varies: `jan.`, `Sept`. */
export function formatShortMonthName(dateTime: DateTime): string {
  return formatMonthName(dateTime).slice(0, 3);
}

const timePrepositions: Record<Language, string> = { pt: 'às', en: 'at' };

/** `7 January at 21:00`, for texts that may be read on another day. */
export function formatStart(
  { startsAt, timeZone }: { startsAt: Date | string; timeZone: string },
  language: Language,
): string {
  const start = atVenue(startsAt, timeZone, language);
  const date = start.toLocaleString({ day: 'numeric', month: 'long' });
  return `${date} ${timePrepositions[language]} ${start.toFormat('HH:mm')}`;
}
