import { type CallUp, sportNames } from '@reforco/contract';
import type { ReactElement, ReactNode } from 'react';
import { BackScreen } from '@/shared/components/layout';
import { useLanguage } from '@/shared/i18n';
import { useTimeFormat } from '@/shared/time';
import { usePaymentStrings } from '../strings';

interface PaymentFrameProps {
  callUp?: CallUp;
  footer?: ReactNode;
  children: ReactNode;
}

export function PaymentFrame({ callUp, ...body }: PaymentFrameProps): ReactElement {
  const t = usePaymentStrings();
  const language = useLanguage();
  const time = useTimeFormat();
  const subtitle =
    callUp &&
    `${sportNames[callUp.sport][language]} · ${time.dayAndClock(callUp.startsAt, callUp.timeZone)}`;
  return <BackScreen title={t('title')} subtitle={subtitle} {...body} />;
}
