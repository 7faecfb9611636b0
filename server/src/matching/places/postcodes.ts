import { type Box, isInBox, type Point } from '@reforco/contract';

/** Roughly where the postcodes from each number up to the next are used. */
const areas: (Box & { from: number })[] = [
  { from: 1000, west: -9.3, south: 38.68, east: -9.08, north: 38.85 },
  { from: 2000, west: -9.2, south: 38.7, east: -7.9, north: 40 },
  { from: 2500, west: -9.55, south: 38.95, east: -8.85, north: 39.55 },
  { from: 2600, west: -9.55, south: 38.65, east: -8.85, north: 39.08 },
  { from: 2800, west: -9.3, south: 38.4, east: -8.45, north: 38.85 },
  { from: 3000, west: -9, south: 39.7, east: -7.25, north: 41.1 },
  { from: 4000, west: -8.9, south: 40.8, east: -7.7, north: 41.5 },
  { from: 4700, west: -8.9, south: 41.2, east: -7.65, north: 42.2 },
  { from: 5000, west: -8.15, south: 40.9, east: -6.15, north: 42 },
  { from: 6000, west: -8.3, south: 39.3, east: -6.75, north: 41.1 },
  { from: 7000, west: -8.95, south: 37.3, east: -6.9, north: 39.65 },
  { from: 8000, west: -9, south: 36.9, east: -7.35, north: 37.55 },
  { from: 9000, west: -17.4, south: 32.3, east: -16.15, north: 33.2 },
  { from: 9500, west: -26, south: 36.8, east: -24.9, north: 38 },
  { from: 9700, west: -31.4, south: 38.3, east: -27, north: 39.85 },
];

/** Takes a postcode's first four digits. */
export function mayHavePostcode(point: Point, postcode: number): boolean {
  const area = areas.findLast(({ from }) => from <= postcode);
  return !area || isInBox(point, area);
}
