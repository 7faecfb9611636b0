import { formatEuros, palette } from '@reforco/contract';
import type { ReactElement } from 'react';
import type { Order } from '../../overview';
import { tellBank } from '../commands';
import { CommandButton } from '../parts/CommandButton';
import { Row } from '../parts/Row';
import type { Command } from '../server';

const kindNames = {
  payment: 'Payment',
  refund: 'Refund',
  payout: 'Withdrawal',
  account: 'Bank account',
};
const methodNames = { card: 'Card', mbway: 'MB Way' };
const stateLooks = {
  pending: { word: 'Waiting', color: palette.yellow },
  succeeded: { word: 'Done', color: palette.green },
  failed: { word: 'Failed', color: palette.coral },
};

export function BankOrder({ order }: { order: Order }): ReactElement {
  const { kind, id, state, method, customer, amountCents } = order;
  const title = amountCents
    ? `${kindNames[kind]} of ${formatEuros(amountCents, 'en')}`
    : kindNames[kind];
  const { word, color } = stateLooks[state];
  const decide = (outcome: Order['state'], result: string): Command =>
    tellBank(`${kind}s/${id}`, { outcome }, `${title} ${result}`);

  return (
    <Row
      title={title}
      detail={
        <>
          <b style={{ color }}>{word}</b> · {method && methodNames[method]} {customer}
        </>
      }
    >
      {state === 'pending' && (
        <>
          <CommandButton does={decide('failed', 'declined')}>Decline</CommandButton>
          <CommandButton className="main" does={decide('succeeded', 'approved')}>
            Approve
          </CommandButton>
        </>
      )}
      {state === 'succeeded' && kind !== 'payment' && (
        <CommandButton does={decide('failed', 'sent back')}>Send back</CommandButton>
      )}
    </Row>
  );
}
