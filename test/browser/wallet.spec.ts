import { readFile } from 'node:fs/promises';
import { DateTime } from 'luxon';
import { pontaDelgada } from '../support/places';
import { waitUntil } from '../support/wait-until';
import { makeSignInStale } from './support/account';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton, getGroup } from './support/locators';

const path = '/wallet?push=denied';

test('check 9: pay is released by itself 48 h after the match', async ({ world, open }) => {
  const {
    callUp,
    athletes: [athlete],
  } = await world.paidCallUp({ spots: 1 });
  await world.advanceTo(callUp.startsAt, callUp.durationMin + 47 * 60);
  const page = await open(athlete, { path });
  const game = page.getByRole('button', { name: 'Soccer with Rui Lopes' });
  await expect(game).toContainText('+€15.00Held');
  await expect(getGroup(page, 'Available')).toContainText('€0.00');

  await world.advance(2 * 60);
  await expect(getGroup(page, 'Available')).toContainText('€15.00');
  await expect(getGroup(page, 'Pending')).toContainText('€0.00');
  await expect(game).toContainText('+€15.00Released');
  expect((await athlete.get(`/call-ups/${callUp.id}`)).bookings).toMatchObject([
    { state: 'released' },
  ]);
  await expectAccessible(page);

  const [release] = (await athlete.get('/wallet/transactions')).items;
  const year = release.createdAt.slice(0, 4);
  const downloading = page.waitForEvent('download');
  await getButton(page, 'Earnings statement').click();
  await page.getByRole('button', { name: `Earnings in ${year}` }).click();
  const statement = await downloading;
  expect(statement.suggestedFilename()).toBe(`reforco-earnings-${year}.csv`);
  expect(await readFile(await statement.path(), 'utf8')).toMatch(
    /^\uFEFFReceived;.*;Rui Lopes;15,00;/s,
  );
});

test("a held payment shows its game's start in the venue's time", async ({ world, open }) => {
  const { callUp, athletes } = await world.paidCallUp({
    spots: 1,
    startsAt: await world.hoursFromNow(96),
    ...pontaDelgada,
  });
  const start = DateTime.fromISO(callUp.startsAt, { zone: 'Atlantic/Azores' });

  const page = await open(athletes[0], { path });

  await expect(page.getByText(/^Game: /)).toHaveText(
    new RegExp(` ${start.day} .*, ${start.toFormat('HH:mm')} \\(Azores\\)$`),
  );
});

test('check 10: €8 cannot be withdrawn', async ({ world, open }) => {
  const [athlete] = (await world.completedCallUp({ spots: 1, payCents: 800 })).athletes;
  const before = await athlete.get('/wallet/transactions');
  const page = await open(athlete, { path });
  await expect(getGroup(page, 'Available')).toContainText('€8.00');
  await getButton(page, 'Withdraw').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByLabel('Amount')).toHaveValue('8.00');
  await sheet.getByRole('button', { name: 'Withdraw' }).click();
  await expect(sheet.getByText('Minimum withdrawal is €10')).toBeVisible();
  expect(await athlete.get('/wallet/transactions')).toEqual(before);

  await page.context().setOffline(true);
  await expect(sheet.getByRole('button', { name: 'Withdraw' })).toBeDisabled();
  await expect(sheet.getByText('You are offline')).toBeVisible();
});

test('onboarding, then a withdrawal that the bank sends and later returns', async ({
  world,
  open,
}) => {
  const [athlete] = (await world.completedCallUp({ spots: 1, payCents: 1999 })).athletes;
  const usedCode = await world.latestCode(athlete.email);
  await makeSignInStale(world, athlete);
  const page = await open(athlete, { path });
  await getButton(page, 'Withdraw').click();
  await getButton(page, 'Set up my bank account').click();

  await expect(page.getByRole('heading', { name: 'Confirm it is you' })).toBeVisible();
  await waitUntil(async () => (await world.latestCode(athlete.email)) !== usedCode);
  const opening = page.waitForEvent('popup');
  await page.getByLabel('Code', { exact: true }).fill(await world.latestCode(athlete.email));
  await (await opening).getByRole('button', { name: /^Verif/ }).click();
  await expect(page.getByText('reaches your account ending 0154')).toBeVisible();

  const amount = page.getByLabel('Amount');
  await amount.fill('20');
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(page.getByText('You have only €19.99 available')).toBeVisible();
  await amount.fill('12,5');
  await expect(page.getByText('This leaves €7.49')).toBeVisible();
  await expect(getButton(page, 'Withdraw €12.50')).toBeEnabled();
  await expectAccessible(page);
  await getButton(page, 'All').click();
  await getButton(page, 'Withdraw €19.99').click();
  await expect(page.getByRole('heading', { name: '€19.99 is on its way' })).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(getGroup(page, 'Available')).toContainText('€0.00');
  await expect(page.getByText('−€19.99On its way')).toBeVisible();

  const [payout] = (await athlete.get('/wallet/transactions')).items;
  await world.bankDecides('payouts', payout.id);
  await expect(page.getByText('−€19.99Done')).toBeVisible();
  await world.bankDecides('payouts', payout.id, 'failed');
  await expect(page.getByText('+€19.99Back in wallet')).toBeVisible();
  await expect(getGroup(page, 'Available')).toContainText('€19.99');
});
