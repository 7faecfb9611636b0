import type { Page } from '@reforco/contract';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { itemsOf } from '@/shared/api';
import { colors } from '@/shared/theme';
import { useCommonStrings } from '../strings';
import { SectionHeading } from '../ui/SectionHeading';
import { FailedState } from './FailedState';
import { QueryView } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;

function NextPage<Item>({ query }: { query: PagedQuery<Item> }): ReactElement | null {
  const t = useCommonStrings();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.lime} className="py-4" />;
  }
  if (!query.isFetchNextPageError) return null;
  return <FailedState compact error={query.error} onRetry={() => void query.fetchNextPage()} />;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
  header?: ReactNode;
  skeleton?: ReactNode;
  /** An item's heading. Neighbours with the same heading make a section. */
  sectionOf?: (item: Item) => string;
  keyOf?: (item: Item) => string;
  /** Draws each section's items as rows of one card, rather than as cards of their own. */
  joined?: boolean;
  /** For a header with data of its own. By default, pulling down refetches only the list. */
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list that brings its own gutter, and loads the next page as the end comes near. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  skeleton,
  sectionOf,
  keyOf,
  joined,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const items = itemsOf(query.data);

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const section = sectionOf?.(item);
    const isOutside = (neighbour: Item | undefined): boolean =>
      !neighbour || sectionOf?.(neighbour) !== section;
    const first = isOutside(items[index - 1]);
    const joinedBox = joined && [
      'border-x border-b border-raised bg-card px-4',
      first && 'rounded-t-2xl border-t',
      isOutside(items[index + 1]) && 'mb-2 rounded-b-2xl',
    ];
    return (
      <>
        {first && section ? (
          <SectionHeading title={section} className={clsx('pb-3', index > 0 && 'pt-3')} />
        ) : null}
        <View className={clsx(joinedBox || 'pb-2')}>{renderItem(item)}</View>
      </>
    );
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderRow}
      ListHeaderComponent={
        <View className={clsx('gap-4', Boolean(header) && 'pb-4')}>
          {header}
          <QueryView query={query} skeleton={skeleton}>
            {() => items.length === 0 && empty}
          </QueryView>
        </View>
      }
      ListFooterComponent={<NextPage query={query} />}
      // Withheld during a refresh, so that an end reached meanwhile is reported after it.
      onEndReached={query.hasNextPage && !query.isFetching ? loadMore : undefined}
      onEndReachedThreshold={1.5}
      windowSize={9}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="p-4"
    />
  );
}
