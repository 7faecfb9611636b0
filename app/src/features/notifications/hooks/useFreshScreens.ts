import type { Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '@/shared/api';
import { watchInbox } from '../api/watch-inbox';
import { inBursts } from '../in-bursts';

const changesWithNews = ({ queryKey }: Query): boolean =>
  queryKey[0] !== 'geocode' && queryKey[0] !== 'operator';

async function refreshScreens(): Promise<void> {
  // A first load is left to finish rather than restarted, so its answer may predate the news.
  const loading = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: (query) => query.state.data === undefined && changesWithNews(query),
  });
  await queryClient.invalidateQueries({ predicate: changesWithNews });
  await queryClient.invalidateQueries({ predicate: (query) => loading.includes(query) });
}

/** Refetches what is on screen whenever the server says that something changed. */
export function useFreshScreens(): void {
  useEffect(() => inBursts(watchInbox, () => void refreshScreens()), []);
}
