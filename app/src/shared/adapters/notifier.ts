import type { Notification } from '@reforco/contract';

export type PushRegistration = { granted: true; pushToken: string } | { granted: false };

/** Delivers alerts to the user. */
export interface Notifier {
  register(): Promise<PushRegistration>;
  /** Returns the function that stops listening. */
  onEvent(listener: (events: Notification[]) => void): () => void;
  unregister(): Promise<void>;
}
