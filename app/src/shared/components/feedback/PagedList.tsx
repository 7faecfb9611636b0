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

interface ListRowProps<Item> {
  item: Item;
  renderItem: (item: Item) => ReactNode;
  sectionTitle: string | undefined;
  isFirstRow: boolean;
  startsSection: boolean;
  endsCard: boolean;
  joined: boolean;
}

/** FlatList renders every mounted row again as it scrolls. As a component, the row is memoized. */
function ListRow<Item>({
  item,
  renderItem,
  sectionTitle,
  isFirstRow,
  startsSection,
  endsCard,
  joined,
}: ListRowProps<Item>): ReactElement {
  const joinedClasses = [
    'border-x border-b border-raised bg-card px-4',
    startsSection && 'rounded-t-2xl border-t',
    endsCard && 'mb-2 rounded-b-2xl',
  ];
  return (
    <>
      {startsSection && sectionTitle ? (
        <SectionHeading title={sectionTitle} className={clsx('pb-3', !isFirstRow && 'pt-3')} />
      ) : null}
      <View className={clsx(joined ? joinedClasses : 'pb-2')}>{renderItem(item)}</View>
    </>
  );
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  empty: ReactNode;
  header?: ReactNode;
  skeleton?: ReactNode;
  /** An item's heading. Neighbours with the same heading make a section. */
  getSectionTitle?: (item: Item) => string;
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
  getSectionTitle,
  joined = false,
  onRefresh,
}: PagedListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh ?? query.refetch);
  const items = itemsOf(query.data);

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const sectionTitle = getSectionTitle?.(item);
    const isInSection = (neighbour: Item | undefined): boolean =>
      neighbour !== undefined && getSectionTitle?.(neighbour) === sectionTitle;
    return (
      <ListRow
        item={item}
        renderItem={renderItem}
        sectionTitle={sectionTitle}
        isFirstRow={index === 0}
        startsSection={!isInSection(items[index - 1])}
        endsCard={joined && !isInSection(items[index + 1])}
        joined={joined}
      />
    );
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      data={items}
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
      onEndReached={query.hasNextPage && !query.isFetching ? loadNextPage : undefined}
      onEndReachedThreshold={1.5}
      // Small batches keep each render short, so that a tap does not wait behind one.
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={7}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="p-4"
    />
  );
}
