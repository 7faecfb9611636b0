import {
  confirmDeadline,
  type OrganizedCallUp,
  payDeadline,
  publishDeadline,
} from '@reforco/contract';
import type { ReactElement } from 'react';
import { CallUpCard, getCallUpStatus } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { useLiveTimeFormat } from '@/shared/time';
import { useHomeStrings } from '../../strings';

const deadlines = {
  choose: payDeadline,
  pay: payDeadline,
  replace: publishDeadline,
  confirm: confirmDeadline,
};

export function OrganizedCard({ callUp }: { callUp: OrganizedCallUp }): ReactElement {
  const t = useHomeStrings();
  const time = useLiveTimeFormat();
  const navigation = useAppNavigation();
  const { id, nextStep, timeZone, waitingApplicants, unreadMessages } = callUp;
  const note =
    nextStep &&
    t(`steps.${nextStep}`, {
      count: waitingApplicants,
      deadline: time.deadline(deadlines[nextStep](callUp), timeZone),
    });
  return (
    <CallUpCard
      callUp={callUp}
      status={getCallUpStatus(callUp, time.now)}
      note={note}
      unread={unreadMessages}
      onPress={() => navigation.navigate('CallUp', { id })}
    />
  );
}
