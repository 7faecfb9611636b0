import { type CallUpState, isFinished, type OrganizerStep } from '@reforco/contract';
import { z } from 'zod';
import { whyNotPay, whyNotReplace } from '../../matching/call-ups/call-ups.rules';
import type { CallUpRow } from '../../matching/call-ups/call-ups.tables';
import { cursorInstantSchema } from '../../platform/database/paging';

export interface Tallied extends CallUpRow {
  waitingApplicants: number;
  unconfirmedAthletes: number;
  unreadMessages: number;
}

export function nextStepOf(callUp: Tallied, now: Date): OrganizerStep | null {
  const { organizerId, state, rosterFrozen, waitingApplicants, unconfirmedAthletes } = callUp;
  if (state === 'open' && waitingApplicants > 0 && !rosterFrozen) return 'choose';
  if (!whyNotPay(callUp, organizerId, now)) return 'pay';
  if (!whyNotReplace(callUp, organizerId, now)) return 'replace';
  return state === 'in_progress' && unconfirmedAthletes > 0 ? 'confirm' : null;
}

const groups = ['waiting', 'in_progress', 'open', 'filled', 'paid', 'finished'];
export const FINISHED_GROUP = groups.indexOf('finished');

/** Where a call-up stands in its organizer's list: its group, its start and its id. */
export const standingSchema = z.tuple([z.int(), cursorInstantSchema, z.guid()]);
export type Standing = z.output<typeof standingSchema>;

interface Listed {
  id: string;
  state: CallUpState;
  startsAt: Date;
  nextStep: OrganizerStep | null;
}

export function standingOf({ id, state, startsAt, nextStep }: Listed): Standing {
  const byState = isFinished(state) ? 'finished' : state;
  return [groups.indexOf(nextStep ? 'waiting' : byState), startsAt.toISOString(), id];
}

/** Soonest first within a group, except that the finished ones go latest first. */
export function compareStandings(
  [group, ...place]: Standing,
  [otherGroup, ...otherPlace]: Standing,
): number {
  const order = Number(place.join() > otherPlace.join()) - Number(place.join() < otherPlace.join());
  return group - otherGroup || (group === FINISHED_GROUP ? -order : order);
}
