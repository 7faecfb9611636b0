import type { Page } from '@playwright/test';
import { signIn, signOut } from './support/account';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
}

function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Waits until `cachedText` is in the persisted cache, then restarts the app with no connection. */
async function restartOffline(page: Page, cachedText: string) {
  await expect.poll(() => readStorage(page)).toContain(cachedText);
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.goto('/');
  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
}

test('an offline cold start shows the cached list, and refreshes it on reconnection', async ({
  world,
  open,
}) => {
  const organizer = await world.signUp();
  await world.publish(organizer, { venueName: 'Campo do Lumiar' });
  const page = await open(await world.signUp());

  await restartOffline(page, 'Campo do Lumiar');
  await expect(getButton(page, /Campo do Lumiar/)).toBeVisible();
  await expectAccessible(page);

  await world.publish(organizer, { venueName: 'Campo de Marvila' });
  await page.unrouteAll();
  await expect(page.getByText('Campo de Marvila', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, /^Offline/)).toHaveCount(0);
});

test('a 401 returns to Welcome with the reason, and clears the stored session', async ({
  world,
  open,
}) => {
  const user = await world.signUp();
  const page = await open(user);
  await expect.poll(() => readStorage(page)).toContain(user.email);
  // A running app would handle the 401 at once, and the restart would then clear its message.
  await page.goto('about:blank');

  await user.post('/auth/sign-out-everywhere');
  await page.goto('/');

  await expect(page.getByText('You were signed out. Sign in again to continue.')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(user.email);
  await expect.poll(() => readStorage(page)).not.toContain(user.token);
});

test("the next user never sees a late response to the previous user's request", async ({
  world,
  open,
}) => {
  const { athletes } = await world.paidCallUp({ spots: 1, payCents: 1234 });
  const nextUser = await world.signUp({ displayName: 'Sofia Brandão' });
  const page = await open(athletes[0]);
  let releaseResponse;
  await page.route(
    '**/api/wallet',
    async (route) => {
      const response = await route.fetch();
      releaseResponse = () => route.fulfill({ response });
    },
    { times: 1 },
  );
  await selectTab(page, 'Wallet');
  await expect.poll(() => releaseResponse).toBeDefined();
  await signOut(page);
  await signIn(page, world, nextUser.email);
  await selectTab(page, 'Wallet');
  await expect(page.getByRole('group', { name: 'Pending' })).toContainText('€0.00');

  await releaseResponse();

  await selectTab(page, 'Profile');
  await expect(getVisibleText(page, 'Sofia Brandão').first()).toBeVisible();
  await expect(page.getByText('€12.34')).toHaveCount(0);
});

test('a render error shows the crash screen, and starting again recovers', async ({
  world,
  open,
}) => {
  const user = await world.signUp();
  const malformedAccount = { ...(await user.get('/me')), sports: null };
  const page = await open(user, { path: 'about:blank' });
  await page.route('**/api/me', (route) => route.fulfill({ json: malformedAccount }));
  await page.goto('/');
  await expect(page.getByText('This screen could not be shown.')).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();

  await getButton(page, 'Start again').click();

  await expect(page.getByText('No call-ups near you yet')).toBeVisible();
});
