import type { CallUpFilter, NearbyCallUp, Page, Pin, Point } from '@reforco/contract';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fleeting } from '@/shared/api';
import { boxOf } from '@/shared/map';
import { nearbyCallUpsQuery, pinsQuery } from '../api/home-api';
import type { List } from './useCallUpLists';

export function usePins(filter: CallUpFilter): UseQueryResult<Page<Pin>> {
  return useQuery(pinsQuery(filter));
}

export function useCallUpsAt(pins: readonly Point[], filter: CallUpFilter): List<NearbyCallUp> {
  return useInfiniteQuery({ ...nearbyCallUpsQuery({ ...filter, ...boxOf(pins) }), ...fleeting });
}
