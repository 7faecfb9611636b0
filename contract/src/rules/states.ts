export type Actor = 'organizer' | 'athlete' | 'support' | 'provider' | 'clock';

export interface Transition<State extends string> {
  from: readonly State[];
  to: State;
  by: readonly Actor[];
}

export function canMove<State extends string>(
  table: readonly Transition<State>[],
  move: { from: State; to: State; by: Actor },
): boolean {
  return table.some(
    ({ from, to, by }) => to === move.to && from.includes(move.from) && by.includes(move.by),
  );
}

export const callUpStates = [
  'open',
  'filled',
  'paid',
  'in_progress',
  'completed',
  'cancelled',
] as const;
export type CallUpState = (typeof callUpStates)[number];
export const callUpTransitions: readonly Transition<CallUpState>[] = [
  { from: ['open'], to: 'filled', by: ['organizer'] },
  { from: ['filled'], to: 'open', by: ['organizer', 'athlete'] },
  { from: ['open', 'filled'], to: 'paid', by: ['provider'] },
  { from: ['open', 'filled'], to: 'cancelled', by: ['organizer', 'support', 'clock'] },
  { from: ['paid'], to: 'cancelled', by: ['organizer'] },
  { from: ['paid'], to: 'in_progress', by: ['clock'] },
  { from: ['paid'], to: 'completed', by: ['athlete'] },
  { from: ['in_progress'], to: 'completed', by: ['organizer', 'support', 'clock'] },
];

export function isUnpaid({ state }: { state: CallUpState }): boolean {
  return state === 'open' || state === 'filled';
}

export function isFinished(state: CallUpState): state is 'completed' | 'cancelled' {
  return state === 'completed' || state === 'cancelled';
}

export const applicationStates = [
  'applied',
  'accepted',
  'rejected',
  'withdrawn',
  'expired',
] as const;
export type ApplicationState = (typeof applicationStates)[number];
export const applicationTransitions: readonly Transition<ApplicationState>[] = [
  { from: ['applied'], to: 'accepted', by: ['organizer'] },
  { from: ['applied', 'accepted'], to: 'rejected', by: ['organizer'] },
  { from: ['applied', 'accepted'], to: 'withdrawn', by: ['athlete'] },
  { from: ['withdrawn'], to: 'applied', by: ['athlete'] },
  { from: ['applied'], to: 'expired', by: ['provider'] },
  { from: ['applied', 'accepted'], to: 'expired', by: ['organizer', 'support', 'clock'] },
];

export const paymentStates = [
  'pending',
  'succeeded',
  'failed',
  'refunded',
  'partially_refunded',
] as const;
export type PaymentState = (typeof paymentStates)[number];

export const bookingStates = [
  'held',
  'confirmed',
  'disputed',
  'released',
  'refunded',
  'no_show',
] as const;
export type BookingState = (typeof bookingStates)[number];
export const bookingTransitions: readonly Transition<BookingState>[] = [
  { from: ['held'], to: 'confirmed', by: ['organizer'] },
  { from: ['confirmed'], to: 'released', by: ['organizer'] },
  { from: ['held'], to: 'released', by: ['clock'] },
  { from: ['held'], to: 'disputed', by: ['organizer'] },
  { from: ['held'], to: 'refunded', by: ['organizer', 'athlete'] },
  { from: ['disputed'], to: 'released', by: ['support'] },
  { from: ['disputed'], to: 'refunded', by: ['support'] },
  { from: ['disputed'], to: 'no_show', by: ['support'] },
];

export const disputeStates = ['open', 'resolved_release', 'resolved_refund'] as const;
export type DisputeState = (typeof disputeStates)[number];

/** Of a wallet transaction, a refund or a payout. */
export const transferStates = ['pending', 'done', 'failed'] as const;
export type TransferState = (typeof transferStates)[number];
