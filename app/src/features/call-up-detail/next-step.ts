import { type BookedAthlete, type CallUpDetail, isUnpaid } from '@reforco/contract';
import { awaiting, hasWaitingApplicants } from './standing';

type SharedStep = 'cancelledUnpaid' | 'cancelledBySupport' | 'withSupport';

type OrganizerStep =
  | 'awaitApplicants'
  | 'pick'
  | 'payOrWait'
  | 'pay'
  | 'paying'
  | 'payAgain'
  | 'teamSet'
  | 'replace'
  | 'cannotReplace'
  | 'replacing'
  | 'confirm'
  | 'reviewAthletes'
  | 'settled'
  | 'youCancelled';

type AthleteStep =
  | 'apply'
  | 'invited'
  | 'cannotApply'
  | 'applied'
  | 'reserve'
  | 'passedOver'
  | 'accepted'
  | 'droppedOut'
  | 'booked'
  | 'awaitRelease'
  | 'answer'
  | 'reviewOrganizer'
  | 'released'
  | 'refunded'
  | 'absent'
  | 'organizerCancelled';

/** Where a viewer stands in a call-up. Each has a text that says what happens next, and by when. */
export type Step = SharedStep | OrganizerStep | AthleteStep;

function stepBeforePayment(callUp: CallUpDetail): Step {
  if (callUp.payment?.state === 'pending') return 'paying';
  if (callUp.spotsFilled === 0) return hasWaitingApplicants(callUp) ? 'pick' : 'awaitApplicants';
  if (callUp.payment) return 'payAgain';
  return callUp.state === 'filled' ? 'pay' : 'payOrWait';
}

function organizerStep(callUp: CallUpDetail): Step {
  const { state, actions } = callUp;
  if (state === 'cancelled') return 'youCancelled';
  if (isUnpaid(callUp)) return stepBeforePayment(callUp);
  if (callUp.spotsToReplace > 0) return actions.includes('replace') ? 'replace' : 'cannotReplace';
  if (callUp.replacementId && (state === 'paid' || callUp.spotsFilled === 0)) return 'replacing';
  if (state === 'paid') return 'teamSet';
  if (awaiting('confirm', callUp).length > 0) return 'confirm';
  if (callUp.bookings.some((booking) => booking.state === 'disputed')) return 'withSupport';
  return actions.includes('review') ? 'reviewAthletes' : 'settled';
}

function bookedStep({ state, actions }: BookedAthlete, callUp: CallUpDetail): Step {
  switch (state) {
    case 'held':
      return callUp.state === 'paid' ? 'booked' : 'awaitRelease';
    case 'disputed':
      return actions.includes('answer') ? 'answer' : 'withSupport';
    case 'confirmed':
    case 'released':
      return actions.includes('review') ? 'reviewOrganizer' : 'released';
    case 'refunded':
      return 'refunded';
    case 'no_show':
      return 'absent';
  }
}

function athleteStep(callUp: CallUpDetail): Step {
  const [application] = callUp.applications;
  const [booking] = callUp.bookings;
  if (application?.droppedOut) return 'droppedOut';
  if (callUp.state === 'cancelled') return 'organizerCancelled';
  if (booking) return bookedStep(booking, callUp);
  switch (application?.state) {
    case 'accepted':
      return 'accepted';
    case 'applied':
      return callUp.state === 'filled' ? 'reserve' : 'applied';
    case 'rejected':
    case 'expired':
      return 'passedOver';
    default:
      if (!callUp.actions.includes('apply')) return 'cannotApply';
      return callUp.invited ? 'invited' : 'apply';
  }
}

export function stepOf(callUp: CallUpDetail, viewerId: string): Step {
  if (callUp.cancelReason === 'unpaid') return 'cancelledUnpaid';
  if (callUp.cancelReason === 'support') return 'cancelledBySupport';
  return viewerId === callUp.organizerId ? organizerStep(callUp) : athleteStep(callUp);
}
