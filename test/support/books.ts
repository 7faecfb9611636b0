import { auditBooks } from '@reforco/server/money/audit/audit';
import { Database } from '@reforco/server/platform/database/database';
import { afterEach, expect } from 'vitest';
import { startWorld } from './api-world';
import type { Json, User } from './client';
import { buildMbWayPayment } from './mb-way';

/** A world for tests of money. After each test the bank recovers, and the audit must hold. */
export async function startAuditedWorld(settings: Record<string, string> = {}) {
  const world = await startWorld(settings);
  const audit = () => auditBooks(world.stack.server.get(Database));
  afterEach(async () => {
    await world.console.delete('/bank/faults');
    expect(await audit()).toEqual([]);
  });
  return Object.assign(world, {
    audit,
    bankFaults: (faults: Json) => world.console.post('/bank/faults', faults),
    startPayment: ({ organizer, callUp }: Json) =>
      organizer.post('/payments', buildMbWayPayment(callUp)),
    /** An athlete with this much available, and a bank account to send it to. */
    async athleteWith(payCents: number) {
      const [athlete] = (await world.completedCallUp({ spots: 1, payCents })).athletes;
      await world.setUpPayouts(athlete!);
      return athlete!;
    },
    /** A payment as its organizer sees it, once the work that is under way has finished. */
    async settled(organizer: User, { id }: Json) {
      await world.advance(0);
      return organizer.get(`/payments/${id}`);
    },
    /** Every line of the bank's own statement for one of our ids. */
    async atBank(kind: 'payments' | 'payouts', { id }: Json) {
      return (await world.console.get('/bank/statement'))[kind].filter(
        (line: Json) => line.id === id,
      );
    },
  });
}

export const detailOf = ({ organizer, callUp }: Json) => organizer.get(`/call-ups/${callUp.id}`);

export async function balancesOf(user: User) {
  const { availableCents, pendingCents } = await user.get('/wallet');
  return { availableCents, pendingCents };
}

/** Newest first, as `type state cents`. */
export async function transactionsOf(user: User) {
  const { items } = await user.get('/wallet/transactions');
  return items.map(({ type, state, amountCents }: Json) => `${type} ${state} ${amountCents}`);
}

export async function noticesOf(user: User): Promise<string[]> {
  return (await user.get('/notifications?limit=100')).items.map(({ kind }: Json) => kind);
}
