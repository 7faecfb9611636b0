import type { Message, NewMessage } from '@reforco/contract';
import { api, itemsOf, type PagedQuery, pagedQuery, queryClient } from '@/shared/api';

const PAGE_SIZE = 50;

export function threadQuery(id: string): PagedQuery<'messages'> {
  return pagedQuery('messages', { params: { id }, query: { limit: PAGE_SIZE } });
}

export function markThreadRead(id: string): Promise<void> {
  return api('markThreadRead', { params: { id } });
}

function addToThread(message: Message): void {
  const { queryKey } = threadQuery(message.callUpId);
  queryClient.setQueryData(queryKey, (thread) => {
    if (!thread || itemsOf(thread).some(({ id }) => id === message.id)) return undefined;
    const pages = thread.pages.map((page, place) =>
      place === 0 ? { ...page, items: [message, ...page.items] } : page,
    );
    return { ...thread, pages };
  });
  // A fetch from before it was stored would take it away again.
  void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
}

export async function sendMessage(id: string, { clientId, text }: NewMessage): Promise<void> {
  addToThread(await api('sendMessage', { params: { id }, body: { clientId, text } }));
}

/** Every page that is kept is fetched again with each new message. */
export function forgetOlderMessages(id: string): void {
  queryClient.setQueryData(threadQuery(id).queryKey, (thread) =>
    thread && thread.pages.length > 1
      ? { pages: thread.pages.slice(0, 1), pageParams: thread.pageParams.slice(0, 1) }
      : undefined,
  );
}
