import type { PublicProfile } from '@reforco/contract';
import type { ReactElement } from 'react';
import { SportList } from '@/shared/athletes';
import { EmptyState, PagedList } from '@/shared/components/feedback';
import { Notice, ReputationCard, SectionHeading } from '@/shared/components/ui';
import { useReviewsOf, useUnblock } from '../hooks/usePublicProfile';
import { usePublicProfileStrings } from '../strings';
import { ReviewCard } from './ReviewCard';

export function ProfileRecord({ profile }: { profile: PublicProfile }): ReactElement {
  const t = usePublicProfileStrings();
  const reviews = useReviewsOf(profile.id);
  const unblocking = useUnblock(profile.id);
  return (
    <PagedList
      query={reviews}
      header={
        <>
          {profile.blocked && (
            <Notice
              hue="yellow"
              icon="ban-outline"
              title={t('blocked.title')}
              text={t('blocked.text')}
              action={{ label: t('blocked.undo'), onPress: () => unblocking.mutate() }}
            />
          )}
          <ReputationCard person={profile} />
          {profile.sports.length > 0 && <SportList sports={profile.sports} />}
          <SectionHeading title={t('reviews.title')} className="-mb-1 pt-1" />
        </>
      }
      empty={
        <EmptyState
          compact
          icon="star-outline"
          title={t('reviews.emptyTitle')}
          text={t('reviews.emptyText')}
        />
      }
      renderItem={(review) => <ReviewCard review={review} />}
    />
  );
}
