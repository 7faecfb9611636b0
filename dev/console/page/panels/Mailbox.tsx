import { type ReactElement, useState } from 'react';
import type { Mail, Overview } from '../../overview';
import { copy } from '../commands';
import { CommandButton } from '../parts/CommandButton';
import { Icon } from '../parts/Icon';
import { Panel } from '../parts/Panel';
import { Row } from '../parts/Row';

const showAtOnce = (dialog: HTMLDialogElement | null): void => dialog?.showModal();

function OpenMail({ mail, onClose }: { mail: Mail; onClose: () => void }): ReactElement {
  return (
    <dialog ref={showAtOnce} aria-label={mail.subject} onClose={onClose}>
      <Row title={mail.subject} detail={`To ${mail.to}`}>
        <form method="dialog">
          <button>Close</button>
        </form>
      </Row>
      <iframe
        title="The mail"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcDoc={`${mail.html}<base target="_blank">`}
      />
    </dialog>
  );
}

export function Mailbox({ mail }: Overview): ReactElement {
  const [opened, setOpened] = useState<Mail>();
  const latest = mail.find(({ code }) => code);
  return (
    <Panel
      title="Mailbox"
      icon="mail"
      hint={
        mail.length === 0 &&
        'Enter a test login in the app, or any address to sign up. Its code arrives here.'
      }
    >
      {latest?.code && (
        <div className="row code">
          <label className="lines">
            <small>Latest code, for {latest.to}</small>
            <output className="figure">{latest.code}</output>
          </label>
          <CommandButton className="main" does={copy(latest.code)}>
            <Icon name="copy" /> Copy code
          </CommandButton>
        </div>
      )}
      {mail.map((each) => (
        <Row key={each.serial} title={each.subject} detail={each.to}>
          <button onClick={() => setOpened(each)}>Read</button>
        </Row>
      ))}
      {opened && <OpenMail mail={opened} onClose={() => setOpened(undefined)} />}
    </Panel>
  );
}
