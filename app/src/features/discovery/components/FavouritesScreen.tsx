import type { ReactElement } from 'react';
import { EmptyState, PagedList } from '@/shared/components/feedback';
import { BackScreen } from '@/shared/components/layout';
import { useFavourites } from '../hooks/useAthletes';
import { useDiscoveryStrings } from '../strings';
import { AthleteCard } from './AthleteCard';

export function FavouritesScreen(): ReactElement {
  const t = useDiscoveryStrings();
  const favourites = useFavourites();
  return (
    <BackScreen title={t('favourites.title')} scroll={false}>
      <PagedList
        query={favourites}
        empty={
          <EmptyState
            icon="heart-outline"
            title={t('favourites.emptyTitle')}
            text={t('favourites.emptyText')}
          />
        }
        renderItem={(athlete) => <AthleteCard athlete={athlete} />}
      />
    </BackScreen>
  );
}
