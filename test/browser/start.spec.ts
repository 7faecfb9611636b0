import { expect, expectAccessible, test } from './support/fixtures';

test('a signed-in user is still signed in after a restart', async ({ world, open }) => {
  const page = await open(await world.signUp());
  await expect(page.getByRole('tab', { name: 'Wallet' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Wallet' })).toBeVisible();
  await expectAccessible(page);
});
