import { useIsFocused } from '@react-navigation/native';
import { type CallUpDetail, SECOND_MS } from '@reforco/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callUpQuery } from '../api/call-up-api';

/** Its parties hear of a change at once. This is for onlookers, and for deadlines that pass in silence. */
const LOOK_AGAIN_MS = 30 * SECOND_MS;

export function useCallUp(id: string): UseQueryResult<CallUpDetail> {
  const inFront = useIsFocused();
  return useQuery({ ...callUpQuery(id), refetchInterval: inFront && LOOK_AGAIN_MS });
}
