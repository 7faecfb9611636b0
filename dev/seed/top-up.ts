import { DAY_MS, HOUR_MS, limits, shifted } from '@reforco/contract';
import { asRefusal, type Cast } from './cast';
import { type Game, startOf } from './game';
import { openGames } from './open-games';
import { publish } from './story';

const SOONEST_START_MS = 2 * HOUR_MS;

async function isOpen(cast: Cast, { organizer, venue, wanted }: Game): Promise<boolean> {
  const { items } = await cast.call(organizer, 'organizedCallUps', {
    query: { state: 'open', limit: limits.pageSize.max },
  });
  return items.some(
    ({ venueName, sport, position }) =>
      venueName === venue.venueName && sport === wanted[0] && position === wanted[1],
  );
}

/** Publishes each open game again once the last one of its kind has been filled or has passed. */
export async function topUpOpenGames(cast: Cast, now: Date): Promise<void> {
  // The first of the list is published last, so that it tops the console and people's alerts.
  for (const game of openGames.toReversed()) {
    if (await isOpen(cast, game)) continue;
    const isTooSoon = startOf(game, now) < shifted(now, SOONEST_START_MS);
    const startsAt = startOf(game, isTooSoon ? shifted(now, DAY_MS) : now);
    // Whoever tried the app may have suspended, blocked or booked these people since.
    await publish(cast, game, startsAt).catch(asRefusal);
  }
}
