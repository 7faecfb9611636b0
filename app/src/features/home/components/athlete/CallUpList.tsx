import type { CallUp, CallUpFilter } from '@reforco/contract';
import type { ReactElement, ReactNode } from 'react';
import { itemsOf } from '@/shared/api';
import { PagedList } from '@/shared/components/feedback';
import { useTimeFormat } from '@/shared/time';
import { useGames, useNearbyCallUps } from '../../hooks/useCallUpLists';
import { MyGames } from './MyGames';
import { OfferCard } from './OfferCard';

interface CallUpListProps {
  filter: CallUpFilter;
  empty: ReactNode;
}

export function CallUpList({ filter, empty }: CallUpListProps): ReactElement {
  const time = useTimeFormat();
  const callUps = useNearbyCallUps(filter);
  const games = useGames();
  return (
    <PagedList
      query={callUps}
      header={itemsOf(games.data).length > 0 && <MyGames games={games} />}
      sectionOf={({ startsAt, timeZone }: CallUp) => time.day(startsAt, timeZone)}
      renderItem={(callUp) => <OfferCard callUp={callUp} />}
      empty={empty}
    />
  );
}
