import { priceFor } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { ConfirmSheet } from '@/shared/components/layout';
import { useAppNavigation } from '@/shared/navigation';
import { findReplacement } from '../../api/call-up-api';
import { useEuros } from '../../hooks/useEuros';
import { useTaskAction } from '../../hooks/useTaskAction';
import { useSheetStrings } from '../../strings/sheets';
import type { TaskSheetProps } from '../props';

export function ReplaceSheet({ callUp, onClose }: TaskSheetProps): ReactElement {
  const t = useSheetStrings();
  const formatAmount = useEuros();
  const navigation = useAppNavigation();
  const [spots] = useState(callUp.spotsToReplace);
  const { run, busy } = useTaskAction(() => findReplacement(callUp.id), {
    doneText: t('replace.done'),
    onDone({ id }) {
      onClose();
      navigation.replace('CallUp', { id });
    },
  });
  return (
    <ConfirmSheet
      icon="swap-horizontal"
      hue="lime"
      title={t('replace.title')}
      text={t('replace.text', {
        count: spots,
        pay: formatAmount(callUp.payCents),
        total: formatAmount(priceFor(callUp.payCents, spots).totalCents),
      })}
      confirmLabel={t('replace.confirm')}
      cancelLabel={t('notNow')}
      busy={busy}
      needsConnection
      onConfirm={run}
      onClose={onClose}
    />
  );
}
