import type { Page } from '@playwright/test';
import { pontaDelgada } from '../support/places';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton, getGroup, getSheet } from './support/locators';
import { buildCallUpPath } from './support/paths';

const getSummary = (page: Page) => getGroup(page, 'Call-up');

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
    open(organizer, { path: buildCallUpPath(callUp) }),
    open(tiago, { path: buildCallUpPath(callUp) }),
  ]);
  await expect(page.getByText('Waiting for applicants')).toBeVisible();

  await getButton(athletePage, 'Apply').click();
  await athletePage.getByLabel('Message (optional)').fill('I can be there by 20:40.');
  await getButton(athletePage, 'Send application').click();
  await expect(athletePage.getByText('Waiting for the organizer')).toBeVisible();
  for (const athlete of others) await athlete.post(`/call-ups/${callUp.id}/applications`);

  await expect(getGroup(page, 'Tiago Matos')).toContainText('I can be there by 20:40.');
  await expect(getButton(page, 'Confirm and pay')).toBeDisabled();
  await getButton(getGroup(page, 'Tiago Matos'), 'Accept').click();
  await getButton(getGroup(page, 'Inês Faria'), 'Accept').click();

  await expect(getButton(getGroup(page, 'Nuno Reis'), 'Accept')).toBeDisabled();
  await expect(getGroup(page, 'Nuno Reis')).toContainText('All the spots are filled');
  await expect(getSummary(page).getByText('Filled', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Confirm and pay · €33.00')).toBeEnabled();
  await expect(athletePage.getByText('You are in', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Take Tiago Matos off the team').click();
  await getButton(getSheet(page), 'Take off the team').click();
  await expect(getButton(getGroup(page, 'Nuno Reis'), 'Accept')).toBeEnabled();
  await expect(athletePage.getByText('Not this time')).toBeVisible();
});

test('check 8: confirming the match moves €15 from pending to available', async ({
  world,
  open,
}) => {
  const { organizer, athletes, callUp } = await world.paidCallUp();
  await world.advanceTo(callUp.startsAt, 10);
  const [page, wallet] = await Promise.all([
    open(organizer, { path: buildCallUpPath(callUp) }),
    open(athletes[0], { path: '/wallet' }),
  ]);
  await expect(getGroup(wallet, 'Pending')).toContainText('€15.00');
  await expect(getGroup(wallet, 'Available')).toContainText('€0.00');

  await getButton(getGroup(page, 'Tiago Matos'), 'Confirm match').click();
  await expect(getSheet(page)).toContainText('The match runs until');

  await world.advanceTo(callUp.startsAt, callUp.durationMin + 1);
  await page.reload();
  await getButton(getGroup(page, 'Tiago Matos'), 'Confirm match').click();
  await expect(getSheet(page)).toContainText('€15.00 is paid out at once');
  await expect(getSheet(page)).not.toContainText('The match runs until');
  await getButton(page, 'Confirm and release €15.00').click();

  await expect(getGroup(page, 'Tiago Matos')).toContainText('Released');
  await expect(getGroup(page, 'Inês Faria')).toContainText('Held');
  await expect(getGroup(wallet, 'Available')).toContainText('€15.00');
  await expect(getGroup(wallet, 'Pending')).toContainText('€0.00');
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
  const page = await open(organizer, { path: buildCallUpPath(callUp) });
  await getButton(page, /^Cancel call-up/).click();
  await expect(getSheet(page)).toContainText('You get €33.00 back, service fee included');

  // The last day begins while the request is on its way.
  await page.route(
    '**/cancel',
    async (route) => {
      await world.advanceTo(callUp.startsAt, -23 * 60);
      await route.continue();
    },
    { times: 1 },
  );
  await getButton(getSheet(page), 'Cancel call-up').click();
  await expect(getSheet(page)).toContainText(
    'You get €30.00 back, and the €3.00 service fee is kept',
  );
  await expect(getSheet(page)).toContainText('will show a late cancellation');
  expect((await organizer.get(`/call-ups/${callUp.id}`)).state).toBe('paid');

  await getButton(getSheet(page), 'Cancel call-up').click();
  await expect(getSheet(page)).toBeHidden();
  await expect(page.getByRole('alert')).toHaveText(/Call-up cancelled/);
  await expect(getSummary(page)).toContainText('Cancelled');
  await expect(getGroup(page, 'Payment')).toContainText(/Refund of €30.00.*Sent to your MB Way/);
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
    open(organizer, { path: buildCallUpPath(callUp) }),
    open(keeper, { path: buildCallUpPath(callUp) }),
  ]);
  await expect(page.getByText('Your team is set')).toBeVisible();

  await getButton(keeperPage, /^Drop out/).click();
  await expect(getSheet(keeperPage)).toContainText('You give up €15.00, and a no-show is added');
  await getButton(getSheet(keeperPage), 'Drop out').click();
  await expect(keeperPage.getByText('You dropped out')).toBeVisible();

  await expect(getGroup(page, 'Payment')).toContainText('Refund of €16.50');
  await getButton(page, 'Find a replacement').click();
  await getButton(page, 'Publish and invite').click();
  await expect(page.getByText('Waiting for applicants')).toBeVisible();
  const { replacementId } = await organizer.get(`/call-ups/${callUp.id}`);
  expect(await reserve.get(`/call-ups/${replacementId}`)).toMatchObject({
    invited: true,
    spots: 1,
  });

  await getButton(page, 'Open the original call-up').click();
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
  const page = await open(organizer, { path: buildCallUpPath(callUp) });
  await expect(page.getByText("a call-up needs at least 1 hour's notice")).toBeVisible();
  await expect(getButton(page, 'Find a replacement')).toBeHidden();
  await expect(getButton(page, 'Chat, 1 new message')).toBeVisible();

  const download = page.waitForEvent('download');
  await getButton(page, 'Add to calendar').click();
  expect((await download).suggestedFilename()).toBe('reforco.ics');
});

