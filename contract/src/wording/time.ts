import { DateTime } from 'luxon';
import { type Language, locales } from './language';

/** An instant as the clocks at the venue show it, ready to be formatted in the reader's language. */
export function atVenue(instant: Date | string, timeZone: string, language: Language): DateTime {
  return DateTime.fromJSDate(new Date(instant), { zone: timeZone }).setLocale(locales[language]);
}

const startFormats: Record<Language, string> = {
  pt: "d 'de' MMMM 'às' HH:mm",
  en: "d MMMM 'at' HH:mm",
};

/** `7 January at 21:00`, for texts that may be read on another day. */
export function formatStart(
  { startsAt, timeZone }: { startsAt: Date | string; timeZone: string },
  language: Language,
): string {
  return atVenue(startsAt, timeZone, language).toFormat(startFormats[language]);
}
