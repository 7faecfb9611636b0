import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { TokenStore } from '@/shared/adapters';
import { fonts } from '@/shared/theme';
import { restoreSession, useSession } from '@/state/session';

/** Holds the splash screen until the fonts and the stored session are read, and says when. */
export function useStartUp(tokenStore: TokenStore): boolean {
  const [fontsLoaded, fontsError] = useFonts(fonts);
  const restored = useSession(({ status }) => status !== 'restoring');
  const ready = restored && (fontsLoaded || fontsError !== null);

  useEffect(() => {
    if (!restored) void restoreSession(tokenStore);
  }, [restored, tokenStore]);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  return ready;
}
