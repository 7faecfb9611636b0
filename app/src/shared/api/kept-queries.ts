import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryState } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { z } from 'zod';
import { CACHE_LIFE_MS, queryClient } from './query-client';

/** Android cannot read back a stored value much over 2 MB. */
const MOST_KEPT_QUERIES = 60;

const pagesSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** The last good answer, even if a refetch has failed since. Of a list, its first page. */
function keptState(state: QueryState): QueryState {
  const list = pagesSchema.safeParse(state.data).data;
  const data = list
    ? { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) }
    : state.data;
  return { ...state, data, status: 'success', error: null, fetchFailureReason: null };
}

function serialize(client: PersistedClient): string {
  const queries = client.clientState.queries
    .map((query) => ({ ...query, state: keptState(query.state) }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(
      ({ queryHash }, rank) =>
        rank < MOST_KEPT_QUERIES || queryClient.getQueryCache().get(queryHash)?.isActive(),
    );
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Loads the answers stored under `key`, and stores new ones there until the result is called. */
export async function keepQueries(key: string): Promise<() => void> {
  let open = true;
  const persister = createAsyncStoragePersister({
    key,
    serialize,
    storage: {
      getItem: (name) => AsyncStorage.getItem(name),
      removeItem: (name) => AsyncStorage.removeItem(name),
      // Writes are throttled, so one can still fall due after sign-out has wiped the key.
      setItem: (name, value) => open && AsyncStorage.setItem(name, value),
    },
  });
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_LIFE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.fleeting,
    },
  });
  // The persister has already thrown away a copy that it could not read.
  await restored.catch(() => undefined);
  return () => {
    open = false;
    unsubscribe();
  };
}
