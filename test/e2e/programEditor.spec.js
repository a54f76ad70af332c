import { listSlots } from '@chalkpost/domain/programs';
import { firestore } from '../../dev/admin.js';
import { seedTrainer } from '../../dev/seed/accounts.js';
import { buildProgram, seedProgram } from '../../dev/seed/programs.js';
import { test as baseTest, expect } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';
import { chooseOption, editExercise, getExercise } from './support/programEditor.js';

const PROGRAM = buildProgram(
  'Mon\nSquat 3x5 100kg\nBench 3x5 233lb\nPlank 3x45s\nThu\nRow 3x8 60kg',
);

const test = baseTest.extend({
  /** The Program Editor, open on PROGRAM. */
  page: async ({ openApp, trainer }, use) => {
    await seedProgram(trainer.id, PROGRAM);
    await use(await openApp(trainer, { path: `/programs/${PROGRAM.id}` }));
  },
});

async function saveProgram(page, trainer) {
  await getButton(page, 'Save').click();
  await expect(page).toHaveURL(/\/assign/);
  return (await firestore.doc(`users/${trainer.id}/programs/${PROGRAM.id}`).get()).data();
}

test.describe('Program Editor', { tag: '@desk' }, () => {
  test('an exercise is checked beside its fields, then saved set by set', async ({
    page,
    trainer,
  }) => {
    await editExercise(page, 'Bench', { Sets: '21', Reps: '0' });
    await expect(getText(page, 'Sets must be 1–20')).toBeVisible();
    await expect(getText(page, 'Reps must be 1–100')).toBeVisible();

    await getField(page, 'Sets').fill('2');
    await getField(page, 'Reps').fill('5');
    await page.getByRole('switch', { name: 'Vary by set' }).click();
    await getField(page, 'Set 2, Reps').fill('3');
    await getButton(page, 'Done').click();
    await expect(getExercise(page, 'Bench')).toContainText('1 set × 3 reps · 233 lb');

    const { id, loadKg } = listSlots(PROGRAM)[1];
    expect(listSlots(await saveProgram(page, trainer))[1]).toMatchObject({
      id,
      setTargets: [
        { repsMin: 5, loadKg },
        { repsMin: 3, loadKg },
      ],
    });
  });

  test('one week becomes a block with a load step and a deload', async ({ page }) => {
    await getButton(page, 'Repeat').click();
    await getField(page, 'Load step').fill('250');
    await getButton(page, 'Add weeks').click();
    await expect(getText(page, 'Load must be 0–500 kg')).toBeVisible();

    await getField(page, 'Load step').fill('5');
    await getButton(page, 'Add weeks').click();
    await page.getByRole('tab', { name: 'Week 4' }).click();
    await page.getByRole('switch', { name: 'Deload week' }).click();
    await expect(getExercise(page, 'Squat')).toContainText(/115\skg.*Deload: .* 69\skg/);
  });

  test('an exercise is reordered by keyboard, and its position is announced', async ({
    page,
    trainer,
  }) => {
    await page.getByRole('switch', { name: 'Reorder' }).press('Space');
    await getButton(page, 'Move Squat down').press('Enter');
    await expect(page.getByText('Squat is now 2 of 3')).toBeAttached();
    await page.keyboard.press('Enter');
    await expect(page.getByText('Squat is now 3 of 3')).toBeAttached();

    const names = listSlots(await saveProgram(page, trainer)).map(({ name }) => name);
    expect(names).toEqual(['Bench', 'Plank', 'Squat', 'Row']);
  });

  test('Undo restores a removed day', async ({ page }) => {
    await chooseOption(page, 'Monday', 'Remove');
    await expect(getExercise(page, 'Squat')).toBeHidden();
    await getButton(page, 'Undo').click();
    await expect(getExercise(page, 'Squat')).toBeVisible();
  });

  test('edits survive a failed save and a reload', async ({ page, trainer }) => {
    await editExercise(page, 'Squat', { 'Load (kg)': '110' });
    await page.context().setOffline(true);
    await getButton(page, 'Save').click();
    await expect(getText(page, "Can't reach Chalkpost")).toBeVisible();

    await page.context().setOffline(false);
    await page.reload();
    expect(listSlots(await saveProgram(page, trainer))[0].loadKg).toBe(110);
  });

  test('Back and the sidebar ask before they discard edits', async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await editExercise(page, 'Squat', { 'Load (kg)': '110' });
    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();

    await page.getByRole('tab', { name: 'Programs' }).click();
    await getButton(page, 'Discard').click();
    await page.getByRole('button', { name: /^Strength block/ }).click();
    await expect(getExercise(page, 'Squat')).toContainText('100 kg');
  });

  test("another trainer's address shows no program", async ({ openApp, trainer }) => {
    await seedProgram(trainer.id, PROGRAM);
    const page = await openApp(await seedTrainer(), { path: `/programs/${PROGRAM.id}` });
    await expect(getText(page, "This program isn't in your library")).toBeVisible();
  });
});
