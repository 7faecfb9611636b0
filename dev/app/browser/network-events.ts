import { checkConnection } from '@/shared/api/connection';

/** NetInfo's web build ignores `offline` if `navigator.connection` exists, which may never fire. */
export function watchOfflineEvent(): void {
  window.addEventListener('offline', () => void checkConnection());
}
