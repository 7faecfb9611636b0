import type { BookingRow } from '../../money/bookings/bookings.tables';
import type { Objection } from '../../platform/http/refusal';
import type { DisputeRow } from './disputes.tables';

type Booked = Pick<BookingRow, 'athleteId'>;

export function whyNotAnswer(dispute: DisputeRow, booking: Booked, viewerId: string): Objection {
  if (viewerId !== booking.athleteId) return 'forbidden';
  if (dispute.state !== 'open') return 'dispute_closed';
  return dispute.answeredAt ? 'already_answered' : undefined;
}

export function whyNotJudge(dispute: DisputeRow, booking: Booked, adminId: string): Objection {
  if (adminId === dispute.openedBy || adminId === booking.athleteId) return 'own_case';
  return dispute.state === 'open' ? undefined : 'dispute_closed';
}
