import { kmNorthOf, lisbon, pontaDelgada } from '../support/places';
import { inCheckout } from '../support/processes';
import { signIn } from './support/account';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton } from './support/locators';

async function choosePhoto(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (await chooser).setFiles(file);
}

test('check 1: a new user signs up with padel and 10 km, and has no call-ups yet', async ({
  world,
  open,
}) => {
  const email = 'ines.faria@example.pt';
  const page = await open(undefined, {
    permissions: ['geolocation'],
    geolocation: { latitude: pontaDelgada.lat, longitude: pontaDelgada.lng },
  });
  await signIn(page, world, email);

  await page.getByRole('textbox', { name: 'Display name' }).fill('Inês Faria');
  await getButton(page, 'Use my location').click();
  await expect(page.getByText('Ponta Delgada')).toBeVisible();
  await page.getByRole('radio', { name: '10 km' }).click();
  await page.getByRole('checkbox', { name: 'Padel' }).click();
  await page.getByRole('checkbox', { name: 'Left side' }).click();
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await expectAccessible(page);
  await getButton(page, 'Save profile').click();

  await expect(page.getByText('No call-ups near you yet')).toBeVisible();
  expect(await (await world.signIn(email)).get('/me')).toMatchObject({
    displayName: 'Inês Faria',
    homeLat: pontaDelgada.lat,
    radiusKm: 10,
    sports: [{ sport: 'padel', positions: ['left_side'], level: 'advanced' }],
  });
});

test('with location denied, a typed address or a pin gives the home', async ({ world, open }) => {
  const user = await world.signIn();
  const page = await open(user, { permissions: [] });
  const address = page.getByRole('searchbox', { name: 'Home location' });

  await getButton(page, 'Save profile').click();
  await expect(page.getByRole('alert')).toHaveText(['Use at least 2 characters', 'Choose a place']);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Rui Lopes');

  await getButton(page, 'Use my location').click();
  await expect(page.getByText(/no access to your location/)).toBeVisible();
  await expect(address).toBeFocused();
  await address.fill('Rua de Coimbra 12, 3800-100 aveiro');
  await getButton(page, /^Aveiro/).click();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await getButton(page, 'Change: Home location').click();
  await address.fill('Xyzzy');
  await expect(page.getByText('Address not found, drop a pin')).toBeVisible();
  await getButton(page, 'Drop a pin').click();
  await expect(getButton(page, 'Use this spot')).toBeDisabled();
  await page.getByLabel('Map: tap to drop the pin').click({ position: { x: 300, y: 20 } });
  await expect(page.getByText('Near Cacia')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Use this spot').click();
  await getButton(page, 'Save profile').click();

  await expect(page.getByRole('radio', { name: 'Organizer' })).toBeChecked();
  expect(await user.get('/me')).toMatchObject({
    homeLat: expect.closeTo(40.69, 1),
    homeLng: expect.closeTo(-8.6, 1),
    sports: [],
  });
});

test('the profile, its photo and its area are edited', async ({ world, open }) => {
  const user = await world.signUp();
  await world.publish(await world.signUp(), { sport: 'futsal', ...kmNorthOf(lisbon, 20) });
  const page = await open(user);
  const photo = page.locator('img[src*="/photos/"]').filter({ visible: true });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Edit profile').click();

  await choosePhoto(page, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('notes'),
  });
  await expect(page.getByText(/not a photo that we can read/)).toBeVisible();
  await choosePhoto(page, inCheckout('app/assets/icon.png'));
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Tiago “Muro” Matos');
  await page.getByRole('checkbox', { name: 'Futsal' }).click();
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('heading', { name: 'Edit profile' })).toBeHidden();
  await expect(page.getByRole('group', { name: 'Sports' })).toContainText('Futsal');
  await expect(photo).toHaveJSProperty('naturalWidth', 512);
  await expectAccessible(page);

  await getButton(page, 'Edit profile').click();
  await getButton(page, 'Remove photo').click();
  await getButton(page, 'Save changes').click();
  await getButton(page, /^Your area/).click();
  await page.getByRole('radio', { name: '25 km' }).click();
  await getButton(page, 'Decrease: Search radius').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Your area/)).toContainText('24 km');
  expect(await user.get('/me')).toMatchObject({
    displayName: 'Tiago “Muro” Matos',
    photoUrl: null,
  });

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getButton(page, /Campo da Boavista/)).toBeVisible();
});
