import type { Decision } from '../bank/bank';
import { BankRefusal } from '../bank/bank-refusal';
import { type Faults, faultsSchema, noFaults } from '../bank/faults';
import type { TransferKind } from '../bank/records';
import type { Json } from '../support/client';
import { attempt, type Move, type Round } from './move';

/** The bank never honours a key here, so an order sent twice shows twice in its statement. */
export const soundBank: Faults = { ...noFaults, idempotencyKeys: 'ignored' };

export function decide({ bank }: Round, kind: TransferKind, id: string, decision: Decision) {
  return bank.decide(kind, id, decision).catch((error) => {
    if (!(error instanceof BankRefusal)) throw error;
  });
}

const approve = (round: Round, { id }: Json) =>
  decide(round, 'payment', id, { outcome: 'succeeded' });

export const refundWrongCharge = ({ support }: Round, { id }: Json) =>
  attempt(support, `/admin/stuck-money/${id}/settle`, { action: 'refund' });

export async function payOutside({ support, entitlements }: Round, transfer: Json) {
  const done = await attempt(support, `/admin/stuck-money/${transfer.id}/settle`, {
    action: 'paid_outside',
  });
  if (done)
    entitlements.leftElsewhere(transfer.payment_id ?? transfer.user_id, transfer.amount_cents);
  return done;
}

const payments: Move[] = [
  {
    name: 'approve',
    weight: 30,
    on: 'awaitedAtBank',
    when: ({ game_state }) => game_state !== 'cancelled',
    act: approve,
  },
  {
    name: 'approve too late',
    weight: 6,
    on: 'awaitedAtBank',
    when: ({ game_state }) => game_state === 'cancelled',
    act: approve,
  },
  {
    name: 'decline',
    weight: 3,
    on: 'awaitedAtBank',
    act: (round, { id }) => decide(round, 'payment', id, { outcome: 'failed' }),
  },
  {
    name: 'charge the wrong amount',
    weight: 2,
    on: 'awaitedAtBank',
    act: (round, { id, amount_cents }) =>
      decide(round, 'payment', id, {
        outcome: 'succeeded',
        amountCents: amount_cents + round.dice.pick([-100, -1, 1, 100]),
      }),
  },
];

const transferEndings = [
  ['succeeds', 'pending', 'succeeded', 8],
  ['fails', 'pending', 'failed', 3],
  ['fails after success', 'succeeded', 'failed', 2],
] as const;

const transfers = (['refund', 'payout'] as const).flatMap((kind) =>
  transferEndings.map(([ending, from, outcome, weight]): Move => ({
    name: `${kind} ${ending}`,
    weight,
    on: 'transfers',
    // Without a callback, the server notices a return only for 30 days.
    when: (transfer) => transfer.kind === kind && transfer.at_bank === from && transfer.is_recent,
    act: (round, { order_id }) => decide(round, kind, order_id, { outcome }),
  })),
);

const accounts: Move[] = [
  {
    name: 'verify an account',
    weight: 14,
    on: 'people',
    when: (person) => person.payout_account_id && !person.payout_ready,
    act: ({ bank }, { id }) => bank.endOnboarding(id, 'succeeded'),
  },
  {
    name: 'refuse an account',
    weight: 1,
    on: 'people',
    when: (person) => person.payout_account_id,
    act: ({ bank }, { id }) => bank.endOnboarding(id, 'failed'),
  },
];

const remedies: Move[] = [
  { name: 'refund a wrong charge', weight: 4, on: 'wrongCharges', act: refundWrongCharge },
  {
    name: 'retry a transfer',
    weight: 4,
    on: 'transfers',
    when: (transfer) => transfer.stranded,
    act: ({ support }, { id }) =>
      attempt(support, `/admin/stuck-money/${id}/settle`, { action: 'retry' }),
  },
  {
    name: 'pay outside',
    weight: 2,
    on: 'transfers',
    when: (transfer) => transfer.stranded,
    act: payOutside,
  },
];

const faults = Object.entries(faultsSchema.omit({ idempotencyKeys: true }).shape).flatMap(
  ([part, { options }]) =>
    options
      .filter((fault) => fault !== noFaults[part as keyof Faults])
      .map((fault): Move => ({
        name: `fault: ${part} ${fault}`,
        weight: 0.5,
        on: 'once',
        act: ({ bank }) => bank.setFaults({ [part]: fault }),
      })),
);

export const bankMoves: Move[] = [
  ...payments,
  ...transfers,
  ...accounts,
  ...remedies,
  ...faults,
  { name: 'bank recovers', weight: 4, on: 'once', act: ({ bank }) => bank.setFaults(soundBank) },
];
