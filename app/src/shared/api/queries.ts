import type { Page, RouteAnswer, RouteName } from '@reforco/contract';
import {
  type InfiniteData,
  infiniteQueryOptions,
  type Query,
  type QueryKey,
  queryOptions,
} from '@tanstack/react-query';
import { type ApiRequest, type RequestArguments, type RequestParts, send } from './client';
import { queryClient } from './query-client';

type PagedRouteName = {
  [Name in RouteName]: RouteAnswer<Name> extends Page<unknown> ? Name : never;
}[RouteName];

type Cursor = string | null;

export type RouteQuery<Name extends RouteName> = ReturnType<typeof routeQuery<Name>>;
export type PagedQuery<Name extends PagedRouteName> = ReturnType<typeof pagedQuery<Name>>;

function buildQueryKey<Name extends RouteName>(
  name: Name,
  request?: Partial<ApiRequest<Name>>,
): QueryKey {
  return [name, request ?? {}];
}

export function routeQuery<Name extends RouteName>(
  name: Name,
  ...[request]: RequestArguments<Name>
) {
  return queryOptions({
    queryKey: buildQueryKey(name, request),
    queryFn: ({ signal }) => send<RouteAnswer<Name>>(name, request, { signal }),
  });
}

function atCursor(cursor: Cursor, request: RequestParts = {}): RequestParts {
  return { ...request, query: { ...Object(request.query), cursor } };
}

export function pagedQuery<Name extends PagedRouteName>(
  name: Name,
  ...[request]: RequestArguments<Name>
) {
  type Answer = RouteAnswer<Name> & { nextCursor: Cursor };
  return infiniteQueryOptions<Answer, Error, InfiniteData<Answer>, QueryKey, Cursor>({
    queryKey: buildQueryKey(name, request),
    queryFn: ({ pageParam, signal }) => send(name, atCursor(pageParam, request), { signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function itemsOf<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Marks the queries that match `predicate` as stale, and refetches those on screen. */
export async function refreshMatchingQueries(predicate: (query: Query) => boolean): Promise<void> {
  // Invalidation does not restart an initial fetch, whose response may predate the change.
  const loadingQueries = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: (query) => query.state.data === undefined && predicate(query),
  });
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

/** Refreshes the queries of the routes in `names`, or all queries. */
export function refreshQueries(names?: readonly RouteName[]): Promise<void> {
  return refreshMatchingQueries(
    ({ queryKey }) => names?.some((name) => name === queryKey[0]) ?? true,
  );
}
