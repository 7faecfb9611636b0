import {
  atVenue,
  type CallUp,
  callUpTitle,
  formatEuros,
  formatShortMonthName,
} from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '@/shared/i18n';
import { useTimeFormat } from '@/shared/time';
import { useCommonStrings } from '../strings';
import { Badge } from './Badge';
import { Card } from './Card';
import { formatTenths } from './format-tenths';
import { SportIcon } from './SportIcon';
import type { ShownState } from './state-looks';
import { StatusPill } from './StatusPill';
import { Text } from './Text';

function StartColumn({ startsAt, timeZone }: Pick<CallUp, 'startsAt' | 'timeZone'>): ReactElement {
  const t = useCommonStrings();
  const time = useTimeFormat();
  const start = atVenue(startsAt, timeZone, useLanguage());
  const zone = time.zoneLabel(startsAt, timeZone);
  const isToday = time.daysAhead(startsAt, timeZone) === 0;
  return (
    <View className="min-w-16 items-center border-l border-raised pl-3.5">
      <Text variant="title" tabular>
        {start.day}
      </Text>
      <Text variant="tiny" tone="grey" className="uppercase">
        {isToday ? t('callUp.today') : formatShortMonthName(start)}
      </Text>
      <Text variant="label" tone="lime" tabular className="mt-0.5">
        {start.toFormat('HH:mm')}
      </Text>
      {zone ? (
        <Text variant="tiny" tone="grey">
          {zone}
        </Text>
      ) : null}
    </View>
  );
}

interface CallUpCardProps {
  callUp: CallUp;
  onPress?: () => void;
  distanceKm?: number;
  /** The state to show: the call-up's own, or the viewer's in it. */
  status?: ShownState | null;
  /** What is waiting for the viewer, such as a deadline. */
  note?: string | null;
  /** Unread chat messages. */
  unread?: number;
}

export function CallUpCard({
  callUp,
  onPress,
  distanceKm,
  status,
  note,
  unread = 0,
}: CallUpCardProps): ReactElement {
  const t = useCommonStrings();
  const language = useLanguage();
  const partlyFilled = callUp.state === 'open' && callUp.spotsFilled > 0;
  return (
    <Card onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-1.5">
          <View className="flex-row items-center gap-2.5">
            <SportIcon sport={callUp.sport} />
            <Text variant="cardTitle" weight="semibold" numberOfLines={2} className="flex-1">
              {callUpTitle(callUp, language)}
            </Text>
          </View>
          <View className="flex-row gap-1">
            <Text variant="label" weight="regular" tone="grey" numberOfLines={1} className="shrink">
              {callUp.venueName}
            </Text>
            {distanceKm !== undefined && (
              <Text variant="label" weight="regular" tone="grey" className="shrink-0">
                · {t('callUp.distance', { km: formatTenths(distanceKm, language) })}
              </Text>
            )}
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
            <Text variant="amount" tone="lime">
              {formatEuros(callUp.payCents, language)}
            </Text>
            <Text variant="label" weight="regular" tone="grey">
              {partlyFilled
                ? t('callUp.spotsLeft', { count: callUp.spots - callUp.spotsFilled })
                : t('callUp.spots', { count: callUp.spots })}
            </Text>
            {status && <StatusPill state={status} />}
          </View>
        </View>
        <StartColumn startsAt={callUp.startsAt} timeZone={callUp.timeZone} />
      </View>
      {(Boolean(note) || unread > 0) && (
        <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-raised pt-3">
          {note ? (
            <Text variant="label" tone="yellow" className="shrink">
              {note}
            </Text>
          ) : null}
          {unread > 0 && (
            <Badge hue="green" icon="chatbubble" label={t('callUp.unread', { count: unread })} />
          )}
        </View>
      )}
    </Card>
  );
}
