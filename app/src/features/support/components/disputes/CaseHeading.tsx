import { callUpTitle, type DisputeCase, formatEuros } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SportIcon, StatusPill, Text } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useTimeFormat } from '@/shared/time';
import { PaymentReference } from '../PaymentReference';

export function CaseHeading({ dispute }: { dispute: DisputeCase }): ReactElement {
  const language = useLanguage();
  const time = useTimeFormat();
  const { callUp, state, payCents } = dispute;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusPill state={state === 'open' ? 'disputed' : state} />
        <Text variant="title" tone="lime" tabular>
          {formatEuros(payCents, language)}
        </Text>
      </View>
      <View className="flex-row items-center gap-3">
        <SportIcon sport={callUp.sport} size={44} />
        <View className="flex-1">
          <Text variant="cardTitle">{callUpTitle(callUp, language)}</Text>
          <Text variant="label" weight="regular" tone="grey" numberOfLines={3}>
            {time.dayAndClock(callUp.startsAt, callUp.timeZone)} · {callUp.venueName}
          </Text>
        </View>
      </View>
      <PaymentReference paymentId={dispute.paymentId} />
    </>
  );
}
