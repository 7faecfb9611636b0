import type { BookedAthlete } from '@reforco/contract';
import type { ReactElement } from 'react';
import { useCallUpStrings } from '../strings/screen';
import { Quote } from '@/shared/components/ui';

/** What the two parties of a booking have said: each side of a dispute, and the viewer's review. */
export function BookingRecord({ booking }: { booking: BookedAthlete }): ReactElement {
  const t = useCallUpStrings();
  const { dispute, starsGiven } = booking;
  return (
    <>
      {dispute && <Quote source={t('dispute.organizerSide')} text={dispute.reason} />}
      {dispute?.answer ? <Quote source={t('dispute.athleteSide')} text={dispute.answer} /> : null}
      {starsGiven !== null && <Quote source={t('yourReview')} stars={starsGiven} />}
    </>
  );
}
