import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { startDevelopmentServer, type DevelopmentServer } from './developmentServer';

/** Points the app at the test's server, and returns the list that collects its uncaught errors. */
async function prepareContext(context: BrowserContext, server: DevelopmentServer) {
  const errors: string[] = [];
  context.on('weberror', (webError) => errors.push(webError.error().stack ?? webError.error().message));
  await context.addInitScript((apiUrl) => {
    if (location.protocol === 'http:') localStorage.setItem('lintel.apiUrl', apiUrl);
  }, server.baseUrl);
  // Metro's development client reloads the page when its sockets close, as they do when a test goes offline.
  await context.routeWebSocket(/\/(hot|message)/, () => {});
  return errors;
}

export const test = base.extend<{ secondPage: Page }, { server: DevelopmentServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern
    async ({}, provide) => {
      const server = await startDevelopmentServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  async context({ context, server }, provide) {
    const errors = await prepareContext(context, server);
    await provide(context);
    expect(errors).toEqual([]);
  },

  /** Another device, with its own storage. */
  async secondPage({ browser, server }, provide) {
    const context = await browser.newContext();
    const errors = await prepareContext(context, server);
    await provide(await context.newPage());
    await context.close();
    expect(errors).toEqual([]);
  },
});

export { expect };
