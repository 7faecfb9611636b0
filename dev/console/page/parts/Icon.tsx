import type { ReactElement } from 'react';

const outlines = {
  bank: 'M3 9l9-5 9 5zM6 12v5m6-5v5m6-5v5M3 20h18',
  copy: 'M9 9h11v11H9zM5 15H4V4h11v1',
  mail: 'M3 5h18v14H3zM6 9l6 4.5L18 9',
  person: 'M16 8a4 4 0 1 1-8 0 4 4 0 0 1 8 0M4 20c1-6 15-6 16 0',
  shirt: 'M9 4a3 2.5 0 0 0 6 0l4 1.5 3 5.5-3.5 1.5-1-2V20h-11v-9.5l-1 2L2 11l3-5.5z',
};
export type IconName = keyof typeof outlines;

export function Icon({ name }: { name: IconName }): ReactElement {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={outlines[name]} />
    </svg>
  );
}
