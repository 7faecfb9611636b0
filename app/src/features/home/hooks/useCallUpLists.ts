import type { CallUpFilter, Game, NearbyCallUp, OrganizedCallUp, Page } from '@reforco/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { gamesQuery, nearbyCallUpsQuery, organizedCallUpsQuery } from '../api/home-api';

export type List<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

export function useNearbyCallUps(filter: CallUpFilter): List<NearbyCallUp> {
  return useInfiniteQuery(nearbyCallUpsQuery(filter));
}

export function useGames(): List<Game> {
  return useInfiniteQuery(gamesQuery);
}

export function useOrganizedCallUps(): List<OrganizedCallUp> {
  return useInfiniteQuery(organizedCallUpsQuery);
}
