import { formatEuros, sportNames, type WalletTxn } from '@reforco/contract';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row, Text } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { type AppNavigation, useAppNavigation } from '@/shared/navigation';
import { useWalletStrings } from '../strings';
import { looks, standingOf } from './transaction-looks';

function opener(
  { type, paymentId, callUpId }: WalletTxn,
  navigation: AppNavigation,
): (() => void) | undefined {
  if (type === 'refund' && paymentId) return () => navigation.navigate('Receipt', { paymentId });
  return callUpId ? () => navigation.navigate('CallUp', { id: callUpId }) : undefined;
}

export function TransactionRow({ txn, when }: { txn: WalletTxn; when: string }): ReactElement {
  const t = useWalletStrings();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const standing = standingOf(txn);
  const { icon, hue, sign, amountTone } = looks[standing];
  return (
    <Row
      icon={icon}
      hue={hue}
      title={t(`txn.${txn.type}`, {
        sport: sportNames[txn.sport ?? 'other'][language],
        name: txn.counterpartName ?? '',
      })}
      detail={txn.type === 'refund' ? t('refundDetail', { when }) : when}
      onPress={opener(txn, navigation)}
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
