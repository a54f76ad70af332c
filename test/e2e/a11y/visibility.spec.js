import { DESKTOP_VIEWPORT } from '../support/environment.js';
import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';
import { seedTodayWorkout } from '../support/workouts.js';
import { NARROW_VIEWPORT } from './findProblems.js';

function getBounds(locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}

test.describe('visibility', { tag: '@a11y' }, () => {
  for (const [path, actionName] of [
    ['/today', 'Start'],
    ['/chat', 'Send'],
  ]) {
    test(`a toast at ${path} lies between the title and ${actionName}`, async ({
      openApp,
      client,
    }) => {
      await seedTodayWorkout(client, 'Squat 3x5 100kg');
      const page = await openApp(client, { path, viewport: NARROW_VIEWPORT });

      const toast = await getBounds(page.getByRole('alert').filter({ hasText: 'New program' }));

      const title = await getBounds(page.getByRole('heading', { level: 1 }));
      const action = await getBounds(getButton(page, actionName));
      expect(toast.top).toBeGreaterThanOrEqual(title.bottom);
      expect(toast.bottom).toBeLessThanOrEqual(action.top);
    });
  }

  test('the logo can first be drawn offline', async ({ openApp, trainer }) => {
    const page = await openApp(trainer);
    await getButton(page, 'Invite').waitFor();
    await page.context().setOffline(true);

    await page.setViewportSize(DESKTOP_VIEWPORT);

    await expect(page.locator('svg path')).toBeVisible();
  });
});
