import type { CallUpDetail } from '@reforco/contract';
import { hasWaitingApplicants, isOver } from './standing';

const byUrgency = ['answer', 'confirm', 'replace', 'pay', 'apply', 'review', 'invite'] as const;

type MainAction = (typeof byUrgency)[number] | 'chat' | 'repeat' | 'withdraw';

/** Of the actions open to the viewer, the one for the footer. */
export function mainActionOf(callUp: CallUpDetail): MainAction | undefined {
  // The way on is to accept and then pay, so that button waits there with its reason.
  if (hasWaitingApplicants(callUp)) return 'pay';
  const open = [...callUp.actions, ...callUp.bookings.flatMap(({ actions }) => actions)];
  const lesser: MainAction[] = isOver(callUp) ? ['repeat'] : ['chat', 'withdraw'];
  return [...byUrgency, ...lesser].find((action) => open.includes(action));
}
