import { type Faults, faultsSchema, noFaults } from '@reforco/test/bank/faults';
import type { ReactElement } from 'react';
import { tellBank } from '../commands';
import { useCommand } from '../server';

const treatments = {
  wait: 'Wait for my answer',
  succeed: 'Succeed at once',
  fail: 'Fail at once',
  reject: 'Are not taken',
};

const settings: { [Name in keyof Faults]: [label: string, choices: Record<Faults[Name], string>] } =
  {
    service: ['The bank', { up: 'Is up', down: 'Is down', timeout: 'Loses its answers' }],
    callbacks: [
      'Callbacks',
      {
        normal: 'Come once',
        repeat: 'Come three times',
        reorder: 'Come out of order',
        early: 'Come too early',
        drop: 'Never come',
      },
    ],
    idempotencyKeys: [
      'A repeated order',
      { honoured: 'Is carried out once', ignored: 'Is carried out again' },
    ],
    payments: ['New payments', treatments],
    refunds: ['New refunds', treatments],
    payouts: ['New withdrawals', treatments],
  };

const names = faultsSchema.keyof().options;

export function countFaults(faults: Faults): number {
  return names.filter((name) => faults[name] !== noFaults[name]).length;
}

export function BankFaults({ faults }: { faults: Faults }): ReactElement[] {
  const { mutate } = useCommand();
  return names.map((name) => {
    const [label, choices] = settings[name];
    return (
      <label key={name} className="row">
        <b className="lines">{label}</b>
        <select
          value={faults[name]}
          onChange={({ target }) =>
            mutate(tellBank('faults', { [name]: target.value }, 'Set until the server restarts'))
          }
        >
          {Object.entries(choices).map(([value, text]) => (
            <option key={value} value={value}>
              {text}
            </option>
          ))}
        </select>
      </label>
    );
  });
}
