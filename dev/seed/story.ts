import { setTimeout } from 'node:timers/promises';
import { type CallUp, DAY_MS, endOf, HOUR_MS, SECOND_MS, shifted } from '@reforco/contract';
import { apply } from './applicants';
import type { Cast } from './cast';
import { callUpFor, type Game, type Player, type Rating, startOf } from './game';
import type { Name } from './people';

/** Yields each instant at which it wants to go on. */
export type Story = AsyncGenerator<Date, void>;

export async function publish(cast: Cast, game: Game, startsAt: Date): Promise<CallUp> {
  const { organizer, applicants = [], invited = [], players = [] } = game;
  const callUp = await cast.call(organizer, 'publishCallUp', { body: callUpFor(game, startsAt) });
  for (const name of invited) {
    const athleteId = await cast.idOf(name);
    await cast.call(organizer, 'invite', { params: callUp, body: { athleteId } });
  }
  for (const name of applicants) await apply(cast, name, callUp.id);
  for (const { name } of players)
    await cast.call(organizer, 'acceptApplication', { params: await apply(cast, name, callUp.id) });
  return callUp;
}

async function pay(cast: Cast, organizer: Name, callUpId: string): Promise<void> {
  const signal = AbortSignal.timeout(30 * SECOND_MS);
  const params = await cast.call(organizer, 'pay', {
    body: { callUpId, method: 'mbway', phone: '912345678' },
  });
  while ((await cast.call(organizer, 'payment', { params })).state === 'pending')
    await setTimeout(10, undefined, { signal });
}

async function settle(cast: Cast, organizer: Name, callUp: CallUp, player: Player): Promise<void> {
  const { bookings } = await cast.call(player.name, 'callUp', { params: callUp });
  const athleteId = await cast.idOf(player.name);
  const booking = bookings.find((each) => each.athleteId === athleteId);
  if (!player.dispute)
    return void (await cast.call(organizer, 'confirmBooking', { params: booking }));

  const { reason, answer, verdict } = player.dispute;
  const params = await cast.call(organizer, 'openDispute', { params: booking, body: { reason } });
  if (answer) await cast.call(player.name, 'answerDispute', { params, body: { answer } });
  if (verdict) await cast.call('support', 'resolveDispute', { params, body: { verdict } });
}

async function review(
  cast: Cast,
  callUp: CallUp,
  author: Name,
  target: Name,
  [stars, comment]: Rating,
): Promise<void> {
  const targetId = await cast.idOf(target);
  await cast.call(author, 'review', { params: callUp, body: { targetId, stars, comment } });
}

export async function* storyOf(cast: Cast, game: Game, today: Date): Story {
  const { organizer, upTo, players = [], chat = [] } = game;
  const startsAt = startOf(game, today);

  yield startsAt < today ? shifted(startsAt, -2 * DAY_MS) : shifted(today, -3 * HOUR_MS);
  const callUp = await publish(cast, game, startsAt);
  if (upTo) await pay(cast, organizer, callUp.id);
  for (const [place, [name, text]] of chat.entries())
    await cast.call(name, 'sendMessage', {
      params: callUp,
      body: { clientId: `${callUp.id}-${place}`, text },
    });
  if (upTo === 'cancelling') await cast.call(organizer, 'cancelCallUp', { params: callUp });
  if (upTo !== 'confirming') return;

  yield endOf(callUp);
  for (const player of players) await settle(cast, organizer, callUp, player);
  for (const { name, got, gave } of players) {
    if (got) await review(cast, callUp, organizer, name, got);
    if (gave) await review(cast, callUp, name, organizer, gave);
  }
}
