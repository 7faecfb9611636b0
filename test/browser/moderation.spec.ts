import type { Page } from '@playwright/test';
import type { World } from '../support/world';
import { openSettings } from './support/account';
import { expect, expectAccessible, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openSupportTab } from './support/support-desk';

/** Navigates from Home, through the only call-up, to the menu on its organizer's profile. */
async function openOrganizerMenu(page: Page) {
  await getButton(page, /Campo da Boavista/).click();
  await getButton(page, /Rui Lopes/).click();
  await expect(page.getByRole('heading', { name: 'Recent reviews' })).toBeVisible();
  await getButton(page, 'More options').click();
}

async function createReportedUser(world: World, displayName: string) {
  const [reporter, user] = await Promise.all([world.signUp(), world.signUp({ displayName })]);
  const report = await reporter.post('/reports', {
    subject: 'user',
    subjectId: user.id,
    reason: 'abuse',
    details: 'He insulted me',
  });
  return { user, report };
}

test('a report made from a profile reaches support', async ({ world, open }) => {
  await world.publish(await world.signUp({ displayName: 'Rui Lopes' }));
  const page = await open(await world.signUp());
  await openOrganizerMenu(page);

  await getButton(page, 'Report this person').click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Choose a reason')).toBeVisible();
  await page.getByRole('radio', { name: 'Abuse or threats' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('He threatened me');
  await expectAccessible(page);
  await getButton(page, 'Send report').click();

  await expect(page.getByText('Report sent')).toBeVisible();
  const admin = await world.support();
  expect((await admin.get('/admin/reports')).items).toContainEqual(
    expect.objectContaining({ reason: 'abuse', details: 'He threatened me' }),
  );
});

test('blocking an organizer removes their call-up from Home', async ({ world, open }) => {
  await world.publish(await world.signUp({ displayName: 'Rui Lopes' }));
  const page = await open(await world.signUp());
  await openOrganizerMenu(page);

  await getButton(page, 'Block this person').click();
  await expect(page.getByRole('heading', { name: 'Block Rui Lopes?' })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Block').click();

  await expect(page.getByText('You have blocked this person')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('No call-ups near you yet')).toBeVisible();
});

test("a blocked user cannot open the blocker's profile", async ({ world, open }) => {
  const { organizer, athletes, callUp } = await world.paidCallUp({ spots: 1 });
  await organizer.put(`/me/blocks/${athletes[0].id}`);
  const page = await open(athletes[0], { path: `/c/${callUp.id}` });

  await getButton(page, /Rui Lopes/).click();

  await expect(page.getByText('This profile is not available')).toBeVisible();
});

test('a blocked user is unblocked from Settings', async ({ world, open }) => {
  const user = await world.signUp();
  const blockedUser = await world.signUp({ displayName: 'Rui Lopes' });
  await user.put(`/me/blocks/${blockedUser.id}`);
  const page = await open(user);
  await openSettings(page);
  await getButton(page, /^Blocked people/).click();
  await expect(getButton(page, 'Unblock Rui Lopes')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Unblock Rui Lopes').click();

  await expect(page.getByText('You have not blocked anyone')).toBeVisible();
});

test('support suspends a reported user', async ({ world, open }) => {
  const { user } = await createReportedUser(world, 'Zé Bruto');
  const page = await open(await world.support());
  await openSupportTab(page, 'Reports');
  const card = page.getByRole('group', { name: 'Zé Bruto' });
  await expect(card).toContainText('He insulted me');
  await expectAccessible(page);

  await getButton(card, 'Suspend').click();
  await getButton(page, 'Suspend account').click();

  await expect.poll(() => user.get('/me')).toMatchObject({ suspendedAt: expect.any(String) });
});

test('support reinstates a suspended user', async ({ world, open }) => {
  const { user, report } = await createReportedUser(world, 'Vasco Pires');
  const admin = await world.support();
  await admin.post(`/admin/reports/${report.id}/resolve`, { action: 'suspend' });
  const page = await open(admin);
  await openSupportTab(page, 'Reports');
  await page.getByRole('radio', { name: 'Suspended accounts' }).click();

  await getButton(page.getByRole('group', { name: 'Vasco Pires' }), 'Reinstate').click();
  await getButton(page, 'Reinstate account').click();

  await expect.poll(() => user.get('/me')).toMatchObject({ suspendedAt: null });
});
