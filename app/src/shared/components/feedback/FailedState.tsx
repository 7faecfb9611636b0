import type { ReactElement } from 'react';
import { ApiError, checkConnection, useOnline } from '@/shared/api';
import { useCommonStrings } from '../strings';
import { EmptyState } from './EmptyState';

interface FailedStateProps {
  error?: unknown;
  onRetry: () => void;
  compact?: boolean;
}

export function FailedState({ error, onRetry, compact }: FailedStateProps): ReactElement {
  const t = useCommonStrings();
  const online = useOnline();
  const cause = error instanceof ApiError ? error.message : t('failed.text');

  function retry(): void {
    if (!online) void checkConnection();
    onRetry();
  }

  return (
    <EmptyState
      icon="cloud-offline-outline"
      hue="grey"
      compact={compact}
      title={t(online ? 'failed.title' : 'offline.reason')}
      text={online ? cause : t('offline.nothingSaved')}
      action={{ label: t('retry'), onPress: retry }}
    />
  );
}
