import { jest } from '@jest/globals';

// Each library's own stand-in for its native side.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => null,
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class NativeMap extends Component {
    animateCamera = jest.fn();
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: NativeMap,
    Marker: ({ children }) => children,
    PROVIDER_GOOGLE: 'google',
  };
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

// React Native's XMLHttpRequest has no native side under Jest, so axios uses its Node build.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
