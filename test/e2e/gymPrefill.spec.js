import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText, openTab } from './support/locators.js';
import {
  getSetCheckbox,
  seedPastWorkouts,
  seedTodayWorkout,
  startWorkout,
} from './support/workouts.js';

test.describe('prefill', { tag: '@gym' }, () => {
  test('check 5: set 1 is prefilled with the 5 reps and 100 kg of last time', async ({
    openApp,
    client,
  }) => {
    await seedPastWorkouts(client, 'Squat 3x5 100kg');
    await seedTodayWorkout(client, 'Squat 3x3 105kg');
    const page = await startWorkout(openApp, client);
    await expect(getSetCheckbox(page, 'Squat set 1: 5 reps, 100 kg')).toBeVisible();

    await expect(getText(page, 'New target')).toBeVisible();
    await getButton(page, 'Use 3 reps · 105 kg for Squat').click();
    await expect(getSetCheckbox(page, '3 reps, 105 kg')).toHaveCount(3);
  });

  test('check 6: a deload week prefills 60 kg', async ({ openApp, client }) => {
    await seedPastWorkouts(client, 'Squat 3x5 100kg');
    await seedTodayWorkout(client, 'Squat 3x5 110kg', { isDeload: true, deloadFactor: 0.6 });
    const page = await startWorkout(openApp, client);

    await expect(getSetCheckbox(page, 'Squat set 1: 5 reps, 60 kg')).toBeVisible();
    await expect(getText(page, 'Loads are 60% of normal')).toBeVisible();
  });

  test('a set corrected in the history changes the chart and the prefill', async ({
    openApp,
    client,
  }) => {
    await seedPastWorkouts(client, 'Deadlift 1x5 375kg');
    await seedTodayWorkout(client, 'Deadlift 1x5 40kg');
    const page = await openApp(client, { path: '/progress' });

    await page.getByRole('button', { name: 'History' }).click();
    await page.getByRole('button', { name: 'Day 1' }).click();
    await page.getByRole('button', { name: 'Correct Deadlift set 1' }).click();
    await getField(page, 'Load (kg)').fill('37,5');
    await getButton(page, 'Save').click();
    await getButton(page, 'Back').click();
    await expect(getText(page, '188 kg')).toBeVisible();
    await getButton(page, 'Back').click();

    await expect(page.getByRole('img', { name: 'Best load: 37.5 kg' })).toBeVisible();
    await expect(getText(page, 'Record: 37.5 kg')).toBeVisible();
    await openTab(page, 'Today');
    await getButton(page, 'Start').click();
    await expect(getSetCheckbox(page, '5 reps, 37.5 kg')).toBeVisible();
  });
});
