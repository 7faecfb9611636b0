import { checkUserActive } from '../../people/users/users.rules';
import type { UserRow } from '../../people/users/users.tables';
import type { Objection } from '../../platform/http/refusal';
import { playsSportOf } from '../applications/applications.rules';
import type { ApplicationRow } from '../applications/applications.tables';
import type { CallUpRow } from '../call-ups/call-ups.tables';

/** Only someone who could go on to apply is invited. */
export function whyNotInvitable(
  callUp: CallUpRow,
  application: ApplicationRow | undefined,
  athlete: UserRow,
): Objection {
  if (checkUserActive(athlete)) return 'not_found';
  if (athlete.id === callUp.organizerId) return 'invitee_is_organizer';
  if (application && application.state !== 'withdrawn') return 'invitee_has_applied';
  return playsSportOf(callUp, athlete) ? undefined : 'invitee_lacks_sport';
}
