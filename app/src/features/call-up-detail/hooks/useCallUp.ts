import { useIsFocused } from '@react-navigation/native';
import { type CallUpDetail, MINUTE_MS } from '@reforco/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createCallUpQuery } from '@/shared/api';

/** Participants get live updates. Polling covers other viewers, and deadlines that raise no event. */
const POLL_INTERVAL_MS = MINUTE_MS;

export function useCallUp(id: string): UseQueryResult<CallUpDetail> {
  const isFocused = useIsFocused();
  return useQuery({ ...createCallUpQuery(id), refetchInterval: isFocused && POLL_INTERVAL_MS });
}
