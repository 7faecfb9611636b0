import { atVenue } from '@reforco/contract';
import type { ReactElement } from 'react';
import { isRefusal } from '@/shared/api';
import { FavouriteButton } from '@/shared/athletes';
import { EmptyState, QueryView, shownData } from '@/shared/components/feedback';
import { BackScreen } from '@/shared/components/layout';
import { Button } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import { useUserId } from '@/state/session';
import { usePublicProfile } from '../hooks/usePublicProfile';
import { usePublicProfileStrings } from '../strings';
import { ProfileRecord } from './ProfileRecord';
import { SafetyMenu } from './SafetyMenu';

export function PublicProfileScreen({
  route,
  navigation,
}: ScreenProps<'PublicProfile'>): ReactElement {
  const { userId } = route.params;
  const t = usePublicProfileStrings();
  const language = useLanguage();
  const isOwn = useUserId() === userId;
  const query = usePublicProfile(userId);
  const profile = shownData(query);
  const otherProfile = isOwn ? undefined : profile;
  const canInvite =
    otherProfile !== undefined && otherProfile.sports.length > 0 && !otherProfile.blocked;
  const month =
    otherProfile &&
    atVenue(otherProfile.createdAt, 'system', language).toLocaleString({
      month: 'long',
      year: 'numeric',
    });

  return (
    <BackScreen
      title={t('title')}
      subtitle={isOwn ? t('own') : month && t('since', { month })}
      scroll={!profile}
      trailing={
        otherProfile && (
          <>
            {canInvite && <FavouriteButton athlete={otherProfile} />}
            <SafetyMenu profile={otherProfile} />
          </>
        )
      }
      footer={
        canInvite && (
          <Button
            label={t('invite')}
            icon="paper-plane-outline"
            onPress={() => navigation.navigate('Invite', { athleteId: userId })}
          />
        )
      }
    >
      {isRefusal(query.error, 'not_found') ? (
        <EmptyState
          icon="person-outline"
          title={t('unavailable.title')}
          action={{ label: t('unavailable.back'), onPress: navigation.goBack }}
        />
      ) : (
        <QueryView query={query}>{(loaded) => <ProfileRecord profile={loaded} />}</QueryView>
      )}
    </BackScreen>
  );
}
