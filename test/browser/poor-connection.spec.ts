import type { Json } from '../support/client';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { dropResponses } from './support/network';

test('a payout retried after lost responses is sent once', async ({ world, open }) => {
  const { athletes } = await world.completedCallUp({ spots: 1, payCents: 2500 });
  await world.setUpPayouts(athletes[0]);
  const page = await open(athletes[0], { path: '/wallet' });
  await dropResponses(page, '**/withdrawals', { times: 2 });

  await getButton(page, 'Withdraw').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('10');
  await getButton(page, 'Withdraw €10.00').click();
  await expect(page.getByText('Not confirmed yet')).toBeVisible();
  await getButton(page, 'Try again').click();

  await expect(page.getByText('€10.00 is on its way')).toBeVisible();
  expect(await athletes[0].get('/wallet')).toMatchObject({ availableCents: 1500 });
});

test('an athlete can apply again after withdrawing an unconfirmed application', async ({
  world,
  open,
}) => {
  const organizer = await world.signUp({ displayName: 'Rui Lopes', sports: [] });
  const callUp = await world.publish(organizer);
  const page = await open(await world.signUp(), { path: `/c/${callUp.id}` });
  await dropResponses(page, '**/applications');
  await getButton(page, 'Apply').click();
  await getButton(page, 'Send application').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.unrouteAll();

  await getButton(page, 'Withdraw application').click();
  await getButton(page, 'Withdraw').click();
  await getButton(page, 'Apply').click();
  await getButton(page, 'Send application').click();

  await expect(page.getByText('Waiting for the organizer')).toBeVisible();
  const { applications } = await organizer.get(`/call-ups/${callUp.id}`);
  expect(applications.map(({ state }: Json) => state)).toEqual(['applied']);
});
