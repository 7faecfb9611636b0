import { type ReactElement, useState } from 'react';
import type { Overview } from '../../overview';
import { Panel } from '../parts/Panel';
import { BankFaults, countFaults } from './BankFaults';
import { BankOrder } from './BankOrder';

export function Bank({ orders, faults }: Overview): ReactElement {
  const [showsFaults, setShowsFaults] = useState(false);
  const waitingFirst = orders.toSorted(
    (a, b) => Number(b.state === 'pending') - Number(a.state === 'pending'),
  );
  const faultsOn = countFaults(faults);
  const controls = (
    <div>
      <button aria-pressed={!showsFaults} onClick={() => setShowsFaults(false)}>
        Orders
      </button>
      <button aria-pressed={showsFaults} onClick={() => setShowsFaults(true)}>
        Faults {faultsOn > 0 && <span className="count">{faultsOn}</span>}
      </button>
    </div>
  );
  return (
    <Panel
      title="Banking app"
      icon="bank"
      controls={controls}
      hint={
        !showsFaults &&
        orders.length === 0 &&
        'Payments, withdrawals and new bank accounts wait here for your answer.'
      }
    >
      {showsFaults ? (
        <BankFaults faults={faults} />
      ) : (
        waitingFirst.map((order) => <BankOrder key={order.ref} order={order} />)
      )}
    </Panel>
  );
}
