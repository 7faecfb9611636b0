import { formatEuros, type Remedy, type StuckMoney } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState, PagedList } from '@/shared/components/feedback';
import { Badge, Card, IconLine, Quote, Text } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useTimeFormat } from '@/shared/time';
import { settleStuckMoney } from '../../api/support-api';
import { useStuckMoney } from '../../hooks/useCases';
import { DecisionButton, type DecisionLook } from '../DecisionButton';
import { useStuckMoneyStrings } from './strings';

const remedyLooks: Record<Remedy, DecisionLook> = {
  ask_again: { icon: 'sync-outline', hue: 'lime' },
  retry: { icon: 'refresh-outline', hue: 'lime' },
  refund: { icon: 'arrow-undo-outline', hue: 'lime' },
  paid_outside: { icon: 'create-outline', hue: 'yellow' },
};

function StuckMoneyCard({ item }: { item: StuckMoney }): ReactElement {
  const t = useStuckMoneyStrings();
  const time = useTimeFormat();
  const stakes = { name: item.displayName, amount: formatEuros(item.amountCents, useLanguage()) };
  const problem = t(`kind.${item.kind}`);
  return (
    <Card feature role="group" aria-label={`${problem}, ${stakes.name}`} className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge label={problem} hue={item.kind.endsWith('pending') ? 'yellow' : 'red'} />
        <Text variant="title" tabular>
          {stakes.amount}
        </Text>
      </View>
      <View className="gap-1">
        <IconLine icon="person-outline" tone="white" text={stakes.name} />
        <IconLine icon="time-outline" text={t('since', { when: time.deadline(item.since) })} />
      </View>
      {item.providerRef ? (
        <Quote source={t('reference')} text={item.providerRef} selectable />
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        {item.actions.map((remedy) => (
          <DecisionButton
            key={remedy}
            {...remedyLooks[remedy]}
            label={t(`${remedy}.label`)}
            text={t(`${remedy}.text`, stakes)}
            confirmLabel={t(`${remedy}.confirm`, stakes)}
            doneText={t(`${remedy}.done`, stakes)}
            decide={(note) => settleStuckMoney(item.id, remedy, note)}
          />
        ))}
      </View>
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
