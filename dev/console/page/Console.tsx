import type { ReactElement } from 'react';
import { Bank } from './panels/Bank';
import { CallUps } from './panels/CallUps';
import { Clock } from './panels/Clock';
import { Logins } from './panels/Logins';
import { Mailbox } from './panels/Mailbox';
import { Toast } from './parts/Toast';
import { useOverview } from './server';

export function Console(): ReactElement {
  const { data: overview, isError } = useOverview();
  return (
    <>
      <header>
        <div className="brand">
          <img src="/page/icon.png" alt="" width={44} height={44} />
          <div className="lines">
            <h1>Dev console</h1>
            <small>No real money moves, and no mail leaves</small>
          </div>
        </div>
        {overview && <Clock {...overview} />}
      </header>
      {overview && (
        <main>
          <Logins {...overview} />
          <Mailbox {...overview} />
          <CallUps {...overview} />
          <Bank {...overview} />
        </main>
      )}
      <Toast serverIsDown={isError} />
    </>
  );
}
