import { type CallUp, isFinished, type OrganizedCallUp } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { itemsOf, useClockSelector } from '@/shared/api';
import { PagedList } from '@/shared/components/feedback';
import { ActionCard } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { useOrganizedCallUps } from '../../hooks/useCallUpLists';
import { useHomeStrings } from '../../strings';
import { worthRepeating } from '../../worth-repeating';
import { HowItWorks } from './HowItWorks';
import { OrganizedCard } from './OrganizedCard';

function WaysToPublish({ callUps }: { callUps: CallUp[] }): ReactElement {
  const t = useHomeStrings();
  const time = useTimeFormat();
  const navigation = useAppNavigation();
  const last = useClockSelector((now) => worthRepeating(callUps, now));
  return (
    <View className="gap-2 pb-1">
      <ActionCard
        icon="megaphone-outline"
        title={t('publish.title')}
        text={t('publish.text')}
        onPress={() => navigation.navigate('NewCallUp')}
      />
      {last && (
        <ActionCard
          icon="repeat"
          hue="cyan"
          title={t('publish.repeat')}
          text={`${last.venueName} · ${time.dayAndClock(last.startsAt, last.timeZone)}`}
          onPress={() => navigation.navigate('NewCallUp', { repeatOf: last.id })}
        />
      )}
    </View>
  );
}

export function OrganizedList(): ReactElement {
  const t = useHomeStrings();
  const callUps = useOrganizedCallUps();

  function getGroupTitle({ state, nextStep }: OrganizedCallUp): string {
    if (nextStep) return t('groups.waiting');
    return isFinished(state) ? t('groups.finished') : t(`groups.${state}`);
  }

  return (
    <PagedList
      query={callUps}
      header={<WaysToPublish callUps={itemsOf(callUps.data)} />}
      getSectionTitle={getGroupTitle}
      renderItem={(callUp) => <OrganizedCard callUp={callUp} />}
      empty={<HowItWorks />}
    />
  );
}
