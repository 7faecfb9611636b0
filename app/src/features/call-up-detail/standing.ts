import type { Applicant, BookedAthlete, BookingAction, CallUpDetail } from '@reforco/contract';
import type { ShownState } from '@/shared/components/ui';

/** An athlete's place in a call-up, in one word. */
export function standingOf({ state, droppedOut }: Applicant, booking?: BookedAthlete): ShownState {
  return droppedOut ? 'dropped_out' : (booking?.state ?? state);
}

export function hasWaitingApplicants({ applications }: CallUpDetail): boolean {
  return applications.some(({ actions }) => actions.includes('accept'));
}

/** The bookings on which the viewer can take an action. */
export function awaiting(action: BookingAction, { bookings }: CallUpDetail): BookedAthlete[] {
  return bookings.filter(({ actions }) => actions.includes(action));
}

export function payOf(bookings: BookedAthlete[]): number {
  return bookings.reduce((sum, { payCents }) => sum + payCents, 0);
}
