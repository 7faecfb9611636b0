import { formatEuros, type Wallet } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/shared/components/feedback';
import { Button, FigureTile, IconLine } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useWalletStrings } from '../strings';
import { PayoutAccount } from './PayoutAccount';

/** Longer amounts, such as `1234,50 €`, need the compact font to fit half of a narrow screen. */
const FULL_SIZE_AMOUNT_LENGTH = 7;

interface BalancesProps {
  wallet: Wallet;
  onWithdraw: () => void;
}

export function Balances({ wallet, onWithdraw }: BalancesProps): ReactElement {
  const t = useWalletStrings();
  const language = useLanguage();
  const available = formatEuros(wallet.availableCents, language);
  const pending = formatEuros(wallet.pendingCents, language);
  const isCompact = Math.max(available.length, pending.length) > FULL_SIZE_AMOUNT_LENGTH;
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <FigureTile
          icon="wallet-outline"
          hue="lime"
          label={t('available')}
          value={available}
          compact={isCompact}
        />
        <FigureTile
          icon="hourglass-outline"
          hue="cyan"
          label={t('pending')}
          value={pending}
          compact={isCompact}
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
