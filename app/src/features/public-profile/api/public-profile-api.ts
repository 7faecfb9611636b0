import { api, type PagedQuery, pagedQuery, type RouteQuery, routeQuery } from '@/shared/api';

export function profileQuery(id: string): RouteQuery<'publicProfile'> {
  return routeQuery('publicProfile', { params: { id } });
}

export function reviewsQuery(id: string): PagedQuery<'reviewsOfUser'> {
  return pagedQuery('reviewsOfUser', { params: { id } });
}

export function unblock(userId: string): Promise<void> {
  return api('unblock', { params: { userId } });
}
