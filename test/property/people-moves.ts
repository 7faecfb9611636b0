import { MINUTE_MS, shifted, verdicts } from '@reforco/contract';
import type { Json } from '../support/client';
import { attempt, type Move, type Round } from './move';

const DAY_MINUTES = 24 * 60;

const organizerOf = ({ people }: Round, target: Json) => people.get(target.organizer_id)!;
const anyone = ({ people, cast, dice }: Round) => people.get(dice.pick(cast))!;
const isUnpaid = (state: string) => state === 'open' || state === 'filled';

async function publish(round: Round) {
  const { dice, clock, world } = round;
  const organizer = anyone(round);
  const minutesAhead = dice.pick([
    60,
    90,
    120,
    150,
    240,
    DAY_MINUTES - 1,
    DAY_MINUTES,
    2 * DAY_MINUTES,
  ]);
  const callUp = await world.newCallUp({
    venueName: round.nextName(),
    startsAt: shifted(clock.now(), minutesAhead * MINUTE_MS),
    durationMin: dice.pick([15, 30, 90]),
    spots: dice.between(1, 4),
    payCents: dice.pick([505, dice.between(500, 999), dice.between(1000, 19_000)]),
  });
  return attempt(organizer, '/call-ups', callUp);
}

async function accept(round: Round, application: Json) {
  const done = await attempt(
    organizerOf(round, application),
    `/applications/${application.id}/accept`,
  );
  if (done) round.entitlements.plays(application, true);
  return done;
}

async function leave({ people, entitlements }: Round, application: Json) {
  const done = await attempt(
    people.get(application.athlete_id)!,
    `/applications/${application.id}/withdraw`,
  );
  if (done) entitlements.plays(application, false);
  return done;
}

function pay(round: Round, game: Json) {
  const method = round.dice.pick([{ method: 'card' }, { method: 'mbway', phone: '912345678' }]);
  return attempt(organizerOf(round, game), '/payments', { callUpId: game.id, ...method });
}

async function cancel(round: Round, game: Json) {
  const done = await attempt(organizerOf(round, game), `/call-ups/${game.id}/cancel`);
  if (done) round.entitlements.cancelled(game);
  return done;
}

const confirm = (round: Round, booking: Json) =>
  attempt(organizerOf(round, booking), `/bookings/${booking.id}/confirm`);

const dispute = (round: Round, booking: Json) =>
  attempt(organizerOf(round, booking), `/bookings/${booking.id}/disputes`, { reason: 'Absent' });

export async function judge({ support, entitlements }: Round, booking: Json, verdict: string) {
  const done = await attempt(support, `/admin/disputes/${booking.dispute_id}/resolve`, { verdict });
  if (done) entitlements.plays(booking, verdict === 'release');
  return done;
}

function withdraw({ people, dice }: Round, { id, available_cents }: Json) {
  const amountCents = dice.pick([
    available_cents,
    available_cents + 1,
    dice.between(1000, available_cents),
  ]);
  return attempt(people.get(id)!, '/wallet/withdrawals', { amountCents });
}

async function deleteAccount(round: Round, { id, available_cents }: Json) {
  const giveUpCents = available_cents < 1000 ? available_cents : 0;
  if (
    !(await attempt(round.people.get(id)!, `/me?giveUpCents=${giveUpCents}`, undefined, 'DELETE'))
  )
    return false;
  round.entitlements.leftElsewhere(id, giveUpCents);
  return round.cast.push((await round.signUp()).id);
}

