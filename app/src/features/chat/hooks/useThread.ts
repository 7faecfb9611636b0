import { useIsFocused } from '@react-navigation/native';
import type { CallUp, Message, Page } from '@reforco/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { createCallUpQuery, isRefusal, itemsOf, useApiMutation, useOnline } from '@/shared/api';
import { type Unsent, useOutbox } from '@/state/outbox';
import { useUserId } from '@/state/session';
import { forgetOlderMessages, markThreadRead, threadQuery } from '../api/chat-api';

export type Line = Message | Unsent;

export const isSent = (line: Line): line is Message => 'id' in line;

export interface Thread {
  query: UseInfiniteQueryResult<InfiniteData<Page<Message>>>;
  /** Newest first, starting with what has yet to be sent. */
  lines: Line[];
  /** The user is not, or is no longer, part of this chat. */
  closed: boolean;
}

function useMarkedRead(callUpId: string, newestReceivedId: string | undefined): void {
  const focused = useIsFocused();
  const online = useOnline();
  const { mutate } = useApiMutation(markThreadRead, {
    quiet: true,
    refresh: ['notifications', 'callUp', 'games', 'organizedCallUps'],
  });
  useEffect(() => {
    if (focused && online && newestReceivedId) mutate(callUpId);
  }, [focused, online, newestReceivedId, callUpId, mutate]);
}

export function useThread(callUpId: string): Thread {
  const userId = useUserId();
  const query = useInfiniteQuery(threadQuery(callUpId));
  const queue = useOutbox((outbox) => outbox.queue);
  const closed = isRefusal(query.error, 'not_in_chat');
  const messages = closed ? [] : itemsOf(query.data);
  // A message whose answer was lost is in the thread and still in the queue.
  const isStored = ({ clientId }: Unsent): boolean =>
    messages.some((message) => message.clientId === clientId && message.senderId === userId);
  const unsent = queue.filter((message) => message.callUpId === callUpId && !isStored(message));

  useMarkedRead(callUpId, messages.find(({ senderId }) => senderId !== userId)?.id);
  useEffect(() => () => forgetOlderMessages(callUpId), [callUpId]);

  return { query, closed, lines: [...unsent.reverse(), ...messages] };
}

export function useChatSubject(callUpId: string): CallUp | undefined {
  return useQuery(createCallUpQuery(callUpId)).data;
}
