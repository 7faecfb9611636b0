import { type CallUp, endOf } from '@reforco/contract';
import type { ShownState } from './state-looks';

/**
 * The status to display. `state` tracks settlement: it is `completed` as soon as the last
 * athlete drops out, and stays `in_progress` after the match until every booking is settled.
 */
export function getCallUpStatus(callUp: CallUp, now: Date): ShownState {
  if (callUp.state === 'completed' && callUp.spotsFilled === 0) return 'no_athletes';
  if (callUp.state === 'in_progress' && now >= endOf(callUp)) return 'ended';
  return callUp.state;
}
