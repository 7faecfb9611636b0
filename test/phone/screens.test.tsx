import { expect, test } from '@jest/globals';
import { formatPaymentReference } from '@reforco/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Marker } from 'react-native-maps';
import { PinMap } from '@/shared/map';
import { findNavigation, launchApp, scenario } from './launch-app';

const { completedCallUpId, openCallUpId, paymentId, disputeId } = scenario;
const { athlete, organizer, admin, newUser } = scenario.users;

// Columns: route name, signed-in user, expected text, route parameters.
const tabCases = [
  ['Home', athlete, 'Campo do Lumiar'],
  ['Home', organizer, 'Campo do Lumiar'],
  ['History', athlete, 'Rui Lopes'],
  ['Wallet', athlete, 'Soccer with Rui Lopes'],
  ['Profile', athlete, 'Tiago Matos'],
];

const stackCases = [
  ['CallUp', organizer, 'Levo luvas.', { id: openCallUpId }],
  ['CallUp', athlete, 'Campo da Boavista', { id: completedCallUpId }],
  ['Chat', athlete, 'Bom jogo!', { callUpId: completedCallUpId }],
  ['Payment', organizer, 'Pay €16.50', { callUpId: openCallUpId }],
  ['Receipt', organizer, '€33.00', { paymentId }],
  ['Receipt', organizer, formatPaymentReference(paymentId), { paymentId }],
  ['FindAthletes', organizer, 'Tiago Matos', { callUpId: openCallUpId }],
  ['Favourites', organizer, 'Tiago Matos', {}],
  ['PublicProfile', organizer, 'Defendeu tudo.', { userId: athlete.id }],
  ['Notifications', organizer, 'Sofia Brandão', {}],
  ['Settings', athlete, 'Language', {}],
  ['Passkeys', athlete, 'Not used yet', {}],
  ['BlockedPeople', athlete, 'Duarte Pires', {}],
  ['MyData', athlete, 'Download my data', {}],
  ['DeleteAccount', athlete, 'Money in your wallet', {}],
  ['Support', admin, 'He never turned up.', {}],
  ['Dispute', admin, 'He never turned up.', { id: disputeId }],
  ['NewCallUp', organizer, '€33.00', { repeatOf: completedCallUpId }],
  ['EditProfile', athlete, 'Display name', {}],
  ['Reach', athlete, 'Search radius', {}],
  ['Invite', organizer, 'Campo do Lumiar', { athleteId: athlete.id }],
  ['Review', athlete, 'Tap a star', { callUpId: completedCallUpId, targetId: organizer.id }],
  ['Report', athlete, 'Report this person', { subject: 'user', subjectId: organizer.id }],
  ['Block', athlete, 'Block Rui Lopes?', { userId: organizer.id, displayName: 'Rui Lopes' }],
];

/** A string outside <Text> renders in a browser but is an error on a phone. */
function findStringsOutsideText(node): string[] {
  if (typeof node === 'string') return [node];
  if (!node || node.type === 'Text') return [];
  return (node.children ?? []).flatMap(findStringsOutsideText);
}

async function expectScreenToShow(text: string) {
  expect(await screen.findAllByText(text, { exact: false })).not.toHaveLength(0);
  expect([screen.toJSON()].flat().flatMap(findStringsOutsideText)).toEqual([]);
}

test('Welcome renders without a stored token', async () => {
  await launchApp();
  await expectScreenToShow('Send me a code');
});

test('ProfileSetup renders for a user without a profile', async () => {
  await launchApp(newUser);
  await expectScreenToShow('Display name');
});

test.each(tabCases)('the %s tab renders', async (routeName, user, expectedText) => {
  await launchApp(user);
  const navigation = await findNavigation();
  act(() => navigation.navigate('Tabs', { screen: routeName }));
  await expectScreenToShow(expectedText);
});

test('the map on Home renders a marker for a call-up', async () => {
  await launchApp(athlete);
  fireEvent.press(await screen.findByRole('tab', { name: 'Map' }));
  const mapContainer = screen.UNSAFE_getByType(PinMap).find(({ props }) => props.onLayout);
  fireEvent(mapContainer, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  await waitFor(() => expect(screen.UNSAFE_getAllByType(Marker)).not.toHaveLength(0));
});

test.each(stackCases)('%s renders', async (routeName, user, expectedText, parameters) => {
  await launchApp(user);
  const navigation = await findNavigation();
  act(() => navigation.navigate(routeName, parameters));
  await expectScreenToShow(expectedText);
});

test('every registered route has a test case', async () => {
  await launchApp(athlete);
  const navigation = await findNavigation();
  // A nested navigator has no state until its first navigation.
  act(() => navigation.navigate('Tabs', { screen: 'Profile' }));

  const stackState = navigation.getState();
  const registeredRoutes = [...stackState.routeNames, ...stackState.routes[0].state.routeNames];
  const testedRoutes = [...tabCases, ...stackCases].map(([routeName]) => routeName);
  expect(new Set(['Tabs', ...testedRoutes])).toEqual(new Set(registeredRoutes));
});
