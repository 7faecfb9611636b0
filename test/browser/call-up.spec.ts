import type { Page } from '@playwright/test';
import type { Json } from '../support/client';
import { pontaDelgada } from '../support/places';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton } from './support/locators';

/** With push denied, no banner covers what a test is about to tap. */
const at = (callUp: Json) => ({ path: `/c/${callUp.id}?push=denied` });
const button = (within: Pick<Page, 'getByRole'>, name: string) =>
  within.getByRole('button', { name });
const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const summary = (page: Page) => card(page, 'Call-up');
const sheet = (page: Page) => page.getByRole('dialog');

test('check 5: with two of three accepted, the third cannot be and the call-up is filled', async ({
  world,
  open,
}) => {
  const organizer = await world.signUp({ displayName: 'Rui Lopes', sports: [] });
  const [tiago, ...others] = await Promise.all(
    ['Tiago Matos', 'Inês Faria', 'Nuno Reis'].map((displayName) => world.signUp({ displayName })),
  );
  const callUp = await world.publish(organizer);
  const [page, athletePage] = await Promise.all([
    open(organizer, at(callUp)),
    open(tiago, at(callUp)),
  ]);
  await expect(page.getByText('Waiting for applicants')).toBeVisible();

  await button(athletePage, 'Apply').click();
  await athletePage.getByLabel('Message (optional)').fill('I can be there by 20:40.');
  await button(athletePage, 'Send application').click();
  await expect(athletePage.getByText('Waiting for the organizer')).toBeVisible();
  for (const athlete of others) await athlete.post(`/call-ups/${callUp.id}/applications`);

  await expect(card(page, 'Tiago Matos')).toContainText('I can be there by 20:40.');
  await expect(button(page, 'Confirm and pay')).toBeDisabled();
  await button(card(page, 'Tiago Matos'), 'Accept').click();
  await button(card(page, 'Inês Faria'), 'Accept').click();

  await expect(button(card(page, 'Nuno Reis'), 'Accept')).toBeDisabled();
  await expect(card(page, 'Nuno Reis')).toContainText('All the spots are filled');
  await expect(summary(page).getByText('Filled', { exact: true })).toBeVisible();
  await expect(button(page, 'Confirm and pay · €33.00')).toBeEnabled();
  await expect(athletePage.getByText('You are in', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Take Tiago Matos off the team').click();
  await button(sheet(page), 'Take off the team').click();
  await expect(button(card(page, 'Nuno Reis'), 'Accept')).toBeEnabled();
  await expect(athletePage.getByText('Not this time')).toBeVisible();
});

test('check 8: confirming the match moves €15 from pending to available', async ({
  world,
  open,
}) => {
  const { organizer, athletes, callUp } = await world.paidCallUp();
  await world.advanceTo(callUp.startsAt, 10);
  const [page, wallet] = await Promise.all([
    open(organizer, at(callUp)),
    open(athletes[0], { path: '/wallet' }),
  ]);
  const balance = (name: string) => wallet.getByRole('group', { name });
  await expect(balance('Pending')).toContainText('€15.00');
  await expect(balance('Available')).toContainText('€0.00');

  await button(card(page, 'Tiago Matos'), 'Confirm match').click();
  await expect(sheet(page)).toContainText('The match runs until');

  await world.advanceTo(callUp.startsAt, callUp.durationMin + 1);
  await page.reload();
  await button(card(page, 'Tiago Matos'), 'Confirm match').click();
  await expect(sheet(page)).toContainText('€15.00 is paid out at once');
  await expect(sheet(page)).not.toContainText('The match runs until');
  await button(page, 'Confirm and release €15.00').click();

  await expect(card(page, 'Tiago Matos')).toContainText('Released');
  await expect(card(page, 'Inês Faria')).toContainText('Held');
  await expect(balance('Available')).toContainText('€15.00');
  await expect(balance('Pending')).toContainText('€0.00');
});

test('a match cannot be confirmed while offline', async ({ world, open }) => {
  const { organizer, callUp } = await world.paidCallUp({ spots: 1 });
  await world.advanceTo(callUp.startsAt, 10);
  const page = await open(organizer, { path: `/c/${callUp.id}` });
  await expect(getButton(page, 'Confirm match')).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getButton(page, 'Confirm match')).toBeDisabled();
  await expect(getButton(page, 'Confirm match · €15.00')).toBeDisabled();
});

test('cancelling states its refund first, and asks again if the refund has shrunk', async ({
  world,
  open,
}) => {
  const { organizer, callUp } = await world.paidCallUp();
  const page = await open(organizer, at(callUp));
  await button(page, 'Cancel call-up').click();
  await expect(sheet(page)).toContainText('You get €33.00 back, service fee included');

  // The last day begins while the request is on its way.
  await page.route(
    '**/cancel',
    async (route) => {
      await world.advanceTo(callUp.startsAt, -23 * 60);
      await route.continue();
    },
    { times: 1 },
  );
  await button(sheet(page), 'Cancel call-up').click();
  await expect(sheet(page)).toContainText('You get €30.00 back, and the €3.00 service fee is kept');
  await expect(sheet(page)).toContainText('will show a late cancellation');
  expect((await organizer.get(`/call-ups/${callUp.id}`)).state).toBe('paid');

  await button(sheet(page), 'Cancel call-up').click();
  await expect(sheet(page)).toBeHidden();
  await expect(page.getByRole('alert')).toHaveText(/Call-up cancelled/);
  await expect(summary(page)).toContainText('Cancelled');
  await expect(card(page, 'Payment')).toContainText(/Refund of €30.00.*Sent to your MB Way/);
});

test('after a drop-out, one confirmation calls a replacement and invites the reserve', async ({
  world,
  open,
}) => {
  const organizer = await world.signUp({ displayName: 'Rui Lopes', sports: [] });
  const [keeper, reserve] = await Promise.all([world.signUp(), world.signUp()]);
  const callUp = await world.publish(organizer, { spots: 1 });
  await reserve.post(`/call-ups/${callUp.id}/applications`);
  await world.recruit(organizer, callUp, keeper);
  await world.pay(organizer, callUp);
  const [page, keeperPage] = await Promise.all([
    open(organizer, at(callUp)),
    open(keeper, at(callUp)),
  ]);
  await expect(page.getByText('Your team is set')).toBeVisible();

  await button(keeperPage, 'Drop out').click();
  await expect(sheet(keeperPage)).toContainText('You give up €15.00, and a no-show is added');
  await button(sheet(keeperPage), 'Drop out').click();
  await expect(keeperPage.getByText('You dropped out')).toBeVisible();

  await expect(card(page, 'Payment')).toContainText('Refund of €16.50');
  await button(page, 'Find a replacement').click();
  await button(page, 'Publish and invite').click();
  await expect(page.getByText('Waiting for applicants')).toBeVisible();
  const { replacementId } = await organizer.get(`/call-ups/${callUp.id}`);
  expect(await reserve.get(`/call-ups/${replacementId}`)).toMatchObject({
    invited: true,
    spots: 1,
  });

  await button(page, 'Open the original call-up').click();
  await expect(page.getByText('You called a replacement').filter({ visible: true })).toBeVisible();
});

test('a call-up whose only athlete dropped out reads "No athletes"', async ({ world, open }) => {
  const { organizer, athletes, applications, callUp } = await world.paidCallUp({ spots: 1 });
  await athletes[0].post(`/applications/${applications[0].id}/withdraw`);

  const page = await open(organizer);

  await expect(page.getByRole('button', { name: callUp.venueName })).toContainText('No athletes');
});

test('an unconfirmed call-up reads "Match over" after its end', async ({ world, open }) => {
  const { organizer, callUp } = await world.paidCallUp({ spots: 1 });
  await world.advanceTo(callUp.startsAt, callUp.durationMin + 5);

  const page = await open(organizer, { path: `/c/${callUp.id}` });

  await expect(page.getByRole('group', { name: 'Call-up' })).toContainText('Match over');
});

test('on a short screen, the organizer can accept without scrolling', async ({ world, open }) => {
  const [organizer, athlete] = await Promise.all([world.signUp(), world.signUp()]);
  const { id } = await world.publish(organizer);
  await athlete.post(`/call-ups/${id}/applications`);

  const page = await open(organizer, { path: `/c/${id}`, viewport: { width: 320, height: 568 } });

  await expect(getButton(page, 'Accept')).toBeInViewport({ ratio: 1 });
});

test('inside the last hour, a drop-out says why there is no replacement', async ({
  world,
  open,
}) => {
  const { organizer, athletes, applications, callUp } = await world.paidCallUp();
  await world.advanceTo(callUp.startsAt, -45);
  await athletes[0].post(`/applications/${applications[0].id}/withdraw`);
  await athletes[1].post(`/call-ups/${callUp.id}/messages`, { clientId: 'a', text: 'E agora?' });
  const page = await open(organizer, at(callUp));
  await expect(page.getByText("a call-up needs at least 1 hour's notice")).toBeVisible();
  await expect(button(page, 'Find a replacement')).toBeHidden();
  await expect(button(page, 'Chat, 1 new message')).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect((await download).suggestedFilename()).toBe('reforco.ics');
});

test('the pay can be raised twice, and only upwards', async ({ world, open }) => {
  const organizer = await world.signUp({ sports: [] });
  const page = await open(organizer, at(await world.publish(organizer, pontaDelgada)));
  await expect(summary(page)).toContainText(/Pay before .*\(Azores\)/);

  await button(page, 'Raise the pay').click();
  await page.getByLabel('New pay per player').fill('12');
  await button(sheet(page), 'Raise the pay').click();
  await expect(sheet(page)).toContainText('The new pay must be more than €15.00');
  await page.getByLabel('New pay per player').fill('17,5');
  await expect(sheet(page)).toContainText('€38.50');
  await button(page, 'Raise to €17.50').click();
  await expect(sheet(page)).toBeHidden();
  await expect(summary(page)).toContainText('€17.50');

  await button(page, 'Raise the pay').click();
  await page.getByRole('radio', { name: '€22.50' }).click();
  await button(page, 'Raise to €22.50').click();
  await expect(button(page, 'The pay can be raised only twice')).toBeDisabled();
});

test('an overlap leads to the other game, where an unseen acceptance asks again', async ({
  world,
  open,
}) => {
  const [organizer, athlete] = await Promise.all([world.signUp(), world.signUp()]);
  const first = await world.publish(organizer, { venueName: 'Parque de Olivais' });
  const second = await world.publish(organizer, { startsAt: first.startsAt });
  const application = await athlete.post(`/call-ups/${first.id}/applications`);
  const page = await open(athlete, at(second));

  await button(page, 'Apply').click();
  await page.getByLabel('Message (optional)').fill('Count me in');
  await button(page, 'Send application').click();
  await expect(sheet(page)).toContainText('This overlaps your game at Parque de Olivais');
  await button(page, 'See the other game').click();

  await button(page, 'Withdraw application').click();
  await expect(sheet(page)).toContainText('It costs you nothing');
  await organizer.post(`/applications/${application.id}/accept`);
  await button(sheet(page), 'Withdraw').click();
  await expect(sheet(page)).toContainText('You have just been accepted');
  expect((await athlete.get('/me')).noShows).toBe(0);
  await button(sheet(page), 'Drop out').click();
  await expect(sheet(page)).toBeHidden();

  await button(page, 'Back').click();
  await expect(page.getByLabel('Message (optional)')).toHaveValue('Count me in');
  await page.context().setOffline(true);
  await expect(button(page, 'Send application')).toBeDisabled();
  await expect(sheet(page)).toContainText('You are offline');
});
