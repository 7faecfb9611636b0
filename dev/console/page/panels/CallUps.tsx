import { callUpTitle, confirmDeadline, endOf, formatStart, palette } from '@reforco/contract';
import type { ReactElement, ReactNode } from 'react';
import { stateLooks } from '@/shared/components/ui/state-looks';
import type { ListedCallUp, Overview } from '../../overview';
import { sendApplicants, skipTo } from '../commands';
import { CommandButton } from '../parts/CommandButton';
import { Panel } from '../parts/Panel';
import { Row } from '../parts/Row';

/** What a call-up waits for that nobody can do from one phone: applicants, or time. */
function NextStep({ callUp, now }: { callUp: ListedCallUp; now: string }): ReactNode {
  if (callUp.state === 'open') {
    return (
      <CommandButton className="tinted" does={sendApplicants(callUp.id)}>
        Send applicants
      </CommandButton>
    );
  }
  const skip = [
    { label: 'Skip to the end', to: endOf(callUp) },
    { label: 'Skip to auto-release', to: confirmDeadline(callUp) },
  ].find(({ to }) => to > new Date(now));
  if (callUp.state === 'filled' || !skip) return null;
  return <CommandButton does={skipTo(skip.to)}>{skip.label}</CommandButton>;
}

export function CallUps({ callUps, now }: Overview): ReactElement {
  return (
    <Panel
      title="Call-ups"
      icon="shirt"
      controls={<small>Newest first</small>}
      hint={
        callUps.length === 0 && 'Publish a call-up in the app, then send it applicants from here.'
      }
    >
      {callUps.map((callUp) => {
        const { hue, en: state } = stateLooks[callUp.state];
        const detail = (
          <>
            {callUp.organizer} · {callUp.venueName}
            <br />
            <b style={{ color: palette[hue] }}>{state}</b> · {formatStart(callUp, 'en')}
          </>
        );
        return (
          <Row key={callUp.id} title={callUpTitle(callUp, 'en')} detail={detail}>
            <NextStep callUp={callUp} now={now} />
          </Row>
        );
      })}
    </Panel>
  );
}
