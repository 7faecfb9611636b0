import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language, Role } from '@reforco/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Choices {
  mode?: Role;
  language?: Language;
  passkeyOfferAnswered?: boolean;
  pushWarningSeen?: boolean;
}

/** How each user of this phone likes the app, by user id. They find it so at their next sign-in. */
export const useChoices = create<Record<string, Choices>>()(
  persist(() => ({}), {
    name: 'choices',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function choose(userId: string, choices: Choices): void {
  useChoices.setState((all) => ({ [userId]: { ...all[userId], ...choices } }));
}
