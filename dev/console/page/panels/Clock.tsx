import { atVenue, DAY_MS, HOUR_MS, MINUTE_MS } from '@reforco/contract';
import type { ReactElement } from 'react';
import type { Overview } from '../../overview';
import { advanceClock, CLOCK_ZONE } from '../commands';
import { CommandButton } from '../parts/CommandButton';

const jumps = { '+10 min': 10 * MINUTE_MS, '+1 hour': HOUR_MS, '+1 day': DAY_MS };

export function Clock({ now }: Overview): ReactElement {
  const inLisbon = atVenue(now, CLOCK_ZONE, 'en');
  return (
    <section className="actions" aria-label="Clock">
      <time className="clock" dateTime={now}>
        <span className="figure">{inLisbon.toFormat('HH:mm')}</span>
        <small>{inLisbon.toFormat('ccc d MMM')}, Lisbon</small>
      </time>
      {Object.entries(jumps).map(([label, ms]) => (
        <CommandButton key={label} does={advanceClock(ms)}>
          {label}
        </CommandButton>
      ))}
    </section>
  );
}
