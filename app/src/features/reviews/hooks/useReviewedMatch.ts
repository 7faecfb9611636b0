import type { CallUp, Person, Role } from '@reforco/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { matchQuery } from '../api/reviews-api';

export interface ReviewedMatch {
  callUp: CallUp;
  target: Person;
  role: Role;
}

export function useReviewedMatch(
  callUpId: string,
  targetId: string,
): UseQueryResult<ReviewedMatch> {
  return useQuery({
    ...matchQuery(callUpId),
    select: (callUp): ReviewedMatch => {
      const booking = callUp.bookings.find(({ athleteId }) => athleteId === targetId);
      return booking
        ? { callUp, target: booking.athlete, role: 'athlete' }
        : { callUp, target: callUp.organizer, role: 'organizer' };
    },
  });
}
