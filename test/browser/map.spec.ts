import { kmNorthOf, lisbon } from '../support/places';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

async function openMap(world, open) {
  const page = await open(await world.signUp());
  await page.getByRole('tab', { name: 'Map' }).click();
  return page;
}

test('a tap on a cluster zooms in until its pins are separate', async ({ world, open }) => {
  const organizer = await world.signUp();
  await world.publish(organizer, { payCents: 1000 });
  await world.publish(organizer, { payCents: 2000, ...kmNorthOf(lisbon, 0.5) });
  const page = await openMap(world, open);

  await getButton(page, '2 call-ups').click();

  await expect(getButton(page, 'Soccer, €10')).toBeInViewport();
  await expect(getButton(page, 'Soccer, €20')).toBeInViewport();
  await expect(getButton(page, '2 call-ups')).toBeHidden();
});

test('a new call-up appears on the open map', async ({ world, open }) => {
  const organizer = await world.signUp();
  const page = await openMap(world, open);
  await expect(page.getByText('No call-ups near you yet')).toBeVisible();

  await world.publish(organizer, { payCents: 1000 });

  await expect(getButton(page, 'Soccer, €10')).toBeVisible();
});
