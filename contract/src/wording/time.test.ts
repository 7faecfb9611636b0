import { expect, test } from 'vitest';
import { formatStart } from './time';

test.each([
  ['Europe/Lisbon', 'en', '7 January at 21:00'],
  ['Atlantic/Madeira', 'pt', '7 de janeiro às 21:00'],
  ['Atlantic/Azores', 'en', '7 January at 20:00 (Azores)'],
  ['Atlantic/Azores', 'pt', '7 de janeiro às 20:00 (Açores)'],
] as const)('formatStart in %s and %s returns "%s"', (timeZone, language, expected) => {
  expect(formatStart({ startsAt: '2027-01-07T21:00:00Z', timeZone }, language)).toBe(expected);
});
