import type { Page } from '@playwright/test';
import type { Json } from '../support/client';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { buildCallUpPath } from './support/paths';

const fetchCallUp = ({ organizer, callUp }: Json) => organizer.get(`/call-ups/${callUp.id}`);
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

async function openPayment(page: Page) {
  await getButton(page, /^Confirm and pay/).click();
}

async function submitMbWayNumber(page: Page, number: string) {
  await page.getByLabel('Mobile number').fill(number);
  await getButton(page, 'Pay €33.00').click();
}

test("check 6: an approved MB Way payment holds each athlete's €15", async ({ world, open }) => {
  const game = await world.filledCallUp();
  const wallet = await open(game.athletes[0], { path: '/wallet' });
  const pending = wallet.getByRole('group', { name: 'Pending' });
  await expect(pending).toContainText('€0.00');

  const page = await open(game.organizer, { path: buildCallUpPath(game.callUp) });
  await openPayment(page);
  await submitMbWayNumber(page, '212345678');
  await expect(getVisibleText(page, 'A mobile number starts with 9')).toBeVisible();
  await submitMbWayNumber(page, '91234567');
  await expect(getVisibleText(page, 'A mobile number has 9 digits')).toBeVisible();
  expect((await fetchCallUp(game)).payment).toBeNull();
  await expectAccessible(page);

  await submitMbWayNumber(page, '00351 912-345-678');
  await expect(getVisibleText(page, 'We sent a request to +351 912 345 678')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^3:\d\d$/);
  await world.bankDecides('payments', (await fetchCallUp(game)).payment.id);
  await expect(getHeading(page, 'Payment received')).toBeVisible();

  expect((await fetchCallUp(game)).payment.state).toBe('succeeded');
  await expect(pending).toContainText('€15.00');
  expect((await game.athletes[1].get('/wallet')).pendingCents).toBe(1500);
  await getButton(page, 'Back to the call-up').click();
  await expect(getVisibleText(page, /^Paid$/).first()).toBeVisible();
});

test('check 7: a declined MB Way payment books nobody, and can be tried again', async ({
  world,
  open,
}) => {
  const game = await world.filledCallUp();
  const page = await open(game.organizer, { path: buildCallUpPath(game.callUp) });
  await openPayment(page);
  await submitMbWayNumber(page, '912345678');
  await expect(getHeading(page, 'Approve in MB Way')).toBeVisible();
  const { payment: first } = await fetchCallUp(game);
  await world.bankDecides('payments', first.id, 'failed');

  const error = getVisibleText(page, 'The payment was declined');
  await expect(error).toBeVisible();
  expect(await fetchCallUp(game)).toMatchObject({ state: 'filled', bookings: [] });

  await page.goto(buildCallUpPath(game.callUp));
  await openPayment(page);
  await expect(error).toBeVisible();
  await expect(page.getByLabel('Mobile number')).toHaveValue(/^912\s345\s678$/);
  await getButton(page, 'Try again · €33.00').click();
  await expect(getHeading(page, 'Approve in MB Way')).toBeVisible();
  await expect(error).toBeHidden();
  await world.bankDecides('payments', (await fetchCallUp(game)).payment.id);
  await expect(getHeading(page, 'Payment received')).toBeVisible();
  await expect(error).toBeHidden();
  expect(await fetchCallUp(game)).toMatchObject({ state: 'paid', payment: { state: 'succeeded' } });
  expect((await game.organizer.get(`/payments/${first.id}`)).state).toBe('failed');
});

test("over €1,000 the card is suggested, and is paid on the provider's page", async ({
  world,
  open,
}) => {
  const game = await world.filledCallUp({ spots: 5, payCents: 20_000 });
  const page = await open(game.organizer, { path: buildCallUpPath(game.callUp) });
  await openPayment(page);
  await expect(page.getByRole('radio', { name: 'Card' })).toBeChecked();
  await page.getByRole('radio', { name: 'MB Way' }).click();
  await expect(getVisibleText(page, 'MB Way usually allows €1,000 a day')).toBeVisible();
  await getButton(page, 'Pay by card instead').click();

  await page.context().setOffline(true);
  await expect(getButton(page, 'Pay €1,100.00')).toBeDisabled();
  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
  await page.context().setOffline(false);

  const opening = page.waitForEvent('popup');
  await getButton(page, 'Pay €1,100.00').click();
  await expect(getHeading(page, 'Finish on the card page')).toBeVisible();
  await (await opening).getByRole('button', { name: /^(Pay|Pagar) / }).click();
  await getButton(page, 'View receipt').click();
  await expect(getVisibleText(page, /^Card$/)).toBeVisible();

  await game.athletes[0].post(`/applications/${game.applications[0].id}/withdraw`);
  await expect(page.getByRole('group', { name: 'Refunds' })).toContainText(
    /Refund sent.*your card.*€220\.00/,
  );
  await expectAccessible(page);
});

test('a pending payment resumes after the app is closed, and outlasts its four minutes', async ({
  world,
  open,
}) => {
  const game = await world.filledCallUp();
  const before = await open(game.organizer, { path: buildCallUpPath(game.callUp) });
  await openPayment(before);
  await submitMbWayNumber(before, '912345678');
  await expect(getHeading(before, 'Approve in MB Way')).toBeVisible();
  await before.close();
  await world.advance(2);

  const page = await open(game.organizer, { path: buildCallUpPath(game.callUp) });
  await getButton(page, 'Resume payment').click();
  await expect(page.getByRole('timer')).toHaveText(/^1:\d\d$/);
  await world.advance(2);
  await expect(getHeading(page, 'Still pending')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Pay|Try again)/ })).toHaveCount(0);
  const { payment } = await fetchCallUp(game);
  expect(payment.state).toBe('pending');

  await world.advanceTo(game.callUp.startsAt, -29);
  await expect(getVisibleText(page, 'There is no need to approve the payment')).toBeVisible();
  await world.bankDecides('payments', payment.id);
  await expect(getVisibleText(page, '€33.00 goes back to the way you paid')).toBeVisible();
});

test('a full refund deadline that falls today says so', async ({ world, open }) => {
  const nextMorning = new Date(await world.hoursFromNow(24));
  nextMorning.setUTCHours(9);
  await world.advanceTo(nextMorning);
  const game = await world.filledCallUp({ spots: 1, startsAt: await world.hoursFromNow(30) });
  const page = await open(game.organizer, { path: buildCallUpPath(game.callUp) });

  await openPayment(page);

  await expect(getVisibleText(page, /^Cancel by today, \d\d:\d\d/)).toBeVisible();
});
