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

interface Outbox {
  /** Oldest first. */
  queue: Unsent[];
  /** What is being typed, by call-up, so that leaving a chat does not lose it. */
  drafts: Record<string, string>;
  /** Nothing is sent before this, or it could overtake what the last run left. */
  restored: boolean;
}

export const useOutbox = create<Outbox>(() => ({ queue: [], drafts: {}, restored: false }));

async function readQueue(key: string): Promise<Unsent[]> {
  return z.array(unsentSchema).parse(JSON.parse((await AsyncStorage.getItem(key)) ?? '[]'));
}

/** Restores one user's queue and keeps it stored, until the result is called. */
export function openOutbox(userId: string): () => void {
  const key = userStorageKey(userId, 'outbox');
  let open = true;
  const stopStoring = useOutbox.subscribe(({ queue, restored }, before) => {
    if (restored && queue !== before.queue && userIdOf(useSession.getState()) === userId)
      void AsyncStorage.setItem(key, JSON.stringify(queue));
  });
  void readQueue(key)
    .catch(() => [])
    .then((stored) => {
      if (open)
        useOutbox.setState(({ queue }) => ({ queue: [...stored, ...queue], restored: true }));
    });
  return () => {
    open = false;
    stopStoring();
    useOutbox.setState(useOutbox.getInitialState());
  };
}

function changeQueue(change: (queue: Unsent[]) => Unsent[]): void {
  useOutbox.setState(({ queue }) => ({ queue: change(queue) }));
}

export function saveDraft(callUpId: string, text: string): void {
  useOutbox.setState(({ drafts }) => ({ drafts: { ...drafts, [callUpId]: text } }));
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
