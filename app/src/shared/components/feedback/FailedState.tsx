import type { ReactElement } from 'react';
import { ApiError, useOnline } from '@/shared/api';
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
  const words = online
    ? { title: t('failed.title'), text: cause, action: { label: t('retry'), onPress: onRetry } }
    : { title: t('offline.reason'), text: t('offline.nothingSaved') };
  return <EmptyState icon="cloud-offline-outline" hue="grey" compact={compact} {...words} />;
}
