import { afterEach, expect, jest, test } from '@jest/globals';
import { QueryObserver } from '@tanstack/react-query';
import { refreshQueries } from './queries';
import { queryClient } from './query-client';
import { meQuery, rememberMe } from './useMe';

jest.useFakeTimers();

const STALE_RESPONSE_DELAY_MS = 1000;

/** Observes a query whose first fetch returns 'stale' after a delay, and later ones 'fresh'. */
function observeSlowQuery(options) {
  const queryFn = jest
    .fn(async () => 'fresh')
    .mockReturnValueOnce(
      new Promise((resolve) => setTimeout(resolve, STALE_RESPONSE_DELAY_MS, 'stale')),
    );
  const observer = new QueryObserver(queryClient, { ...options, queryFn });
  observer.subscribe(jest.fn());
  return observer;
}

afterEach(() => queryClient.clear());

test('a refresh during the initial fetch ends with fresh data', async () => {
  const observer = observeSlowQuery({ queryKey: ['invitations'] });

  void refreshQueries(['invitations']);
  await jest.advanceTimersByTimeAsync(STALE_RESPONSE_DELAY_MS);

  expect(observer.getCurrentResult().data).toBe('fresh');
});

test('a fetch that predates a write does not overwrite the account that it returned', async () => {
  const observer = observeSlowQuery({ queryKey: meQuery.queryKey, initialData: 'stale' });

  rememberMe('fresh');
  await jest.advanceTimersByTimeAsync(STALE_RESPONSE_DELAY_MS);

  expect(observer.getCurrentResult().data).toBe('fresh');
});
