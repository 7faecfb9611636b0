import { type BookedAthlete, type BookingState, getShareCents } from '@reforco/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  IconLine,
  type IconName,
  PersonCard,
  SectionHeading,
  StatusPill,
} from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { useEuros } from '../hooks/useEuros';
import { useCallUpStrings } from '../strings/screen';
import { BookingRecord } from './BookingRecord';
import { Decision } from './Decision';
import type { ActingSectionProps } from './props';

const whereTheMoneyIs = {
  held: ['held', 'lock-closed-outline'],
  disputed: ['disputed', 'snow-outline'],
  confirmed: ['released', 'checkmark-circle-outline'],
  released: ['released', 'checkmark-circle-outline'],
  refunded: ['refunded', 'arrow-undo-outline'],
  no_show: ['refunded', 'arrow-undo-outline'],
} as const satisfies Record<BookingState, [string, IconName]>;

interface BookingCardProps extends ActingSectionProps {
  booking: BookedAthlete;
}

function BookingCard({ booking, callUp, start }: BookingCardProps): ReactElement {
  const t = useCallUpStrings();
  const euros = useEuros();
  const navigation = useAppNavigation();
  const { athlete, actions, state } = booking;
  const [place, icon] = whereTheMoneyIs[state];
  const droppedOut = callUp.applications.some(
    (one) => one.athleteId === athlete.id && one.droppedOut,
  );
  // A cancellation has terms of its own, and one refund for all, which shows under the payment.
  const wasCalledOff = callUp.state === 'cancelled' && !droppedOut;
  return (
    <PersonCard
      person={athlete}
      as="athlete"
      trailing={<StatusPill state={droppedOut ? 'dropped_out' : state} />}
      onPress={() => navigation.push('PublicProfile', { userId: athlete.id })}
    >
      {!wasCalledOff && (
        <IconLine
          icon={icon}
          text={t(`booking.${place}`, {
            pay: euros(booking.payCents),
            share: euros(getShareCents(booking)),
          })}
        />
      )}
      <BookingRecord booking={booking} />
      {actions.includes('confirm') && (
        <Decision
          no={{ label: t('do.dispute'), onPress: () => start({ kind: 'dispute', booking }) }}
          yes={{
            label: t('do.confirm'),
            onPress: () => start({ kind: 'confirm', bookings: [booking] }),
          }}
        />
      )}
      {actions.includes('review') && (
        <Button
          label={t('do.review')}
          icon="star-outline"
          variant="tinted"
          size="small"
          onPress={() =>
            navigation.navigate('Review', { callUpId: callUp.id, targetId: athlete.id })
          }
        />
      )}
    </PersonCard>
  );
}

export function BookedAthletes(section: ActingSectionProps): ReactElement {
  const t = useCallUpStrings();
  return (
    <View className="gap-3">
      <SectionHeading title={t('team')} />
      {section.callUp.bookings.map((booking) => (
        <BookingCard key={booking.id} booking={booking} {...section} />
      ))}
    </View>
  );
}
