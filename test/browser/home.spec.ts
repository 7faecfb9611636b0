import { kmNorthOf, lisbon } from '../support/places';
import { signIn } from './support/account';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton } from './support/locators';

test("the athlete's list filters by sport and pay, with their own games on top", async ({
  world,
  open,
}) => {
  const organizer = await world.signUp();
  const athlete = await world.signUp({ sports: ['soccer', 'padel'] });
  const soccer = await world.publish(organizer, { venueName: 'Campo de Olivais', payCents: 2000 });
  await world.publish(organizer, {
    venueName: 'Campo do Lumiar',
    sport: 'padel',
    startsAt: await world.hoursFromNow(5),
  });
  const application = await athlete.post(`/call-ups/${soccer.id}/applications`);
  const page = await open(athlete, { path: '/?push=denied' });
  const offers = getButton(page, /Campo .* km/);
  const games = page.getByRole('group', { name: 'Your games' });

  await expect(offers).toHaveText([/Lumiar/, /Olivais.*Applied/]);
  await expect(games).toContainText(/Applied.*Olivais/);
  await expect(getButton(page, 'Notifications, 2 unread')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Got it').click();
  await expect(page.getByText('You may miss call-ups')).toBeHidden();

  await getButton(page, 'Min. pay').click();
  await page.getByRole('radio', { name: '€20 or more' }).click();
  await expect(offers).toHaveText([/Olivais/]);
  await page.getByRole('radio', { name: 'Padel' }).click();
  await getButton(page, 'Clear filters').click();
  await expect(offers).toHaveCount(2);

  await organizer.post(`/applications/${application.id}/accept`);
  await expect(games).toContainText('Accepted');
});

test('the map has more than one page of call-ups, pans, and lists all three on one pitch', async ({
  world,
  open,
}) => {
  const organizer = await world.signUp();
  const later = await world.hoursFromNow(72);
  const publish = (changes) => world.publish(organizer, changes);
  await Promise.all([
    ...Array.from({ length: 31 }, () => publish(kmNorthOf(lisbon, -7))),
    ...['A', 'B', 'C'].map((name) => publish({ venueName: `Pitch ${name}`, startsAt: later })),
    publish({ venueName: 'Pitch North', payCents: 1250, startsAt: later, ...kmNorthOf(lisbon, 9) }),
  ]);
  const page = await open(await world.signUp());
  const docked = getButton(page, /Pitch/);
  const north = getButton(page, 'Soccer, €12.50');
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(getButton(page, /^31 call-ups/)).toBeVisible();

  const { x, y } = await north.boundingBox();
  await page.mouse.move(x - 100, y);
  await page.mouse.down();
  await page.mouse.move(x - 40, y, { steps: 4 });
  await expect.poll(async () => (await north.boundingBox()).x).toBeGreaterThan(x + 30);
  await page.mouse.move(x - 100, y, { steps: 4 });
  await page.mouse.up();
  await getButton(page, 'Back to my area').click();

  await north.click();
  await expect(docked).toHaveText([/Pitch North/]);
  await getButton(page, /^3 call-ups/).click();
  await expect(docked).toHaveCount(3);
  for (const name of ['A', 'B', 'C'])
    await expect(getButton(page, new RegExp(`Pitch ${name}`))).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /Pitch B/).click();
  await expect(getButton(page, /^Apply/)).toBeVisible();
});

test('a share link opened while signed out ends on its call-up after sign-up', async ({
  world,
  open,
}) => {
  const { id } = await world.publish(await world.signUp(), { venueName: 'Campo das Oliveiras' });
  const email = `newcomer-${id}@example.pt`;
  const preview = await open(undefined, { path: `${world.anonymous.baseUrl}/c/${id}` });
  await expectAccessible(preview);
  const appLink = await preview
    .getByRole('link', { name: 'Apply in the app' })
    .getAttribute('href');

  const page = await open(undefined, { path: appLink.replace('reforco://', '/') });
  await signIn(page, world, email);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Marta Sousa');
  await page.getByRole('searchbox', { name: 'Home location' }).fill('Évora');
  await getButton(page, /^Évora/)
    .first()
    .click();
  await page.getByRole('checkbox', { name: 'Soccer' }).click();
  await getButton(page, 'Save profile').click();

  await expect(page.getByText('Campo das Oliveiras')).toBeVisible();
  await expect(getButton(page, /^Apply/)).toBeEnabled();
});
