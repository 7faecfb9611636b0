import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { credentialSchema } from './auth';

const passkeySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type Passkey = z.output<typeof passkeySchema>;

/** `options` and `response` are WebAuthn's own JSON forms. */
const ceremonySchema = z.object({ challengeId: z.string(), options: z.looseObject({}) });
const ceremonyResultSchema = z.object({
  challengeId: idSchema,
  response: z.looseObject({ id: z.base64url().max(1400) }),
});

export const passkeyRoutes = {
  listPasskeys: {
    method: 'GET',
    path: '/auth/passkeys',
    summary: "One's passkeys",
    access: 'signedIn',
    answer: pageOf(passkeySchema),
  },
  startAddingPasskey: {
    method: 'POST',
    path: '/auth/passkeys/options',
    summary: 'Start adding a passkey',
    access: 'recent',
    answer: ceremonySchema,
  },
  addPasskey: {
    method: 'POST',
    path: '/auth/passkeys',
    summary: 'Add a passkey',
    access: 'recent',
    body: ceremonyResultSchema,
    answer: passkeySchema,
    creates: true,
  },
  removePasskey: {
    method: 'DELETE',
    path: '/auth/passkeys/:id',
    summary: 'Remove a passkey',
    access: 'recent',
    params: idParams,
  },
  startPasskeySignIn: {
    method: 'POST',
    path: '/auth/passkeys/sign-in/options',
    summary: 'Start signing in with a passkey',
    access: 'open',
    answer: ceremonySchema,
    rate: { calls: 1000, perMinutes: 10 },
  },
  signInWithPasskey: {
    method: 'POST',
    path: '/auth/passkeys/sign-in',
    summary: 'Exchange a passkey signature for a token',
    access: 'open',
    body: ceremonyResultSchema,
    answer: credentialSchema,
  },
} as const satisfies Routes;

export const passkeyRefusals = {
  passkey_refused: {
    status: 400,
    en: 'That passkey did not work. Try again, or use an e-mail code',
    pt: 'Essa chave de acesso não funcionou. Tenta de novo ou usa um código por e-mail',
  },
} as const satisfies Refusals;
