import { z } from 'zod';
import { idParams, idSchema, instantSchema, pageOf } from '../http/fields';
import type { Refusals, Routes } from '../http/route';
import { credentialSchema } from './auth';

export const MOST_PASSKEYS = 10;

const passkeySchema = z.object({
  id: z.string(),
  /** The password manager that holds it, if it is a well-known one. */
  name: z.string().nullable(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type Passkey = z.output<typeof passkeySchema>;

// The shapes below are WebAuthn's own JSON forms, as far as the ceremonies here use them.
const publicKeyType = z.string().pipe(z.literal('public-key'));
const requirementSchema = z.enum(['discouraged', 'preferred', 'required']).optional();
const bytesSchema = z.base64url().max(20_000);

const creationOptionsSchema = z.object({
  challenge: z.string(),
  timeout: z.number().optional(),
  rp: z.object({ id: z.string().optional(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKeyType, alg: z.number() })),
  excludeCredentials: z.array(z.object({ type: publicKeyType, id: z.string() })).optional(),
  authenticatorSelection: z
    .object({
      residentKey: requirementSchema,
      requireResidentKey: z.boolean().optional(),
      userVerification: requirementSchema,
    })
    .optional(),
});

const requestOptionsSchema = z.object({
  challenge: z.string(),
  timeout: z.number().optional(),
  rpId: z.string().optional(),
  userVerification: requirementSchema,
});

const publicKeyCredentialSchema = z.object({
  id: z.base64url().max(1400),
  rawId: z.base64url().max(1400),
  type: publicKeyType,
});

const newPasskeySchema = z.object({
  challengeId: idSchema,
  response: publicKeyCredentialSchema.extend({
    response: z.object({ clientDataJSON: bytesSchema, attestationObject: bytesSchema }),
  }),
});
export type NewPasskey = z.output<typeof newPasskeySchema>;

const passkeyProofSchema = z.object({
  challengeId: idSchema,
  response: publicKeyCredentialSchema.extend({
    response: z.object({
      clientDataJSON: bytesSchema,
      authenticatorData: bytesSchema,
      signature: bytesSchema,
    }),
  }),
});
export type PasskeyProof = z.output<typeof passkeyProofSchema>;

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
    answer: z.object({ challengeId: z.string(), options: creationOptionsSchema }),
    rate: { calls: 30, perMinutes: 10 },
  },
  addPasskey: {
    method: 'POST',
    path: '/auth/passkeys',
    summary: 'Add a passkey',
    access: 'recent',
    body: newPasskeySchema,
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
    answer: z.object({ challengeId: z.string(), options: requestOptionsSchema }),
    rate: { calls: 1000, perMinutes: 10 },
  },
  signInWithPasskey: {
    method: 'POST',
    path: '/auth/passkeys/sign-in',
    summary: 'Exchange a passkey signature for a token',
    access: 'open',
    body: passkeyProofSchema,
    answer: credentialSchema,
  },
  appleAppLinks: {
    method: 'GET',
    path: '/.well-known/apple-app-site-association',
    summary: "Lets the iOS app use this domain's passkeys and open its share links",
    access: 'open',
    answer: z.looseObject({}),
  },
  androidAppLinks: {
    method: 'GET',
    path: '/.well-known/assetlinks.json',
    summary: "Lets the Android app use this domain's passkeys and open its share links",
    access: 'open',
    answer: z.array(z.looseObject({})),
  },
} as const satisfies Routes;

export const passkeyRefusals = {
  passkey_refused: {
    status: 400,
    en: 'That passkey did not work. Try again, or use an e-mail code',
    pt: 'Essa chave de acesso não funcionou. Tenta de novo ou usa um código por e-mail',
  },
  too_many_passkeys: {
    status: 409,
    en: `You already have ${MOST_PASSKEYS} passkeys. Remove one first`,
    pt: `Já tens ${MOST_PASSKEYS} chaves de acesso. Remove uma primeiro`,
  },
} as const satisfies Refusals;
