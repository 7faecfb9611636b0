import type { Server } from '@reforco/server/create-server';
import { UsersService } from '@reforco/server/people/users/users.service';
import { Database } from '@reforco/server/platform/database/database';
import { type SeededPerson, support } from './people';

/** Gives the account's id. A profile that exists is left as its user made it. */
export async function ensureAccount(
  server: Server,
  { email, profile }: SeededPerson,
): Promise<string> {
  const users = server.get(UsersService);
  const user = await server.get(Database).transaction((tx) => users.findOrCreate(tx, email, 'pt'));
  if (!user.displayName) await users.saveProfile(user.id, profile);
  return user.id;
}

export async function seedSupport(server: Server): Promise<void> {
  const id = await ensureAccount(server, support);
  await server
    .get(Database)
    .transaction((tx) => server.get(UsersService).setStanding(tx, id, { admin: true }));
}
