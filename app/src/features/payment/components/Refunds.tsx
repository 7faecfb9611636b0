import { formatEuros, type Payment } from '@reforco/contract';
import type { ReactElement } from 'react';
import { Row, RowGroup, Text } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { useTimeFormat } from '@/shared/time';
import { usePaymentStrings } from '../strings';

export function Refunds({ payment }: { payment: Payment }): ReactElement {
  const t = usePaymentStrings();
  const language = useLanguage();
  const time = useTimeFormat();
  const destination = t(`refund.to.${payment.method}`);
  return (
    <RowGroup title={t('refund.heading')}>
      {payment.refunds.map(({ id, state, amountCents, createdAt }) => (
        <Row
          key={id}
          icon="arrow-undo-outline"
          hue={state === 'done' ? 'green' : 'yellow'}
          title={t(`refund.${state}.title`)}
          detail={`${time.dayAndClock(createdAt)} · ${t(`refund.${state}.text`, { destination })}`}
          trailing={
            <Text variant="cardTitle" tabular>
              {formatEuros(amountCents, language)}
            </Text>
          }
        />
      ))}
    </RowGroup>
  );
}
