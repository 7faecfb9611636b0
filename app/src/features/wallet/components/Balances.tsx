import { formatEuros, type Wallet } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/shared/components/feedback';
import { Button, FigureTile, IconLine } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useWalletStrings } from '../strings';
import { PayoutAccount } from './PayoutAccount';

interface BalancesProps {
  wallet: Wallet;
  onWithdraw: () => void;
}

export function Balances({ wallet, onWithdraw }: BalancesProps): ReactElement {
  const t = useWalletStrings();
  const language = useLanguage();
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <FigureTile
          icon="wallet-outline"
          hue="lime"
          label={t('available')}
          value={formatEuros(wallet.availableCents, language)}
        />
        <FigureTile
          icon="hourglass-outline"
          hue="cyan"
          label={t('pending')}
          value={formatEuros(wallet.pendingCents, language)}
        />
      </View>
      <Button label={t('withdraw')} icon="arrow-up" needsConnection onPress={onWithdraw} />
      <PayoutAccount account={wallet.payoutAccount} />
      {wallet.pendingCents > 0 && <IconLine icon="lock-closed-outline" text={t('pendingHint')} />}
    </View>
  );
}

export function BalancesSkeleton(): ReactElement {
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <Skeleton className="h-[132px] flex-1 rounded-2xl" />
        <Skeleton className="h-[132px] flex-1 rounded-2xl" />
      </View>
      <Skeleton className="h-12 rounded-xl" />
    </View>
  );
}
