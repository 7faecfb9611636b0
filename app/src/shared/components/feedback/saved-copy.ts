import { createContext, use, useEffect } from 'react';
import { useOnline } from '@/shared/api';

/** How a screen's content tells its offline banner when the copy on show was fetched. */
export const ReportSavedAt = createContext<((savedAt: number) => void) | null>(null);

export function useReportSavedAt(query: { dataUpdatedAt: number }): void {
  const report = use(ReportSavedAt);
  // Constant while online, so that a refetch does not update the screen's state.
  const savedAt = useOnline() ? 0 : query.dataUpdatedAt;
  useEffect(() => report?.(savedAt), [report, savedAt]);
}
