import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

/** A nanoid drawn from expo-crypto, since Hermes has no `crypto`. */
export const randomId: () => string = customRandom(urlAlphabet, 21, (size) =>
  getRandomValues(new Uint8Array(size)),
);
