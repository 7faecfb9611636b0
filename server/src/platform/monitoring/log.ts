import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';
import type { Settings } from '../settings';

export type Log = Logger;
export const LOG = Symbol('log');

const emailAddress = /[^\s<>"'/@]+@[^\s<>"'/@]+/g;

/** Drizzle's message lists a query's parameters, and a mail server's names the recipient. */
export function describeError(error: unknown): { message: string; code?: unknown; stack?: string } {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const message = String(cause).replace(emailAddress, '[address]');
  if (!(cause instanceof Error)) return { message };
  const frames = cause.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { message, code: 'code' in cause ? cause.code : undefined, stack: frames?.join('\n') };
}

export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Log {
  return pino({ level, serializers: { err: describeError } }, destination);
}
