import type { ReactElement } from 'react';
import { initialsOf } from '@/shared/components/ui/initials';
import type { Overview } from '../../overview';
import { copy } from '../commands';
import { CommandButton } from '../parts/CommandButton';
import { Icon } from '../parts/Icon';
import { Panel } from '../parts/Panel';
import { Row } from '../parts/Row';

export function Logins({ logins }: Overview): ReactElement {
  return (
    <Panel
      title="Test logins"
      icon="person"
      controls={<small>Each tab can be another person</small>}
    >
      {logins.map(({ name, email, note }) => (
        <Row
          key={email}
          title={name}
          detail={
            <>
              <span className="address">{email}</span>
              <br />
              {note}
            </>
          }
          leading={
            <span className="disc" aria-hidden>
              {initialsOf(name)}
            </span>
          }
        >
          <CommandButton aria-label={`Copy ${email}`} does={copy(email)}>
            <Icon name="copy" /> Copy
          </CommandButton>
        </Row>
      ))}
    </Panel>
  );
}
