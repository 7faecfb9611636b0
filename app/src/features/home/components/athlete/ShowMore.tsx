import type { ReactElement } from 'react';
import { Button } from '@/shared/components/ui';
import type { List } from '../../hooks/useCallUpLists';
import { useHomeStrings } from '../../strings';

/** The next page of a list that seldom has one. */
export function ShowMore<Item>({ list }: { list: List<Item> }): ReactElement | null {
  const t = useHomeStrings();
  if (!list.hasNextPage) return null;
  return (
    <Button
      label={t('showMore')}
      variant="secondary"
      size="small"
      needsConnection
      busy={list.isFetchingNextPage}
      onPress={() => void list.fetchNextPage()}
    />
  );
}
