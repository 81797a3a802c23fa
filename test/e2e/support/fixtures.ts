import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Adds the `app` fixture, which fails the test when the page throws or logs an error. */
export const test = baseTest.extend<{ app: AppDriver; allowsPageErrors: boolean }>({
  allowsPageErrors: [false, { option: true }],
  app: async ({ page, context, allowsPageErrors }, runTest) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') pageErrors.push(message.text());
    });
    // Without Metro's sockets, a file saved during the run cannot reload the page.
    await page.routeWebSocket(/\/(hot|message)/, () => {});

    await runTest(new AppDriver(page, await context.newCDPSession(page)));

    if (!allowsPageErrors) expect(pageErrors).toEqual([]);
  },
});
