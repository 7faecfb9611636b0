import type { Language } from '@reforco/contract';
import { useLocales } from 'expo-localization';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { api, useApiMutation, useOnline } from '@/shared/api';
import { phoneLanguage, showLanguage } from '@/shared/i18n';
import { useChosenLanguage } from '@/state/language';

function useWantedLanguage(): Language {
  const phoneLocales = useLocales();
  return useChosenLanguage() ?? phoneLanguage(phoneLocales);
}

/** Shows the language that the user chose, or else the phone's. */
export function useShownLanguage(): void {
  const language = useWantedLanguage();
  useLayoutEffect(() => showLanguage(language), [language]);
}

/**
 * Tells the server which language to write mails in. A change of `saved` alone does not, or two
 * phones set to different languages would take turns for ever.
 */
export function useSavedLanguage(saved: Language | undefined): void {
  const language = useWantedLanguage();
  const canSave = useOnline() && saved !== undefined;
  const { mutate } = useApiMutation(() => api('savePreferences', { body: { language } }), {
    quiet: true,
  });
  const save = useEffectEvent(() => language !== saved && mutate());

  useEffect(() => {
    if (canSave) save();
  }, [language, canSave]);
}
