import { atVenue } from '@reforco/contract';
import type { ReactElement } from 'react';
import { FavouriteButton } from '@/shared/athletes';
import { QueryView, shownData } from '@/shared/components/feedback';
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
  const other = isOwn ? undefined : profile;
  const canInvite = other !== undefined && other.sports.length > 0 && !other.blocked;
  const month =
    other &&
    atVenue(other.createdAt, 'system', language).toLocaleString({ month: 'long', year: 'numeric' });

  return (
    <BackScreen
      title={t('title')}
      subtitle={isOwn ? t('own') : month && t('since', { month })}
      scroll={!profile}
      trailing={
        other && (
          <>
            {canInvite && <FavouriteButton athlete={other} />}
            <SafetyMenu profile={other} />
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
      <QueryView query={query}>{(loaded) => <ProfileRecord profile={loaded} />}</QueryView>
    </BackScreen>
  );
}
