import type { Language, Person } from '@reforco/contract';
import { and, desc, eq, exists, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { type ApplicationRow, applications } from '../../matching/applications/applications.tables';
import { type CallUpRow, callUps } from '../../matching/call-ups/call-ups.tables';
import { invitations } from '../../matching/invitations/invitations.tables';
import { type BookingRow, bookings } from '../../money/bookings/bookings.tables';
import { notBlocked } from '../../people/users/not-blocked';
import { personColumns } from '../../people/users/person';
import { type UserRow, users } from '../../people/users/users.tables';
import type { Reader } from '../../platform/database/database';
import { found } from '../../platform/http/refusal';
import { type DisputeRow, disputes } from '../../trust/disputes/disputes.tables';
import { type ReviewRow, reviews } from '../../trust/reviews/reviews.tables';

/** Past this many, later applicants come into view as earlier ones are turned down. */
const MOST_PARTICIPANTS = 200;

const viewers = alias(users, 'viewers');
const replacements = alias(callUps, 'replacements');

/** A call-up, and how one viewer stands towards it. */
export interface Viewing {
  callUp: CallUpRow;
  viewer: UserRow;
  organizer: Person & { suspendedAt: Date | null };
  unblocked: boolean;
  invited: boolean;
  replacementId: string | null;
}

/** An athlete's application, and all that came of it. */
export interface Participant {
  application: ApplicationRow;
  athlete: Person;
  latestReview: Pick<ReviewRow, 'stars' | 'comment'> | null;
  booking: BookingRow | null;
  dispute: DisputeRow | null;
  starsGiven: number | null;
}

export function readViewing(
  db: Reader,
  callUpId: string,
  viewerId: string,
  language: Language,
): Promise<Viewing> {
  const invitation = db
    .select({ id: invitations.id })
    .from(invitations)
    .where(and(eq(invitations.callUpId, callUpId), eq(invitations.athleteId, viewerId)));
  // A replacement shares its organizer and start, which is what an index holds.
  const replacement = db
    .select({ id: replacements.id })
    .from(replacements)
    .where(
      and(
        eq(replacements.organizerId, callUps.organizerId),
        eq(replacements.startsAt, callUps.startsAt),
        eq(replacements.replacesId, callUpId),
      ),
    )
    .orderBy(desc(replacements.createdAt))
    .limit(1);
  return db
    .select({
      callUp: callUps,
      viewer: viewers,
      organizer: { ...personColumns(language), suspendedAt: users.suspendedAt },
      unblocked: notBlocked(viewerId, callUps.organizerId),
      invited: exists(invitation).mapWith(Boolean),
      replacementId: sql<string | null>`${replacement}`,
    })
    .from(callUps)
    .innerJoin(users, eq(users.id, callUps.organizerId))
    .innerJoin(viewers, eq(viewers.id, viewerId))
    .where(eq(callUps.id, callUpId))
    .then(found);
}

/** In order of applying: everyone for the organizer, and only themselves for anyone else. */
export async function readParticipants(
  db: Reader,
  { callUp, viewer }: Viewing,
  language: Language,
): Promise<Participant[]> {
  const isOrganizer = viewer.id === callUp.organizerId;
  const isOnTeam = sql`(${eq(applications.state, 'accepted')} or ${isNotNull(bookings.id)})`;
  const latestReview = db
    .select({ stars: reviews.stars, comment: reviews.comment })
    .from(reviews)
    .where(and(eq(reviews.targetId, users.id), isNull(reviews.hiddenAt)))
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(1)
    .as('latest_review');
  const participants = await db
    .select({
      application: applications,
      athlete: personColumns(language),
      latestReview: { stars: latestReview.stars, comment: latestReview.comment },
      booking: bookings,
      dispute: disputes,
      starsGiven: reviews.stars,
    })
    .from(applications)
    .innerJoin(users, eq(users.id, applications.athleteId))
    .leftJoinLateral(latestReview, sql`true`)
    .leftJoin(bookings, and(eq(bookings.callUpId, callUp.id), eq(bookings.athleteId, users.id)))
    .leftJoin(disputes, eq(disputes.bookingId, bookings.id))
    .leftJoin(
      reviews,
      and(
        eq(reviews.authorId, viewer.id),
        eq(reviews.callUpId, callUp.id),
        eq(reviews.targetId, isOrganizer ? users.id : callUp.organizerId),
      ),
    )
    .where(
      and(
        eq(applications.callUpId, callUp.id),
        isOrganizer ? undefined : eq(applications.athleteId, viewer.id),
        // A block hides two people from each other, but never a game that they have to settle.
        or(isOnTeam, notBlocked(callUp.organizerId, users.id)),
      ),
    )
    .orderBy(desc(isOnTeam), desc(eq(applications.state, 'applied')), applications.createdAt)
    .limit(MOST_PARTICIPANTS);
  return participants.sort(
    ({ application: one }, { application: other }) =>
      one.createdAt.getTime() - other.createdAt.getTime() || one.id.localeCompare(other.id),
  );
}
