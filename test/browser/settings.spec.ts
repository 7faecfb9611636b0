import type { Page } from '@playwright/test';
import { openSettings } from './support/account';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton } from './support/locators';

const getSwitch = (page: Page, name: string) => page.getByRole('switch', { name });

test('toggles are saved on the server, separately for each channel', async ({ world, open }) => {
  const user = await world.signUp();
  const page = await open(user);
  await openSettings(page);
  await expect(getButton(page, /^Contact support .*@/)).toBeVisible();
  await expectAccessible(page);

  await getSwitch(page, 'Messages').click();
  await getSwitch(page, 'Reminders').click();
  await page.getByRole('radio', { name: 'By e-mail' }).click();
  await getSwitch(page, 'Call-ups near me').click();
  await getSwitch(page, 'Show me in Nearby athletes').click();

  await expect
    .poll(() => user.get('/me'))
    .toMatchObject({
      mutedInApp: ['chat', 'reminders'],
      mutedByMail: ['callUps'],
      discoverable: false,
    });
});

test('a toggle reverts when its request fails', async ({ world, open }) => {
  const page = await open(await world.signUp());
  await openSettings(page);
  await page.route('**/me/preferences', (route) => route.abort());

  await getSwitch(page, 'Payments').click();

  await expect(page.getByRole('alert')).toContainText('connection');
  await expect(getSwitch(page, 'Payments')).toBeChecked();
});

test('the chosen language is saved on the server and persists across a restart', async ({
  world,
  open,
}) => {
  const user = await world.signUp();
  const page = await open(user);
  await openSettings(page);

  await page.getByRole('radio', { name: 'Português' }).click();

  await expect(page.getByRole('heading', { name: 'Definições' })).toBeVisible();
  await expect.poll(() => user.get('/me')).toMatchObject({ language: 'pt' });
  await page.goto('/profile');
  await expect(page.getByRole('tab', { name: 'Perfil' })).toBeVisible();
});

test('signing out everywhere returns every phone to Welcome', async ({ world, open }) => {
  const user = await world.signUp();
  const otherPage = await open(await world.signIn(user.email));
  await expect(otherPage.getByText('No call-ups near you yet')).toBeVisible();
  const page = await open(user);
  await openSettings(page);

  await getButton(page, /^Sign out everywhere/).click();
  await getButton(page.getByRole('dialog'), 'Sign out everywhere').click();

  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await expect(getButton(otherPage, 'Send me a code')).toBeVisible();
});
