import { formatEuros, type Remedy, type StuckMoney } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { settleStuckMoney } from '../../api/support-api';
import { useProviderCheck } from '../../hooks/useProviderCheck';
import { DecisionButton, type DecisionLook } from '../DecisionButton';
import { useStuckMoneyStrings } from './strings';

type Settlement = Exclude<Remedy, 'ask_again'>;

const settlementStyles: Record<Settlement, DecisionLook> = {
  retry: { icon: 'refresh-outline', hue: 'lime' },
  refund: { icon: 'arrow-undo-outline', hue: 'lime' },
  paid_outside: { icon: 'create-outline', hue: 'yellow' },
  settle_difference: { icon: 'create-outline', hue: 'yellow' },
};

/** Orders no payment or transfer, so it needs no confirmation. */
function ProviderCheckButton({ itemId }: { itemId: string }): ReactElement {
  const t = useStuckMoneyStrings();
  const { mutate, isPending } = useProviderCheck(itemId, t('ask_again.done'));
  return (
    <Button
      label={t('ask_again.label')}
      icon="sync-outline"
      variant="tinted"
      size="small"
      className="grow"
      busy={isPending}
      needsConnection
      onPress={() => mutate()}
    />
  );
}

function SettlementButton({
  item,
  remedy,
}: {
  item: StuckMoney;
  remedy: Settlement;
}): ReactElement {
  const t = useStuckMoneyStrings();
  const language = useLanguage();
  const amountCents =
    remedy === 'settle_difference' ? Math.abs(item.differenceCents) : item.amountCents;
  const textValues = { name: item.displayName, amount: formatEuros(amountCents, language) };
  return (
    <DecisionButton
      {...settlementStyles[remedy]}
      label={t(`${remedy}.label`)}
      text={t(`${remedy}.text`, textValues)}
      confirmLabel={t(`${remedy}.confirm`, textValues)}
      doneText={t(`${remedy}.done`, textValues)}
      decide={(note) => settleStuckMoney(item.id, remedy, note)}
    />
  );
}

export function RemedyButtons({ item }: { item: StuckMoney }): ReactElement {
  const t = useStuckMoneyStrings();
  if (item.actions.length === 0) return <Notice hue="yellow" text={t('ownMoney')} />;
  return (
    <View className="flex-row flex-wrap gap-2">
      {item.actions.map((remedy) =>
        remedy === 'ask_again' ? (
          <ProviderCheckButton key={remedy} itemId={item.id} />
        ) : (
          <SettlementButton key={remedy} item={item} remedy={remedy} />
        ),
      )}
    </View>
  );
}
