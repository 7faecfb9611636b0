import type { Page, Request } from '@playwright/test';
import { kmNorthOf, lisbon } from '../support/places';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';

const organizerProfile = { displayName: 'Rui Lopes', sports: [] };

const getBanner = (page: Page) => page.getByRole('alert');
const isLongPoll = (request: Request) => request.url().includes('wait=15');

/** Only events that follow the first long poll raise a banner. */
async function loadHomeAndWaitForPoll(page: Page) {
  await Promise.all([page.waitForRequest(isLongPoll), page.goto('/')]);
  await expect(page.getByText('No call-ups near you yet')).toBeVisible();
}

function setVisibility(page: Page, state: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('check 3: an athlete 8 km away is alerted, and sees the call-up', async ({ world, open }) => {
  const organizer = await world.signUp(organizerProfile);
  const athlete = await world.signUp({ home: kmNorthOf(lisbon, 8), radiusKm: 15 });
  const page = await open(athlete, { path: 'about:blank' });
  await loadHomeAndWaitForPoll(page);

  await world.publish(organizer);

  await getBanner(page).getByText('New call-up near you: €15.00').click();
  await expect(getButton(page, 'Apply')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Campo da Boavista/)).toBeVisible();
  await expect.poll(() => athlete.get('/me')).toMatchObject({ pushToken: 'local' });
});

test('check 4: an athlete 30 km away gets no alert and no list item', async ({ world, open }) => {
  const organizer = await world.signUp(organizerProfile);
  const home = kmNorthOf(lisbon, 30);
  const page = await open(await world.signUp({ home, radiusKm: 15 }), { path: 'about:blank' });
  await loadHomeAndWaitForPoll(page);

  await world.publish(organizer);
  // Alerts are ordered, so this one arrives after any alert for the first call-up.
  await world.publish(organizer, { ...home, venueName: 'Campo do Sobral' });

  await expect(getBanner(page)).toContainText('Campo do Sobral');
  await expect(getButton(page, /Campo do Sobral.*km/)).toBeVisible();
  await expect(page.getByText('Campo da Boavista')).toHaveCount(0);
  await getButton(page, 'Notifications, 1 unread').click();
  await expect(getButton(page, /^Unread: New call-up/)).toContainText(['Campo do Sobral']);
});

test('notifications missed in the background raise one banner', async ({ world, open }) => {
  const organizer = await world.signUp(organizerProfile);
  const page = await open(await world.signUp(), { path: 'about:blank' });
  await loadHomeAndWaitForPoll(page);

  await Promise.all([
    page.waitForEvent('requestfailed', isLongPoll),
    setVisibility(page, 'hidden'),
  ]);
  for (const venueName of ['Campo A', 'Campo B']) await world.publish(organizer, { venueName });
  await setVisibility(page, 'visible');

  await getBanner(page).getByText('2 new notifications').click();
  await expect(page.getByText('2 unread')).toBeVisible();
});

test('notifications are marked as read one at a time or all at once', async ({ world, open }) => {
  const organizer = await world.signUp(organizerProfile);
  const athlete = await world.signUp();
  for (const venueName of ['Campo A', 'Campo B', 'Campo C'])
    await world.publish(organizer, { venueName });
  const page = await open(athlete);
  await getButton(page, 'Notifications, 3 unread').click();

  await getButton(page, /^Unread: .*Campo B/).click();
  await expect(getButton(page, 'Apply')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Unread/)).toHaveText([/Campo C/, /Campo A/]);
  await expectAccessible(page);

  await getButton(page, 'Mark all as read').click();
  await expect(page.getByText('All read')).toBeVisible();
});

test('with push denied the user is warned, and the list still updates', async ({ world, open }) => {
  const organizer = await world.signUp(organizerProfile);
  const athlete = await world.signUp();
  await athlete.patch('/me/preferences', { pushToken: 'stale-token' });
  const page = await open(athlete, { path: '/?push=denied' });
  const warning = getVisibleText(page, 'You may miss call-ups');

  await getButton(page, 'Got it').click();
  await expect(warning).toBeHidden();
  await getButton(page, 'Notifications').click();
  await expect(warning).toBeVisible();
  await world.publish(organizer);

  await expect(getButton(page, /^Unread: New call-up/)).toBeVisible();
  await expect(getBanner(page)).toHaveCount(0);
  await expect.poll(() => athlete.get('/me')).toMatchObject({ pushToken: null });
});

test('the unsubscribe link in a mail disables its topic', async ({ world, open }) => {
  const { organizer } = await world.filledCallUp({ spots: 1 });
  await world.advance(0);
  const [mail] = await world.mailTo(organizer.email);
  const page = await open(undefined, { path: 'about:blank' });
  await page.setContent(mail.html);
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Unsubscribe' }).click();
  await getButton(page, 'Unsubscribe').click();

  await expect(page.getByRole('heading', { name: 'You are unsubscribed' })).toBeVisible();
  expect((await organizer.get('/me')).mutedByMail).toEqual(['roster']);
});
