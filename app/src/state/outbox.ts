import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { randomId } from '@/shared/api';
import { userIdOf, useSession } from './session';
import { userStorageKey } from './user-storage';

const unsentSchema = z.object({
  clientId: z.string(),
  callUpId: z.string(),
  text: z.string(),
  /** Why the server turned it down. */
  refusal: z.string().optional(),
});
export type Unsent = z.output<typeof unsentSchema>;

const storedOutboxSchema = z.object({
  /** Oldest first. */
  queue: z.array(unsentSchema),
  /** The composer's text, by call-up id. */
  drafts: z.record(z.string(), z.string()),
});
type StoredOutbox = z.output<typeof storedOutboxSchema>;

interface Outbox extends StoredOutbox {
  /** Nothing is sent until this is true, or it could overtake the stored queue. */
  restored: boolean;
}

const emptyOutbox: StoredOutbox = { queue: [], drafts: {} };

export const useOutbox = create<Outbox>(() => ({ ...emptyOutbox, restored: false }));

async function readOutbox(key: string): Promise<StoredOutbox> {
  const json = await AsyncStorage.getItem(key);
  return json ? storedOutboxSchema.parse(JSON.parse(json)) : emptyOutbox;
}

/** Restores the queue and drafts of `userId`, and persists them until the result is called. */
export function openOutbox(userId: string): () => void {
  const key = userStorageKey(userId, 'outbox');
  let isOpen = true;
  const unsubscribe = useOutbox.subscribe(({ queue, drafts, restored }) => {
    if (restored && userIdOf(useSession.getState()) === userId)
      void AsyncStorage.setItem(key, JSON.stringify({ queue, drafts }));
  });
  void readOutbox(key)
    .catch(() => emptyOutbox)
    .then((stored) => {
      if (!isOpen) return;
      useOutbox.setState(({ queue, drafts }) => ({
        queue: [...stored.queue, ...queue],
        drafts: { ...stored.drafts, ...drafts },
        restored: true,
      }));
    });
  return () => {
    isOpen = false;
    unsubscribe();
    useOutbox.setState(useOutbox.getInitialState());
  };
}

function changeQueue(change: (queue: Unsent[]) => Unsent[]): void {
  useOutbox.setState(({ queue }) => ({ queue: change(queue) }));
}

/** An empty `text` deletes the draft, so that storage does not grow with every chat. */
export function saveDraft(callUpId: string, text: string): void {
  const { [callUpId]: previousText, ...otherDrafts } = useOutbox.getState().drafts;
  useOutbox.setState({ drafts: text ? { ...otherDrafts, [callUpId]: text } : otherDrafts });
}

export function enqueue(callUpId: string, text: string): void {
  changeQueue((queue) => [...queue, { clientId: randomId(), callUpId, text }]);
}

export function dequeue(message: Unsent): void {
  changeQueue((queue) => queue.filter(({ clientId }) => clientId !== message.clientId));
}

export function markRefused(message: Unsent, refusal: string): void {
  changeQueue((queue) => queue.map((each) => (each === message ? { ...each, refusal } : each)));
}

export function sendAgain({ refusal, ...message }: Unsent): void {
  changeQueue((queue) => [
    ...queue.filter(({ clientId }) => clientId !== message.clientId),
    message,
  ]);
}
