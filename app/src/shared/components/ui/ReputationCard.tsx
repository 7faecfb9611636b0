import type { Me, Person } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonStrings } from '../strings';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { Divider } from './Divider';
import { IconLine } from './IconLine';
import { Text } from './Text';
import { Icon } from './Icon';
import { usePersonName } from './usePersonName';
import { useReputation } from './useReputation';

function Fact({ value, label }: { value: number; label: string }): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      className="flex-1 items-center gap-0.5"
    >
      <Text variant="barTitle" weight="heavy" tabular>
        {value}
      </Text>
      <Text variant="caption" tone="grey" className="text-center">
        {label}
      </Text>
    </View>
  );
}

export function ReputationCard({ person }: { person: Person | Me }): ReactElement {
  const t = useCommonStrings();
  const getName = usePersonName();
  const { rating, noShows, organizerMarks } = useReputation(person);
  return (
    <Card feature hue="lime" className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar person={person} size={60} hue="lime" />
        <View className="flex-1 gap-2">
          <Text variant="section" weight="bold">
            {getName(person)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <View
              accessible
              role="img"
              aria-label={rating ? t('reputation.rated', { rating }) : t('reputation.new')}
              className="flex-row items-center gap-1 rounded-lg bg-lime px-2 py-1"
            >
              {rating !== null && <Icon name="star" size={14} tone="ink" />}
              <Text variant={rating ? 'cardTitle' : 'label'} weight="heavy" tone="ink">
                {rating ?? t('reputation.new')}
              </Text>
            </View>
            <Text variant="supporting" tone="grey">
              {rating
                ? t('reputation.reviews', { count: person.ratingCount })
                : t('reputation.noReviews')}
            </Text>
          </View>
        </View>
      </View>
      <Divider />
      <View className="flex-row">
        <Fact
          value={person.matchesPlayed}
          label={t('reputation.labels.matches', { count: person.matchesPlayed })}
        />
        <Fact
          value={person.ratingCount}
          label={t('reputation.labels.reviews', { count: person.ratingCount })}
        />
        <Fact
          value={person.noShows}
          label={t('reputation.labels.noShows', { count: person.noShows })}
        />
      </View>
      <Divider />
      <View className="gap-2">
        {noShows !== null && person.dropOuts > 0 && (
          <IconLine icon="exit-outline" tone="coral" text={noShows} />
        )}
        <IconLine
          icon="megaphone-outline"
          tone={organizerMarks ? 'coral' : 'grey'}
          text={t('reputation.asOrganizer', {
            record: organizerMarks ?? t('reputation.cleanRecord'),
          })}
        />
      </View>
    </Card>
  );
}
