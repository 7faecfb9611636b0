import type { HistoryEntry, Page, Role } from '@reforco/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { historyQuery } from '../api/history-api';

export function useHistory(
  role: Role | undefined,
): UseInfiniteQueryResult<InfiniteData<Page<HistoryEntry>>> {
  return useInfiniteQuery(historyQuery(role));
}
