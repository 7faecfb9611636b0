import { boxAround, distanceKm, type Point } from '@reforco/contract';
import geohash from 'ngeohash';
import type { UserRow } from './users.tables';

/** Geohash lengths. In Portugal a cell is about 1 km by 0.6 km, and a zone 4 km by 5 km. */
const CELL_LENGTH = 6;
const ZONE_LENGTH = 5;

/** On a globe, a zone's nearest point lies a hair off the searcher's own latitude. */
const CURVATURE_KM = 0.001;

/** Moves a home to the centre of its cell, so that no series of searches can narrow it further. */
export function blurHome(home: Point): Pick<UserRow, 'homeZone' | 'homeCellLat' | 'homeCellLng'> {
  const cell = geohash.encode(home.lat, home.lng, CELL_LENGTH);
  const { latitude, longitude } = geohash.decode(cell);
  return { homeZone: cell.slice(0, ZONE_LENGTH), homeCellLat: latitude, homeCellLng: longitude };
}

/** A zone is four cells across and eight down. */
function cellCentreNearest(point: Point, zone: string): Point {
  const [south, west, north, east] = geohash.decode_bbox(zone);
  const within = (value: number, low: number, high: number, cells: number): number => {
    const halfCell = (high - low) / cells / 2;
    return Math.min(Math.max(value, low + halfCell), high - halfCell);
  };
  return { lat: within(point.lat, south, north, 8), lng: within(point.lng, west, east, 4) };
}

/** The zones that can hold a blurred home within the radius. Any other would be read to its end in vain. */
export function zonesAround(centre: Point, radiusKm: number): string[] {
  const { south, west, north, east } = boxAround(centre, radiusKm);
  return geohash
    .bboxes(south, west, north, east, ZONE_LENGTH)
    .filter(
      (zone) => distanceKm(centre, cellCentreNearest(centre, zone)) <= radiusKm + CURVATURE_KM,
    );
}
