import { readFile } from 'node:fs/promises';
import { makeSignInStale, openSettings } from './support/account';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton } from './support/locators';

test('check 12: a held booking blocks deletion, and the app says why', async ({ world, open }) => {
  const [athlete] = (await world.paidCallUp({ spots: 1 })).athletes;
  const page = await open(athlete);
  await openSettings(page);

  await getButton(page, /^Delete my account/).click();

  await expect(page.getByText('Pending payments must settle first')).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await expectAccessible(page);
  await getButton(page, /^Your pay is held: €15.00/).click();
  await expect(page.getByRole('heading', { name: 'Soccer · Goalkeeper' })).toBeVisible();
});

test('a user downloads their data from Settings', async ({ world, open }) => {
  const user = await world.signUp();
  const page = await open(user);
  await openSettings(page);
  await getButton(page, /my data/i).click();
  await expect(page.getByRole('heading', { name: 'My data' })).toBeVisible();
  await expectAccessible(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download my data').click(),
  ]);

  const data = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(data.account).toMatchObject({ email: user.email });
});

test('an account is deleted after giving up €8 and entering a new code', async ({
  world,
  open,
}) => {
  const [athlete] = (await world.completedCallUp({ spots: 1, payCents: 800 })).athletes;
  await makeSignInStale(world, athlete);
  const previousCode = await world.latestCode(athlete.email);
  const page = await open(athlete);
  await openSettings(page);
  await getButton(page, /^Delete my account/).click();
  await expect(page.getByText('€8.00 is still in your wallet')).toBeVisible();
  await expect(getButton(page, 'Delete my account')).toBeDisabled();

  await page.getByRole('switch', { name: 'Give up €8.00' }).click();
  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('You give up €8.00')).toBeVisible();
  await getButton(page, 'Delete for good').click();
  await expect.poll(() => world.latestCode(athlete.email)).not.toBe(previousCode);
  await page.getByRole('textbox', { name: 'Code' }).fill(await world.latestCode(athlete.email));

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await expect(page.getByText('You were signed out')).toBeHidden();
  expect(await athlete.refused('GET', '/me')).toMatchObject({ status: 401 });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(athlete.id);
});
