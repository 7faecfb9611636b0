import { SECOND_MS } from '@reforco/contract';
import { useEffect } from 'react';
import { ApiError, isRefusal, useOnline } from '@/shared/api';
import { dequeue, markRefused, openOutbox, type Unsent, useOutbox } from '@/state/outbox';
import { useUserId } from '@/state/session';
import { sendMessage } from '../api/chat-api';

const FIRST_RETRY_MS = SECOND_MS;
const LONGEST_RETRY_MS = 30 * SECOND_MS;

/** Tries until the server takes or refuses the message, or the result is called. */
function keepSending(message: Unsent): () => void {
  let stopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function attempt(retryMs: number): Promise<void> {
    try {
      await sendMessage(message.callUpId, message);
      dequeue(message);
    } catch (error) {
      if (stopped || isRefusal(error, 'cancelled', 'signed_out')) return;
      if (error instanceof ApiError && !error.isTransient) markRefused(message, error.message);
      else timer = setTimeout(() => attempt(Math.min(2 * retryMs, LONGEST_RETRY_MS)), retryMs);
    }
  }

  void attempt(FIRST_RETRY_MS);
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}

/** Sends queued messages one by one, whichever screen is open. It draws nothing. */
export function OutboxSender(): null {
  const userId = useUserId();
  const online = useOnline();
  const next = useOutbox(
    ({ queue, restored }) => restored && queue.find(({ refusal }) => !refusal),
  );

  useEffect(() => openOutbox(userId), [userId]);
  useEffect(() => (online && next ? keepSending(next) : undefined), [online, next]);
  return null;
}
