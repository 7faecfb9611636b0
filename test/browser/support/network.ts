import type { Page, Route } from '@playwright/test';

/** Forwards requests that match `urlPattern` to the server, and fails them in the page. */
export function dropResponses(page: Page, urlPattern: string, options?: { times: number }) {
  async function forwardAndAbort(route: Route) {
    await route.fetch();
    await route.abort();
  }
  return page.route(urlPattern, forwardAndAbort, options);
}
