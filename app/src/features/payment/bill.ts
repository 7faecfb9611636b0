import { type CallUpDetail, type Payment, priceFor } from '@reforco/contract';

export type Bill = Pick<Payment, 'lines' | 'feeCents' | 'amountCents'>;

/** What paying now would charge: the accepted athletes, however many spots there are. */
export function billFor({ applications, payCents }: CallUpDetail): Bill {
  const lines = applications
    .filter(({ state }) => state === 'accepted')
    .map(({ athleteId, athlete }) => ({ athleteId, displayName: athlete.displayName, payCents }));
  const { feeCents, totalCents } = priceFor(payCents, lines.length);
  return { lines, feeCents, amountCents: totalCents };
}

/** All that goes back to the organizer, whether or not it has arrived. */
export function returningCents({ refunds }: Payment): number {
  return refunds.reduce((sum, { amountCents }) => sum + amountCents, 0);
}

/** A charge for the wrong amount paid for nothing, even once its state says that it was refunded. */
export function hasFailed({ state, reason }: Payment): boolean {
  return state === 'failed' || reason === 'wrong_amount';
}
