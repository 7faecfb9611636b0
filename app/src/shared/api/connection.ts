import NetInfo from '@react-native-community/netinfo';
import { pathOf, SECOND_MS } from '@reforco/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { http } from './http';

const PROBE_TIMEOUT_MS = 8 * SECOND_MS;
const PROBE_AGAIN_MS = 3 * SECOND_MS;

let probing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** Online means that our server answers. While it does not, the open app keeps asking. */
export async function checkConnection(): Promise<void> {
  if (probing || !focusManager.isFocused()) return;
  clearTimeout(nextProbe);
  probing = true;
  const reached = await http.get(pathOf('health'), { timeout: PROBE_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );
  probing = false;
  onlineManager.setOnline(reached);
  if (!reached) nextProbe = setTimeout(checkConnection, PROBE_AGAIN_MS);
}

/** Makes queries pause and refetch with the connection, and on return to the foreground. */
export function watchConnection(): void {
  // NetInfo's own test would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === !onlineManager.isOnline()) void checkConnection();
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state !== 'background');
      if (!onlineManager.isOnline()) void checkConnection();
    });
    return () => subscription.remove();
  });
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
