import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { makeSignInStale, openSettings, requestCode, signIn, signOut } from './support/account';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton } from './support/locators';

const createEmail = () => `${randomUUID()}@example.pt`;

async function addVirtualAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function openPasskeys(page: Page) {
  await openSettings(page);
  await getButton(page, /^Passkeys/).click();
}

async function startAddingPasskey(page: Page) {
  await addVirtualAuthenticator(page);
  await openPasskeys(page);
  await getButton(page, 'Add a passkey').click();
}

test('Welcome states the minimum age', async ({ open }) => {
  const page = await open();

  await expect(page.getByText('you confirm that you are 18 or over')).toBeVisible();
});

test('Welcome links to the terms and the privacy notice', async ({ open }) => {
  const page = await open();
  for (const [name, expectedUrl] of Object.entries({ Terms: /terms$/, Privacy: /privacy$/ })) {
    const popup = page.context().waitForEvent('page');
    await page.getByRole('link', { name }).click();
    await expect(await popup).toHaveURL(expectedUrl);
  }
});

test('a malformed e-mail address is rejected at its field', async ({ open }) => {
  const page = await open();
  await page.getByLabel('E-mail').fill('tiago@example');
  await getButton(page, 'Send me a code').click();

  await expect(page.getByText('Enter an e-mail address, like name@example.pt')).toBeVisible();
  await expectAccessible(page);
});

test('an incorrect code is rejected at its field', async ({ world, open }) => {
  const email = createEmail();
  const page = await open();
  const codeField = await requestCode(page, email);
  await codeField.fill((await world.latestCode(email)) === '000000' ? '111111' : '000000');

  await expect(page.getByText('That code is wrong or has expired')).toBeVisible();
  await expectAccessible(page);
});

test('sign-in ignores case and whitespace in the address and the code', async ({ world, open }) => {
  const email = createEmail();
  const page = await open();
  const codeField = await requestCode(page, ` ${email.toUpperCase()} `);
  const code = await world.latestCode(email);
  await codeField.fill(` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(page.getByLabel('Display name')).toBeVisible();
});

test('a passkey added from the offer signs the user in', async ({ world, open }) => {
  const { email } = await world.signUp();
  const page = await open();
  await addVirtualAuthenticator(page);
  await signIn(page, world, email);
  await getButton(page, 'Set up').click();
  await expect(page.getByText('Passkey added', { exact: true })).toBeVisible();
  await signOut(page);

  await getButton(page, 'Sign in with a passkey').click();

  await openPasskeys(page);
  await expect(page.getByText('Last used:')).toBeVisible();
  await expectAccessible(page);
});

test('a removed passkey no longer signs the user in', async ({ world, open }) => {
  const page = await open(await world.signUp());
  await startAddingPasskey(page);
  await getButton(page, /^Remove passkey added/).click();
  await getButton(page, 'Remove').click();
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await page.goto('/');
  await signOut(page);

  await getButton(page, 'Sign in with a passkey').click();

  await expect(page.getByRole('alert')).toContainText('passkey');
  await expect(getButton(page, 'Send me a code')).toBeVisible();
});

test('with a stale sign-in, a sensitive request resumes after a new code', async ({
  world,
  open,
}) => {
  const user = await world.signUp();
  await makeSignInStale(world, user);
  const page = await open(user);
  await startAddingPasskey(page);
  await expect.poll(() => world.mailTo(user.email)).toHaveLength(2);

  await page.getByLabel('Code', { exact: true }).fill(await world.latestCode(user.email));

  await expect(page.getByText('Not used yet')).toBeVisible();
});

test('dismissing the identity check cancels the sensitive request', async ({ world, open }) => {
  const user = await world.signUp();
  await makeSignInStale(world, user);
  const page = await open(user);
  await startAddingPasskey(page);
  await expect(page.getByText('Confirm it is you')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByText('Confirm it is you')).toBeHidden();
  await expect(getButton(page, 'Add a passkey')).toBeEnabled();
  expect((await user.get('/auth/passkeys')).items).toEqual([]);
});
