import type { CallUp } from '@reforco/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createCallUpQuery } from '@/shared/api';
import type { NamedPoint } from '@/shared/places';
import { recentVenuesQuery } from '../api/new-call-up-api';

export function useEarlierCallUp(id: string): UseQueryResult<CallUp> {
  return useQuery(createCallUpQuery(id));
}

export function useRecentVenues(): NamedPoint[] {
  const venues = useQuery(recentVenuesQuery).data?.items ?? [];
  return venues.map(({ venueName, ...point }) => ({ ...point, name: venueName }));
}
