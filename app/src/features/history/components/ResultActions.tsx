import { useNavigation } from '@react-navigation/native';
import type { HistoryEntry, Person } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { MenuSheet } from '@/shared/components/layout';
import { Button, Text } from '@/shared/components/ui';
import { useTimeFormat } from '@/shared/time';
import { useHistoryStrings } from '../strings';

/** Asks whom only when there is a choice. */
function InviteButton({ athletes }: { athletes: Person[] }): ReactElement | null {
  const t = useHistoryStrings();
  const navigation = useNavigation();
  const [choosing, setChoosing] = useState(false);
  const choices = athletes.map(({ id, displayName }) => ({
    label: displayName,
    onPress: () => navigation.navigate('Invite', { athleteId: id }),
  }));
  const [first, second] = choices;
  if (!first) return null;
  return (
    <>
      <Button
        label={t('invite')}
        icon="paper-plane-outline"
        variant="secondary"
        size="small"
        className="grow"
        onPress={second ? () => setChoosing(true) : first.onPress}
      />
      <MenuSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('inviteWhom')}
        items={choices}
      />
    </>
  );
}

export function ResultActions({ entry }: { entry: HistoryEntry }): ReactElement | null {
  const t = useHistoryStrings();
  const time = useTimeFormat();
  const navigation = useNavigation();
  const { callUpId, counterparts, reviewBy, role } = entry;
  const openTo = (action: 'review' | 'invite'): Person[] =>
    counterparts.filter(({ actions }) => actions.includes(action));

  if (role === 'athlete' && !reviewBy) return null;
  return (
    <View className="gap-2 border-t border-raised pt-3">
      {reviewBy && (
        <Text variant="caption" tone="grey">
          {t('reviewBy', { deadline: time.deadline(reviewBy) })}
        </Text>
      )}
      {openTo('review').map(({ id, displayName }) => (
        <Button
          key={id}
          label={t('review', { name: displayName })}
          icon="star-outline"
          variant="tinted"
          size="small"
          onPress={() => navigation.navigate('Review', { callUpId, targetId: id })}
        />
      ))}
      {role === 'organizer' && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('repeat')}
            icon="repeat"
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => navigation.navigate('NewCallUp', { repeatOf: callUpId })}
          />
          <InviteButton athletes={openTo('invite')} />
        </View>
      )}
    </View>
  );
}
