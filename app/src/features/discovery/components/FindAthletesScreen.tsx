import { type CallUpDetail, callUpTitle, limits } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { EmptyState, PagedList, QueryView } from '@/shared/components/feedback';
import { BackScreen } from '@/shared/components/layout';
import { Notice, SegmentedSwitch } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { useFavourites, useNearbyAthletes } from '../hooks/useAthletes';
import { useCallUp } from '../hooks/useInvitation';
import { useDiscoveryStrings } from '../strings';
import { AthleteCard } from './AthleteCard';

function Candidates({ callUp }: { callUp: CallUpDetail }): ReactElement {
  const t = useDiscoveryStrings();
  const [source, setSource] = useState<'nearby' | 'favourites'>('nearby');
  const nearby = useNearbyAthletes(callUp, callUp.sport);
  const favourites = useFavourites(callUp.sport);
  return (
    <PagedList
      query={source === 'nearby' ? nearby : favourites}
      header={
        <SegmentedSwitch
          label={t('find.source')}
          options={[
            { value: 'nearby', label: t('find.nearVenue') },
            { value: 'favourites', label: t('favourites.title') },
          ]}
          value={source}
          onChange={setSource}
        />
      }
      empty={
        source === 'nearby' ? (
          <EmptyState
            icon="people-outline"
            title={t('nearby.emptyTitle')}
            text={t('find.emptyText', { km: limits.nearbyAthletesKm })}
          />
        ) : (
          <EmptyState
            icon="heart-outline"
            title={t('favourites.noneInSport')}
            text={t('favourites.emptyText')}
          />
        )
      }
      renderItem={(athlete) => (
        <AthleteCard athlete={athlete} sport={callUp.sport} callUpId={callUp.id} />
      )}
    />
  );
}

export function FindAthletesScreen({ route }: ScreenProps<'FindAthletes'>): ReactElement {
  const t = useDiscoveryStrings();
  const language = useLanguage();
  const time = useTimeFormat();
  const query = useCallUp(route.params.callUpId);
  const game = query.data;
  const canInvite = game?.actions.includes('invite');
  return (
    <BackScreen
      title={t('find.title')}
      subtitle={
        game && `${callUpTitle(game, language)} · ${time.dayAndClock(game.startsAt, game.timeZone)}`
      }
      scroll={!canInvite}
    >
      <QueryView query={query}>
        {(callUp) =>
          canInvite ? (
            <Candidates callUp={callUp} />
          ) : (
            <Notice hue="yellow" text={t('find.closed')} />
          )
        }
      </QueryView>
    </BackScreen>
  );
}
