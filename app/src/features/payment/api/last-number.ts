import AsyncStorage from '@react-native-async-storage/async-storage';
import { userStorageKey } from '@/state/user-storage';

const keyOf = (userId: string): string => userStorageKey(userId, 'mb-way-number');

/** The server forgets an MB Way number once the payment ends, so the phone keeps it for next time. */
export function keepLastNumber(userId: string, number: string): Promise<void> {
  return AsyncStorage.setItem(keyOf(userId), number);
}

export function readLastNumber(userId: string): Promise<string | null> {
  return AsyncStorage.getItem(keyOf(userId));
}
