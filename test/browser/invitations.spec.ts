import { expect, expectAccessible, test } from './support/fixtures';
import { getButton } from './support/locators';

// No other test has anyone living in these towns.
const braganca = { lat: 41.8058, lng: -6.7572 };
const beja = { lat: 38.0151, lng: -7.8632 };

test('an invitation from Nearby athletes ends in the athlete’s application', async ({
  world,
  open,
}) => {
  const [organizer, athlete] = await Promise.all([
    world.signUp({ displayName: 'Rui Lopes', sports: [] }),
    world.signUp({ displayName: 'Inês Faria', home: braganca }),
    world.signUp({ displayName: 'Nuno Reis', home: braganca, sports: ['padel'] }),
  ]);
  const callUp = await world.publish(organizer);
  const page = await open(organizer);

  await page.getByRole('tab', { name: 'Nearby athletes' }).click();
  await getButton(page, /^Athletes within 15 km/).click();
  await page.getByRole('searchbox', { name: 'Place' }).fill('braganca');
  await getButton(page, /^Bragança/).click();
  await expect(page.getByRole('group', { name: 'Nuno Reis' })).toContainText('New · 0 matches');
  await page.getByRole('radio', { name: 'Soccer' }).click();
  await expect(page.getByRole('group', { name: 'Nuno Reis' })).toBeHidden();
  await expectAccessible(page);

  await getButton(page, 'Invite Inês Faria').click();
  const choice = page.getByRole('group', { name: 'Soccer · Goalkeeper' });
  await getButton(choice, 'Invite Inês Faria').click();
  await expect(choice).toContainText('Invited');

  const invitee = await open(athlete);
  await getButton(invitee, /Campo da Boavista.*Invited/).click();
  await getButton(invitee, /^Apply/).click();
  await getButton(invitee, 'Send application').click();
  await expect(choice).toContainText('Applied');
  const { applications } = await organizer.get(`/call-ups/${callUp.id}`);
  expect(applications).toMatchObject([{ athleteId: athlete.id, state: 'applied' }]);
});

test('an athlete near the venue is looked up, kept as a favourite and invited', async ({
  world,
  open,
}) => {
  const organizer = await world.signUp({ displayName: 'Rui Lopes', sports: [] });
  const athlete = await world.signUp({ displayName: 'Sofia Neves', home: beja });
  const application = await world.recruit(organizer, await world.publish(organizer), athlete);
  await athlete.post(`/applications/${application.id}/withdraw`);
  await world.publish(organizer, { venueName: 'Campo de Beja', ...beja });
  const page = await open(organizer);

  await getButton(page, /Campo de Beja/).click();
  await getButton(page, /^Invite athletes/).click();
  await expect(getButton(page, /^Sofia Neves/)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /^Sofia Neves/).click();
  await expect(page.getByRole('group', { name: 'No-show: 1' })).toBeVisible();
  await expect(page.getByText('1 no-show (1 was a drop-out)').last()).toBeVisible();
  await getButton(page, 'Add Sofia Neves to favourites').click();
  await expect(getButton(page, 'Remove Sofia Neves from favourites')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Favourites' }).click();
  await getButton(page, 'Invite Sofia Neves').click();
  await expect(page.getByRole('group', { name: 'Sofia Neves' })).toContainText('Invited');
  await getButton(page, 'Remove Sofia Neves from favourites').click();
  await expect(page.getByText('None of your favourites plays this sport')).toBeVisible();
});

test('an athlete from an earlier match is invited from History', async ({ world, open }) => {
  const { organizer } = await world.completedCallUp({ spots: 1 });
  await world.publish(organizer);
  const page = await open(organizer, { path: '/history' });

  await getButton(page, 'Invite again').click();
  await getButton(page, 'Invite Tiago Matos').click();

  await expect(page.getByRole('dialog').getByText('Invited', { exact: true })).toBeVisible();
});

test('a favourite is invited from their profile', async ({ world, open }) => {
  const organizer = await world.signUp({ displayName: 'Rui Lopes' });
  const athlete = await world.signUp({ displayName: 'Marta Sá' });
  await organizer.put(`/me/favourites/${athlete.id}`);
  await world.publish(organizer);
  const page = await open(organizer, { path: '/profile' });
  await getButton(page, /^Favourites/).click();
  await expect(getButton(page, /^Marta Sá/)).toBeVisible();
  await expectAccessible(page);

  await getButton(page, /^Marta Sá/).click();
  await getButton(page, 'Invite to a call-up').click();
  await expect(getButton(page, 'Invite Marta Sá')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Invite Marta Sá').click();

  await expect(page.getByRole('dialog').getByText('Invited', { exact: true })).toBeVisible();
});
