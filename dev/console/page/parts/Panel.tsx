import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';

interface PanelProps {
  title: string;
  icon: IconName;
  controls?: ReactNode;
  /** Shown while there is nothing else to show. */
  hint?: string | false;
  children: ReactNode;
}

export function Panel({ title, icon, controls, hint, children }: PanelProps): ReactElement {
  return (
    <section className="panel" aria-label={title}>
      <header>
        <Icon name={icon} />
        <h2>{title}</h2>
        {controls}
      </header>
      <div className="contents" tabIndex={0}>
        {children}
        {hint && (
          <p className="empty">
            <Icon name={icon} />
            {hint}
          </p>
        )}
      </div>
    </section>
  );
}
