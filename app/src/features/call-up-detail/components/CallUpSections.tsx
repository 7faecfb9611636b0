import type { ReactElement } from 'react';
import { useMe } from '@/shared/api';
import { useScreenSize } from '@/shared/theme';
import { Applicants } from './Applicants';
import { AthleteSide } from './AthleteSide';
import { BookedAthletes } from './BookedAthletes';
import { NextStep } from './NextStep';
import { Options } from './Options';
import { PaymentRows } from './PaymentRows';
import type { ActingSectionProps } from './props';
import { Summary } from './Summary';

export function CallUpSections({ callUp, start }: ActingSectionProps): ReactElement {
  const isOrganizer = useMe().id === callUp.organizerId;
  // The summary fills a short screen, which would hide the applicants from the organizer.
  const isRosterFirst = useScreenSize().isShort && isOrganizer;
  const Roster = callUp.bookings.length > 0 ? BookedAthletes : Applicants;
  return (
    <>
      {!isRosterFirst && <Summary callUp={callUp} />}
      <NextStep callUp={callUp} />
      {isOrganizer ? <Roster callUp={callUp} start={start} /> : <AthleteSide callUp={callUp} />}
      {isRosterFirst && <Summary callUp={callUp} />}
      <PaymentRows callUp={callUp} />
      <Options callUp={callUp} start={start} />
    </>
  );
}
