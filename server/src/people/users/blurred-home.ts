import { boxAround, type Point } from '@reforco/contract';
import geohash from 'ngeohash';
import type { UserRow } from './users.tables';

/** Geohash lengths. In Portugal a cell is about 1 km by 0.6 km, and a zone 30 km by 20 km. */
const CELL_LENGTH = 6;
const ZONE_LENGTH = 4;

/** Moves a home to the centre of its cell, so that no series of searches can narrow it further. */
export function blurHome(home: Point): Pick<UserRow, 'homeZone' | 'homeCellLat' | 'homeCellLng'> {
  const cell = geohash.encode(home.lat, home.lng, CELL_LENGTH);
  const { latitude, longitude } = geohash.decode(cell);
  return { homeZone: cell.slice(0, ZONE_LENGTH), homeCellLat: latitude, homeCellLng: longitude };
}

export function zonesAround(centre: Point, radiusKm: number): string[] {
  const { south, west, north, east } = boxAround(centre, radiusKm);
  return geohash.bboxes(south, west, north, east, ZONE_LENGTH);
}
