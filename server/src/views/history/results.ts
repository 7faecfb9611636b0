import type { BookingState, HistoryEntry, MatchOutcome } from '@reforco/contract';
import type { CallUpRow } from '../../matching/call-ups/call-ups.tables';
import type { Dealing } from './history.queries';

type Result = Pick<HistoryEntry, 'role' | 'outcome' | 'amountCents'>;

/** The first of these that any booking is in speaks for the whole call-up. */
const organizerOutcomes: [BookingState, MatchOutcome][] = [
  ['disputed', 'disputed'],
  ['held', 'held'],
  ['released', 'completed'],
  ['no_show', 'no_show'],
];

export function organizerResult(callUp: CallUpRow, dealings: Dealing[], costCents = 0): Result {
  const states = dealings.map(({ booking }) => booking?.state);
  const [, outcome = 'refunded'] =
    organizerOutcomes.find(([state]) => states.includes(state)) ?? [];
  return {
    role: 'organizer',
    outcome: callUp.state === 'cancelled' ? 'cancelled' : outcome,
    amountCents: costCents,
  };
}

export function athleteResult(callUp: CallUpRow, { booking, droppedOutAt }: Dealing): Result {
  const unpaid = (outcome: MatchOutcome): Result => ({ role: 'athlete', outcome, amountCents: 0 });
  if (droppedOutAt) return unpaid('dropped_out');
  if (!booking || callUp.state === 'cancelled') return unpaid('cancelled');
  const { state, payCents } = booking;
  if (state === 'refunded' || state === 'no_show') return unpaid(state);
  return {
    role: 'athlete',
    outcome: state === 'confirmed' ? 'released' : state,
    amountCents: payCents,
  };
}
