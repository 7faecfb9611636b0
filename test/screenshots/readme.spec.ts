import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from '../browser/support/fixtures';
import type { Json } from '../support/client';
import { MB_WAY_PHONE } from '../support/mb-way';
import { inCheckout } from '../support/processes';

const OUTPUT_FILE = inCheckout('docs/screens.png');
const HIGH_DENSITY = { deviceScaleFactor: 2 };

const roundedMask = Buffer.from(
  '<svg width="780" height="1688"><rect width="780" height="1688" rx="48"/></svg>',
);

async function capturePage(page: Page) {
  return sharp(await page.screenshot({ animations: 'disabled' }))
    .composite([{ input: roundedMask, blend: 'dest-in' }])
    .toBuffer();
}

async function saveSideBySide(screenshots: Buffer[]) {
  const join = { across: screenshots.length, shim: 40, background: 'transparent' };
  await sharp(screenshots, { join }).resize(2400).png({ palette: true }).toFile(OUTPUT_FILE);
}

test.use({ seeded: true });

test("capture the README's screenshots", async ({ world, open }) => {
  const athlete = await world.signIn('tiago@reforco.test');
  const athletePage = await open(athlete, HIGH_DENSITY);
  await expect(athletePage.getByText('€20.00').first()).toBeVisible();
  const list = await capturePage(athletePage);

  await athletePage.getByRole('tab', { name: 'Map' }).click();
  await expect(athletePage.getByText('€25', { exact: true })).toBeVisible();
  const map = await capturePage(athletePage);

  await athletePage.goto('/wallet');
  await expect(athletePage.getByText('Released').first()).toBeVisible();
  const wallet = await capturePage(athletePage);

  const organizer = await world.signIn('rui@reforco.test');
  const { items } = await organizer.get('/me/call-ups');
  const { id } = items.find(({ state, spots }: Json) => state === 'open' && spots === 2);
  const organizerPage = await open(organizer, { ...HIGH_DENSITY, path: `/c/${id}` });
  const acceptButtons = organizerPage.getByRole('button', { name: /^Accept/ });
  await expect(acceptButtons).toHaveCount(2);
  const callUp = await capturePage(organizerPage);

  await acceptButtons.first().click();
  await expect(acceptButtons).toHaveCount(1);
  await acceptButtons.click();
  await organizerPage.getByRole('button', { name: /Confirm and pay.*€33/ }).click();
  await organizerPage.getByLabel('Mobile number').fill(MB_WAY_PHONE);
  await organizerPage.getByRole('button', { name: 'Pay €33.00', exact: true }).click();
  await expect(organizerPage.getByRole('timer')).toHaveText(/^3:5[0-5]$/);
  const payment = await capturePage(organizerPage);

  await saveSideBySide([list, map, callUp, payment, wallet]);
});