test('the pay can be raised twice, and only upwards', async ({ world, open }) => {
  const organizer = await world.signUp({ sports: [] });
  const callUp = await world.publish(organizer, pontaDelgada);
  const page = await open(organizer, { path: buildCallUpPath(callUp) });
  await expect(getSummary(page)).toContainText(/Pay before .*\(Azores\)/);

  await getButton(page, /^Raise the pay/).click();
  await page.getByLabel('New pay per player').fill('12');
  await getButton(getSheet(page), 'Raise the pay').click();
  await expect(getSheet(page)).toContainText('The new pay must be more than €15.00');
  await page.getByLabel('New pay per player').fill('17,5');
  await expect(getSheet(page)).toContainText('€38.50');
  await getButton(page, 'Raise to €17.50').click();
  await expect(getSheet(page)).toBeHidden();
  await expect(getSummary(page)).toContainText('€17.50');

  await getButton(page, /^Raise the pay/).click();
  await page.getByRole('radio', { name: '€22.50' }).click();
  await getButton(page, 'Raise to €22.50').click();
  await expect(getButton(page, /The pay can be raised only twice/)).toBeDisabled();
});

test('an overlap leads to the other game, where an unseen acceptance asks again', async ({
  world,
  open,
}) => {
  const [organizer, athlete] = await Promise.all([world.signUp(), world.signUp()]);
  const first = await world.publish(organizer, { venueName: 'Parque de Olivais' });
  const second = await world.publish(organizer, { startsAt: first.startsAt });
  const application = await athlete.post(`/call-ups/${first.id}/applications`);
  const page = await open(athlete, { path: buildCallUpPath(second) });

  await getButton(page, 'Apply').click();
  await page.getByLabel('Message (optional)').fill('Count me in');
  await getButton(page, 'Send application').click();
  await expect(getSheet(page)).toContainText('This overlaps your game at Parque de Olivais');
  await getButton(page, 'See the other game').click();

  await getButton(page, 'Withdraw application').click();
  await expect(getSheet(page)).toContainText('It costs you nothing');
  await organizer.post(`/applications/${application.id}/accept`);
  await getButton(getSheet(page), 'Withdraw').click();
  await expect(getSheet(page)).toContainText('You have just been accepted');
  expect((await athlete.get('/me')).noShows).toBe(0);
  await getButton(getSheet(page), 'Drop out').click();
  await expect(getSheet(page)).toBeHidden();

  await getButton(page, 'Back').click();
  await expect(page.getByLabel('Message (optional)')).toHaveValue('Count me in');
  await page.context().setOffline(true);
  await expect(getButton(page, 'Send application')).toBeDisabled();
  await expect(getSheet(page)).toContainText('You are offline');
});
