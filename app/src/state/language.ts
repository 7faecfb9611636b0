import type { Language } from '@reforco/contract';
import { choose, useChoices } from './choices';
import { userIdOf, useSession, useUserId } from './session';

/** Undefined while the language follows the phone. */
export function useChosenLanguage(): Language | undefined {
  const userId = useUserId();
  return useChoices((all) => all[userId]?.language);
}

export function chooseLanguage(language: Language): void {
  choose(userIdOf(useSession.getState()), { language });
}
