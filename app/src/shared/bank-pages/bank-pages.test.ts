import { beforeEach, expect, jest, test } from '@jest/globals';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import Toast from 'react-native-toast-message';
import { closeBankPage, openBankPage } from '.';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(), dismissBrowser: jest.fn() }));
jest.mock('react-native-toast-message', () => ({ show: jest.fn() }));
jest.useFakeTimers();

async function openAndClose(browserAnswer) {
  openBrowserAsync.mockImplementation(browserAnswer);
  openBankPage('https://bank.example/card');
  await jest.advanceTimersByTimeAsync(0);
  closeBankPage();
}

beforeEach(() => void jest.clearAllMocks());

test('a page that still covers the app is closed', async () => {
  await openAndClose(() => new Promise(() => undefined));
  expect(dismissBrowser).toHaveBeenCalledTimes(1);
});

test('a page that the user closed is not closed again, which iOS would refuse', async () => {
  await openAndClose(async () => ({ type: 'cancel' }));
  expect(dismissBrowser).not.toHaveBeenCalled();
});

test('a phone with no browser says so', async () => {
  await openAndClose(() => Promise.reject(new Error('No matching browser activity found')));
  expect(Toast.show).toHaveBeenCalledWith(expect.objectContaining({ type: 'error' }));
});
