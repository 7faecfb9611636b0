import type { Profile } from '@reforco/contract';
import type { Server } from '@reforco/server/create-server';
import { UsersService } from '@reforco/server/people/users/users.service';
import { Database } from '@reforco/server/platform/database/database';

export const SUPPORT_EMAIL = 'support@reforco.test';

const supportProfile: Profile = {
  displayName: 'Apoio Reforço',
  homeLat: 38.7223,
  homeLng: -9.1393,
  radiusKm: 15,
  sports: [],
};

/** Gives the account's id. A profile that exists is left as its user made it. */
export async function ensureAccount(
  server: Server,
  email: string,
  profile: Profile,
): Promise<string> {
  const users = server.get(UsersService);
  const user = await server.get(Database).transaction((tx) => users.findOrCreate(tx, email, 'pt'));
  if (!user.displayName) await users.saveProfile(user.id, profile);
  return user.id;
}

export async function seedSupport(server: Server): Promise<void> {
  const id = await ensureAccount(server, SUPPORT_EMAIL, supportProfile);
  await server
    .get(Database)
    .transaction((tx) => server.get(UsersService).setStanding(tx, id, { admin: true }));
}
