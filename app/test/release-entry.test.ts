import { expect, jest, test } from '@jest/globals';

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('@/adapters', () => ({ phoneAdapters: 'the phone adapters' }));
jest.mock('@/app/create-app', () => ({ createApp: (...given) => given }));

/** Runs the release's entry point, and gives what it built the app from. */
function launchWith(address: string) {
  jest.resetModules();
  process.env.EXPO_PUBLIC_API_URL = address;
  jest.requireActual('../index');
  return jest.requireMock('expo').registerRootComponent.mock.lastCall[0];
}

test.each([
  '',
  '/api',
  'api.example.pt',
  'http://api.example.pt',
  'http://localhost:3000',
  'https://',
])('the release app does not start with the API address %j', (address) => {
  expect(() => launchWith(address)).toThrow('EXPO_PUBLIC_API_URL must be an https address');
});

test('the release app starts with an https address and the real adapters', () => {
  expect(launchWith('https://api.example.pt')).toEqual([
    'https://api.example.pt',
    'the phone adapters',
  ]);
});
