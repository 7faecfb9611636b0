import type { Passkey } from '@reforco/contract';
import { api, routeQuery } from '@/shared/api';
import { askAuthenticator } from '@/shared/passkeys/ask-authenticator';

export const passkeysQuery = routeQuery('listPasskeys');

export async function addPasskey(): Promise<Passkey> {
  const { challengeId, options } = await api('startAddingPasskey');
  const response = await askAuthenticator(({ create }) => create(options));
  return api('addPasskey', { body: { challengeId, response } });
}

export function removePasskey(id: string): Promise<void> {
  return api('removePasskey', { params: { id } });
}
