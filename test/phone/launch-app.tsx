import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { cleanup, configure, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { secureTokenStore } from '@/adapters/secure-token-store';
import { TabNavigator } from '@/app/TabNavigator';
import { queryClient } from '@/shared/api';
import { setApiAddress } from '@/shared/api/http';
import { endSession, useSession } from '@/state/session';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: { googleMapsKeys: { android: 'key', ios: 'key' } } } },
}));

export const scenario = JSON.parse(process.env.PHONE_TEST_SCENARIO);

// The entry point accepts only https, so the test server's address is set after it has run.
process.env.EXPO_PUBLIC_API_URL = 'https://localhost';
jest.requireActual('../../app/index');
const [ReleaseRoot] = jest.mocked(registerRootComponent).mock.lastCall;
setApiAddress(scenario.apiUrl);
configure({ asyncUtilTimeout: 20_000 });

/** Cold-starts the root component that the release entry point registers, signed in as `user`. */
export async function launchApp(user?: { id: string; token: string }) {
  if (user) await secureTokenStore.write({ userId: user.id, token: user.token });
  useSession.setState({ status: 'restoring' }, true);
  render(<ReleaseRoot />);
}

export async function findNavigation() {
  await screen.findByRole('tab', { name: 'Wallet' });
  return screen.UNSAFE_getByType(TabNavigator).props.navigation;
}

beforeEach(() => {
  // Responses from a real server arrive at any time, so their updates cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'error').mockClear();
});

afterEach(async () => {
  cleanup();
  await endSession();
  queryClient.clear();
  expect(console.error).not.toHaveBeenCalled();
});
