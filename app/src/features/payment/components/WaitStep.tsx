import { type CallUp, payDeadline, type Payment, SECOND_MS, windowsMs } from '@reforco/contract';
import { Duration } from 'luxon';
import { type ReactElement, useEffect } from 'react';
import { useNow } from '@/shared/api';
import { closeBankPage, openBankPage } from '@/shared/bank-pages';
import { Button, Notice, ProgressBar, Text } from '@/shared/components/ui';
import { useTimeFormat } from '@/shared/time';
import { waitLeftMs } from '../hooks/useFollowedPayment';
import { spacedNumber } from '../spaced-number';
import { usePaymentStrings } from '../strings';
import { BackToCallUp } from './BackToCallUp';
import { BillBreakdown } from './BillBreakdown';
import { methodIcons } from './method-icons';
import { PaymentFrame } from './PaymentFrame';
import { StatusCard } from './StatusCard';

function Instructions({ payment: { providerRef, phone } }: { payment: Payment }): ReactElement {
  const t = usePaymentStrings();
  if (!providerRef) return <>{t('wait.contacting')}</>;
  if (!phone) return <>{t('wait.enterCard')}</>;
  return (
    <>
      {t('wait.sentTo')}{' '}
      <Text variant="supporting" weight="bold">
        +351&nbsp;{spacedNumber(phone)}
      </Text>
      .{'\n'}
      {t('wait.approve')}
    </>
  );
}

function Countdown({ payment }: { payment: Payment }): ReactElement {
  const t = usePaymentStrings();
  const leftMs = waitLeftMs(payment, useNow(SECOND_MS));
  if (leftMs === 0) {
    return (
      <StatusCard
        icon="hourglass-outline"
        hue="yellow"
        title={t('overdue.title')}
        text={t('overdue.text')}
      />
    );
  }
  return (
    <StatusCard
      live
      icon={methodIcons[payment.method]}
      hue="lime"
      title={t(`wait.${payment.method}`)}
      text={<Instructions payment={payment} />}
    >
      <Text role="timer" variant="hero" tabular>
        {Duration.fromObject({ seconds: Math.ceil(leftMs / SECOND_MS) }).toFormat('m:ss')}
      </Text>
      <ProgressBar label={t('wait.timeLeft')} value={leftMs} max={windowsMs.paymentWait} />
    </StatusCard>
  );
}

export function WaitStep({ callUp, payment }: { callUp: CallUp; payment: Payment }): ReactElement {
  const t = usePaymentStrings();
  const deadline = useTimeFormat().deadline(payDeadline(callUp), callUp.timeZone);
  const { actionUrl } = payment;
  useEffect(() => closeBankPage, []);

  // A request that was sent cannot be called back.
  if (callUp.state === 'cancelled') {
    return (
      <PaymentFrame callUp={callUp} footer={<BackToCallUp id={callUp.id} />}>
        <StatusCard icon="close" hue="yellow" title={t('cancelled')} text={t('wait.needless')} />
      </PaymentFrame>
    );
  }
  return (
    <PaymentFrame
      callUp={callUp}
      footer={
        actionUrl && (
          <Button
            label={t('wait.openCardPage')}
            icon="open-outline"
            size="large"
            needsConnection
            onPress={() => openBankPage(actionUrl)}
          />
        )
      }
    >
      <Countdown payment={payment} />
      <BillBreakdown bill={payment} />
      <Notice hue="cyan" icon="lock-closed-outline" text={t('held')} />
      <Text variant="caption" tone="grey" className="px-2 text-center">
        {t('wait.ifLate', { deadline })}
      </Text>
    </PaymentFrame>
  );
}
