import type { Applicant } from '@reforco/contract';
import { type ReactElement, useState } from 'react';
import { errorMessage, isRefusal } from '@/shared/api';
import { ConfirmSheet } from '@/shared/components/layout';
import { Notice } from '@/shared/components/ui';
import { leave } from '../../api/call-up-api';
import { useEuros } from '../../hooks/useEuros';
import { useTaskAction } from '../../hooks/useTaskAction';
import { useSheetStrings } from '../../strings/sheets';
import type { TaskSheetProps } from '../props';

interface LeaveSheetProps extends TaskSheetProps {
  application: Applicant;
}

/** Its question never changes under a finger: only the server's refusal turns it into a drop-out. */
export function LeaveSheet({ application, callUp, onClose }: LeaveSheetProps): ReactElement {
  const t = useSheetStrings();
  const euros = useEuros();
  const [seenState, setSeenState] = useState(application.state);
  const way = seenState === 'accepted' ? 'dropOut' : 'withdraw';
  const { run, busy, mutation } = useTaskAction(() => leave(application.id, seenState), {
    quiet: ['accepted_meanwhile'],
    onError: (error) => isRefusal(error, 'accepted_meanwhile') && setSeenState('accepted'),
    doneText: t(`${way}.done`),
    onDone: onClose,
    refetchedResult: callUp.applications.find(({ state }) => state === 'withdrawn'),
  });
  return (
    <ConfirmSheet
      icon="exit-outline"
      hue={way === 'dropOut' ? 'red' : 'yellow'}
      title={t(`${way}.title`)}
      text={t(`${way}.text`, { pay: euros(callUp.payCents) })}
      confirmLabel={t(`${way}.confirm`)}
      cancelLabel={t(`${way}.keep`)}
      busy={busy}
      needsConnection
      onConfirm={run}
      onClose={onClose}
    >
      {isRefusal(mutation.error, 'accepted_meanwhile') && (
        <Notice hue="red" text={errorMessage(mutation.error)} />
      )}
    </ConfirmSheet>
  );
}
