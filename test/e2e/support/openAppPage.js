import { APP_PORT, PHONE_VIEWPORT, USES_DEV_SERVER } from './environment.js';

/**
 * Opens the app on a device of its own, signed in as `user` unless that is null. Other options
 * are those of a Playwright browser context.
 */
export async function openAppPage(browser, user, { path = '/', onPage, ...contextOptions } = {}) {
  const context = await browser.newContext({
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: PHONE_VIEWPORT,
    colorScheme: 'dark',
    locale: 'en-GB',
    reducedMotion: 'reduce',
    timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...contextOptions,
  });
  // Otherwise saving a source file reloads the page in the middle of a test.
  if (USES_DEV_SERVER) await context.routeWebSocket(/\/(hot|message)/, () => {});

  const page = await context.newPage();
  await onPage?.(page);
  const url = new URL(path, `http://localhost:${APP_PORT}`);
  if (user) url.searchParams.set('login', user.id);
  await page.goto(url.href);
  return page;
}
