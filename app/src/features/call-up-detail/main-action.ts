import { type CallUpDetail, isFinished } from '@reforco/contract';
import { hasWaitingApplicants } from './standing';

const actionsByPriority = [
  'answer',
  'confirm',
  'replace',
  'pay',
  'apply',
  'review',
  'invite',
] as const;

type MainAction = (typeof actionsByPriority)[number] | 'chat' | 'repeat' | 'withdraw';

/** The viewer's highest-priority action, which the footer shows. */
export function getMainAction(callUp: CallUpDetail): MainAction | undefined {
  // Until an applicant is accepted, the pay button shows disabled with its reason.
  if (hasWaitingApplicants(callUp)) return 'pay';
  const allowedActions = [...callUp.actions, ...callUp.bookings.flatMap(({ actions }) => actions)];
  const fallbackActions: MainAction[] = isFinished(callUp.state)
    ? ['repeat']
    : ['chat', 'withdraw'];
  return [...actionsByPriority, ...fallbackActions].find((action) =>
    allowedActions.includes(action),
  );
}
