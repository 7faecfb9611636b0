import type { NewReview, Review } from '@reforco/contract';
import { api, type RouteQuery, routeQuery } from '@/shared/api';

export function matchQuery(id: string): RouteQuery<'callUp'> {
  return routeQuery('callUp', { params: { id } });
}

export function sendReview(callUpId: string, body: NewReview): Promise<Review> {
  return api('review', { params: { id: callUpId }, body });
}
