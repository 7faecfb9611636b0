import type { Applicant } from '@reforco/contract';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/shared/components/layout';
import { rejectApplication } from '../../api/call-up-api';
import { useTaskAction } from '../../hooks/useTaskAction';
import { useSheetStrings } from '../../strings/sheets';
import type { TaskSheetProps } from '../props';

interface RemoveSheetProps extends TaskSheetProps {
  application: Applicant;
}

export function RemoveSheet({ application, onClose }: RemoveSheetProps): ReactElement {
  const t = useSheetStrings();
  const { run, busy } = useTaskAction(() => rejectApplication(application.id), {
    doneText: t('remove.done'),
    onDone: onClose,
  });
  return (
    <ConfirmSheet
      icon="person-remove-outline"
      hue="red"
      title={t('remove.title', { name: application.athlete.displayName })}
      text={t('remove.text')}
      confirmLabel={t('remove.confirm')}
      cancelLabel={t('remove.keep')}
      busy={busy}
      needsConnection
      onConfirm={run}
      onClose={onClose}
    />
  );
}
