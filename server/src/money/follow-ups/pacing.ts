import { DAY_MS, MINUTE_MS, SECOND_MS, shifted } from '@reforco/contract';
import type { FollowUpRow } from './follow-ups.tables';

const SHORTEST_GAP_MS = 5 * SECOND_MS;
const WATCH_MS = 30 * DAY_MS;

type Standing = Pick<FollowUpRow, 'stage' | 'stageSince'>;

/** The longer nothing has changed, the less often we ask. */
export function nextAsk({ stage, stageSince }: Standing, now: Date): Date {
  const ageMs = now.getTime() - stageSince.getTime();
  const gapMs = stage === 'watched' ? Math.min(ageMs, DAY_MS) : Math.min(ageMs / 10, 5 * MINUTE_MS);
  return shifted(now, Math.max(gapMs, SHORTEST_GAP_MS));
}

export function isOver({ stage, stageSince }: Standing, now: Date): boolean {
  return stage === 'closed' || (stage === 'watched' && now >= shifted(stageSince, WATCH_MS));
}
