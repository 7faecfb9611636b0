import { type Notification, SECOND_MS } from '@reforco/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { fetchLatest, pollNotifications } from './notifications-api';

const RETRY_AFTER_MS = 2 * SECOND_MS;

/** Gets the new notifications, newest first, or none when something else has changed. */
type Listener = (news: Notification[]) => void;

/** The delay has jitter, so that phones do not all reconnect to a restarted server at once. */
function waitBeforeRetry(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, RETRY_AFTER_MS * (0.5 + Math.random())));
}

/** Holds one poll after another, while the app is in front and online. */
function startPolling(onNews: Listener): () => void {
  let after: string | undefined;
  let run: AbortController | undefined;

  async function pollOnce(signal: AbortSignal): Promise<void> {
    if (after === undefined) {
      after = await fetchLatest(signal);
      // Screens that loaded before this answer may already be behind.
      return onNews([]);
    }
    const { latest, changed, items } = await pollNotifications(after, signal);
    after = latest;
    if (changed) onNews(items);
  }

  async function keepPolling(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      try {
        await pollOnce(signal);
      } catch {
        if (!signal.aborted) await waitBeforeRetry();
      }
    }
  }

  function restart(): void {
    run?.abort();
    if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
    run = new AbortController();
    void keepPolling(run.signal);
  }

  const subscriptions = [focusManager.subscribe(restart), onlineManager.subscribe(restart)];
  restart();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    run?.abort();
  };
}

const listeners = new Set<Listener>();
let stopPolling: (() => void) | undefined;

/** All listeners share one poll. Returns the function that stops listening. */
export function watchInbox(listener: Listener): () => void {
  if (listeners.size === 0)
    stopPolling = startPolling((news) => listeners.forEach((each) => each(news)));
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopPolling?.();
  };
}
