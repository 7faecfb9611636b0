import type { FrameLocator, Page } from '@playwright/test';
import { requestCode, signIn, signOut } from './support/account';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton } from './support/locators';

test.use({ seeded: true });
test.describe.configure({ mode: 'default' });

const desktop = { viewport: { width: 1280, height: 800 }, hasTouch: false };

function getPanel(devConsole: Page | FrameLocator, name: string) {
  return devConsole.getByRole('region', { name });
}

function getBankOrder(devConsole: Page | FrameLocator, name: string) {
  return getPanel(devConsole, 'Banking app').getByRole('group', { name });
}

test('a call-up goes from publication to released pay in one tab, with the console', async ({
  world,
  open,
}) => {
  const page = await open(undefined, { ...desktop, path: 'about:blank' });
  await page.route('/console', (route) =>
    route.fulfill({ status: 302, headers: { location: world.console.baseUrl } }),
  );
  await page.goto('/');
  const app = page.frameLocator('[title="Reforço"]');
  const devConsole = page.frameLocator('[title="Dev console"]');
  async function signInAs(email: string) {
    await expect(getPanel(devConsole, 'Test logins')).toContainText(email);
    const codeField = await requestCode(app, email);
    await codeField.fill(await devConsole.getByLabel(`Latest code, for ${email}`).innerText());
  }

  await signInAs('rui@reforco.test');
  await getButton(app, 'Create a call-up').click();
  await getButton(app, /^Sport/).click();
  await app.getByRole('radio', { name: 'Soccer' }).click();
  await app.getByRole('searchbox', { name: 'Venue' }).fill('sintetico do restelo');
  await getButton(app, /^Sintético do Restelo/).click();
  await app.getByLabel('Date', { exact: true }).fill((await world.hoursFromNow(48)).slice(0, 10));
  await app.getByLabel('Time', { exact: true }).fill('21:00');
  await getButton(app, 'Increase: Spots').click();
  await app.getByLabel('Pay per player').fill('15');
  await getButton(app, 'Publish').click();

  const callUp = getPanel(devConsole, 'Call-ups').getByRole('group').first();
  await expect(callUp).toContainText('Rui Lopes · Sintético do Restelo');
  await getButton(callUp, 'Send applicants').click();
  for (const name of ['Beatriz Nunes', 'Duarte Pires'])
    await getButton(app.getByRole('group', { name }), 'Accept').click();

  await getButton(app, 'Confirm and pay · €33.00').click();
  await app.getByLabel('Mobile number').fill('961 234 567');
  await getButton(app, 'Pay €33.00').click();
  await getButton(getBankOrder(devConsole, 'Payment of €33.00'), 'Approve').click();
  await expect(app.getByRole('heading', { name: 'Payment received' })).toBeVisible();
  await getButton(app, 'Back to the call-up').click();

  await getButton(callUp, 'Skip to the end').click();
  await getButton(app.getByRole('group', { name: 'Beatriz Nunes' }), 'Confirm match').click();
  await getButton(app, 'Confirm and release €15.00').click();
  await expect(app.getByText('€15.00 paid to the athlete')).toBeVisible();

  await getButton(app, 'Back').click();
  await signOut(app);
  await signInAs('beatriz@reforco.test');
  await app.getByRole('tab', { name: 'Wallet' }).click();
  await expect(app.getByRole('group', { name: 'Available' })).toContainText('€15.00');
});

test('each browser tab has its own session', async ({ world, open }) => {
  const firstTab = await open(await world.signIn('tiago@reforco.test'), { path: '/profile' });
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/profile');
  await signIn(secondTab, world, 'sofia@reforco.test');
  await expect(secondTab.getByText('Sofia Brandão')).toBeVisible();

  await firstTab.reload();

  await expect(firstTab.getByText('Tiago Matos')).toBeVisible();
});

test('long polls bypass the HTTP cache, which would serialize them across tabs', async ({
  world,
  open,
}) => {
  const page = await open(await world.signUp(), { path: 'about:blank' });
  const longPoll = page.waitForRequest(/notifications.*after=/);

  await page.goto('/');

  expect((await longPoll).headers()).toMatchObject({ 'cache-control': 'no-cache' });
});

test('the console escapes markup in user input', async ({ world, open }) => {
  const markup = '<img src=x><b>Zé</b>';
  await world.publish(await world.signUp({ displayName: markup }), { venueName: markup });

  const page = await open(undefined, { ...desktop, path: world.console.baseUrl });

  await expect(getPanel(page, 'Call-ups')).toContainText(`${markup} · ${markup}`);
  await expectAccessible(page);
});

test('the console opens a received e-mail', async ({ world, open }) => {
  const { email } = await world.signIn();
  const page = await open(undefined, { ...desktop, path: world.console.baseUrl });
  const mailRow = getPanel(page, 'Mailbox').getByRole('group').filter({ hasText: email });

  await getButton(mailRow, 'Read').click();

  const mailBody = page.frameLocator('[title="The mail"]').locator('body');
  await expect(mailBody).toContainText(await world.latestCode(email));
});

test('sending a payout back from the console restores the balance', async ({ world, open }) => {
  const athlete = await world.signIn('ines@reforco.test');
  await world.setUpPayouts(athlete);
  const { availableCents } = await athlete.get('/wallet');
  await athlete.post('/wallet/withdrawals', { amountCents: 1100 });
  const page = await open(undefined, { ...desktop, path: world.console.baseUrl });
  const payout = getBankOrder(page, 'Withdrawal of €11.00');

  await getButton(payout, 'Approve').click();
  await getButton(payout, 'Send back').click();

  await expect.poll(() => athlete.get('/wallet')).toMatchObject({ availableCents });
});

test('the console injects a bank outage', async ({ world, open }) => {
  const athlete = await world.signUp();
  const page = await open(undefined, { ...desktop, path: world.console.baseUrl });

  await getButton(page, 'Faults').click();
  await page.getByLabel('The bank').selectOption('Is down');
  await expect(getButton(page, 'Faults 1')).toBeVisible();
  const response = await athlete.request('POST', '/wallet/payout-account');
  await world.console.delete('/bank/faults');

  expect(response.status).toBe(503);
});
