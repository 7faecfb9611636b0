import { expect, test } from '@jest/globals';
import { useQuery } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { queryClient } from './query-client';

test('a screen receives data that arrived before its body first read the query', async () => {
  const options = { queryKey: ['receipt'], queryFn: async () => 'paid' };
  const { result } = renderHook(() => {
    const query = useQuery(options, queryClient);
    return { query, onRefresh: query.refetch };
  });

  await act(() => queryClient.prefetchQuery(options));

  await waitFor(() => expect(result.current.query.data).toBe('paid'), { timeout: 20_000 });
});
