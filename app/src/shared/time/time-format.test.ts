import { expect, test } from '@jest/globals';
import { timeFormat } from './time-format';

const now = new Date('2027-01-07T19:00:00Z');
const en = timeFormat(now, 'en', 'Europe/Lisbon');
const pt = timeFormat(now, 'pt', 'Europe/Lisbon');

test.each([
  ['2027-01-07T23:59:00Z', 'Today', 'Hoje'],
  ['2027-01-08T00:00:00Z', 'Tomorrow', 'Amanhã'],
  ['2027-01-06T08:00:00Z', 'Yesterday', 'Ontem'],
  ['2027-01-09T10:00:00Z', 'Sat 9 Jan', 'Sáb 9 jan'],
  ['2026-12-20T10:00:00Z', '20 Dec 2026', '20 dez 2026'],
])('the day of %s is %s', (instant, english, portuguese) => {
  expect([en.day(instant), pt.day(instant)]).toEqual([english, portuguese]);
});

test('the day after the clocks go forward is still tomorrow', () => {
  const eve = timeFormat(new Date('2027-03-28T00:30:00Z'), 'en', 'Europe/Lisbon');
  expect(eve.dayAndClock('2027-03-28T23:10:00Z')).toBe('Tomorrow, 00:10');
});

test("a time is the venue's, and labelled only where the phone's clock differs", () => {
  const slot = { startsAt: '2027-01-08T00:30:00Z', durationMin: 90 };
  expect(pt.range({ ...slot, timeZone: 'Atlantic/Azores' })).toBe('Hoje, 23:30–01:00 (Açores)');
  expect(en.range({ ...slot, timeZone: 'Atlantic/Madeira' })).toBe('Tomorrow, 00:30–02:00');
});

test('a deadline fits the middle of a sentence', () => {
  expect(en.deadline('2027-01-07T20:30:00Z')).toBe('20:30');
  expect(en.deadline('2027-01-08T20:30:00Z')).toBe('tomorrow, 20:30');
  expect(en.deadline('2027-01-09T20:30:00Z')).toBe('Sat 9 Jan, 20:30');
});

test.each([
  ['2027-01-07T20:30:00Z', 'às 20:30'],
  ['2027-01-08T20:30:00Z', 'amanhã às 20:30'],
  ['2027-01-09T20:30:00Z', '9 de janeiro às 20:30'],
])('the Portuguese deadline %s reads "até %s"', (instant, expected) => {
  expect(pt.deadline(instant)).toBe(expected);
});

test.each([
  ['2027-01-07T19:00:20Z', 'Just now', 'Agora mesmo'],
  ['2027-01-07T18:00:01Z', '59 min ago', 'Há 59 min'],
  ['2027-01-07T16:30:00Z', '2 h ago', 'Há 2 h'],
  ['2027-01-06T18:42:00Z', 'Yesterday, 18:42', 'Ontem, 18:42'],
])('%s was %s', (instant, english, portuguese) => {
  expect([en.ago(instant), pt.ago(instant)]).toEqual([english, portuguese]);
});

test('a month has its year only when it is not this one', () => {
  expect([pt.month(now), en.month('2026-12-20T10:00:00Z')]).toEqual(['Janeiro', 'December 2026']);
});
