import type { Review } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Card, IconButton, Stars, Text } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { useUserId } from '@/state/session';
import { usePublicProfileStrings } from '../strings';

export function ReviewCard({ review }: { review: Review }): ReactElement {
  const { id, authorId, authorName, authorPhotoUrl, stars, comment, createdAt } = review;
  const t = usePublicProfileStrings();
  const navigation = useAppNavigation();
  const time = useTimeFormat();
  const isOwn = useUserId() === authorId;
  return (
    <Card role="group" aria-label={authorName} className="gap-2">
      <View className="min-h-11 flex-row items-center gap-3">
        <Avatar person={{ displayName: authorName, photoUrl: authorPhotoUrl }} size={36} />
        <View className="flex-1 gap-0.5">
          <Text variant="supporting" weight="semibold">
            {authorName}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Stars value={stars} />
            <Text variant="caption" tone="grey">
              {time.day(createdAt)}
            </Text>
          </View>
        </View>
        {!isOwn && (
          <IconButton
            icon="flag-outline"
            tone="outline"
            label={t('reviews.report', { name: authorName })}
            className="-mr-2"
            onPress={() => navigation.navigate('Report', { subject: 'review', subjectId: id })}
          />
        )}
      </View>
      {comment ? <Text variant="supporting">{comment}</Text> : null}
    </Card>
  );
}
