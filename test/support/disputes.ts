import type { Json } from './client';
import type { World } from './world';

/** A played match whose organizer has reported its first athlete. Moves the clock past the match. */
export async function disputedCallUp(world: World, changes: Json = { spots: 1 }) {
  const game = await world.paidCallUp(changes);
  await world.advanceTo(game.callUp.startsAt, game.callUp.durationMin);
  const dispute = await game.organizer.post(`/bookings/${game.bookings[0].id}/disputes`, {
    reason: 'He never turned up.',
  });
  return { ...game, athlete: game.athletes[0], dispute };
}
