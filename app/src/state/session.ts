import { type Credential, SECOND_MS } from '@reforco/contract';
import { create } from 'zustand';
import type { TokenStore } from '@/shared/adapters';
import { api, queryClient } from '@/shared/api';
import { callAs } from '@/shared/api/caller';
import { finishIdentityCheck } from '@/shared/api/identity-check';
import { keepQueries } from '@/shared/api/kept-queries';
import { useChoices } from './choices';
import { userStorageKey, wipeUserStorage } from './user-storage';

const SIGN_OUT_WAIT_MS = 3 * SECOND_MS;

export type SignInMethod = 'code' | 'passkey';

type Session =
  | { status: 'restoring' }
  | { status: 'signedOut'; lapsed: boolean }
  | { status: 'signedIn'; userId: string; by: SignInMethod | 'storedToken'; stopKeeping(): void };

export const useSession = create<Session>(() => ({ status: 'restoring' }));

let tokenStore: TokenStore | undefined;

async function enter(
  { token, userId }: Credential,
  by: SignInMethod | 'storedToken',
): Promise<void> {
  const [stopKeeping] = await Promise.all([
    keepQueries(userStorageKey(userId, 'queries')),
    useChoices.persist.rehydrate(),
  ]);
  callAs({ token, onRejected: () => void endSession({ lapsed: true }) });
  useSession.setState({ status: 'signedIn', userId, by, stopKeeping }, true);
}

/** Picks up where the last run left off, without waiting for the network. */
export async function restoreSession(store: TokenStore): Promise<void> {
  tokenStore = store;
  // A token that cannot be read, as after restoring a backup onto another phone, is no token.
  const credential = await store.read().catch(() => null);
  if (credential) await enter(credential, 'storedToken');
  else useSession.setState({ status: 'signedOut', lapsed: false }, true);
}

export async function startSession(credential: Credential, by: SignInMethod): Promise<void> {
  await tokenStore?.write(credential);
  await enter(credential, by);
}

/** Leaves nothing of the user on this phone: no token, request in flight, answer or queued message. */
export async function endSession({ lapsed = false } = {}): Promise<void> {
  const session = useSession.getState();
  if (session.status !== 'signedIn') return;
  session.stopKeeping();
  callAs(undefined);
  finishIdentityCheck(false);
  useSession.setState({ status: 'signedOut', lapsed }, true);
  queryClient.clear();
  await Promise.all([tokenStore?.clear(), wipeUserStorage(session.userId)]);
}

/** Signing out of this phone works offline too. Signing out everywhere rejects unless it was done. */
export async function signOut({ everywhere = false } = {}): Promise<void> {
  if (everywhere) await api('signOutEverywhere');
  else
    await api('signOut', {}, { signal: AbortSignal.timeout(SIGN_OUT_WAIT_MS) }).catch(() => null);
  await endSession();
}

export function userIdOf(session: Session): string {
  return session.status === 'signedIn' ? session.userId : '';
}

/** Empty while nobody is signed in. */
export function useUserId(): string {
  return useSession(userIdOf);
}
