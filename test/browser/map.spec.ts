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

test('on a small screen, the selected pin stays above its card', async ({ world, open }) => {
  await world.publish(await world.signUp(), kmNorthOf(lisbon, -5));
  const page = await open(await world.signUp(), { viewport: { width: 320, height: 568 } });
  await page.getByRole('tab', { name: 'Map' }).click();
  const pin = getButton(page, 'Soccer, €15');
  const card = getButton(page, /Campo da Boavista/);

  await pin.click();

  await expect(card).toBeVisible();
  await expect
    .poll(async () => {
      const pinBox = await pin.boundingBox();
      const cardBox = await card.boundingBox();
      return pinBox && cardBox && pinBox.y + pinBox.height <= cardBox.y;
    })
    .toBe(true);
  await expect(pin).toBeInViewport();
});
