import type { Payment } from '@reforco/contract';
import type { ReactElement } from 'react';
import { Notice } from '@/shared/components/ui';
import { usePaymentStrings } from '../strings';

export function FailureNotice({ payment }: { payment: Payment }): ReactElement {
  const t = usePaymentStrings();
  const reason = payment.reason ?? 'provider_error';
  return (
    <Notice hue="red" title={t(`failure.${reason}.title`)} text={t(`failure.${reason}.text`)} />
  );
}
