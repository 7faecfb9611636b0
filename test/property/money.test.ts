import { expect, test } from 'vitest';
import { z } from 'zod';
import { auditDatabase, expectBooksToHold } from '../support/reconcile';
import { expectEveryCentWithItsOwner } from './ownership';
import { catchUp, paths, play, startRound, windDown } from './round';
import { startSeason } from './season';

const { MONEY_STEPS, MONEY_SEED } = z
  .object({
    MONEY_STEPS: z.coerce.number().int().positive().default(900),
    MONEY_SEED: z.string().default('1'),
  })
  .parse(process.env);

const STEPS_PER_ROUND = 600;

/** Each round has new people. In every second one the actions race, so it never repeats exactly. */
const rounds = Array.from({ length: Math.ceil(MONEY_STEPS / STEPS_PER_ROUND) }, (_, place) => ({
  seed: `${MONEY_SEED}.${place + 1}`,
  steps: Math.min(STEPS_PER_ROUND, MONEY_STEPS - place * STEPS_PER_ROUND),
  atOnce: place % 2 ? 4 : 1,
}));

const season = await startSeason();

async function playAndReconcile({ seed, steps, atOnce }: (typeof rounds)[number]) {
  const round = await startRound(season, seed);
  await play(round, steps, atOnce);
  expect(await auditDatabase(season.world.addresses.DATABASE_URL)).toEqual([]);
  await catchUp(round);
  await expectBooksToHold(season.world);
  await windDown(round);
  await expectEveryCentWithItsOwner(season);
}

/** How often each move succeeded, and each outcome came about that no single move causes. */
async function timesTaken() {
  const [outcomes] = await season.sql(`select
    (select count(*)::int from call_ups where cancel_reason = 'unpaid') as "left unpaid",
    (select count(*)::int from payments where state = 'partially_refunded') as "partly refunded",
    (select count(*)::int from payments
      where fee_cents % cardinality(athlete_ids) > 0 and refunded_cents > 0) as "uneven fee refunded",
    (select count(*)::int from wallet_txns join bookings on bookings.id = booking_id
      where type = 'release' and wallet_txns.created_at >= confirm_by
        and booking_id not in (select booking_id from disputes)) as "auto-release"`);
  return {
    ...Object.fromEntries(paths.map(({ name }) => [name, 0])),
    ...season.tally,
    ...outcomes,
  };
}

async function pathsNotTaken() {
  return Object.entries(await timesTaken()).flatMap(([path, times]) => (times ? [] : [path]));
}

test.for(rounds)(
  'no cent is lost in $steps steps, $atOnce at a time, from seed $seed',
  { timeout: 180_000 },
  playAndReconcile,
);

test('the run takes every path, and never deadlocks', { timeout: 540_000 }, async () => {
  // A short run may miss a rare path by chance, and then plays on.
  for (let extra = 1; extra <= 3 && (await pathsNotTaken()).length > 0; extra++)
    await playAndReconcile({ seed: `${MONEY_SEED}+${extra}`, steps: STEPS_PER_ROUND, atOnce: 1 });
  if (process.env.MONEY_STEPS) console.table(await timesTaken());

  expect(await pathsNotTaken()).toEqual([]);
  expect(
    await season.sql(
      'select deadlocks::int from pg_stat_database where datname = current_database()',
    ),
  ).toEqual([{ deadlocks: 0 }]);
});
