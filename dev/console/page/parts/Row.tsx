import type { ReactElement, ReactNode } from 'react';

interface RowProps {
  title: string;
  detail: ReactNode;
  leading?: ReactNode;
  children?: ReactNode;
}

export function Row({ title, detail, leading, children }: RowProps): ReactElement {
  return (
    <div className="row" role="group" aria-label={title}>
      {leading}
      <div className="lines">
        <b>{title}</b>
        <small>{detail}</small>
      </div>
      <div className="actions">{children}</div>
    </div>
  );
}
