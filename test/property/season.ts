import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS, noticeTopics } from '@reforco/contract';
import { Sweeper } from '@reforco/server/platform/jobs/sweeper';
import { vi } from 'vitest';
import { startWorld } from '../support/api-world';
import type { Json, User } from '../support/client';
import { Entitlements } from './entitlements';

/** Stands still between moves, so that a seed plays out the same on a slow machine. */
function steppedClock() {
  let nowMs = Date.parse('2030-01-07T09:00:00Z');
  return { now: () => new Date(nowMs), advance: async (ms: number) => void (nowMs += ms) };
}

/** A server, its bank and its people, with what the test has noted about them. */
export async function startSeason() {
  // Nothing here outlives a crash of PostgreSQL, so no step need wait for the disk.
  vi.stubEnv('PGOPTIONS', '-c synchronous_commit=off');
  const world = await startWorld({}, steppedClock());
  const { bank, clock, pool, server } = world.stack;
  const people = new Map<string, User>();
  const tally: Record<string, number> = {};
  let serial = 0;

  const sql = async (text: string, ...values: unknown[]): Promise<Json[]> =>
    (await pool.query(text, values)).rows;

  /** Ids are random, so lists are sorted by these names. */
  const nextName = () => `No. ${String(++serial).padStart(7, '0')}`;

  /** Waits for the provider's jobs and callbacks, but not for mail. */
  async function settled() {
    const providerJobs = "select from graphile_worker.jobs where task_identifier = 'ask_provider'";
    while (bank.courier.isBusy || (await sql(providerJobs)).length || bank.courier.isBusy)
      await setTimeout(2);
  }

  return {
    world,
    bank,
    clock,
    people,
    tally,
    sql,
    nextName,
    settled,
    support: await world.support(),
    entitlements: new Entitlements(),
    async signUp() {
      const user = await world.signUp({ displayName: nextName() });
      await user.patch('/me/preferences', { mutedByMail: noticeTopics });
      people.set(user.id, user);
      return user;
    },
    async wait(minutes: number) {
      await settled();
      await clock.advance(minutes * MINUTE_MS);
      await server.get(Sweeper).sweep();
      await settled();
    },
  };
}

export type Season = Awaited<ReturnType<typeof startSeason>>;
