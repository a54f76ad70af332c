import { addDays } from '@chalkpost/domain/dates';
import { buildProgram, seedAssignment } from '../../dev/seed/programs.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';
import {
  getSetCheckbox,
  getSetLog,
  seedPastWorkouts,
  seedTodayWorkout,
  startWorkout,
} from './support/workouts.js';

async function chooseOption(page, exerciseName, option) {
  await getButton(page, `Options for ${exerciseName}`).click();
  await getButton(page, option).click();
}

test.describe('workout', { tag: '@gym' }, () => {
  test('edits, a swap, a comment and a record reach the trainer', async ({
    openApp,
    trainer,
    client,
  }) => {
    await seedPastWorkouts(client, 'Squat 2x5 60kg');
    await seedTodayWorkout(client, 'Squat 2x5 60kg\nLunge 2x10\nPlank 2x45s');
    const page = await startWorkout(openApp, client);

    await page.getByRole('button', { name: 'Edit Squat set 1' }).click();
    await getField(page, 'Load (kg)').fill('501');
    await getButton(page, 'Log set').click();
    await expect(getText(page, 'Load must be 0–500 kg')).toBeVisible();
    await getField(page, 'Load (kg)').fill('62,5');
    await getButton(page, 'Increase reps').click();
    await getButton(page, 'Log set').click();
    await getButton(page, 'Add set, Squat').click();
    await getSetCheckbox(page, 'Squat set 3: 6 reps, 62.5 kg').click();

    await chooseOption(page, 'Lunge', 'Swap exercise');
    await getField(page, 'Exercise to do instead').fill('Leg press');
    await getButton(page, 'Swap').click();
    await chooseOption(page, 'Leg press', 'Comment for your trainer');
    await getField(page, 'Comment').fill('Knee was sore');
    await getButton(page, 'Save').click();
    await chooseOption(page, 'Plank', 'Skip exercise');
    await getButton(page, 'Finish').click();
    await getButton(page, 'Finish anyway').click();
    await expect(getText(page, 'Best load 62.5 kg, up from 60 kg')).toBeVisible();

    const logs = await openApp(trainer, { path: `/clients/${client.linkId}/logs` });
    await expect(
      getSetLog(logs, 'Squat set 1: prescribed 5 reps · 60 kg; actual 6 × 62.5 kg'),
    ).toBeVisible();
    for (const text of ['New record: Squat', 'Swapped from Lunge', 'Knee was sore', '1 skipped']) {
      await expect(getText(logs, text)).toBeVisible();
    }
  });

  test('an added set shows no target of its own', async ({ openApp, client }) => {
    await seedTodayWorkout(client, 'Bench 12/10/8 60kg');
    const page = await startWorkout(openApp, client);

    await getButton(page, 'Add set, Bench').click();

    await getSetCheckbox(page, 'Bench set 4').waitFor();
    await expect(getText(page, /^8 reps · 60 kg$/)).toHaveCount(1);
  });

  test('a hold and its rest keep time while the app is suspended', async ({ openApp, client }) => {
    await seedTodayWorkout(client, 'Plank 2x45s');
    const page = await startWorkout(openApp, client);
    const startTime = Date.now();
    await page.clock.setFixedTime(startTime);

    await getButton(page, 'Start countdown for Plank set 1').click();
    await expect(page.getByRole('timer')).toContainText('0:45');
    await page.clock.setFixedTime(startTime + 45_000 + 60_000);

    await expect(getSetCheckbox(page, 'Plank set 1')).toBeChecked();
    await expect(page.getByRole('timer')).toContainText('0:30');
  });

  test('a missed day with only notes is done on a rest day', async ({ openApp, client, today }) => {
    const program = buildProgram('Day 1\nSquat 3x5');
    Object.assign(program.weeks[0].days[0], { slots: [], notes: 'Go for a long walk' });
    await seedAssignment(client, program, addDays(today, -1));
    const page = await openApp(client);
    await expect(getText(page, 'Rest day')).toBeVisible();
    await expect(getText(page, 'Next workout')).toBeVisible();

    await page.getByRole('button', { name: 'Catch up: Day 1' }).click();
    await getButton(page, 'Start now').click();
    await getButton(page, 'Finish').click();
    await getButton(page, 'Done').click();

    await expect(page.getByRole('radio', { name: 'Done' })).toBeChecked();
  });

  test('full storage shows an error and no tick', async ({ openApp, client }) => {
    await seedTodayWorkout(client, 'Squat 3x5 100kg');
    const page = await startWorkout(openApp, client);
    await page.evaluate(() => {
      globalThis.Storage.prototype.setItem = () => {
        throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
      };
    });

    await getSetCheckbox(page, 'Squat set 1').click();

    await expect(getText(page, "Couldn't save on this device")).toBeVisible();
    await expect(getSetCheckbox(page, 'Squat set 1')).not.toBeChecked();
  });
});

test("a rest day shows the trainer's note", { tag: '@gym' }, async ({ openApp, client, today }) => {
  const program = buildProgram('Day 1: rest - foam roll and ice the knee\nDay 2: Squat 3x5 100kg');
  await seedAssignment(client, program, today);
  const page = await openApp(client);
  await expect(getText(page, 'foam roll and ice the knee')).toBeVisible();
});
