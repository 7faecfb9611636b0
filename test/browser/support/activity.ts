import type { Page } from '@playwright/test';

declare global {
  interface Window {
    reactCommitCount: number;
  }
}

/** Returns a live list of the API requests that `page` sends from now on. */
export function recordRequests(page: Page): URL[] {
  const urls: URL[] = [];
  page.on('request', (request) => {
    const url = new URL(request.url());
    if (url.pathname.startsWith('/api/')) urls.push(url);
  });
  return urls;
}

export function isLongPoll(url: URL): boolean {
  return url.searchParams.has('wait');
}

/** Reloads `page` with React's DevTools hook installed, which production builds also call. */
export async function installCommitCounter(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const hook = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.reactCommitCount++,
    };
    Object.assign(window, { reactCommitCount: 0, __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
  });
  await page.reload();
}

export function getCommitCount(page: Page): Promise<number> {
  return page.evaluate(() => window.reactCommitCount);
}

/** Drives React Native's `AppState`. Headless Chromium never hides a page itself. */
export function setVisibility(page: Page, state: DocumentVisibilityState): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
