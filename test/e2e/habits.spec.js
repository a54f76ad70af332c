import { addDays, listDates } from '@chalkpost/domain/dates';
import { firestore } from '../../dev/admin.js';
import { seedClient } from '../../dev/seed/accounts.js';
import { seedHabit } from '../../dev/seed/habits.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';

test.describe('habits', { tag: '@between' }, () => {
  test('a trainer edits a set-up and copies it to another client', async ({
    openApp,
    trainer,
    client,
  }) => {
    const otherClient = await seedClient(trainer, { name: 'Robin Okoye' });
    await seedHabit(client, { name: 'Cold shower' });
    const page = await openApp(trainer, { path: `/clients/${client.linkId}/habits` });
    await getButton(page, 'Set up habits & check-in').click();

    await page.getByRole('button', { name: /^Cold shower/ }).click();
    await getButton(page, 'Retire habit').click();
    await getButton(page, 'Add habit').click();
    await getField(page, 'Habit name').fill('Long walk');
    await page.getByRole('radio', { name: 'Weekly' }).click();
    await getButton(page, 'Save').click();

    await getButton(page, 'Edit check-in').click();
    await page.getByRole('radio', { name: 'Tue' }).click();
    await getButton(page, 'Remove question 4').click();
    await getButton(page, 'Remove question 2').click();
    await getField(page, 'Question 1').fill('How is the knee?');
    await getButton(page, 'Save').click();
    await expect(getText(page, 'Due every Tuesday')).toBeVisible();

    await getButton(page, 'Copy to other clients').click();
    await page.getByRole('checkbox', { name: 'Robin Okoye' }).click();
    await getButton(page, 'Copy to 1 client').click();
    await expect(getText(page, 'Copied to 1 client')).toBeVisible();

    const habits = await firestore.collection(`links/${otherClient.linkId}/habits`).get();
    const template = await firestore.doc(`links/${otherClient.linkId}/templates/weekly`).get();
    expect(habits.docs.map((habit) => habit.data())).toMatchObject([
      { name: 'Long walk', frequency: 'weekly', active: true },
    ]);
    expect(template.data()).toMatchObject({
      dueWeekday: 2,
      questions: ['How is the knee?', 'Any pain or niggles?'],
    });
  });

  test("a mended day and an offline tick reach the trainer's grid", async ({
    openApp,
    trainer,
    client,
    today,
  }) => {
    await seedHabit(client, { name: 'Stretch', doneDates: listDates(addDays(today, -4), 3) });
    const page = await openApp(client, { path: '/habits' });
    const trainerPage = await openApp(trainer, { path: `/clients/${client.linkId}/habits` });
    const habit = page.getByRole('checkbox', { name: /^Stretch/ });
    await expect(trainerPage.getByRole('img', { name: /^Stretch: 3 of 4 days/ })).toBeVisible();
    // The streak tile reads "0+" until the stored entries have loaded.
    await expect(getText(page, /^0$/)).toBeVisible();
    await page.getByRole('radio', { name: 'Yesterday' }).click();
    await habit.click();
    await expect(habit).toContainText('4 day streak');

    await page.context().setOffline(true);
    await page.getByRole('radio', { name: 'Today' }).click();
    await habit.click();
    await expect(habit).toContainText('5 day streak');

    await page.context().setOffline(false);
    await expect(trainerPage.getByRole('img', { name: /^Stretch: 5 of 5 days/ })).toBeVisible();
  });
});
