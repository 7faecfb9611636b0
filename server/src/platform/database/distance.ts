import { EARTH_RADIUS_KM } from '@reforco/contract';
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

type Degrees = SQLWrapper | number;

/** A point given by columns, placeholders or numbers. */
export interface SqlPoint {
  lat: Degrees;
  lng: Degrees;
}

const radians = (degrees: Degrees): SQL => sql`radians(${degrees}::float8)`;

const halfSineSquared = (from: Degrees, to: Degrees): SQL =>
  sql`sin((${radians(to)} - ${radians(from)}) / 2) ^ 2`;

/** The contract's `distanceKm`, for use inside a query. */
export function distanceKmSql(from: SqlPoint, to: SqlPoint): SQL<number> {
  return sql`(${sql.raw(String(2 * EARTH_RADIUS_KM))} * asin(sqrt(
    ${halfSineSquared(from.lat, to.lat)} +
    cos(${radians(from.lat)}) * cos(${radians(to.lat)}) * ${halfSineSquared(from.lng, to.lng)}
  )))`;
}
