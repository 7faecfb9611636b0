import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ApiError, useOnline } from '@/shared/api';
import { FailedState } from './FailedState';
import { useReportSavedAt } from './saved-copy';
import { SkeletonCards } from './Skeleton';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data, unknown>;
  skeleton?: ReactNode;
  /** Uses the compact failed state. */
  compact?: boolean;
  children: (data: Data) => ReactNode;
}

/** A saved copy outlasts a failure to refresh it, but not the server's refusal. */
export function shownData<Data>({ data, error }: UseQueryResult<Data, unknown>): Data | undefined {
  return error instanceof ApiError && !error.isTransient ? undefined : data;
}

export function QueryView<Data>({
  query,
  skeleton,
  compact,
  children,
}: QueryViewProps<Data>): ReactNode {
  const online = useOnline();
  useReportSavedAt(query);
  const data = shownData(query);
  const { error } = query;

  if (data !== undefined) return children(data);
  if (error || !online)
    return <FailedState compact={compact} error={error} onRetry={() => void query.refetch()} />;
  return skeleton ?? <SkeletonCards />;
}
