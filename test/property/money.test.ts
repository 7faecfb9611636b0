import { expect, test } from 'vitest';
import { z } from 'zod';
import { auditDatabase, expectBooksToHold } from '../support/reconcile';
import { expectEveryCentWithItsOwner } from './ownership';
import { catchUp, paths, play, startRound, windDown } from './round';
import { startSeason } from './season';

const { MONEY_STEPS, MONEY_SEED } = z
  .object({
    MONEY_STEPS: z.coerce.number().int().positive().default(900),
    MONEY_SEED: z.string().default('6'),
  })
  .parse(process.env);

const STEPS_PER_ROUND = 600;
const MAX_EXTRA_ROUNDS = 4;

/** Each round has new people. In every second one the actions race, so it never repeats exactly. */
const rounds = Array.from({ length: Math.ceil(MONEY_STEPS / STEPS_PER_ROUND) }, (_, index) => ({
  seed: `${MONEY_SEED}.${index + 1}`,
  steps: Math.min(STEPS_PER_ROUND, MONEY_STEPS - index * STEPS_PER_ROUND),
  concurrency: index % 2 ? 4 : 1,
}));

const season = await startSeason();

async function playAndReconcile({ seed, steps, concurrency }: (typeof rounds)[number]) {
  const round = await startRound(season, seed);
  await play(round, steps, concurrency);
  expect(await auditDatabase(season.world.addresses.DATABASE_URL)).toEqual([]);
  await catchUp(round);
  await expectBooksToHold(season.world);
  await windDown(round);
  await expectEveryCentWithItsOwner(season);
}

/** How often each move succeeded, and each outcome came about that no single move causes. */
async function countPaths() {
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

async function listMissedPaths() {
  return Object.entries(await countPaths()).flatMap(([path, times]) => (times ? [] : [path]));
}

test.for(rounds.filter(({ concurrency }) => concurrency === 1))(
  'no cent is lost in $steps sequential steps from seed $seed',
  { timeout: 180_000 },
  playAndReconcile,
);

// Runs before the concurrent rounds, so that its result depends on the seed alone.
test('the sequential rounds take every path', { timeout: 540_000 }, async () => {
  for (let index = 1; index <= MAX_EXTRA_ROUNDS && (await listMissedPaths()).length > 0; index++)
    await playAndReconcile({
      seed: `${MONEY_SEED}+${index}`,
      steps: STEPS_PER_ROUND,
      concurrency: 1,
    });
  if (process.env.MONEY_STEPS) console.table(await countPaths());

  expect(await listMissedPaths()).toEqual([]);
});

test.for(rounds.filter(({ concurrency }) => concurrency > 1))(
  'no cent is lost in $steps steps, $concurrency at a time, from seed $seed',
  { timeout: 180_000 },
  playAndReconcile,
);

test('no transaction deadlocked', async () => {
  expect(
    await season.sql(
      'select deadlocks::int from pg_stat_database where datname = current_database()',
    ),
  ).toEqual([{ deadlocks: 0 }]);
});
