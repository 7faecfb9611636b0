import { expect, test } from 'vitest';
import { z } from 'zod';
import { auditDatabase, expectBooksToHold } from '../support/reconcile';
import { expectEveryCentWithItsOwner } from './ownership';
import { catchUp, paths, play, startRound, windDown } from './round';
import { startSeason } from './season';

const { MONEY_STEPS, MONEY_SEED } = z
  .object({
    MONEY_STEPS: z.coerce.number().int().positive().default(1000),
    MONEY_SEED: z.string().default('1'),
  })
  .parse(process.env);

const STEPS_PER_ROUND = 500;

/** Each round has new people. In every second one the actions race, so it never repeats exactly. */
const rounds = Array.from({ length: Math.ceil(MONEY_STEPS / STEPS_PER_ROUND) }, (_, place) => ({
  seed: `${MONEY_SEED}.${place + 1}`,
  steps: Math.min(STEPS_PER_ROUND, MONEY_STEPS - place * STEPS_PER_ROUND),
  atOnce: place % 2 ? 4 : 1,
}));

const season = await startSeason();

test.for(rounds)(
  'no cent is lost in $steps steps, $atOnce at a time, from seed $seed',
  async ({ seed, steps, atOnce }) => {
    const round = await startRound(season, seed);
    await play(round, steps, atOnce);
    expect(await auditDatabase(season.world.addresses.DATABASE_URL)).toEqual([]);

    await catchUp(round);
    await expectBooksToHold(season.world);

    await windDown(round);
    await expectEveryCentWithItsOwner(season);
  },
);

test('those steps took every path, and never deadlocked', async () => {
  const [{ deadlocks, ...outcomes }] = await season.sql(`select
    (select deadlocks::int from pg_stat_database where datname = current_database()),
    (select count(*)::int from call_ups where cancel_reason = 'unpaid') as "left unpaid",
    (select count(*)::int from payments where state = 'partially_refunded') as "partly refunded",
    (select count(*)::int from payments where fee_cents % cardinality(athlete_ids) > 0 and refunded_cents > 0) as "uneven fee refunded",
    (select count(*)::int from bookings where state = 'released' and id in (select booking_id from wallet_txns
      where type = 'release' and created_at >= confirm_by) and id not in (select booking_id from disputes)) as "auto-release"`);
  const reached = { ...season.tally, ...outcomes };
  if (process.env.MONEY_STEPS) console.table(reached);

  const expected = [...paths.map(({ name }) => name), ...Object.keys(outcomes)];
  expect(
    expected.filter((path) => !reached[path]),
    'paths not taken',
  ).toEqual([]);
  expect(deadlocks).toBe(0);
});
