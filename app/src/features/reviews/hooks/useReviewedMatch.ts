import type { CallUp, Person, Role } from '@reforco/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createCallUpQuery } from '@/shared/api';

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
    ...createCallUpQuery(callUpId),
    select: (callUp): ReviewedMatch => {
      const booking = callUp.bookings.find(({ athleteId }) => athleteId === targetId);
      return booking
        ? { callUp, target: booking.athlete, role: 'athlete' }
        : { callUp, target: callUp.organizer, role: 'organizer' };
    },
  });
}
