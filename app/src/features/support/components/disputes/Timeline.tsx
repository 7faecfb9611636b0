import type { DisputeCase } from '@reforco/contract';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text } from '@/shared/components/ui';
import { useTimeFormat } from '@/shared/time';
import { useDisputeStrings } from './strings';

export function Timeline({
  dispute: { timeline, callUp },
}: {
  dispute: DisputeCase;
}): ReactElement {
  const t = useDisputeStrings();
  const time = useTimeFormat();
  return (
    <Card outlined>
      {timeline.map(({ event, at }, place) => {
        const latest = place === timeline.length - 1;
        return (
          <View key={event} className="flex-row gap-3">
            <View className="items-center gap-1 pt-1">
              <View className={clsx('size-3 rounded-full', latest ? 'bg-lime' : 'bg-outline')} />
              {!latest && <View className="w-px flex-1 bg-outline" />}
            </View>
            <View className={clsx('flex-1', !latest && 'pb-3')}>
              <Text variant="supporting" weight="semibold">
                {t(`event.${event}`)}
              </Text>
              <Text variant="caption" tone="grey">
                {time.dayAndClock(at, callUp.timeZone)}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
