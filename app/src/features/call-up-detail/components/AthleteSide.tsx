import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconLine, PersonCard, Quote, SectionHeading } from '@/shared/components/ui';
import { useAppNavigation } from '@/shared/navigation';
import { useCallUpStrings } from '../strings/screen';
import { BookingRecord } from './BookingRecord';
import type { SectionProps } from './props';

/** The organizer's card, with the athlete's application message, dispute and review. */
export function AthleteSide({ callUp }: SectionProps): ReactElement {
  const t = useCallUpStrings();
  const navigation = useAppNavigation();
  const { organizer } = callUp;
  const message = callUp.applications[0]?.message;
  const [booking] = callUp.bookings;
  const markCount = organizer.lateCancellations + organizer.unpaidCallUps;
  return (
    <View className="gap-3">
      <SectionHeading title={t('organizer')} />
      <PersonCard
        person={organizer}
        as="organizer"
        onPress={() => navigation.push('PublicProfile', { userId: organizer.id })}
      >
        {markCount === 0 && !organizer.deleted && (
          <IconLine icon="shield-checkmark-outline" text={t('cleanRecord')} />
        )}
        {booking && <BookingRecord booking={booking} />}
        {message && !booking ? <Quote source={t('yourMessage')} text={message} /> : null}
      </PersonCard>
    </View>
  );
}
