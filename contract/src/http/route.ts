import type { z } from 'zod';
import type { Wording } from '../wording/language';

/**
 * - `open`: no token.
 * - `signedIn`: any live token, so a suspended user can still reach their money.
 * - `member`: has a profile and is not suspended.
 * - `recent`: signed in during the last few minutes.
 * - `admin`: support staff.
 */
export type Access = 'open' | 'signedIn' | 'member' | 'recent' | 'admin';

export interface Rate {
  calls: number;
  perMinutes: number;
}

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The JSON answer. Whatever it does not name is left out. With no answer or file: 204. */
  answer?: z.ZodType;
  /** The media type of an answer that is not JSON. */
  file?: string;
  /** Answers 201, and takes an `Idempotency-Key`. */
  creates?: true;
  /** Calls allowed to each user, or to each network address on an open route. */
  rate?: Rate;
}

export type Routes = Record<string, Route>;

/** Why a request can be turned down. `{name}` in a text is filled in by the server. */
export type Refusals = Record<string, Wording & { status: number }>;
