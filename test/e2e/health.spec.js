import { addDays } from '@chalkpost/domain/dates';
import { seedHealth } from '../../dev/seed/health.js';
import { readClientDocuments } from './support/checkIns.js';
import { chooseDevSetting } from './support/devSettings.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText, openTab } from './support/locators.js';

async function countStoredDaysByType(client) {
  const dayCounts = {};
  for (const { type, values } of await readClientDocuments(client, 'health')) {
    dayCounts[type] = (dayCounts[type] ?? 0) + Object.keys(values).length;
  }
  return dayCounts;
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test.describe('health sharing', { tag: '@between' }, () => {
  test('check 10: a client who denied health access shows "Not shared"', async ({
    openApp,
    trainer,
    client,
  }) => {
    const page = await openApp(client, { path: '/settings' });
    await chooseDevSetting(page, 'Deny access');
    await page.getByRole('button', { name: /^Health sharing/ }).click();
    await getButton(page, 'Share all four').click();
    await expect(getText(page, 'Access was denied')).toBeVisible();

    const trainerPage = await openApp(trainer, { path: `/clients/${client.linkId}` });
    await trainerPage.getByRole('tab', { name: 'Health' }).click();

    await expect(trainerPage.getByRole('heading', { name: 'Not shared' })).toBeVisible();
    expect(await countStoredDaysByType(client)).toEqual({});
  });

  test('only the chosen type is uploaded, 28 days back', async ({ openApp, trainer, client }) => {
    const page = await openApp(client, { path: '/health-sharing' });
    await expect(getText(page, `Choose what ${trainer.name} sees`)).toBeVisible();
    await page.getByRole('switch', { name: /^Weight/ }).click();

    await expect(getText(page, 'Shared up to')).toBeVisible();
    expect(await countStoredDaysByType(client)).toEqual({ weight: 28 });
    await getButton(page, 'Back').click();
    await openTab(page, 'Progress');
    await expect(page.getByRole('img', { name: /^Bodyweight: from/ })).toBeVisible();
  });

  test('returning to the foreground syncs again', async ({ openApp, client, today }) => {
    await seedHealth(client, ['steps'], today, today);
    const page = await openApp(client, { path: '/health-sharing' });
    await expect(getText(page, 'Shared up to')).toBeVisible();
    await chooseDevSetting(page, 'Deny access');

    await setVisibility(page, 'hidden');
    await setVisibility(page, 'visible');

    await expect(getText(page, 'No recent data')).toBeVisible();
  });

  test('withdrawing a type deletes it and removes its chart', async ({
    openApp,
    trainer,
    client,
    today,
  }) => {
    await seedHealth(client, ['steps', 'sleep'], addDays(today, -59), today);
    const trainerPage = await openApp(trainer, { path: `/clients/${client.linkId}/health` });
    const page = await openApp(client, { path: '/health-sharing' });
    await expect(trainerPage.getByRole('img', { name: /^Steps: from/ })).toBeVisible();

    await page.getByRole('switch', { name: /^Steps/ }).click();
    await getButton(page, 'Stop sharing').click();

    await expect.poll(() => countStoredDaysByType(client)).toEqual({ sleep: 60 });
    await expect(getText(trainerPage, 'Not shared')).toHaveCount(3);
    await expect(trainerPage.getByRole('img', { name: /^Sleep: from/ })).toBeVisible();
  });
});
