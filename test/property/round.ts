import { verdicts } from '@reforco/contract';
import type { Json } from '../support/client';
import { bankMoves, decide, payOutside, refundWrongCharge, soundBank } from './bank-moves';
import { Dice } from './dice';
import { type ListName, listQuery } from './lists';
import type { Round } from './move';
import { judge, peopleMoves, strayMoves } from './people-moves';
import type { Season } from './season';

const PEOPLE = 10;
const DAY_MINUTES = 24 * 60;
const clockMoves = [0.1, 0.5, 4, 29, 30, 60, 90, 240, DAY_MINUTES, 3 * DAY_MINUTES];

/** The moves that a run has to get through at least once. */
export const paths = [...peopleMoves, ...bankMoves];

const moves = [...paths, ...strayMoves];

const list = ({ sql, cast, clock }: Round, name: ListName) =>
  sql(listQuery(name), cast, clock.now());

function count({ tally, taken }: Round, name: string) {
  taken.add(name);
  tally[name] = (tally[name] ?? 0) + 1;
}

export async function startRound(season: Season, seed: string): Promise<Round> {
  await season.bank.setFaults(soundBank);
  const people = await Promise.all(Array.from({ length: PEOPLE }, season.signUp));
  return { ...season, dice: new Dice(seed), taken: new Set(), cast: people.map(({ id }) => id) };
}

/** Draws moves until one has something to act on, favouring the paths not yet taken. */
async function chooseAction(round: Round) {
  const { dice, taken } = round;
  const untaken = paths.filter(({ name }) => !taken.has(name));
  const lists: Partial<Record<ListName, Json[]>> = {};
  for (;;) {
    const {
      name,
      on,
      when = Boolean,
      act,
    } = untaken.length && dice.oneIn(5) ? dice.pick(untaken) : dice.byWeight(moves);
    const targets = (lists[on] ??= await list(round, on)).filter(when);
    if (targets.length === 0) continue;
    const target = dice.pick(targets);
    return async () => count(round, (await act(round, target)) ? name : 'refused');
  }
}

/** Often to the very instant at which the next paid match starts. */
async function chooseWait(round: Round) {
  const paid = (await list(round, 'games')).filter(({ state }) => state === 'paid');
  const untilStart = Math.min(...paid.map((game) => game.minutes_ahead));
  return untilStart <= 240 && round.dice.oneIn(2) ? untilStart : round.dice.pick(clockMoves);
}

/** A step is one action or one move of the clock. The clock moves alone, even where actions race. */
export async function play(round: Round, steps: number, atOnce: number) {
  for (let left = steps; left > 0;) {
    const actions = [];
    let movesClock = false;
    for (; left > 0 && actions.length < atOnce && !movesClock; left--) {
      movesClock = round.dice.oneIn(20);
      if (!movesClock) actions.push(await chooseAction(round));
    }
    await Promise.all(actions.map((act) => act()));
    await round.settled();
    if (!movesClock) continue;
    await round.wait(await chooseWait(round));
    count(round, 'move the clock');
  }
}

/** Gives the server the time to learn, by asking, whatever a fault kept from it. */
export async function catchUp(round: Round) {
  await round.bank.setFaults(soundBank);
  await round.wait(DAY_MINUTES);
}

/** Lets every match end, and has support and the bank finish what waits for them. */
export async function windDown(round: Round) {
  const { dice } = round;
  await round.bank.setFaults({ payments: 'succeed', payouts: 'succeed' });
  for (const { id } of await list(round, 'awaitedAtBank'))
    await decide(round, 'payment', id, { outcome: dice.pick(['succeeded', 'failed']) });
  await round.wait(5 * DAY_MINUTES);
  for (const booking of await list(round, 'bookings'))
    if (booking.state === 'disputed') await judge(round, booking, dice.pick(verdicts));
  for (const payment of await list(round, 'wrongCharges')) await refundWrongCharge(round, payment);
  for (const transfer of await list(round, 'transfers')) {
    if (transfer.stranded) await payOutside(round, transfer);
    if (transfer.at_bank === 'pending')
      await decide(round, transfer.kind, transfer.order_id, { outcome: 'succeeded' });
  }
  await round.wait(31 * DAY_MINUTES);
}
