import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '@/shared/adapters';
import { useApiMutation, useMe, useOnline } from '@/shared/api';
import { usePush } from '@/shared/push';
import { savePushToken } from '../api/notifications-api';

/** Asks again on each return to the app, since the user may have been to the phone's settings. */
function useRegistering(): void {
  const { notifier } = useAdapters();
  useEffect(() => {
    async function register(): Promise<void> {
      const registration = await notifier.register().catch(() => undefined);
      usePush.setState({ token: registration?.granted ? registration.pushToken : null });
    }
    void register();
    const unsubscribe = focusManager.subscribe((focused) => focused && void register());
    return () => {
      unsubscribe();
      usePush.setState({ token: undefined });
      void notifier.unregister();
    };
  }, [notifier]);
}

/** A change on the server alone saves nothing, or two phones would take turns for ever. */
function useSavedToken(): void {
  const { token } = usePush();
  const { pushToken: saved } = useMe();
  const online = useOnline();
  const { mutate } = useApiMutation(savePushToken, { quiet: true, refresh: ['me'] });
  const save = useEffectEvent((current: string | null) => current !== saved && mutate(current));

  useEffect(() => {
    if (online && token !== undefined) save(token);
  }, [online, token]);
}

export function usePushRegistration(): void {
  useRegistering();
  useSavedToken();
}
