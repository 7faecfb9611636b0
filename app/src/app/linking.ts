import type { LinkingOptions } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import type { StackRoutes } from '@/shared/navigation';

let waiting: string | null = null;
let follow: ((url: string) => void) | undefined;

/** A link that comes before sign-in and profile setup are done waits for them. */
export function watchLinks(): () => void {
  waiting = Linking.getLinkingURL();
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (follow) follow(url);
    else waiting = url;
  });
  return () => subscription.remove();
}

export const linking: LinkingOptions<StackRoutes> = {
  // The system hands over only our own scheme and the domain in the app's config.
  prefixes: ['reforco://', 'https://*'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', History: 'history', Wallet: 'wallet', Profile: 'profile' } },
      CallUp: 'c/:id',
    },
  },
  getInitialURL: () => waiting,
  subscribe(listener) {
    follow = listener;
    waiting = null;
    return () => {
      follow = undefined;
    };
  },
};
