import { useNavigation } from '@react-navigation/native';
import type { Role } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { EmptyState, PagedList } from '@/shared/components/feedback';
import { TabScreen } from '@/shared/components/layout';
import { Chip, ChipRow } from '@/shared/components/ui';
import { useTimeFormat } from '@/shared/time';
import { setMode, useMode } from '@/state/mode';
import { useHistory } from '../hooks/useHistory';
import { useHistoryStrings } from '../strings';
import { ResultCard } from './ResultCard';

const filters = [undefined, 'athlete', 'organizer'] as const;

function NoMatches({ role }: { role: Role | undefined }): ReactElement {
  const t = useHistoryStrings();
  const navigation = useNavigation();
  const mode = useMode();

  function findGame(): void {
    setMode('athlete');
    navigation.navigate('Tabs', { screen: 'Home' });
  }

  return (
    <EmptyState
      icon="time-outline"
      title={t('empty.title')}
      text={t(`empty.${role ?? 'all'}`)}
      action={
        (role ?? mode) === 'organizer'
          ? { label: t('empty.create'), onPress: () => navigation.navigate('NewCallUp') }
          : { label: t('empty.find'), onPress: findGame }
      }
    />
  );
}

export function HistoryScreen(): ReactElement {
  const t = useHistoryStrings();
  const time = useTimeFormat();
  const [role, setRole] = useState<Role>();
  const history = useHistory(role);
  return (
    <TabScreen title={t('title')} scroll={false}>
      <View className="px-4">
        <ChipRow>
          {filters.map((filter) => (
            <Chip
              key={filter ?? 'all'}
              label={t(`filter.${filter ?? 'all'}`)}
              role="radio"
              selected={filter === role}
              onPress={() => setRole(filter)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        key={role}
        query={history}
        getSectionTitle={({ startsAt, timeZone }) => time.month(startsAt, timeZone)}
        renderItem={(entry) => <ResultCard entry={entry} />}
        empty={<NoMatches role={role} />}
      />
    </TabScreen>
  );
}
