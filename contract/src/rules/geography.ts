export interface Point {
  lat: number;
  lng: number;
}

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const EARTH_RADIUS_KM = 6371;

/** A few kilometres wider than the land. The mainland is in bands that follow the border. */
const regions: (Box & { timeZone: string })[] = [
  { west: -9.1, south: 40.9, east: -6.15, north: 42.2, timeZone: 'Europe/Lisbon' },
  { west: -9.65, south: 39.6, east: -6.72, north: 40.9, timeZone: 'Europe/Lisbon' },
  { west: -9.65, south: 37.95, east: -6.88, north: 39.6, timeZone: 'Europe/Lisbon' },
  { west: -9.2, south: 36.85, east: -7.15, north: 37.95, timeZone: 'Europe/Lisbon' },
  { west: -17.4, south: 32.3, east: -16.15, north: 33.2, timeZone: 'Atlantic/Madeira' },
  { west: -31.4, south: 36.8, east: -24.9, north: 39.85, timeZone: 'Atlantic/Azores' },
];

export function isInBox({ lat, lng }: Point, box: Box): boolean {
  return lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;
}

/** The time zone of a point in Portugal; undefined for one well outside it. */
export function timeZoneAt(point: Point): string | undefined {
  return regions.find((region) => isInBox(point, region))?.timeZone;
}

const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

/** Haversine distance. */
export function distanceKm(from: Point, to: Point): number {
  const halfChordSquared =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(halfChordSquared));
}

/** The smallest box that holds every point within the radius: a cheap filter before haversine. */
export function boxAround({ lat, lng }: Point, radiusKm: number): Box {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const latReach = toDegrees(angle);
  const lngReach = toDegrees(Math.asin(Math.sin(angle) / Math.cos(toRadians(lat))));
  return {
    west: lng - lngReach,
    south: lat - latReach,
    east: lng + lngReach,
    north: lat + latReach,
  };
}
