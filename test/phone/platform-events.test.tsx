import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { queryClient } from '@/shared/api';
import { http } from '@/shared/api/http';
import { findNavigation, launchApp, scenario } from './launch-app';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const { athlete, organizer } = scenario.users;
const testOnAndroid = Platform.OS === 'android' ? test : () => undefined;

function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  act(() => listener({ url }));
}

function setAppState(state: 'active' | 'background') {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  return act(async () => subscriptions.forEach(([, listener]) => listener(state)));
}

function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('the splash screen stays until the session is restored', async () => {
  jest.mocked(hideSplashScreen).mockClear();
  await launchApp(athlete);
  expect(hideSplashScreen).not.toHaveBeenCalled();

  await findNavigation();

  expect(hideSplashScreen).toHaveBeenCalled();
});

test.each(['reforco://c/', 'https://api.example.pt/c/'])(
  'a %s link opens its call-up',
  async (prefix) => {
    await launchApp(organizer);
    await findNavigation();

    openLink(prefix + scenario.openCallUpId);

    expect(await screen.findByText(/Levo luvas/)).toBeOnTheScreen();
  },
);

test('a link received before the navigator mounts opens afterwards', async () => {
  await launchApp(organizer);

  openLink(`reforco://c/${scenario.openCallUpId}`);

  expect(await screen.findByText(/Levo luvas/)).toBeOnTheScreen();
});

test('opening a call-up that is already in the stack does not reorder the stack', async () => {
  await launchApp(organizer);
  const navigation = await findNavigation();
  act(() => navigation.navigate('CallUp', { id: scenario.openCallUpId }));
  act(() => navigation.navigate('MyData'));

  act(() => navigation.navigate('CallUp', { id: scenario.openCallUpId }));

  const routeNames = navigation.getState().routes.map(({ name }) => name);
  expect(routeNames).toEqual(['Tabs', 'CallUp', 'MyData', 'CallUp']);
});

test('a link to another call-up closes the sheet opened for the first', async () => {
  await launchApp(athlete);
  openLink(`reforco://c/${scenario.openCallUpId}`);
  fireEvent.press(await screen.findByRole('button', { name: 'Apply' }));
  await screen.findByText('Send application');

  openLink(`reforco://c/${scenario.secondOpenCallUpId}`);

  await screen.findByText('Traz colete.', { exact: false });
  expect(screen.queryByText('Send application')).toBeNull();
});

test('returning to the foreground refetches the open screen', async () => {
  await launchApp(athlete);
  await screen.findByText('Campo do Lumiar');
  await setAppState('background');
  // A query that is still in flight on focus is not requested again.
  while (queryClient.isFetching() > 0) await setTimeout(10);
  const requestSpy = jest.spyOn(http, 'request');

  await setAppState('active');

  expect(requestSpy).toHaveBeenCalledWith(expect.objectContaining({ url: '/me' }));
});

testOnAndroid('the back button returns from a linked call-up to Home', async () => {
  await launchApp(organizer);
  openLink(`reforco://c/${scenario.openCallUpId}`);
  await screen.findByText(/Levo luvas/);

  pressHardwareBack();

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

testOnAndroid('the back button returns from the code step to the entered address', async () => {
  const email = `${randomUUID()}@example.pt`;
  await launchApp();
  fireEvent.changeText(await screen.findByLabelText('E-mail'), email);
  fireEvent.press(screen.getByText('Send me a code'));
  await screen.findByLabelText('Code');

  pressHardwareBack();

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(email);
});
