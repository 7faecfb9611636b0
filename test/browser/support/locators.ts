import type { FrameLocator, Locator, Page } from '@playwright/test';

type Scope = Page | FrameLocator | Locator;

export function getButton(scope: Scope, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Ignores the screens lower in the navigation stack, which stay mounted. */
export function getVisibleText(scope: Scope, text: string | RegExp) {
  return scope.getByText(text).filter({ visible: true });
}

export function getGroup(scope: Scope, name: string) {
  return scope.getByRole('group', { name, exact: true });
}

export function getSheet(scope: Scope) {
  return scope.getByRole('dialog');
}
