import { DateTime } from 'luxon';
import { type Language, locales, type Wording } from './language';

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

export const zoneNames: Record<string, Wording | undefined> = {
  'Europe/Lisbon': { en: 'Lisbon', pt: 'Lisboa' },
  'Atlantic/Madeira': { en: 'Madeira', pt: 'Madeira' },
  'Atlantic/Azores': { en: 'Azores', pt: 'Açores' },
};

const timePrepositions: Record<Language, string> = { pt: 'às', en: 'at' };

/**
 * `7 January at 21:00`, for texts that may be read on another day. The reader's time zone is
 * unknown, so the only zone whose offset differs from the mainland's is labelled: `21:00 (Azores)`.
 */
export function formatStart(
  { startsAt, timeZone }: { startsAt: Date | string; timeZone: string },
  language: Language,
): string {
  const start = atVenue(startsAt, timeZone, language);
  const date = start.toLocaleString({ day: 'numeric', month: 'long' });
  const zoneLabel = timeZone === 'Atlantic/Azores' ? ` (${zoneNames[timeZone]?.[language]})` : '';
  return `${date} ${timePrepositions[language]} ${start.toFormat('HH:mm')}${zoneLabel}`;
}
