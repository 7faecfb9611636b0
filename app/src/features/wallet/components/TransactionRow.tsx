import { formatEuros, sportNames, type WalletTxn } from '@reforco/contract';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Text } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { type AppNavigation, useAppNavigation } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { useWalletStrings } from '../strings';
import { looks, standingOf } from './transaction-looks';

function createPressHandler(
  { type, paymentId, callUpId }: WalletTxn,
  navigation: AppNavigation,
): (() => void) | undefined {
  if (type === 'refund' && paymentId) return () => navigation.navigate('Receipt', { paymentId });
  return callUpId ? () => navigation.navigate('CallUp', { id: callUpId }) : undefined;
}

export function TransactionRow({ txn }: { txn: WalletTxn }): ReactElement {
  const t = useWalletStrings();
  const language = useLanguage();
  const time = useTimeFormat();
  const navigation = useAppNavigation();
  const standing = standingOf(txn);
  const { icon, hue, sign, amountTone } = looks[standing];

  function formatDetail(): string {
    const { type, createdAt, startsAt, timeZone } = txn;
    // A hold is released relative to its game, so the game's date is the useful one.
    if (type === 'hold' && startsAt && timeZone)
      return t('holdDetail', { when: time.dayAndClock(startsAt, timeZone) });
    const when = time.dayAndClock(createdAt);
    return type === 'refund' ? t('refundDetail', { when }) : when;
  }

  return (
    <Row
      icon={icon}
      hue={hue}
      title={t(`txn.${txn.type}`, {
        sport: sportNames[txn.sport ?? 'other'][language],
        name: txn.counterpartName ?? '',
      })}
      detail={formatDetail()}
      onPress={createPressHandler(txn, navigation)}
      trailing={
        <View className="items-end">
          <Text
            variant="amount"
            tone={amountTone}
            tabular
            className={clsx(standing === 'reversed' && 'line-through')}
          >
            {sign + formatEuros(txn.amountCents, language)}
          </Text>
          <Text variant="caption" tone={standing === 'failed' ? 'coral' : 'grey'}>
            {t(`standing.${standing}`)}
          </Text>
        </View>
      }
    />
  );
}
