import type { ApplicationAction, BookingAction, CallUpAction } from '@reforco/contract';
import {
  whyNoCalendar,
  whyNotAccept,
  whyNotApply,
  whyNotLeave,
  whyNotReject,
} from '../../matching/applications/applications.rules';
import type { ApplicationRow } from '../../matching/applications/applications.tables';
import {
  ifHidden,
  unlessIn,
  unlessOrganizer,
  whyNotCancel,
  whyNotInvite,
  whyNotPay,
  whyNotRaise,
  whyNotReplace,
} from '../../matching/call-ups/call-ups.rules';
import { whyNotChat } from '../../matching/chat/chat.rules';
import { whyNotDecide } from '../../money/bookings/bookings.rules';
import type { BookingRow } from '../../money/bookings/bookings.tables';
import { checkUserActive } from '../../people/users/users.rules';
import type { Objection } from '../../platform/http/refusal';
import { whyNotAnswer } from '../../trust/disputes/disputes.rules';
import { whyNotReview } from '../../trust/reviews/reviews.rules';
import type { Participant, Viewing } from './call-up-detail.queries';

/** Each action is put to the rule that its own route enforces, so the two cannot disagree. */
type Objections<Action extends string> = Record<Action, Objection>;

export type Occasion = Pick<Viewing, 'callUp' | 'viewer'> & { now: Date };

export function openAmong<Action extends string>(
  actions: readonly Action[],
  objections: Objections<Action>,
): Action[] {
  return actions.filter((action) => !objections[action]);
}

function againstReview(
  { booking, starsGiven }: Participant,
  { callUp, viewer, now }: Occasion,
): Objection {
  if (starsGiven !== null) return 'already_reviewed';
  return checkUserActive(viewer) ?? whyNotReview(callUp, booking, now);
}

export function applicationObjections(
  application: ApplicationRow,
  { callUp, viewer, now }: Occasion,
): Objections<ApplicationAction> {
  return {
    accept: checkUserActive(viewer) ?? whyNotAccept(callUp, application, viewer.id, now),
    reject: whyNotReject(callUp, application, viewer.id, now),
    withdraw: whyNotLeave(callUp, application, viewer.id, now),
  };
}

export function bookingObjections(
  booking: BookingRow,
  participant: Participant,
  occasion: Occasion,
): Objections<BookingAction> {
  const { callUp, viewer, now } = occasion;
  const { dispute } = participant;
  return {
    confirm: whyNotDecide('confirmed', callUp, booking, viewer.id, now),
    dispute: whyNotDecide('disputed', callUp, booking, viewer.id, now),
    answer: dispute ? whyNotAnswer(dispute, booking, viewer.id) : 'not_found',
    review: againstReview(participant, occasion),
  };
}

export function callUpObjections(
  participants: Participant[],
  occasion: Occasion,
): Objections<CallUpAction> {
  const { callUp, viewer, now } = occasion;
  const own = participants.find(({ athlete }) => athlete.id === viewer.id)?.application;
  const inactive = checkUserActive(viewer);
  const mayReview = participants.some((participant) => !againstReview(participant, occasion));
  return {
    apply: whyNotApply(callUp, own, viewer, now),
    withdraw: own ? whyNotLeave(callUp, own, viewer.id, now) : 'not_found',
    pay: inactive ?? whyNotPay(callUp, viewer.id, now),
    cancel: whyNotCancel(callUp, viewer.id, now),
    raise: inactive ?? whyNotRaise(callUp, viewer.id, now),
    invite: inactive ?? whyNotInvite(callUp, viewer.id, now),
    replace: inactive ?? whyNotReplace(callUp, viewer.id, now),
    repeat: inactive ?? unlessOrganizer(callUp, viewer.id),
    chat: whyNotChat(callUp, own, viewer.id),
    review: mayReview ? undefined : 'not_reviewable',
    share: ifHidden(callUp) ?? unlessIn(['open'], callUp, now),
    calendar: whyNoCalendar(callUp, own, viewer.id, now),
    report: viewer.id === callUp.organizerId ? 'forbidden' : ifHidden(callUp),
  };
}
