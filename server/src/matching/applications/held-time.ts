import { limits, MINUTE_MS, shifted } from '@reforco/contract';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { liveStates } from './applications.rules';
import { applications } from './applications.tables';

/** Holds for an athlete's live applications to games that end after the instant. */
export function holdsTimeAfter(athleteId: string, instant: Date): SQL | undefined {
  return and(
    eq(applications.athleteId, athleteId),
    inArray(applications.state, liveStates),
    gt(applications.endsAt, instant),
    // Implied by the line above, but it is what keeps the index scan out of the athlete's past.
    gt(applications.startsAt, shifted(instant, -limits.durationMin.max * MINUTE_MS)),
  );
}
