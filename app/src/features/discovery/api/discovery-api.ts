import { limits, type Point, type Sport } from '@reforco/contract';
import { api, type PagedQuery, pagedQuery, type RouteQuery, routeQuery } from '@/shared/api';

const wholeList = { limit: limits.pageSize.max };

export const openCallUpsQuery = routeQuery('organizedCallUps', {
  query: { state: 'open', ...wholeList },
});

export function nearbyAthletesQuery(
  { lat, lng }: Point,
  sport?: Sport,
): PagedQuery<'nearbyAthletes'> {
  return pagedQuery('nearbyAthletes', { query: { lat, lng, sport } });
}

export function favouritesQuery(sport?: Sport): PagedQuery<'favourites'> {
  return pagedQuery('favourites', { query: { sport } });
}

export function athleteQuery(id: string): RouteQuery<'publicProfile'> {
  return routeQuery('publicProfile', { params: { id } });
}

export function invitationsQuery(id: string): RouteQuery<'invitations'> {
  return routeQuery('invitations', { params: { id }, query: wholeList });
}

export async function invite(callUpId: string, athleteId: string): Promise<void> {
  await api('invite', { params: { id: callUpId }, body: { athleteId } });
}
