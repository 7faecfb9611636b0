import { getLinkingURL } from 'expo-linking';
import { noPush } from '@/adapters/no-push';
import { watchInbox } from '@/features/notifications/api/watch-inbox';
import type { Notifier } from '@/shared/adapters';

/** Takes its events from `GET /notifications`, so it delivers only while the app is open. */
const polling: Notifier = {
  register: () => Promise.resolve({ granted: true, pushToken: 'local' }),
  onEvent: (listener) => watchInbox((news) => news.length > 0 && listener(news)),
  unregister: () => Promise.resolve(),
};

/** Open the app with `?push=denied` to be a user who said no. */
export function localNotifier(): Notifier {
  return /[?&]push=denied\b/.test(getLinkingURL() ?? '') ? noPush : polling;
}
