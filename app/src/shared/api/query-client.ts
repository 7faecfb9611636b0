import { DAY_MS, MINUTE_MS } from '@reforco/contract';
import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './api-error';

export const CACHE_LIFE_MS = 14 * DAY_MS;

/** Spread into a query whose answers are not worth keeping for offline use, such as a search. */
export const fleeting = { gcTime: 5 * MINUTE_MS, meta: { fleeting: true } };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: CACHE_LIFE_MS,
      // The default re-renders only for properties that were already read. A screen's body renders
      // after its header, so it would miss a response that arrives in between.
      notifyOnChangeProps: 'all',
      retry: (failures, error) => failures < 2 && error instanceof ApiError && error.isTransient,
    },
    // An action fails at once when offline. Queued, it could move money long after the tap.
    mutations: { networkMode: 'always' },
  },
});
