import { type RouteQuery, routeQuery } from './queries';

export function createCallUpQuery(id: string): RouteQuery<'callUp'> {
  return routeQuery('callUp', { params: { id } });
}
