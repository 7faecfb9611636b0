import type {
  DisputeCase,
  Message,
  Page,
  ReportCase,
  StuckMoney,
  Suspension,
} from '@reforco/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  disputeQuery,
  disputesQuery,
  reportsQuery,
  stuckMoneyQuery,
  suspensionsQuery,
  threadQuery,
} from '../api/support-api';

type Paged<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

export function useOpenDisputes(): Paged<DisputeCase> {
  return useInfiniteQuery(disputesQuery);
}

export function useDispute(id: string): UseQueryResult<DisputeCase> {
  return useQuery(disputeQuery(id));
}

export function useThread(callUpId: string): Paged<Message> {
  return useInfiniteQuery(threadQuery(callUpId));
}

export function useStuckMoney(): Paged<StuckMoney> {
  return useInfiniteQuery(stuckMoneyQuery);
}

export function useOpenReports(): Paged<ReportCase> {
  return useInfiniteQuery(reportsQuery);
}

export function useSuspensions(): Paged<Suspension> {
  return useInfiniteQuery(suspensionsQuery);
}
