import { z } from 'zod';

const kindSchema = z.enum(['rejected', 'unavailable', 'unknown']);

/**
 * - `rejected`: the provider did nothing, and would refuse the same order again.
 * - `unavailable`: it did nothing; try later.
 * - `unknown`: it may have acted; look the order up before anything else.
 */
export type ProviderErrorKind = z.output<typeof kindSchema>;

export class ProviderError extends Error {
  constructor(
    readonly kind: ProviderErrorKind,
    message: string,
  ) {
    super(message);
  }
}

/** Goes by the `kind` property, since an adapter is built apart from the server and its classes. */
export function providerErrorKind(error: unknown): ProviderErrorKind {
  return z.object({ kind: kindSchema }).safeParse(error).data?.kind ?? 'unknown';
}
