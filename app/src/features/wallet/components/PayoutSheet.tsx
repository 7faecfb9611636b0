import { formatEuros, formatShortEuros, limits, type Wallet } from '@reforco/contract';
import type { ReactElement } from 'react';
import { Sheet } from '@/shared/components/layout';
import {
  AmountField,
  Button,
  type ButtonProps,
  Chip,
  IconLine,
  Notice,
} from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useOnboarding } from '../hooks/useOnboarding';
import { usePayoutForm } from '../hooks/usePayoutForm';
import { useWalletStrings } from '../strings';

function Destination({ account }: { account: Wallet['payoutAccount'] }): ReactElement {
  const t = useWalletStrings();
  const { state, lastDigits } = account;
  const arrival = lastDigits ? t('payout.arrivalEnding', { lastDigits }) : t('payout.arrival');
  return (
    <IconLine
      icon="business-outline"
      text={state === 'ready' ? arrival : t(`account.${state}.text`)}
    />
  );
}

interface PayoutSheetProps {
  wallet: Wallet;
  onClose: () => void;
}

export function PayoutSheet({ wallet, onClose }: PayoutSheetProps): ReactElement {
  const t = useWalletStrings();
  const language = useLanguage();
  const { availableCents, payoutAccount } = wallet;
  const { control, amountCents, requestedCents, isUnconfirmed, dirty, busy, chooseAll, submit } =
    usePayoutForm(availableCents);
  const onboarding = useOnboarding();

  const formatAmount = (cents: number): string => formatEuros(cents, language);
  const minimum = formatShortEuros(limits.minPayoutCents, language);
  const missingCents = limits.minPayoutCents - availableCents;
  const leftCents = amountCents ? availableCents - amountCents : 0;

  if (requestedCents) {
    return (
      <Sheet
        icon="checkmark"
        hue="green"
        title={t('payout.requested', { amount: formatAmount(requestedCents) })}
        onClose={onClose}
        footer={<Button label={t('payout.done')} size="large" onPress={onClose} />}
      >
        <Destination account={payoutAccount} />
        <IconLine icon="return-down-back" text={t('payout.ifReturned')} />
      </Sheet>
    );
  }

  // The amount field is hidden, because another amount would get a new Idempotency-Key.
  if (isUnconfirmed) {
    return (
      <Sheet
        icon="cloud-offline-outline"
        hue="yellow"
        title={t('payout.unconfirmed')}
        onClose={onClose}
        footer={<Button label={t('payout.retry')} size="large" needsConnection onPress={submit} />}
      >
        <IconLine icon="shield-checkmark-outline" text={t('payout.retryIsSafe')} />
      </Sheet>
    );
  }

  // The amount is checked first, as on the server: nobody is sent to onboarding for nothing.
  const nextStep: ButtonProps =
    amountCents && payoutAccount.state !== 'ready'
      ? {
          label: t(`account.${payoutAccount.state}.action`),
          busy: onboarding.isPending,
          onPress: onboarding.mutate,
        }
      : {
          label: amountCents
            ? t('payout.confirm', { amount: formatAmount(amountCents) })
            : t('withdraw'),
          busy,
          onPress: submit,
        };

  return (
    <Sheet
      icon="arrow-up"
      title={t('withdraw')}
      subtitle={t('payout.available', { amount: formatAmount(availableCents) })}
      dirty={dirty}
      busy={busy}
      onClose={onClose}
      footer={<Button size="large" needsConnection {...nextStep} />}
    >
      <AmountField
        control={control}
        name="amountCents"
        label={t('payout.amount')}
        selectTextOnFocus
        editable={!busy}
        trailing={<Chip label={t('payout.all')} onPress={chooseAll} />}
      />
      {leftCents > 0 && leftCents < limits.minPayoutCents && (
        <Notice
          hue="yellow"
          text={t('payout.remainder', { left: formatAmount(leftCents), minimum })}
          action={{
            label: t('payout.takeAll', { amount: formatAmount(availableCents) }),
            onPress: chooseAll,
          }}
        />
      )}
      {missingCents > 0 ? (
        <IconLine
          icon="trending-up"
          text={t('payout.missing', { amount: formatAmount(missingCents) })}
        />
      ) : (
        <Destination account={payoutAccount} />
      )}
    </Sheet>
  );
}