const roster: Move[] = [
  { name: 'publish', weight: 12, on: 'once', act: publish },
  {
    name: 'raise the pay',
    weight: 1,
    on: 'games',
    when: (game) => isUnpaid(game.state),
    act: (round, game) =>
      attempt(organizerOf(round, game), `/call-ups/${game.id}/raise`, {
        payCents: game.pay_cents + 101,
      }),
  },
  {
    name: 'apply',
    weight: 44,
    on: 'games',
    when: (game) => game.state === 'open' && !game.roster_frozen,
    act: (round, game) => attempt(anyone(round), `/call-ups/${game.id}/applications`),
  },
  {
    name: 'accept',
    weight: 60,
    on: 'applications',
    when: ({ state, game_state, roster_frozen }) =>
      state === 'applied' && game_state === 'open' && !roster_frozen,
    act: accept,
  },
  {
    name: 'reject',
    weight: 2,
    on: 'applications',
    when: (application) => isUnpaid(application.game_state),
    act: (round, application) =>
      attempt(organizerOf(round, application), `/applications/${application.id}/reject`),
  },
  ...Object.entries<Move['when']>({
    before: ({ game_state, roster_frozen }) => isUnpaid(game_state) && !roster_frozen,
    during: ({ game_state, roster_frozen }) => isUnpaid(game_state) && roster_frozen,
    after: ({ game_state }) => game_state === 'paid',
  }).map(([moment, isThen]): Move => ({
    name: `drop out ${moment} payment`,
    weight: 3,
    on: 'applications',
    when: (application) => application.state === 'accepted' && isThen!(application),
    act: leave,
  })),
];

const isDecidable = ({ state, game_state }: Json) =>
  state === 'held' && game_state === 'in_progress';

const matches: Move[] = [
  {
    name: 'pay',
    weight: 28,
    on: 'games',
    when: (game) => isUnpaid(game.state) && game.spots_filled && !game.roster_frozen,
    act: pay,
  },
  {
    name: 'cancel during payment',
    weight: 2,
    on: 'games',
    when: (game) => isUnpaid(game.state) && game.roster_frozen,
    act: cancel,
  },
  {
    name: 'cancel early',
    weight: 3,
    on: 'games',
    when: (game) => game.state === 'paid' && game.minutes_ahead >= DAY_MINUTES,
    act: cancel,
  },
  {
    name: 'cancel late',
    weight: 2,
    on: 'games',
    when: (game) => game.state === 'paid' && game.minutes_ahead < DAY_MINUTES,
    act: cancel,
  },
  { name: 'confirm', weight: 14, on: 'bookings', when: isDecidable, act: confirm },
  { name: 'dispute', weight: 16, on: 'bookings', when: isDecidable, act: dispute },
  ...verdicts.map((verdict): Move => ({
    name: `verdict ${verdict}`,
    weight: 3,
    on: 'bookings',
    when: (booking) => booking.state === 'disputed',
    act: (round, booking) => judge(round, booking, verdict),
  })),
];

const accounts: Move[] = [
  {
    name: 'start onboarding',
    weight: 12,
    on: 'people',
    when: (person) => person.available_cents && !person.payout_account_id,
    act: ({ people }, { id }) => attempt(people.get(id)!, '/wallet/payout-account'),
  },
  {
    name: 'withdraw',
    weight: 12,
    on: 'people',
    when: (person) => person.available_cents >= 1000,
    act: withdraw,
  },
  { name: 'delete an account', weight: 2, on: 'people', act: deleteAccount },
  {
    name: 'give up a remainder',
    weight: 3,
    on: 'people',
    when: ({ available_cents }) => available_cents > 0 && available_cents < 1000,
    act: deleteAccount,
  },
];

export const peopleMoves = [...roster, ...matches, ...accounts];

/** The same actions from a stale screen: aimed at anything, and mostly refused. */
export const strayMoves: Move[] = [
  { name: 'stray accept', weight: 1, on: 'applications', act: accept },
  { name: 'stray drop-out', weight: 1, on: 'applications', act: leave },
  { name: 'stray payment', weight: 1, on: 'games', act: pay },
  { name: 'stray cancel', weight: 1, on: 'games', act: cancel },
  { name: 'stray confirm', weight: 1, on: 'bookings', act: confirm },
  { name: 'stray dispute', weight: 1, on: 'bookings', act: dispute },
  {
    name: 'stray verdict',
    weight: 1,
    on: 'bookings',
    when: (booking) => booking.dispute_id,
    act: (round, booking) => judge(round, booking, round.dice.pick(verdicts)),
  },
];
