import { fullRefundDeadline } from './deadlines';
import type { BookingState } from './states';

interface BookingAmounts {
  payCents: number;
  feeCents: number;
}

/** The amount charged for one athlete, and refunded after a drop-out or a refund verdict. */
export function getShareCents({ payCents, feeCents }: BookingAmounts): number {
  return payCents + feeCents;
}

/** `lateCancellations` and `unpaidCallUps` count only the call-ups for which this is true. */
export function hasAcceptedAthletes({ spotsFilled }: { spotsFilled: number }): boolean {
  return spotsFilled > 0;
}

export interface CancelTerms {
  isLate: boolean;
  refundCents: number;
  keptFeeCents: number;
}

/** The result of cancelling at `now`. Used by both the app's preview and the server's refund. */
export function getCancelTerms(
  callUp: { startsAt: Date | string },
  bookings: (BookingAmounts & { state: BookingState })[],
  now: Date,
): CancelTerms {
  const isLate = now > fullRefundDeadline(callUp);
  const heldBookings = bookings.filter(({ state }) => state === 'held');
  const heldCents = heldBookings.reduce((sum, booking) => sum + getShareCents(booking), 0);
  const keptFeeCents = isLate ? heldBookings.reduce((sum, { feeCents }) => sum + feeCents, 0) : 0;
  return { isLate, refundCents: heldCents - keptFeeCents, keptFeeCents };
}
