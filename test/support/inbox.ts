import { WaitingRoom } from '@reforco/server/people/notifications/inbox/waiting-room';
import type { Server } from '@reforco/server/create-server';
import type { Client, Json } from './client';
import { waitUntil } from './wait-until';

/** Newest first. */
export async function kindsTold(user: Client, callUp?: Json): Promise<string[]> {
  const { items } = await user.get('/notifications?limit=100');
  return items
    .filter(({ callUpId }: Json) => !callUp || callUpId === callUp.id)
    .map(({ kind }: Json) => kind);
}

export const waitingPolls = (server: Server) => server.get(WaitingRoom).size;

/** Resolves once the server holds the poll. */
export async function holdPoll(server: Server, user: Client) {
  const { latest } = await user.get('/notifications');
  const before = waitingPolls(server);
  const answer = user.get(`/notifications?after=${latest}&wait=15`);
  await waitUntil(() => waitingPolls(server) > before);
  return { answer };
}
