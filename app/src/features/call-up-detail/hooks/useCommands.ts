import {
  type CallUpAction,
  type CallUpDetail,
  fullRefundDeadline,
  priceFor,
} from '@reforco/contract';
import { useMe } from '@/shared/api';
import type { Action, IconName } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { useLiveTimeFormat } from '@/shared/time';
import { awaiting, payOf } from '../standing';
import { useCallUpStrings } from '../strings/screen';
import type { StartTask } from '../tasks';
import { useEuros } from './useEuros';
import { useHandOffs } from './useHandOffs';

export type CommandName = Exclude<CallUpAction, 'share'> | 'confirm' | 'answer';

export interface Command extends Action {
  icon?: IconName;
  detail?: string;
  destructive?: boolean;
  worksOffline?: boolean;
}

export type Commands = Partial<Record<CommandName, Command>>;

/** Returns each action's label and handler. The server decides which actions are available. */
export function useCommands(callUp: CallUpDetail, start: StartTask): Commands {
  const t = useCallUpStrings();
  const euros = useEuros();
  const time = useLiveTimeFormat();
  const { navigate } = useAppNavigation();
  const { addToCalendar } = useHandOffs(callUp);
  const isOrganizer = useMe().id === callUp.organizerId;

  const { id: callUpId, state } = callUp;
  const [application] = callUp.applications;
  const unconfirmed = awaiting('confirm', callUp);
  const dispute = awaiting('answer', callUp)[0]?.dispute;
  const unreviewed = awaiting('review', callUp);
  const reviewed = isOrganizer ? unreviewed[0]?.athlete : callUp.organizer;
  const total = euros(priceFor(callUp.payCents, callUp.spotsFilled).totalCents);
  const payLabel = callUp.spotsFilled > 0 ? 'do.pay' : 'do.payLater';
  const refundBy = fullRefundDeadline(callUp);
  const cancelTerms = time.now > refundBy ? 'cancelLate' : 'cancelEarly';

  return {
    apply: { label: t('do.apply'), onPress: () => start({ kind: 'apply' }) },
    withdraw: application && {
      label: t(application.state === 'accepted' ? 'do.dropOut' : 'do.withdraw'),
      detail: t('about.dropOut'),
      icon: 'exit-outline',
      destructive: true,
      onPress: () => start({ kind: 'leave', application }),
    },
    pay: {
      label: t(callUp.payment?.state === 'pending' ? 'do.resume' : payLabel, { total }),
      onPress: () => navigate('Payment', { callUpId }),
    },
    cancel: {
      label: t('do.cancel'),
      detail: t(`about.${state === 'paid' ? cancelTerms : 'cancelUnpaid'}`, {
        refundBy: time.formatInline(refundBy, callUp.timeZone),
      }),
      icon: 'close-circle-outline',
      destructive: true,
      onPress: () => start({ kind: 'cancel' }),
    },
    raise: {
      label: t('do.raise'),
      detail: state === 'open' ? t('about.raise') : undefined,
      icon: 'trending-up',
      onPress: () => start({ kind: 'raise' }),
    },
    invite: {
      label: t('do.invite'),
      detail: t('about.invite'),
      icon: 'person-add-outline',
      onPress: () => navigate('FindAthletes', { callUpId }),
    },
    replace: {
      label: t('do.replace'),
      icon: 'swap-horizontal',
      onPress: () => start({ kind: 'replace' }),
    },
    repeat: {
      label: t('do.repeat'),
      detail: t('about.repeat'),
      icon: 'repeat',
      worksOffline: true,
      onPress: () => navigate('NewCallUp', { repeatOf: callUpId }),
    },
    chat: {
      label: t('do.chat'),
      icon: 'chatbubble-outline',
      worksOffline: true,
      onPress: () => navigate('Chat', { callUpId }),
    },
    confirm: {
      label: t('do.release', { count: unconfirmed.length, pay: euros(payOf(unconfirmed)) }),
      onPress: () => start({ kind: 'confirm', bookings: unconfirmed }),
    },
    answer: dispute
      ? { label: t('do.answer'), onPress: () => start({ kind: 'answer', dispute }) }
      : undefined,
    review: reviewed && {
      label: t(isOrganizer ? 'do.rateAthlete' : 'do.rateOrganizer', { count: unreviewed.length }),
      icon: 'star',
      onPress: () => navigate('Review', { callUpId, targetId: reviewed.id }),
    },
    calendar: { label: t('do.calendar'), icon: 'calendar-outline', onPress: addToCalendar },
    report: {
      label: t('do.report'),
      icon: 'flag-outline',
      onPress: () => navigate('Report', { subject: 'call_up', subjectId: callUpId }),
    },
  };
}
