import type { Athlete, Page, Point, Sport } from '@reforco/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { athleteQuery, favouritesQuery, nearbyAthletesQuery } from '../api/discovery-api';

type Athletes = UseInfiniteQueryResult<InfiniteData<Page<Athlete>>>;

export function useNearbyAthletes(centre: Point, sport?: Sport): Athletes {
  return useInfiniteQuery(nearbyAthletesQuery(centre, sport));
}

export function useFavourites(sport?: Sport): Athletes {
  return useInfiniteQuery(favouritesQuery(sport));
}

export function useAthlete(id: string): UseQueryResult<Athlete> {
  return useQuery(athleteQuery(id));
}
