import { palette } from '@reforco/contract';
import { useMutationState } from '@tanstack/react-query';
import type { ReactNode } from 'react';

/** What came of the latest command. */
export function Toast({ serverIsDown }: { serverIsDown: boolean }): ReactNode {
  const latest = useMutationState().at(-1);
  if (serverIsDown) {
    return (
      <p className="toast" role="alert" style={{ color: palette.yellow }}>
        The server is not answering. Start it with npm run dev
      </p>
    );
  }
  if (!latest || latest.status === 'pending') return null;
  const { submittedAt, data, error } = latest;
  return (
    <p
      key={submittedAt}
      className="toast passing"
      role="status"
      style={{ color: error ? palette.coral : palette.white }}
    >
      {error?.message ?? String(data)}
    </p>
  );
}
