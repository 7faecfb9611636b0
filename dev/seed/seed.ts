import { shifted } from '@reforco/contract';
import type { Pool } from 'pg';
import { runDueWork } from '../server/due-work';
import { type DevClock, MovableClock } from '../server/movable-clock';
import { tryPorts } from '../server/ports';
import { startStack } from '../server/stack';
import { Cast } from './cast';
import { playThePast } from './past';
import { people } from './people';
import { topUpOpenGames } from './top-up';

/** Starts at the dev clock's time and can go back. The dev clock itself is left where it is. */
async function openSeedClock(pool: Pool): Promise<DevClock> {
  const devClock = await MovableClock.open(pool);
  let leadMs = 0;
  return {
    now: () => shifted(devClock.now(), leadMs),
    advance: async (ms) => void (leadMs += ms),
  };
}

async function hasSeededPeople(pool: Pool): Promise<boolean> {
  const emails = Object.values(people).map(({ email }) => email);
  const { rowCount } = await pool.query('select from users where email = any($1)', [emails]);
  return Boolean(rowCount);
}

/** Runs a server on ports of its own, so that nobody meets a half-made world or a clock in the past. */
export async function seed(DATABASE_URL: string): Promise<void> {
  const [PORT, DEV_CONSOLE_PORT] = (await tryPorts(0, 0)).map(String);
  const stack = await startStack({ DATABASE_URL, PORT, DEV_CONSOLE_PORT }, openSeedClock);
  try {
    const cast = new Cast(stack.server);
    if (!(await hasSeededPeople(stack.pool))) await playThePast(stack, cast);
    await runDueWork(stack);
    await topUpOpenGames(cast, stack.clock.now());
    await cast.signOut();
    await runDueWork(stack);
  } finally {
    await stack.stop();
  }
}
