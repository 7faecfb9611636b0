import type { CallUp, RouteRequest } from '@reforco/contract';
import { api, routeQuery } from '@/shared/api';

export type CallUpToPublish = RouteRequest<'publishCallUp'>['body'];

export const recentVenuesQuery = routeQuery('recentVenues');

export function publishCallUp(body: CallUpToPublish): Promise<CallUp> {
  return api('publishCallUp', { body });
}
