import type { Page, WalletTxn } from '@reforco/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { transactionsQuery } from '../api/wallet-api';

type Pages = InfiniteData<Page<WalletTxn>>;

/** A hold's release takes its place. Side by side, they would read as being paid twice. */
function withoutReleasedHolds({ pages, pageParams }: Pages): Pages {
  const isShown = ({ type, state }: WalletTxn): boolean => type !== 'hold' || state !== 'done';
  return {
    pageParams,
    pages: pages.map((page) => ({ ...page, items: page.items.filter(isShown) })),
  };
}

export function useTransactions(): UseInfiniteQueryResult<Pages> {
  const query = useInfiniteQuery({ ...transactionsQuery, select: withoutReleasedHolds });
  const { data, hasNextPage, fetchNextPage } = query;
  // A page that adds no rows would never bring the list to a new end.
  useEffect(() => {
    if (hasNextPage && data?.pages.at(-1)?.items.length === 0) void fetchNextPage();
  }, [data, hasNextPage, fetchNextPage]);
  return query;
}
