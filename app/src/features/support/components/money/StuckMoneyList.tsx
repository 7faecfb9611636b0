import { formatEuros, type StuckMoney } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, PagedList } from '@/shared/components/feedback';
import { Badge, Card, IconLine, Quote, Text } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useTimeFormat } from '@/shared/time';
import { useStuckMoney } from '../../hooks/useCases';
import { PaymentReference } from '../PaymentReference';
import { RemedyButtons } from './RemedyButtons';
import { useStuckMoneyStrings } from './strings';

function StuckMoneyCard({ item }: { item: StuckMoney }): ReactElement {
  const t = useStuckMoneyStrings();
  const language = useLanguage();
  const time = useTimeFormat();
  const { kind, displayName, differenceCents } = item;
  const title = t(`kind.${kind}`);
  const difference = t(differenceCents > 0 ? 'excess' : 'shortfall', {
    amount: formatEuros(Math.abs(differenceCents), language),
  });
  return (
    <Card feature role="group" aria-label={`${title}, ${displayName}`} className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge label={title} hue={kind.endsWith('pending') ? 'yellow' : 'red'} />
        <Text variant="title" tabular>
          {formatEuros(item.amountCents, language)}
        </Text>
      </View>
      <View className="gap-1.5">
        <IconLine icon="person-outline" tone="white" text={displayName} />
        {item.paymentId ? <PaymentReference paymentId={item.paymentId} /> : null}
        <IconLine icon="time-outline" text={t('since', { when: time.formatInline(item.since) })} />
        <IconLine icon="information-circle-outline" text={t(`cause.${kind}`, { difference })} />
      </View>
      {item.providerRef ? (
        <Quote source={t('reference')} text={item.providerRef} selectable />
      ) : null}
      <RemedyButtons item={item} />
    </Card>
  );
}

export function StuckMoneyList(): ReactElement {
  const t = useStuckMoneyStrings();
  const items = useStuckMoney();
  return (
    <PagedList
      query={items}
      renderItem={(item) => <StuckMoneyCard item={item} />}
      empty={<EmptyState icon="checkmark-done" title={t('emptyTitle')} text={t('emptyText')} />}
    />
  );
}
