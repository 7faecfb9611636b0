import type { CallUp, CallUpFilter } from '@reforco/contract';
import type { ReactElement, ReactNode } from 'react';
import { itemsOf } from '@/shared/api';
import { PagedList } from '@/shared/components/feedback';
import { PushWarning } from '@/shared/push';
import { useTimeFormat } from '@/shared/time';
import { useGames, useNearbyCallUps } from '../../hooks/useCallUpLists';
import { usePushWarning } from '../../hooks/usePushWarning';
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
  const pushWarning = usePushWarning();
  const hasGames = itemsOf(games.data).length > 0;
  const header = (pushWarning.due || hasGames) && (
    <>
      {pushWarning.due && <PushWarning onDismiss={pushWarning.dismiss} />}
      {hasGames && <MyGames games={games} />}
    </>
  );
  return (
    <PagedList
      query={callUps}
      header={header}
      sectionOf={({ startsAt, timeZone }: CallUp) => time.day(startsAt, timeZone)}
      renderItem={(callUp) => <OfferCard callUp={callUp} />}
      empty={empty}
    />
  );
}
