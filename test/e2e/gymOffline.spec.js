import { firestore } from '../../dev/admin.js';
import { EMULATOR_PORTS } from '../../dev/emulators.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText } from './support/locators.js';
import {
  getSetCheckbox,
  getSetLog,
  seedPastWorkouts,
  seedTodayWorkout,
  startWorkout,
} from './support/workouts.js';

const isServerUrl = ({ port }) => Object.values(EMULATOR_PORTS).includes(Number(port));

function waitUntilCached(page, sessionId) {
  return page.waitForFunction(
    (id) => Object.values(localStorage).some((entry) => entry.includes(id)),
    sessionId,
  );
}

async function listStoredSetCounts(client) {
  const { docs } = await firestore.collection(`users/${client.id}/sessions`).get();
  return docs.map((session) => Object.keys(session.get('sets')).length);
}

test.describe('offline', { tag: '@gym' }, () => {
  test("check 7: three sets logged offline reach the trainer's Logs tab", async ({
    openApp,
    trainer,
    client,
  }) => {
    await seedTodayWorkout(client, 'Squat 3x5 100kg');
    const logs = await openApp(trainer, { path: `/clients/${client.linkId}/logs` });
    const page = await startWorkout(openApp, client);

    await page.context().setOffline(true);
    for (const setNumber of [1, 2, 3]) await getSetCheckbox(page, `Squat set ${setNumber}`).click();
    await expect(getText(page, 'Offline · 3 sets waiting to sync')).toBeVisible();
    await expect(getText(logs, 'No workouts yet')).toBeVisible();
    await page.context().setOffline(false);

    await expect(getSetLog(logs, 'actual 5 × 100 kg')).toHaveCount(3, { timeout: 60_000 });
  });

  test('a cold start without the server prefills from old history and resumes', async ({
    openApp,
    client,
  }) => {
    const [oldSession] = await seedPastWorkouts(client, 'Squat 2x5 233lb', { weeksAgo: 60 });
    await seedPastWorkouts(client, 'Plank 1x45s', { weekCount: 10 });
    await seedTodayWorkout(client, 'Squat 2x5 135lb');
    const page = await openApp(client);
    await waitUntilCached(page, oldSession.id);

    await page.context().route(isServerUrl, (route) => route.abort());
    await page.goto('/');
    await getButton(page, 'Start').click();
    await getSetCheckbox(page, 'Squat set 1: 5 reps, 233 lb').click();
    await expect(getSetCheckbox(page, 'Squat set 1')).toBeChecked();

    await page.goto('/');
    await page.getByRole('button', { name: 'Resume workout' }).click();
    await expect(getSetCheckbox(page, 'Squat set 1: 5 reps, 233 lb')).toBeChecked();
  });

  test('ticks and an untick on two devices merge', async ({ openApp, client }) => {
    await seedTodayWorkout(client, 'Squat 3x5 100kg');
    const [phone, tablet] = await Promise.all([
      startWorkout(openApp, client),
      startWorkout(openApp, client),
    ]);

    await phone.context().setOffline(true);
    await getSetCheckbox(phone, 'Squat set 1').click();
    await getSetCheckbox(tablet, 'Squat set 2').click();
    await expect.poll(() => listStoredSetCounts(client)).toEqual([1]);
    await phone.context().setOffline(false);
    await expect(getSetCheckbox(phone, 'Squat set 2')).toBeChecked();
    await expect(getSetCheckbox(tablet, 'Squat set 1')).toBeChecked();

    await getSetCheckbox(tablet, 'Squat set 1').click();
    await expect(getSetCheckbox(phone, 'Squat set 1')).not.toBeChecked();
  });

  test('sets are saved after the program, the plan and the link have ended', async ({
    openApp,
    trainer,
    client,
  }) => {
    await seedTodayWorkout(client, 'Squat 5x5 100kg');
    const page = await startWorkout(openApp, client);
    await page.context().setOffline(true);
    for (const setNumber of [1, 2, 3, 4, 5])
      await getSetCheckbox(page, `Squat set ${setNumber}`).click();

    await seedTodayWorkout(client, 'Bench 3x5 60kg');
    await firestore.doc(`accounts/${trainer.id}`).update({ trialEndsAt: 1 });
    await firestore
      .doc(`links/${client.linkId}`)
      .update({ status: 'removed', schedules: [], summary: null });
    await firestore.doc(`accounts/${client.id}`).update({ linkId: null });
    await page.context().setOffline(false);
    await getButton(page, 'Finish').click();
    await getButton(page, 'Done').click();

    await expect(getButton(page, 'Enter invite code')).toBeVisible();
    await expect.poll(() => listStoredSetCounts(client)).toEqual([5]);
  });
});
