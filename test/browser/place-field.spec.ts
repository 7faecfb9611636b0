import { expect, expectAccessible, test } from './support/fixtures';
import { getButton } from './support/locators';

test('a home that is typed but not selected cannot be saved', async ({ world, open }) => {
  const page = await open(await world.signUp(), { path: '/profile' });
  await getButton(page, /^Your area/).click();
  await getButton(page, 'Change: Home location').click();
  await page.getByRole('searchbox').fill('Aveiro');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Choose a place');
  await expectAccessible(page);
  await getButton(page, /^Keep /).click();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a venue that is typed but not selected cannot be published', async ({ world, open }) => {
  const organizer = await world.signUp();
  const callUp = await world.publish(organizer);
  await organizer.post(`/call-ups/${callUp.id}/cancel`);
  const page = await open(organizer, { path: '/history' });
  await getButton(page, 'Repeat').click();
  await getButton(page, 'Change: Venue').click();
  await page.getByRole('searchbox').fill('Aveiro');

  await getButton(page, 'Publish').click();

  await expect(page.getByRole('alert')).toHaveText('Choose a place');
});
