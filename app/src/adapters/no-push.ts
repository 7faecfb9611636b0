import type { Notifier } from '@/shared/adapters';

/** With no push vendor, the user is warned as if push were denied, and relies on the in-app list. */
export const noPush: Notifier = {
  register: () => Promise.resolve({ granted: false }),
  onEvent: () => () => undefined,
  unregister: () => Promise.resolve(),
};
