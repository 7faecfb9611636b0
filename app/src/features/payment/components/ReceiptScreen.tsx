import { callUpTitle, formatEuros, formatPaymentReference, type Payment } from '@reforco/contract';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QueryView, SkeletonCards } from '@/shared/components/feedback';
import { BackScreen } from '@/shared/components/layout';
import { Card, Divider, Logo, Row, RowGroup, StatusPill, Text } from '@/shared/components/ui';
import { useLanguage } from '@/shared/i18n';
import { type ScreenProps, useAppNavigation } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { useCallUp, usePayment } from '../hooks/usePaymentQueries';
import { usePaymentStrings } from '../strings';
import { BillBreakdown } from './BillBreakdown';
import { FailureNotice } from './FailureNotice';
import { Refunds } from './Refunds';

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row gap-4">
      <Text variant="supporting" tone="grey">
        {label}
      </Text>
      <Text selectable variant="supporting" weight="semibold" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}

function Summary({ payment }: { payment: Payment }): ReactElement {
  const t = usePaymentStrings();
  const language = useLanguage();
  const paidAt = DateTime.fromISO(payment.paidAt ?? payment.createdAt, { locale: language });
  return (
    <Card feature className="gap-2.5">
      <View className="items-center gap-2 py-2">
        <Logo size={44} />
        <Text variant="hero" tabular>
          {formatEuros(payment.amountCents, language)}
        </Text>
        <StatusPill state={payment.state} />
      </View>
      <Divider />
      <Fact label={t('receipt.date')} value={paidAt.toFormat('dd/MM/yyyy, HH:mm')} />
      <Fact label={t('receipt.method')} value={t(`method.${payment.method}`)} />
      <Fact label={t('receipt.reference')} value={formatPaymentReference(payment.id)} />
    </Card>
  );
}

function GameLink({ callUpId }: { callUpId: string }): ReactElement {
  const language = useLanguage();
  const time = useTimeFormat();
  const navigation = useAppNavigation();
  return (
    <QueryView query={useCallUp(callUpId)} skeleton={<SkeletonCards count={1} />}>
      {(callUp) => (
        <RowGroup>
          <Row
            icon="calendar-outline"
            hue="lime"
            title={callUpTitle(callUp, language)}
            detail={`${time.range(callUp)} · ${callUp.venueName}`}
            onPress={() => navigation.navigate('CallUp', { id: callUpId }, { pop: true })}
          />
        </RowGroup>
      )}
    </QueryView>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactElement {
  const t = usePaymentStrings();
  const query = usePayment(route.params.paymentId);
  return (
    <BackScreen title={t('receipt.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(payment) => (
          <>
            {payment.state === 'failed' && <FailureNotice payment={payment} />}
            <Summary payment={payment} />
            {payment.refunds.length > 0 && <Refunds payment={payment} />}
            <BillBreakdown bill={payment} />
            <GameLink callUpId={payment.callUpId} />
          </>
        )}
      </QueryView>
    </BackScreen>
  );
}
