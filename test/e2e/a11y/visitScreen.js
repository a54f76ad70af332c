import { fillPath, toNamePattern } from '../../support/screens/screenCases.js';
import { getText } from '../support/locators.js';

/** Follows `path` as a history entry, which saves loading the app again. */
function openPath(page, path) {
  return page.evaluate((url) => {
    window.history.pushState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, `/${path}`);
}

async function clickButtons(page, names) {
  for (const name of names) {
    await page
      .getByRole('button', { name: toNamePattern(name) })
      .first()
      .click();
  }
}

function waitUntilLoaded(page) {
  return page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
}

/** Opens `screenCase` and then each of its sheets, and awaits `onView(label)` on each. */
export async function visitScreen(page, screenCase, params, onView) {
  const { route, path, buttons, text, sheets } = screenCase;
  await openPath(page, fillPath(path, params));
  await clickButtons(page, buttons);
  await getText(page, text).first().waitFor();
  await waitUntilLoaded(page);
  await onView(`${route} at ${path}`);

  for (const sheet of sheets) {
    await clickButtons(page, sheet);
    await page.getByRole('dialog').waitFor();
    await waitUntilLoaded(page);
    await onView(`${route} sheet "${sheet.at(-1)}"`);
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
}
