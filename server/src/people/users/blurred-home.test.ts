import { distanceKm } from '@reforco/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blurHome, zonesAround } from './blurred-home';

const between = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);

test('a blurred home is within a kilometre, and in a zone that every search that reaches it reads', () => {
  fc.assert(
    fc.property(
      between(33, 42),
      between(-31, -7),
      between(-0.2, 0.2),
      between(-0.2, 0.2),
      (lat, lng, north, east) => {
        const { homeZone, homeCellLat, homeCellLng } = blurHome({ lat, lng });
        const blurred = { lat: homeCellLat, lng: homeCellLng };
        const centre = { lat: lat + north, lng: lng + east };
        expect(distanceKm({ lat, lng }, blurred)).toBeLessThan(1);
        expect(zonesAround(centre, distanceKm(centre, blurred))).toContain(homeZone);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});
