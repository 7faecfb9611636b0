import { describe, expect, test } from 'vitest';
import {
  boxAround,
  confirmDeadline,
  distanceKm,
  feeSlices,
  formatEuros,
  formatShortEuros,
  isInBox,
  limits,
  priceFor,
  timeZoneAt,
} from '..';

describe('pricing', () => {
  test.each([
    [1500, 2, 300, 3300],
    [505, 1, 51, 556],
    [504, 1, 50, 554],
    [505, 3, 152, 1667],
  ])('%i cents × %i has a fee of %i and a total of %i', (pay, players, feeCents, totalCents) => {
    expect(priceFor(pay, players)).toEqual({ feeCents, totalCents });
  });

  test('spare cents of the fee go to the earliest accepted', () => {
    expect(feeSlices(152, 3)).toEqual([51, 51, 50]);
  });

  test('the slices add up for every price that can be published', () => {
    const uneven = [];
    for (let pay = limits.payCents.min; pay <= limits.payCents.max; pay++) {
      for (let players = 1; players <= limits.spots.max; players++) {
        const { feeCents } = priceFor(pay, players);
        if (feeSlices(feeCents, players).reduce((a, b) => a + b) !== feeCents)
          uneven.push([pay, players]);
      }
    }
    expect(uneven).toEqual([]);
  });

  test('euros read as each language writes them', () => {
    expect([formatEuros(3300, 'en'), formatEuros(3300, 'pt')]).toEqual(['€33.00', '33,00\u00A0€']);
    expect([formatShortEuros(1500, 'en'), formatShortEuros(1250, 'en')]).toEqual(['€15', '€12.50']);
  });
});

describe('geography', () => {
  test.each([
    ['Melgaço', 42.11, -8.26, 'Europe/Lisbon'],
    ['Miranda do Douro', 41.49, -6.27, 'Europe/Lisbon'],
    ['Vilar Formoso', 40.61, -6.83, 'Europe/Lisbon'],
    ['Barrancos', 38.13, -6.98, 'Europe/Lisbon'],
    ['Vila Real de Santo António', 37.19, -7.42, 'Europe/Lisbon'],
    ['Sagres', 37.01, -8.94, 'Europe/Lisbon'],
    ['Porto Santo', 33.06, -16.33, 'Atlantic/Madeira'],
    ['Corvo', 39.67, -31.11, 'Atlantic/Azores'],
    ['Santa Maria', 36.95, -25.14, 'Atlantic/Azores'],
    ['Cáceres', 39.47, -6.37, undefined],
    ['Huelva', 37.26, -6.95, undefined],
    ['Madrid', 40.42, -3.7, undefined],
    ['Tenerife', 28.46, -16.25, undefined],
  ])('%s has the right time zone, or none outside Portugal', (_, lat, lng, timeZone) => {
    expect(timeZoneAt({ lat, lng })).toBe(timeZone);
  });

  test('Lisbon is 274 km from Porto', () => {
    expect(distanceKm({ lat: 38.7223, lng: -9.1393 }, { lat: 41.1579, lng: -8.6291 })).toBeCloseTo(
      274,
      0,
    );
  });

  test('the box around a point leaves out nothing within the radius', () => {
    const centre = { lat: 42.1, lng: -8.2 };
    const steps = Array.from({ length: 281 }, (_, step) => (step - 140) / 200);
    const inRadius = steps
      .flatMap((north) =>
        steps.map((east) => ({ lat: centre.lat + north, lng: centre.lng + east })),
      )
      .filter((point) => distanceKm(centre, point) <= 50);
    expect(inRadius.length).toBeGreaterThan(30_000);
    expect(inRadius.filter((point) => !isInBox(point, boxAround(centre, 50)))).toEqual([]);
  });
});

test('the time to confirm is 48 elapsed hours, also across a clock change', () => {
  expect(confirmDeadline({ startsAt: '2027-03-27T20:00Z', durationMin: 90 })).toEqual(
    new Date('2027-03-29T21:30Z'),
  );
});
