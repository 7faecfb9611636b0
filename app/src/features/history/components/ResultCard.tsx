import { useNavigation } from '@react-navigation/native';
import { callUpTitle, formatEuros, type HistoryEntry } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Card,
  IconDisc,
  SportIcon,
  StatusPill,
  Text,
  Touchable,
  usePersonName,
} from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import type { Color } from '@/shared/theme';
import { useTimeFormat } from '@/shared/time';
import { useHistoryStrings } from '../strings';
import { ResultActions } from './ResultActions';

interface EntryProps {
  entry: HistoryEntry;
}

const amountTones = {
  earned: 'green',
  paid: 'white',
  held: 'cyan',
  none: 'grey',
} satisfies Record<string, Color>;

function amountKind({ role, outcome, amountCents }: HistoryEntry): keyof typeof amountTones {
  if (amountCents === 0) return 'none';
  if (role === 'organizer') return 'paid';
  return outcome === 'released' ? 'earned' : 'held';
}

function Amount({ entry }: EntryProps): ReactElement {
  const t = useHistoryStrings();
  const language = useLanguage();
  const kind = amountKind(entry);
  return (
    <View className="items-end">
      <Text variant="title" tone={amountTones[kind]} tabular>
        {formatEuros(entry.amountCents, language)}
      </Text>
      <Text variant="caption" tone="grey">
        {t(`amount.${kind}`)}
      </Text>
    </View>
  );
}

function Counterparts({ entry: { counterparts, role } }: EntryProps): ReactElement {
  const t = useHistoryStrings();
  const getName = usePersonName();
  const [first] = counterparts;
  const count = counterparts.length;
  return (
    <View className="flex-1 flex-row items-center gap-2.5">
      {first && count === 1 ? (
        <Avatar person={first} size={40} hue={role === 'athlete' ? 'cyan' : 'blue'} />
      ) : (
        <IconDisc icon="people-outline" hue={first ? 'blue' : 'grey'} />
      )}
      <View className="flex-1">
        <Text variant="caption" tone="grey">
          {count > 1 ? t('athleteCount', { count }) : t(first ? `counterpart.${role}` : 'nobody')}
        </Text>
        {first && (
          <Text variant="supporting" weight="semibold" numberOfLines={2}>
            {counterparts.map(getName).join(', ')}
          </Text>
        )}
      </View>
    </View>
  );
}

export function ResultCard({ entry }: EntryProps): ReactElement {
  const navigation = useNavigation();
  const time = useTimeFormat();
  const title = callUpTitle(entry, useLanguage());
  return (
    <Card role="group" aria-label={`${title}, ${entry.venueName}`} className="gap-3">
      <Touchable onPress={() => navigation.navigate('CallUp', { id: entry.id })} className="gap-3">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="label" tone="grey">
            {time.dayAndClock(entry.startsAt, entry.timeZone)}
          </Text>
          <StatusPill state={entry.outcome} />
        </View>
        <View className="flex-row items-center gap-2.5">
          <SportIcon sport={entry.sport} size={40} />
          <View className="flex-1">
            <Text variant="cardTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="label" weight="regular" tone="grey" numberOfLines={1}>
              {entry.venueName}
            </Text>
          </View>
        </View>
        <View className="flex-row items-center gap-3">
          <Counterparts entry={entry} />
          <Amount entry={entry} />
        </View>
      </Touchable>
      <ResultActions entry={entry} />
    </Card>
  );
}
