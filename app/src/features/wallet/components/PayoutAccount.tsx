import type { Wallet } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionCard, Icon, Text, TextLink } from '@/shared/components/ui';
import { useOnboarding } from '../hooks/useOnboarding';
import { useWalletStrings } from '../strings';

const hues = { none: 'lime', pending: 'yellow', refused: 'red' } as const;

export function PayoutAccount({ account }: { account: Wallet['payoutAccount'] }): ReactElement {
  const t = useWalletStrings();
  const { mutate: start, isPending: busy } = useOnboarding();
  const { state, lastDigits } = account;

  if (state !== 'ready') {
    return (
      <ActionCard
        icon="business-outline"
        hue={hues[state]}
        title={t(`account.${state}.title`)}
        text={t(`account.${state}.text`)}
        busy={busy}
        onPress={start}
      />
    );
  }
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="checkmark-circle" size={16} tone="green" />
      <Text variant="supporting" tone="grey" className="flex-1">
        {lastDigits ? t('account.readyEnding', { lastDigits }) : t('account.ready')}
      </Text>
      <TextLink
        label={t('account.change')}
        tone={busy ? 'grey' : 'lime'}
        onPress={() => !busy && start()}
      />
    </View>
  );
}
