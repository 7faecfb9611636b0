import type { CallUpFilter } from '@reforco/contract';
import type { ReactElement, ReactNode } from 'react';
import { itemsOf } from '@/shared/api';
import { PagedList } from '@/shared/components/feedback';
import { PushWarning } from '@/shared/push';
import { useGames, useNearbyCallUps } from '../../hooks/useCallUpLists';
import { useDayHeading } from '../../hooks/useDayHeading';
import { usePushWarning } from '../../hooks/usePushWarning';
import { MyGames } from './MyGames';
import { OfferCard } from './OfferCard';

interface CallUpListProps {
  filter: CallUpFilter;
  empty: ReactNode;
}

export function CallUpList({ filter, empty }: CallUpListProps): ReactElement {
  const getDayHeading = useDayHeading();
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
      getSectionTitle={getDayHeading}
      renderItem={(callUp) => <OfferCard callUp={callUp} />}
      empty={empty}
    />
  );
}
