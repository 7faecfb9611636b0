import { type ReactElement, useDeferredValue, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useMe } from '@/shared/api';
import { EmptyState } from '@/shared/components/feedback';
import { UnderlineTabs } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { homeOf } from '@/shared/places';
import { useCallUpFilter } from '../../hooks/useCallUpFilter';
import { useHomeStrings } from '../../strings';
import { CallUpList } from './CallUpList';
import { CallUpMap } from './CallUpMap';
import { FilterChips } from './FilterChips';
import { NoCallUps } from './NoCallUps';

function NoSportYet(): ReactElement {
  const t = useHomeStrings();
  const navigation = useAppNavigation();
  return (
    <ScrollView contentContainerClassName="p-4">
      <EmptyState
        icon="shirt-outline"
        title={t('noSport.title')}
        text={t('noSport.text')}
        action={{ label: t('addSports'), onPress: () => navigation.navigate('EditProfile') }}
      />
    </ScrollView>
  );
}

export function AthleteHome(): ReactElement {
  const t = useHomeStrings();
  const me = useMe();
  const home = homeOf(me);
  const [view, setView] = useState<'list' | 'map'>('list');
  const [filter, setFilter] = useCallUpFilter();
  // The tab or chip changes at once, and the list or map follows in an interruptible render.
  const deferredView = useDeferredValue(view);
  const deferredFilter = useDeferredValue(filter);
  if (!home || me.sports.length === 0) return <NoSportYet />;

  const empty = (
    <NoCallUps compact={deferredView === 'map'} filter={deferredFilter} onChange={setFilter} />
  );
  return (
    <>
      <View className="gap-1.5 px-4">
        <UnderlineTabs
          options={[
            { value: 'list', label: t('tabs.list') },
            { value: 'map', label: t('tabs.map') },
          ]}
          value={view}
          onChange={setView}
        />
        <FilterChips filter={filter} onChange={setFilter} />
      </View>
      {deferredView === 'list' ? (
        <CallUpList key={JSON.stringify(deferredFilter)} filter={deferredFilter} empty={empty} />
      ) : (
        <CallUpMap home={home} radiusKm={me.radiusKm} filter={deferredFilter} empty={empty} />
      )}
    </>
  );
}
