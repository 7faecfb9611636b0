import type { CallUp } from '@reforco/contract';

/** The game played most lately, unless its next edition is already published. */
export function worthRepeating(callUps: readonly CallUp[], now: Date): CallUp | undefined {
  const games = callUps
    .filter(({ state, replacesId }) => state !== 'cancelled' && !replacesId)
    .sort((one, other) => Date.parse(other.startsAt) - Date.parse(one.startsAt));
  const played = games.find(({ startsAt }) => new Date(startsAt) <= now);
  const latestEdition = games.find(
    ({ sport, venueName }) => sport === played?.sport && venueName === played.venueName,
  );
  return latestEdition === played ? played : undefined;
}
