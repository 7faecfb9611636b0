import {
  type CallUpState,
  callUpTransitions,
  canMove,
  isUnpaid,
  limits,
  payDeadline,
  publishDeadline,
  type RefusalCode,
} from '@reforco/contract';
import type { Objection } from '../../platform/http/refusal';
import type { CallUpRow } from './call-ups.tables';

type Timed = Pick<CallUpRow, 'state' | 'startsAt' | 'cancelReason'>;

/** The call-up as the clock has left it, however late the sweeper is. */
export function asOf<Row extends Timed>(callUp: Row, now: Date): Row {
  if (isUnpaid(callUp) && now >= payDeadline(callUp))
    return { ...callUp, state: 'cancelled', cancelReason: 'unpaid' };
  if (callUp.state === 'paid' && now >= callUp.startsAt) return { ...callUp, state: 'in_progress' };
  return callUp;
}

const standsInTheWay: Record<CallUpState, RefusalCode> = {
  open: 'call_up_not_paid',
  filled: 'call_up_filled',
  paid: 'call_up_paid',
  in_progress: 'call_up_started',
  completed: 'call_up_completed',
  cancelled: 'call_up_cancelled',
};

export function unlessIn(states: CallUpState[], callUp: CallUpRow, now: Date): Objection {
  const { state, cancelReason } = asOf(callUp, now);
  if (states.includes(state)) return undefined;
  return cancelReason === 'unpaid' ? 'pay_deadline_passed' : standsInTheWay[state];
}

export function unlessOrganizer(callUp: CallUpRow, viewerId: string): Objection {
  return callUp.organizerId === viewerId ? undefined : 'forbidden';
}

export function ifFrozen(callUp: CallUpRow): Objection {
  return callUp.rosterFrozen ? 'roster_frozen' : undefined;
}

export function ifHidden(callUp: CallUpRow): Objection {
  return callUp.hiddenAt ? 'call_up_unavailable' : undefined;
}

/** A pending payment is no objection: asking again resumes it. */
export function whyNotPay(callUp: CallUpRow, viewerId: string, now: Date): Objection {
  return (
    unlessOrganizer(callUp, viewerId) ??
    unlessIn(['open', 'filled'], callUp, now) ??
    (callUp.spotsFilled > 0 || callUp.rosterFrozen ? undefined : 'nobody_accepted')
  );
}

export function whyNotCancel(callUp: CallUpRow, viewerId: string, now: Date): Objection {
  const { state: from } = asOf(callUp, now);
  const allowed = canMove(callUpTransitions, { from, to: 'cancelled', by: 'organizer' });
  return unlessOrganizer(callUp, viewerId) ?? (allowed ? undefined : standsInTheWay[from]);
}

export function whyNotRaise(callUp: CallUpRow, viewerId: string, now: Date): Objection {
  return (
    unlessOrganizer(callUp, viewerId) ??
    unlessIn(['open', 'filled'], callUp, now) ??
    ifFrozen(callUp) ??
    ifHidden(callUp) ??
    (callUp.raises < limits.raisesPerCallUp ? undefined : 'raise_limit') ??
    (callUp.payCents < limits.payCents.max ? undefined : 'pay_at_maximum')
  );
}

export function whyNotInvite(callUp: CallUpRow, viewerId: string, now: Date): Objection {
  return (
    unlessOrganizer(callUp, viewerId) ??
    unlessIn(['open'], callUp, now) ??
    ifFrozen(callUp) ??
    ifHidden(callUp)
  );
}

/** Paid spots that drop-outs emptied and no replacement covers. An unpaid call-up just reopens. */
export function spotsToReplace(callUp: CallUpRow, now: Date): number {
  const { state, startsAt, spots, spotsFilled, spotsReplaced } = callUp;
  // The last athlete to drop out completes a call-up before its start.
  const isPaidAndAhead = (state === 'paid' || state === 'completed') && now < startsAt;
  return isPaidAndAhead ? spots - spotsFilled - spotsReplaced : 0;
}

export function whyNotReplace(callUp: CallUpRow, viewerId: string, now: Date): Objection {
  return (
    unlessOrganizer(callUp, viewerId) ??
    ifHidden(callUp) ??
    (spotsToReplace(callUp, now) > 0 ? undefined : 'nobody_to_replace') ??
    (now <= publishDeadline(callUp) ? undefined : 'too_late_to_replace')
  );
}
