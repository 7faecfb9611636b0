import { createHmac, timingSafeEqual } from 'node:crypto';

/** What the bank and its adapter agree on. The secret guards nothing but play money. */
const SHARED_SECRET = 'stand-in';

export const AUTHORIZATION = `Bearer ${SHARED_SECRET}`;
export const SIGNATURE_HEADER = 'x-bank-signature';

export function signatureOf(body: string | Buffer): string {
  return createHmac('sha256', SHARED_SECRET).update(body).digest('hex');
}

export function isSigned(body: Buffer, signature: string): boolean {
  const [given, expected] = [Buffer.from(signature), Buffer.from(signatureOf(body))];
  return given.length === expected.length && timingSafeEqual(given, expected);
}
