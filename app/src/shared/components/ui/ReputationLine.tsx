import type { Me, Person, Role } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCommonStrings } from '../strings';
import { Icon } from './Icon';
import { Text } from './Text';
import { useReputation } from './useReputation';

/** `★ 4.8 (23) · 31 matches`, and beneath it the marks that matter in that role. */
export function ReputationLine({ person, as }: { person: Person | Me; as: Role }): ReactElement {
  const t = useCommonStrings();
  const { rating, noShows, organizerMarks } = useReputation(person);
  const standing = rating ? `${rating} (${person.ratingCount})` : t('reputation.new');
  const matches = t('reputation.matches', { count: person.matchesPlayed });
  const marks = as === 'athlete' ? noShows : organizerMarks;
  return (
    <View className="max-w-full gap-0.5">
      <View className="flex-row items-center gap-1">
        <Icon name={rating ? 'star' : 'star-outline'} size={12} tone={rating ? 'yellow' : 'grey'} />
        <Text variant="caption" tone="grey" className="shrink">
          {as === 'athlete' ? `${standing} · ${matches}` : standing}
        </Text>
      </View>
      {marks ? (
        <Text variant="caption" tone="coral">
          {marks}
        </Text>
      ) : null}
    </View>
  );
}
