import type { CallUp, RouteRequest } from '@reforco/contract';
import { api, type RouteQuery, routeQuery } from '@/shared/api';

export type CallUpToPublish = RouteRequest<'publishCallUp'>['body'];

export const recentVenuesQuery = routeQuery('recentVenues');

export function callUpQuery(id: string): RouteQuery<'callUp'> {
  return routeQuery('callUp', { params: { id } });
}

export function publishCallUp(body: CallUpToPublish): Promise<CallUp> {
  return api('publishCallUp', { body });
}
