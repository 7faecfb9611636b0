import AsyncStorage from '@react-native-async-storage/async-storage';

/** The AsyncStorage key for something of one user's. Signing out wipes every such key. */
export function userStorageKey(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}

export async function wipeUserStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const theirs = keys.filter((key) => key.startsWith(userStorageKey(userId, '')));
  await Promise.all(theirs.map((key) => AsyncStorage.removeItem(key)));
}
