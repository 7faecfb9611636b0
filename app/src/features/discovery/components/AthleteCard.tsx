import { type Athlete, type Sport, sportNames } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FavouriteButton, sportDetails } from '@/shared/athletes';
import { PersonCard, Text } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { InviteButton, InviteToCallUp } from './InviteButton';

interface AthleteCardProps {
  athlete: Athlete;
  /** The one sport to describe. */
  sport?: Sport;
  /** With none, inviting first asks which call-up. */
  callUpId?: string;
}

export function AthleteCard({ athlete, sport, callUpId }: AthleteCardProps): ReactElement {
  const navigation = useAppNavigation();
  const language = useLanguage();
  const shown = athlete.sports.filter((played) => !sport || played.sport === sport);
  const [first, ...others] = shown;
  return (
    <PersonCard
      person={athlete}
      as="athlete"
      trailing={<FavouriteButton athlete={athlete} />}
      onPress={() => navigation.navigate('PublicProfile', { userId: athlete.id })}
    >
      {first && (
        <View className="flex-row items-center gap-3 border-t border-raised pt-3">
          <View className="flex-1">
            <Text variant="label">
              {shown.map((played) => sportNames[played.sport][language]).join(' · ')}
            </Text>
            {others.length === 0 && (
              <Text variant="caption" tone="grey" numberOfLines={2}>
                {sportDetails(first, language)}
              </Text>
            )}
          </View>
          {callUpId ? (
            <InviteToCallUp callUpId={callUpId} athlete={athlete} />
          ) : (
            <InviteButton
              athlete={athlete}
              onPress={() => navigation.navigate('Invite', { athleteId: athlete.id })}
            />
          )}
        </View>
      )}
    </PersonCard>
  );
}
