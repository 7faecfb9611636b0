import type { Point } from '@reforco/contract';
import { fleeting, routeQuery, type RouteQuery } from '@/shared/api';

export function geocodeQuery(q: string): RouteQuery<'geocode'> {
  return { ...routeQuery('geocode', { query: { q } }), ...fleeting };
}

export function nearestPlaceQuery({ lat, lng }: Point): RouteQuery<'nearestPlace'> {
  return { ...routeQuery('nearestPlace', { query: { lat, lng } }), staleTime: 'static' };
}
