import type { TransferState } from '@reforco/contract';
import type { OrderAnswer } from '../follow-ups/orders.service';
import type { Posting } from '../ledger/ledger.service';
import type { TransferRow } from './transfers.tables';

export const owedAccounts = { refund: 'refunds_owed', payout: 'payouts_owed' } as const;

/**
 * A transfer only moves forward, from pending to done to failed, so a stale answer changes nothing.
 * A success for another amount leaves it pending, for support.
 */
export function stateAfter(transfer: TransferRow, answer: OrderAnswer): TransferState {
  if (answer.state === 'failed') return 'failed';
  const wasSent = answer.state === 'succeeded' && answer.amountCents === transfer.amountCents;
  return transfer.state === 'pending' && wasSent ? 'done' : transfer.state;
}

export function postingsFor(transfer: TransferRow, to: TransferState): Posting[] {
  const { kind, orderId, state, amountCents: cents } = transfer;
  const owed = owedAccounts[kind];
  if (to === 'done')
    return [{ key: `sent:${orderId}`, moves: [{ from: owed, to: 'provider', cents }] }];
  if (state === 'done')
    return [{ key: `returned:${orderId}`, moves: [{ from: 'provider', to: owed, cents }] }];
  return [];
}

export function paidOutside({ id, kind, amountCents, missentCents }: TransferRow): Posting {
  const from = owedAccounts[kind];
  return {
    key: `paid_outside:${id}`,
    moves: [
      { from, to: 'provider', cents: missentCents },
      { from, to: 'paid_outside', cents: amountCents - missentCents },
    ],
  };
}
