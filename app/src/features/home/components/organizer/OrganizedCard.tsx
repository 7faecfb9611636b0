import {
  confirmDeadline,
  type OrganizedCallUp,
  payDeadline,
  publishDeadline,
} from '@reforco/contract';
import type { ReactElement } from 'react';
import { CallUpCard } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { useTimeFormat } from '@/shared/time';
import { useHomeStrings } from '../../strings';

const deadlines = {
  choose: payDeadline,
  pay: payDeadline,
  replace: publishDeadline,
  confirm: confirmDeadline,
};

export function OrganizedCard({ callUp }: { callUp: OrganizedCallUp }): ReactElement {
  const t = useHomeStrings();
  const time = useTimeFormat();
  const navigation = useAppNavigation();
  const { id, state, nextStep, timeZone, waitingApplicants, unreadMessages } = callUp;
  const note =
    nextStep &&
    t(`steps.${nextStep}`, {
      count: waitingApplicants,
      deadline: time.deadline(deadlines[nextStep](callUp), timeZone),
    });
  return (
    <CallUpCard
      callUp={callUp}
      status={state}
      note={note}
      unread={unreadMessages}
      onPress={() => navigation.navigate('CallUp', { id })}
    />
  );
}
