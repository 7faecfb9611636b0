import { availableOf, pendingOf, type Posting } from '../ledger/ledger.service';
import type { BookingRow } from './bookings.tables';

export function held({ id, athleteId, payCents, feeCents }: BookingRow): Posting {
  return {
    key: `held:${id}`,
    moves: [
      { from: 'unassigned', to: pendingOf(athleteId), cents: payCents },
      { from: 'unassigned', to: 'fees_held', cents: feeCents },
    ],
  };
}

/** A release and a reversal share it, so the database lets only one of them happen. */
const settlementKey = (bookingId: string): string => `settled:${bookingId}`;

export function released({ id, athleteId, payCents, feeCents }: BookingRow): Posting {
  return {
    key: settlementKey(id),
    moves: [
      { from: pendingOf(athleteId), to: availableOf(athleteId), cents: payCents },
      { from: 'fees_held', to: 'fees_earned', cents: feeCents },
    ],
  };
}

export type FeeFate = 'kept' | 'returned';

export function reversed({ id, athleteId, payCents, feeCents }: BookingRow, fee: FeeFate): Posting {
  return {
    key: settlementKey(id),
    moves: [
      { from: pendingOf(athleteId), to: 'unassigned', cents: payCents },
      { from: 'fees_held', to: fee === 'kept' ? 'fees_earned' : 'unassigned', cents: feeCents },
    ],
  };
}
