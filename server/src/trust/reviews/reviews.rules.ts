import { type BookingState, reviewDeadline } from '@reforco/contract';
import type { CallUpRow } from '../../matching/call-ups/call-ups.tables';
import type { Objection } from '../../platform/http/refusal';

/** What keeps a booking's athlete and its organizer from reviewing each other now. */
export function whyNotReview(
  { completedAt }: CallUpRow,
  booking: { state: BookingState } | null | undefined,
  now: Date,
): Objection {
  if (!booking || booking.state === 'refunded') return 'not_reviewable';
  if (!completedAt) return 'reviews_not_open';
  return now < reviewDeadline(completedAt) ? undefined : 'reviews_closed';
}
