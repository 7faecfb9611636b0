import { z } from 'zod';
import type { Refusals, Routes } from '../http/route';
import { emailSchema } from '../input/contact';
import { problem } from '../input/problems';
import { unspaced } from '../input/text';

export const SIGN_IN_CODE_DIGITS = 6;

const notACode = problem({ en: 'The code has 6 digits', pt: 'O código tem 6 dígitos' });

export const signInCodeSchema = z
  .string(notACode)
  .overwrite((typed) => unspaced(typed).replace(/\p{Pd}/gu, ''))
  .regex(/^\d*$/, notACode)
  .length(SIGN_IN_CODE_DIGITS, notACode);

export const codeRequestSchema = z.object({ email: emailSchema });
export const signInSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const credentialSchema = z.object({ token: z.string(), userId: z.string() });
export type Credential = z.output<typeof credentialSchema>;

export const authRoutes = {
  requestCode: {
    method: 'POST',
    path: '/auth/codes',
    summary: 'Mail a sign-in code',
    access: 'open',
    body: codeRequestSchema,
    rate: { calls: 1000, perMinutes: 10 },
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Exchange a code for a token, creating the account if it is new',
    access: 'open',
    body: signInSchema,
    answer: credentialSchema,
    rate: { calls: 2000, perMinutes: 10 },
  },
  confirmIdentity: {
    method: 'POST',
    path: '/auth/confirm',
    summary: 'Make this sign-in recent again with a fresh code',
    access: 'signedIn',
    body: z.object({ code: signInCodeSchema }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this sign-in',
    access: 'signedIn',
  },
  signOutEverywhere: {
    method: 'POST',
    path: '/auth/sign-out-everywhere',
    summary: 'End every sign-in of this account',
    access: 'signedIn',
  },
} as const satisfies Routes;

export const authRefusals = {
  wrong_code: {
    status: 400,
    en: 'That code is wrong or has expired. Only the newest works, and only once. You can ask for another',
    pt: 'Esse código está errado ou expirou. Só o mais recente funciona, e só uma vez. Podes pedir outro',
  },
  recent_sign_in_required: {
    status: 403,
    en: 'Confirm that it is you to continue',
    pt: 'Confirma que és tu para continuar',
  },
  profile_required: {
    status: 403,
    en: 'Complete your profile first',
    pt: 'Completa primeiro o teu perfil',
  },
  suspended: {
    status: 403,
    en: 'Your account is suspended. You can still withdraw your money',
    pt: 'A tua conta está suspensa. Ainda podes levantar o teu dinheiro',
  },
} as const satisfies Refusals;
