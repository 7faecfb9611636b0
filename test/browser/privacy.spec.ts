import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';

const button = (page: Page, name: string) => page.getByRole('button', { name });

async function askToDelete(page: Page) {
  await button(page, 'Settings').click();
  await button(page, 'Delete my account').click();
}

test('check 12: a held booking blocks deletion, and the app says why', async ({ world, open }) => {
  const {
    athletes: [athlete],
  } = await world.paidCallUp({ spots: 1 });
  const page = await open(athlete, { path: '/profile' });
  await askToDelete(page);

  await expect(page.getByText('Pending payments must settle first')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await expect(button(page, 'Your pay is held')).toContainText('€15.00');
  await expectAccessible(page);
  await button(page, 'Your pay is held').click();
  await expect(page.getByRole('heading', { name: 'Soccer · Goalkeeper' })).toBeVisible();
});

test('someone takes their data, gives up €8, proves who they are and is deleted', async ({
  world,
  open,
}) => {
  const {
    athletes: [athlete],
  } = await world.completedCallUp({ spots: 1, payCents: 800 });
  await world.sql(`update sign_ins set proved_at = now() - interval '1 day' where user_id = $1`, [
    athlete.id,
  ]);
  const spentCode = await world.latestCode(athlete.email);
  const page = await open(athlete, { path: '/profile' });
  await askToDelete(page);
  await expect(page.getByText('€8.00 is still in your wallet')).toBeVisible();
  await expect(button(page, 'Delete my account')).toBeDisabled();

  await button(page, 'Download my data first').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download my data', exact: true }).click(),
  ]);
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    account: { email: athlete.email },
    wallet: { availableCents: 800 },
  });
  await button(page, 'Back').click();

  await page.getByRole('switch', { name: 'Give up €8.00' }).click();
  await button(page, 'Delete my account').click();
  await expect(page.getByText('You give up €8.00')).toBeVisible();
  await button(page, 'Delete for good').click();
  await expect.poll(() => world.latestCode(athlete.email)).not.toBe(spentCode);
  await page.getByRole('textbox', { name: 'Code' }).fill(await world.latestCode(athlete.email));

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(button(page, 'Send me a code')).toBeVisible();
  await expect(page.getByText('You were signed out')).toBeHidden();
  expect(await athlete.refused('GET', '/me')).toMatchObject({ status: 401 });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(athlete.id);
});
