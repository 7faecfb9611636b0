import { registerRootComponent } from 'expo';
import { type ComponentType, lazy } from 'react';
import { createApp } from '@/app/create-app';
import { localNotifier } from './local-notifier';

const apiAddress = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';

/** Each set of adapters is loaded only where it runs: the other would crash as it is imported. */
async function loadApp(): Promise<ComponentType> {
  const notifier = localNotifier();
  if (process.env.EXPO_OS === 'web') {
    const { browserAdapters, bypassHttpCache, isWideWindow, watchOfflineEvent, Workbench } =
      await import('./browser');
    bypassHttpCache();
    watchOfflineEvent();
    return isWideWindow() ? Workbench : createApp(apiAddress, { ...browserAdapters, notifier });
  } else {
    const { phoneAdapters } = await import('@/adapters');
    return createApp(apiAddress, { ...phoneAdapters, notifier });
  }
}

registerRootComponent(lazy(async () => ({ default: await loadApp() })));
