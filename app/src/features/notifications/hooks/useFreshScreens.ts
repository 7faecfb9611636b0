import type { Query } from '@tanstack/react-query';
import { useEffect } from 'react';
import { refreshMatchingQueries } from '@/shared/api';
import { watchInbox } from '../api/watch-inbox';
import { inBursts } from '../in-bursts';

const changesWithNews = ({ queryKey }: Query): boolean =>
  queryKey[0] !== 'geocode' && queryKey[0] !== 'operator';

/** Refetches the queries on screen whenever the server reports a change. */
export function useFreshScreens(): void {
  useEffect(() => inBursts(watchInbox, () => void refreshMatchingQueries(changesWithNews)), []);
}
