import { toDateString } from '@chalkpost/domain/dates';
import { test as baseTest, expect } from '@playwright/test';
import { seedClient, seedTrainer } from '../../../dev/seed/accounts.js';
import { openAppPage } from './openAppPage.js';

export { expect };

export const test = baseTest.extend({
  trainer: async ({}, use) => use(await seedTrainer()),

  /** A client of `trainer`. */
  client: async ({ trainer }, use) => use(await seedClient(trainer)),

  today: async ({}, use) => use(toDateString(new Date())),

  /** `openApp(user, options)` returns a page. An uncaught error in it fails the test. */
  openApp: async ({ browser }, use) => {
    const pages = [];
    const pageErrors = [];
    await use((user, options = {}) =>
      openAppPage(browser, user, {
        ...options,
        onPage(page) {
          pages.push(page);
          page.on('pageerror', (error) => pageErrors.push(error.message));
          return options.onPage?.(page);
        },
      }),
    );
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors).toEqual([]);
  },
});
