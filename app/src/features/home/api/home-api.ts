import type { CallUpFilter } from '@reforco/contract';
import { type PagedQuery, pagedQuery, type RouteQuery, routeQuery } from '@/shared/api';

export function nearbyCallUpsQuery(filter: CallUpFilter): PagedQuery<'nearbyCallUps'> {
  return pagedQuery('nearbyCallUps', { query: filter });
}

export function pinsQuery(filter: CallUpFilter): RouteQuery<'callUpPins'> {
  return routeQuery('callUpPins', { query: filter });
}

export const gamesQuery = pagedQuery('games');

export const organizedCallUpsQuery = pagedQuery('organizedCallUps');

export const latestNotificationQuery = routeQuery('notifications', { query: { limit: 1 } });
