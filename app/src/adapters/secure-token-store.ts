import { credentialSchema } from '@reforco/contract';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/shared/adapters';

const KEY = 'credential';

export const secureTokenStore: TokenStore = {
  async read() {
    const stored = await SecureStore.getItemAsync(KEY);
    return stored === null ? null : credentialSchema.parse(JSON.parse(stored));
  },
  write: (credential) =>
    SecureStore.setItemAsync(KEY, JSON.stringify(credential), {
      // Keeps the token out of backups.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
