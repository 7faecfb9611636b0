import { type BookingState, bookingTransitions, canMove } from '@reforco/contract';
import { unlessOrganizer } from '../../matching/call-ups/call-ups.rules';
import type { CallUpRow } from '../../matching/call-ups/call-ups.tables';
import type { Objection } from '../../platform/http/refusal';
import type { BookingRow } from './bookings.tables';

/** A booking in one of these still has its pay in the athlete's pending balance. */
export const unsettledStates: BookingState[] = ['held', 'disputed'];

export function athletesOf(rows: { athleteId: string }[]): string[] {
  return rows.map(({ athleteId }) => athleteId);
}

type Booking = Pick<BookingRow, 'state' | 'confirmBy'>;

export function isDueForRelease({ state, confirmBy }: Booking, now: Date): boolean {
  return state === 'held' && now >= confirmBy;
}

/** The organizer has a say from the start until the booking is released without them. */
export function whyNotDecide(
  to: 'confirmed' | 'disputed',
  callUp: CallUpRow,
  booking: Booking,
  viewerId: string,
  now: Date,
): Objection {
  const isOpen = canMove(bookingTransitions, { from: booking.state, to, by: 'organizer' });
  return (
    unlessOrganizer(callUp, viewerId) ??
    (isOpen && !isDueForRelease(booking, now) ? undefined : 'booking_not_held') ??
    (now >= callUp.startsAt ? undefined : 'match_not_started')
  );
}
