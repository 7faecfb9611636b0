import type { Objection } from '../../platform/http/refusal';
import type { ApplicationRow } from '../applications/applications.tables';
import type { CallUpRow } from '../call-ups/call-ups.tables';

/** The chat is for the organizer and the athletes who are accepted now. */
export function whyNotChat(
  callUp: Pick<CallUpRow, 'organizerId'>,
  application: Pick<ApplicationRow, 'state'> | undefined,
  viewerId: string,
): Objection {
  const belongs = callUp.organizerId === viewerId || application?.state === 'accepted';
  return belongs ? undefined : 'not_in_chat';
}
