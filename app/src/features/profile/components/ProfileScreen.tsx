import type { ReactElement } from 'react';
import { refreshQueries, useMe } from '@/shared/api';
import { SportList } from '@/shared/athletes';
import { TabScreen } from '@/shared/components/layout';
import {
  ActionCard,
  IconButton,
  Notice,
  ReputationCard,
  Row,
  RowGroup,
} from '@/shared/components/ui';
import type { ScreenProps } from '@/shared/navigation';
import { homeOf, usePlaceName } from '@/shared/places';
import { useProfileStrings } from '../strings';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const t = useProfileStrings();
  const me = useMe();
  const town = usePlaceName(homeOf(me));
  const reach = [town, t('radius.km', { km: me.radiusKm })].filter(Boolean).join(' · ');
  const edit = (): void => navigation.navigate('EditProfile');
  return (
    <TabScreen
      title={t('tab.title')}
      trailing={
        <IconButton
          icon="settings-outline"
          variant="raised"
          label={t('tab.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      onRefresh={() => refreshQueries(['me'])}
    >
      {me.suspendedAt !== null && (
        <Notice hue="red" title={t('tab.suspendedTitle')} text={t('tab.suspendedText')} />
      )}
      <ReputationCard person={me} />
      <RowGroup>
        {me.admin && (
          <Row
            icon="shield-checkmark-outline"
            hue="yellow"
            title={t('tab.support')}
            detail={t('tab.supportDetail')}
            onPress={() => navigation.navigate('Support')}
          />
        )}
        <Row icon="create-outline" hue="lime" title={t('edit.title')} onPress={edit} />
        <Row
          icon="navigate-outline"
          title={t('reach.title')}
          detail={reach}
          onPress={() => navigation.navigate('Reach')}
        />
        <Row
          icon="heart-outline"
          title={t('tab.favourites')}
          detail={t('tab.favouritesDetail')}
          onPress={() => navigation.navigate('Favourites')}
        />
        <Row
          icon="star-outline"
          title={t('tab.publicProfile')}
          onPress={() => navigation.navigate('PublicProfile', { userId: me.id })}
        />
      </RowGroup>
      {me.sports.length > 0 ? (
        <SportList sports={me.sports} />
      ) : (
        <ActionCard
          icon="football-outline"
          title={t('sports.noneTitle')}
          text={t('sports.noneText')}
          onPress={edit}
        />
      )}
    </TabScreen>
  );
}
