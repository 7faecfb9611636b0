import { expect, type FrameLocator, type Page } from '@playwright/test';
import type { User } from '../../support/client';
import type { World } from '../../support/world';

type App = Page | FrameLocator;

/** Submits `email` on Welcome and returns the code field. */
export async function requestCode(app: App, email: string) {
  await app.getByLabel('E-mail').fill(email);
  await app.getByRole('button', { name: 'Send me a code' }).click();
  const codeField = app.getByLabel('Code', { exact: true });
  await expect(codeField).toBeVisible();
  return codeField;
}

export async function signIn(app: App, world: World, email: string) {
  const codeField = await requestCode(app, email);
  await codeField.fill(await world.latestCode(email));
}

/** Backdates the sign-ins of `user`, so that a sensitive request requires a new code. */
export async function makeSignInStale(world: World, user: User) {
  await world.sql("update sign_ins set proved_at = now() - interval '1 hour' where user_id = $1", [
    user.id,
  ]);
}

export async function openSettings(app: App) {
  await app.getByRole('tab', { name: 'Profile' }).click();
  await app.getByRole('button', { name: 'Settings' }).click();
}

export async function signOut(app: App) {
  await openSettings(app);
  await app.getByRole('button', { name: /^Sign out \S+@/ }).click();
  await expect(app.getByRole('button', { name: 'Send me a code' })).toBeVisible();
}
