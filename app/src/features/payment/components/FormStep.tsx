import {
  type CallUp,
  formatEuros,
  fullRefundDeadline,
  payDeadline,
  type Payment,
} from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Divider, IconLine, Notice } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useLiveTimeFormat } from '@/shared/time';
import type { Bill } from '../bill';
import type { PaymentForm } from '../hooks/usePaymentForm';
import { usePaymentStrings } from '../strings';
import { BillBreakdown } from './BillBreakdown';
import { FailureNotice } from './FailureNotice';
import { MethodFields } from './MethodFields';
import { PaymentFrame } from './PaymentFrame';

function Terms({ callUp, bill }: { callUp: CallUp; bill: Bill }): ReactElement {
  const t = usePaymentStrings();
  const language = useLanguage();
  const time = useLiveTimeFormat();
  // Always shown with its day, because its clock time is the same as the game's.
  const freeUntil = fullRefundDeadline(callUp);
  return (
    <View className="gap-2">
      <IconLine
        icon="time-outline"
        tone="yellow"
        text={t('form.payBy', { deadline: time.deadline(payDeadline(callUp), callUp.timeZone) })}
      />
      <IconLine icon="lock-closed-outline" text={t('held')} />
      <IconLine
        icon="arrow-undo-outline"
        text={
          time.now <= freeUntil
            ? t('form.freeUntil', { deadline: time.formatInline(freeUntil, callUp.timeZone) })
            : t('form.feeKept', { fee: formatEuros(bill.feeCents, language) })
        }
      />
    </View>
  );
}

interface FormStepProps {
  callUp: CallUp;
  bill: Bill;
  form: PaymentForm;
  failed: Payment | null;
}

export function FormStep({ callUp, bill, form, failed }: FormStepProps): ReactElement {
  const t = usePaymentStrings();
  const amount = formatEuros(bill.amountCents, useLanguage());
  const emptySpots = callUp.spots - bill.lines.length;
  return (
    <PaymentFrame
      callUp={callUp}
      footer={
        <Button
          label={t(failed ? 'form.retry' : 'form.pay', { amount })}
          size="large"
          needsConnection
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      {failed && <FailureNotice payment={failed} />}
      <BillBreakdown bill={bill} />
      {emptySpots > 0 && <Notice hue="yellow" text={t('form.emptySpots', { count: emptySpots })} />}
      <MethodFields form={form} />
      <Divider />
      <Terms callUp={callUp} bill={bill} />
    </PaymentFrame>
  );
}
