import type { TransferState } from '@reforco/contract';
import type { OrderAnswer } from '../follow-ups/orders.service';
import type { Posting } from '../ledger/ledger.service';
import type { TransferRow } from './transfers.tables';

export const owedAccounts = { refund: 'refunds_owed', payout: 'payouts_owed' } as const;

/**
 * A transfer only moves forward, from pending to done to failed, so a stale answer changes nothing.
 * A success for another amount leaves it pending, for support.
 */
export function getNextState(transfer: TransferRow, answer: OrderAnswer): TransferState {
  if (answer.state === 'failed') return 'failed';
  const wasSent = answer.state === 'succeeded' && answer.amountCents === transfer.orderCents;
  return transfer.state === 'pending' && wasSent ? 'done' : transfer.state;
}

/** Whether `answer` only repeats what `transfer` records, so that applying it changes nothing. */
export function isAlreadyApplied(transfer: TransferRow, answer: OrderAnswer): boolean {
  const answeredState = answer.state === 'succeeded' ? 'done' : answer.state;
  return transfer.state === answeredState && transfer.providerRef !== null;
}

export function buildStatePostings(transfer: TransferRow, to: TransferState): Posting[] {
  const { kind, orderId, state, orderCents: cents } = transfer;
  const owed = owedAccounts[kind];
  if (to === 'done')
    return [{ key: `sent:${orderId}`, moves: [{ from: owed, to: 'provider', cents }] }];
  if (state === 'done')
    return [{ key: `returned:${orderId}`, moves: [{ from: 'provider', to: owed, cents }] }];
  return [];
}

/** The difference is negative if the provider sent too much and the user repaid the excess. */
export function buildDifferencePosting(transfer: TransferRow): Posting {
  const { kind, orderId, orderCents, missentCents } = transfer;
  const from = owedAccounts[kind];
  return {
    key: `difference_settled:${orderId}`,
    moves: [
      { from, to: 'provider', cents: missentCents },
      { from, to: 'paid_outside', cents: orderCents - missentCents },
    ],
  };
}

export function buildPaidOutsidePosting({ id, kind, orderCents }: TransferRow): Posting {
  return {
    key: `paid_outside:${id}`,
    moves: [{ from: owedAccounts[kind], to: 'paid_outside', cents: orderCents }],
  };
}
