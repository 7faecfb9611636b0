import type { Page } from '@playwright/test';

/** Navigates from an admin's Home to a tab of the Support screen. */
export async function openSupportTab(page: Page, tabName: 'Disputes' | 'Money' | 'Reports') {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Support/ }).click();
  await page.getByRole('tab', { name: tabName }).click();
}
