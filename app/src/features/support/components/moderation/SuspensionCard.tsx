import type { Suspension } from '@reforco/contract';
import type { ReactElement } from 'react';
import { PersonCard, Quote } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { reinstate } from '../../api/support-api';
import { DecisionButton } from '../DecisionButton';
import { useReportStrings } from './strings';

export function SuspensionCard({ account }: { account: Suspension }): ReactElement {
  const t = useReportStrings();
  const time = useTimeFormat();
  const navigation = useAppNavigation();
  return (
    <PersonCard
      person={account}
      as="athlete"
      onPress={() => navigation.navigate('PublicProfile', { userId: account.id })}
    >
      <Quote
        source={t('since', { when: time.formatInline(account.suspendedAt) })}
        text={account.note}
      />
      <DecisionButton
        icon="checkmark-circle-outline"
        hue="lime"
        label={t('reinstate.label')}
        text={t('reinstate.text', { name: account.displayName })}
        confirmLabel={t('reinstate.confirm')}
        doneText={t('reinstate.done')}
        decide={(note) => reinstate(account.id, note)}
      />
    </PersonCard>
  );
}
