import { credentialSchema } from '@reforco/contract';
import type { TokenStore } from '@/shared/adapters';

const KEY = 'credential';

/** Kept per tab, so each tab can be another person. */
export const tabTokenStore: TokenStore = {
  read: async () =>
    credentialSchema.nullable().parse(JSON.parse(sessionStorage.getItem(KEY) ?? 'null')),
  write: async (credential) => sessionStorage.setItem(KEY, JSON.stringify(credential)),
  clear: async () => sessionStorage.removeItem(KEY),
};
