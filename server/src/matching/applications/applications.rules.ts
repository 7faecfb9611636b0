import {
  type Actor,
  type ApplicationState,
  applicationTransitions,
  canMove,
} from '@reforco/contract';
import type { UserRow } from '../../people/users/users.tables';
import type { Objection } from '../../platform/http/refusal';
import { ifFrozen, ifHidden, unlessIn, unlessOrganizer } from '../call-ups/call-ups.rules';
import type { CallUpRow } from '../call-ups/call-ups.tables';
import type { ApplicationRow } from './applications.tables';

/** An application in one of these holds the athlete's time. */
export const liveStates: ApplicationState[] = ['applied', 'accepted'];

type Application = Pick<ApplicationRow, 'state' | 'athleteId'>;

function unlessMovable({ state }: Application, to: ApplicationState, by: Actor): Objection {
  return canMove(applicationTransitions, { from: state, to, by })
    ? undefined
    : `application_${state}`;
}

export function playsSportOf(callUp: CallUpRow, athlete: Pick<UserRow, 'sports'>): boolean {
  return athlete.sports.some(({ sport }) => sport === callUp.sport);
}

/** An overlap is not judged here: its refusal names the other game, so the athlete must get to ask. */
export function whyNotApply(
  callUp: CallUpRow,
  application: Application | undefined,
  athlete: Pick<UserRow, 'id' | 'sports' | 'suspendedAt'>,
  now: Date,
): Objection {
  if (athlete.suspendedAt) return 'suspended';
  if (athlete.id === callUp.organizerId) return 'own_call_up';
  return (
    ifHidden(callUp) ??
    unlessIn(['open'], callUp, now) ??
    (application && unlessMovable(application, 'applied', 'athlete')) ??
    (playsSportOf(callUp, athlete) ? undefined : 'sport_not_played')
  );
}

export function whyNotAccept(
  callUp: CallUpRow,
  application: Application,
  viewerId: string,
  now: Date,
): Objection {
  return (
    unlessOrganizer(callUp, viewerId) ??
    unlessMovable(application, 'accepted', 'organizer') ??
    unlessIn(['open'], callUp, now) ??
    ifFrozen(callUp)
  );
}

export function whyNotReject(
  callUp: CallUpRow,
  application: Application,
  viewerId: string,
  now: Date,
): Objection {
  return (
    unlessOrganizer(callUp, viewerId) ??
    unlessMovable(application, 'rejected', 'organizer') ??
    unlessIn(['open', 'filled'], callUp, now) ??
    (application.state === 'accepted' ? ifFrozen(callUp) : undefined)
  );
}

export function whyNotLeave(
  callUp: CallUpRow,
  application: Application,
  viewerId: string,
  now: Date,
): Objection {
  if (application.athleteId !== viewerId) return 'forbidden';
  return (
    unlessMovable(application, 'withdrawn', 'athlete') ??
    unlessIn(['open', 'filled', 'paid'], callUp, now)
  );
}

/** The calendar entry is for those who will be at the game. */
export function whyNoCalendar(
  callUp: CallUpRow,
  application: Application | undefined,
  viewerId: string,
  now: Date,
): Objection {
  return (
    (application?.state === 'accepted' ? undefined : unlessOrganizer(callUp, viewerId)) ??
    unlessIn(['open', 'filled', 'paid'], callUp, now)
  );
}
