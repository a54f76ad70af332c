import { readFile } from 'node:fs/promises';
import { firestore } from '../../dev/admin.js';
import { buildProgram, seedAssignment } from '../../dev/seed/programs.js';
import { listAssignedWorkouts, seedSessions } from '../../dev/seed/sessions.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText, openTab } from './support/locators.js';

async function simulateStoreEvent(page, label) {
  await page.getByRole('button', { name: /^Dev panel/ }).click();
  await getButton(page, label).click();
  await getButton(page, 'Hide dev panel').click();
}

test.describe('account', { tag: '@account' }, () => {
  test('a declined purchase changes nothing, and a verified one raises the limit', async ({
    openApp,
    trainer,
  }) => {
    const page = await openApp(trainer, { path: '/plans' });
    await simulateStoreEvent(page, 'Decline next purchase');
    await getButton(page, 'Choose Growth').click();
    await expect(page.getByRole('alert')).toContainText("The payment didn't go through");
    await expect(getText(page, '0 of 10 seats used')).toBeVisible();

    await getButton(page, 'Choose Growth').click();
    await openTab(page, 'Settings');
    await expect(getText(page, '0 of 50 seats used')).toBeVisible();
  });

  test('after expiry, Invite leads to the Paywall, where Restore finds a purchase', async ({
    openApp,
    trainer,
  }) => {
    const page = await openApp(trainer);
    await expect(getText(page, '14 days left')).toBeVisible();
    await simulateStoreEvent(page, 'Expire plan');
    await expect(getButton(page, 'See plans')).toBeVisible();
    await getButton(page, 'Invite').click();
    await getButton(page, 'Create invite').click();
    await getButton(page, 'Restore').click();
    await expect(page.getByRole('alert')).toContainText('No purchase to restore');

    const subscription = { planId: 'starter', expiresAt: Date.now() + 1e9, willRenew: true };
    await firestore.doc(`devReceipts/receipt-${trainer.id}`).set(subscription);
    await getButton(page, 'Restore').click();
    await expect(getButton(page, 'Create invite')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getText(page, 'Starter plan')).toBeVisible();
  });

  test("a client's new name reaches the trainer", async ({ openApp, trainer, client }) => {
    const clientPage = await openApp(client, { path: '/settings' });
    await clientPage.getByRole('button', { name: client.name }).click();
    await getField(clientPage, 'Your name').fill('Sam Okoye');
    await getButton(clientPage, 'Save').click();

    await expect(getText(await openApp(trainer), 'Sam Okoye')).toBeVisible();
  });

  test('the chosen appearance overrides the system and survives a restart', async ({
    openApp,
    client,
  }) => {
    const page = await openApp(client, { path: '/settings', colorScheme: 'dark' });
    await page.getByRole('radio', { name: 'Light' }).click();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
      'color',
      'rgb(17, 24, 39)',
    );
  });

  test('workouts export as CSV, one row a set', async ({ openApp, client, today }) => {
    const assignment = await seedAssignment(client, buildProgram('Squat 2x5 100kg'), today);
    await seedSessions(client, assignment, listAssignedWorkouts(assignment, today, today));
    const page = await openApp(client, { path: '/export' });

    const download = page.waitForEvent('download');
    await getButton(page, 'Workouts').click();
    const [, ...rows] = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
    expect(rows).toEqual([
      expect.stringContaining('Squat,1,5,100,220.46'),
      expect.stringContaining('Squat,2,5,100,220.46'),
    ]);
  });

  test('deleting an account erases the device and frees the seat', async ({
    openApp,
    trainer,
    client,
  }) => {
    const page = await openApp(client, { path: '/settings' });
    await getButton(page, 'Delete account').click();
    await getButton(page, 'Delete for good').click();

    await expect(getField(page, 'E-mail address')).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain(client.id);
    await expect(getText(await openApp(trainer), 'Invite your first client')).toBeVisible();
  });
});
