import type { Operator } from '@reforco/contract';
import { api } from '@/shared/api';
import { askAuthenticator } from '@/shared/passkeys/ask-authenticator';
import { startSession } from '@/state/session';

export function fetchOperator(): Promise<Operator> {
  return api('operator');
}

export function requestCode(email: string): Promise<void> {
  return api('requestCode', { body: { email } });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  await startSession(await api('signIn', { body: { email, code } }), 'code');
}

export async function signInWithPasskey(): Promise<void> {
  const { challengeId, options } = await api('startPasskeySignIn');
  const response = await askAuthenticator(({ get }) => get(options));
  await startSession(
    await api('signInWithPasskey', { body: { challengeId, response } }),
    'passkey',
  );
}

export function confirmIdentity(code: string): Promise<void> {
  return api('confirmIdentity', { body: { code } });
}
