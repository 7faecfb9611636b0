import { confirmDeadline, payDeadline, publishDeadline, reviewDeadline } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMe } from '@/shared/api';
import { type Action, type IconName, Notice, usePersonName } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import type { Hue } from '@/shared/theme';
import { useTimeFormat } from '@/shared/time';
import { useEuros } from '../hooks/useEuros';
import { type Step, stepOf } from '../next-step';
import { useCallUpStrings } from '../strings/screen';
import { useStepStrings } from '../strings/steps';
import type { SectionProps } from './props';

const looks: Record<Step, [Hue, IconName]> = {
  awaitApplicants: ['grey', 'radio-outline'],
  pick: ['grey', 'people-outline'],
  payOrWait: ['grey', 'people-outline'],
  pay: ['yellow', 'time-outline'],
  paying: ['yellow', 'hourglass-outline'],
  payAgain: ['yellow', 'warning-outline'],
  teamSet: ['cyan', 'lock-closed-outline'],
  replace: ['yellow', 'swap-horizontal'],
  cannotReplace: ['yellow', 'warning-outline'],
  replacing: ['cyan', 'swap-horizontal'],
  confirm: ['yellow', 'time-outline'],
  reviewAthletes: ['grey', 'star-outline'],
  settled: ['green', 'checkmark-circle-outline'],
  youCancelled: ['grey', 'close-circle-outline'],

  apply: ['cyan', 'lock-closed-outline'],
  invited: ['cyan', 'mail-open-outline'],
  cannotApply: ['grey', 'information-circle-outline'],
  applied: ['yellow', 'hourglass-outline'],
  reserve: ['yellow', 'hourglass-outline'],
  passedOver: ['grey', 'information-circle-outline'],
  accepted: ['green', 'checkmark-circle-outline'],
  droppedOut: ['grey', 'exit-outline'],
  booked: ['cyan', 'lock-closed-outline'],
  awaitRelease: ['cyan', 'hourglass-outline'],
  answer: ['red', 'alert-circle-outline'],
  reviewOrganizer: ['green', 'wallet-outline'],
  released: ['green', 'wallet-outline'],
  refunded: ['grey', 'arrow-undo-outline'],
  absent: ['red', 'alert-circle-outline'],
  organizerCancelled: ['grey', 'close-circle-outline'],

  withSupport: ['yellow', 'shield-outline'],
  cancelledUnpaid: ['grey', 'close-circle-outline'],
  cancelledBySupport: ['grey', 'shield-outline'],
};

export function NextStep({ callUp }: SectionProps): ReactElement {
  const t = useCallUpStrings();
  const translateStep = useStepStrings();
  const formatAmount = useEuros();
  const time = useTimeFormat();
  const getPersonName = usePersonName();
  const navigation = useAppNavigation();
  const step = stepOf(callUp, useMe().id);

  const { completedAt, replacementId, whyNot } = callUp;
  const formatDeadline = (instant: Date): string => time.deadline(instant, callUp.timeZone);
  const values = {
    pay: formatAmount(callUp.payCents),
    organizer: getPersonName(callUp.organizer),
    payBy: formatDeadline(payDeadline(callUp)),
    replaceBy: formatDeadline(publishDeadline(callUp)),
    confirmBy: formatDeadline(confirmDeadline(callUp)),
    reviewBy: completedAt ? formatDeadline(reviewDeadline(completedAt)) : '',
    whyNotApply: whyNot.apply?.message ?? '',
    whyNotReplace: whyNot.replace?.message ?? '',
  };

  function getLinkAction(): Action | undefined {
    if (step === 'released' || step === 'reviewOrganizer')
      return {
        label: t('do.wallet'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Wallet' }),
      };
    if (step !== 'replacing' || !replacementId) return undefined;
    return {
      label: t('do.replacement'),
      onPress: () => navigation.push('CallUp', { id: replacementId }),
    };
  }

  const [hue, icon] = looks[step];
  return (
    <View aria-live="polite">
      <Notice
        hue={hue}
        icon={icon}
        title={translateStep(`${step}.title`, values)}
        text={translateStep(`${step}.text`, values)}
        action={getLinkAction()}
      />
    </View>
  );
}
