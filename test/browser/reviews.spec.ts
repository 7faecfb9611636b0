import { expect, expectAccessible, test } from './support/fixtures';

test('check 11: a review updates the profile, and a second one is refused', async ({
  world,
  open,
}) => {
  const {
    organizer,
    athletes: [athlete, teammate],
    callUp,
  } = await world.completedCallUp();
  const reviews = `/call-ups/${callUp.id}/reviews`;
  await teammate.post(reviews, { targetId: organizer.id, stars: 5 });
  const page = await open(athlete, { path: `/c/${callUp.id}` });

  await page.getByRole('button', { name: 'Rate the organizer' }).click();
  await page.getByRole('button', { name: 'Send review' }).click();
  await expect(page.getByText('Choose from 1 to 5 stars')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('A warm welcome');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send review' }).click();
  await expect(page.getByText('Review sent')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Rate the organizer' })).toBeHidden();
  expect(
    await athlete.refused('POST', reviews, { targetId: organizer.id, stars: 1 }),
  ).toMatchObject({ code: 'already_reviewed' });

  await page.getByRole('button', { name: 'Rui Lopes' }).click();
  await expect(page.getByRole('img', { name: 'Rated 4.5 out of 5' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Reviews: 2' })).toBeVisible();
  await expect(page.getByText('A warm welcome')).toBeVisible();
});

test('a profile with no reviews shows "New" instead of a rating', async ({ world, open }) => {
  const page = await open(await world.signUp(), { path: '/profile' });

  await expect(page.getByRole('img', { name: 'New', exact: true })).toHaveText('New');
});

test('History lists both roles, filters them, takes a review and opens a match', async ({
  world,
  open,
}) => {
  const {
    athletes: [user],
  } = await world.completedCallUp({ spots: 1 });
  const own = await world.publish(user, {
    sport: 'padel',
    position: 'any',
    venueName: 'Clube do Lumiar',
  });
  await user.post(`/call-ups/${own.id}/cancel`);
  const page = await open(user);
  await page.getByRole('tab', { name: 'History' }).click();

  const played = page.getByRole('group', { name: 'Campo da Boavista' });
  const organized = page.getByRole('group', { name: 'Clube do Lumiar' });
  for (const fact of ['Soccer', 'Rui Lopes', '€15.00', 'Released'])
    await expect(played).toContainText(fact);
  await expect(organized).toContainText('Cancelled');
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'As athlete' }).click();
  await played.getByRole('button', { name: 'Rate Rui Lopes' }).click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('button', { name: 'Send review' }).click();
  await expect(played).not.toContainText('Rate Rui Lopes');
  await expect(organized).toBeHidden();

  await played.getByText('Campo da Boavista').click();
  await expect(page.getByRole('heading', { name: 'Soccer · Goalkeeper' })).toBeVisible();
});
