import { type Athlete, type CallUp, callUpTitle, formatEuros } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, QueryView } from '@/shared/components/feedback';
import { Sheet } from '@/shared/components/layout';
import { SportIcon, Text } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { type ScreenProps, useAppNavigation } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { useAthlete } from '../hooks/useAthletes';
import { useOpenCallUps } from '../hooks/useInvitation';
import { useDiscoveryStrings } from '../strings';
import { InviteToCallUp } from './InviteButton';

function CallUpChoice({ callUp, athlete }: { callUp: CallUp; athlete: Athlete }): ReactElement {
  const language = useLanguage();
  const time = useTimeFormat();
  const title = callUpTitle(callUp, language);
  return (
    <View
      role="group"
      aria-label={title}
      className="flex-row flex-wrap items-center justify-end gap-3 rounded-2xl bg-page p-3"
    >
      <SportIcon sport={callUp.sport} />
      <View className="min-w-36 flex-1 gap-0.5">
        <Text variant="supporting" weight="semibold">
          {title}
        </Text>
        <Text variant="caption" weight="semibold" tone="lime">
          {time.dayAndClock(callUp.startsAt, callUp.timeZone)} ·{' '}
          {formatEuros(callUp.payCents, language)}
        </Text>
        <Text variant="caption" tone="grey" numberOfLines={1}>
          {callUp.venueName}
        </Text>
      </View>
      <InviteToCallUp callUpId={callUp.id} athlete={athlete} />
    </View>
  );
}

function CallUpChoices({ open, athlete }: { open: CallUp[]; athlete: Athlete }): ReactElement {
  const t = useDiscoveryStrings();
  const navigation = useAppNavigation();
  const matchingCallUps = open.filter((callUp) =>
    athlete.sports.some(({ sport }) => sport === callUp.sport),
  );
  if (matchingCallUps.length === 0) {
    return (
      <EmptyState
        compact
        icon="megaphone-outline"
        title={t('invite.emptyTitle')}
        text={t('invite.emptyText')}
        action={{ label: t('invite.create'), onPress: () => navigation.replace('NewCallUp') }}
      />
    );
  }
  return (
    <View className="gap-2">
      {matchingCallUps.map((callUp) => (
        <CallUpChoice key={callUp.id} callUp={callUp} athlete={athlete} />
      ))}
    </View>
  );
}

export function InviteScreen({ route, navigation }: ScreenProps<'Invite'>): ReactElement {
  const t = useDiscoveryStrings();
  const invitee = useAthlete(route.params.athleteId);
  const callUps = useOpenCallUps();
  const name = invitee.data?.displayName;
  return (
    <Sheet
      icon="paper-plane-outline"
      title={t('invite.title')}
      subtitle={name && t('invite.subtitle', { name })}
      onClose={navigation.goBack}
    >
      <QueryView query={invitee}>
        {(athlete) => (
          <QueryView query={callUps}>
            {({ items }) => <CallUpChoices open={items} athlete={athlete} />}
          </QueryView>
        )}
      </QueryView>
    </Sheet>
  );
}
