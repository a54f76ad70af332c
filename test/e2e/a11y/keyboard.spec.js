import { buildProgram, seedProgram } from '../../../dev/seed/programs.js';
import { DESKTOP_VIEWPORT } from '../support/environment.js';
import { getImportBox } from '../support/importing.js';
import { getButton, getField, getText } from '../support/locators.js';
import { getSetCheckbox } from '../support/workouts.js';
import { expect, test } from './fixtures.js';
import { activateByKeyboard, pressKeys, tabTo, typeByKeyboard } from './keyboard.js';

function getTitle(page, name) {
  return page.getByRole('heading', { level: 1, name });
}

test.describe('keyboard', { tag: '@a11y' }, () => {
  test('a program goes from paste to finished workout', async ({ openApp, trainer, client }) => {
    const trainerPage = await openApp(trainer);
    await activateByKeyboard(trainerPage.getByRole('tab', { name: 'Import' }));
    await tabTo(getImportBox(trainerPage));
    await trainerPage.keyboard.insertText('Day 1\nSquat 2x5 100kg\ndo the thing from last week');
    for (const name of ['Parse', 'Turn into note', 'Send to Sam']) {
      await activateByKeyboard(getButton(trainerPage, name));
    }
    await expect(getTitle(trainerPage, client.name)).toBeFocused();

    const clientPage = await openApp(client);
    await activateByKeyboard(getButton(clientPage, 'Start'));
    await activateByKeyboard(getSetCheckbox(clientPage, 'Squat set 1: 5 reps, 100 kg'), 'Space');
    await activateByKeyboard(getSetCheckbox(clientPage, 'Squat set 2: 5 reps, 100 kg'), 'Space');
    await expect(getText(clientPage, '2 of 2')).toBeVisible();
    await activateByKeyboard(getButton(clientPage, 'Finish'));

    await expect(getTitle(clientPage, 'Summary')).toBeFocused();
  });

  test('a trainer sets up a client at a desk', async ({ openApp, trainer, client }) => {
    const programText = 'Day 1\nSquat 3x5 100kg\nRow 3x8 50kg\nPlank 3x45s';
    await seedProgram(trainer.id, buildProgram(programText, 'Block'));
    const page = await openApp(trainer, { viewport: DESKTOP_VIEWPORT });

    await test.step('filter and search the roster', async () => {
      await tabTo(page.getByRole('radio', { name: 'All' }));
      await pressKeys(page, 'End', 'Space');
      await expect(page.getByRole('radio', { name: 'No program' })).toBeChecked();
      await typeByKeyboard(page.getByLabel('Search clients'), 'Sam');
      await activateByKeyboard(page.getByRole('button', { name: client.name }));
    });

    await test.step('add a habit', async () => {
      await tabTo(page.getByRole('tab', { name: 'Program', exact: true }));
      await pressKeys(page, 'ArrowRight', 'ArrowRight', 'Enter');
      await activateByKeyboard(getButton(page, 'Set up habits & check-in'));
      await activateByKeyboard(getButton(page, 'Add habit'));
      await typeByKeyboard(getField(page, 'Habit name'), 'Stretch\n');
      await expect(getButton(page, 'Add habit')).toBeFocused();
    });

    await test.step('remove and reorder exercises', async () => {
      await activateByKeyboard(page.getByRole('tab', { name: 'Programs' }));
      await activateByKeyboard(page.getByRole('button', { name: /^Block/ }));
      await activateByKeyboard(getButton(page, 'Options for Plank'));
      await activateByKeyboard(getButton(page, 'Remove'));
      await expect(page.getByRole('group', { name: 'Day 1' })).toBeFocused();
      await activateByKeyboard(page.getByRole('switch', { name: 'Reorder' }), 'Space');
      await activateByKeyboard(getButton(page, 'Move Squat down'));
      await expect(getButton(page, 'Move Squat down')).toBeDisabled();
      await expect(getButton(page, 'Move Squat down')).toBeFocused();
    });

    await test.step('assign the program', async () => {
      await activateByKeyboard(getButton(page, 'Save'));
      await activateByKeyboard(page.getByRole('radio', { name: 'Next Monday' }), 'Space');
      await activateByKeyboard(getButton(page, 'Send to Sam'));
      await expect(getTitle(page, client.name)).toBeFocused();
    });
  });

  test('the focus moves to the title of each screen that opens', async ({ openApp, trainer }) => {
    const page = await openApp(trainer, { reducedMotion: 'no-preference' });

    await activateByKeyboard(page.getByRole('tab', { name: 'Inbox' }));
    await expect(getTitle(page, 'Inbox')).toBeFocused();

    await activateByKeyboard(getButton(page, 'Past chats'));
    await expect(getTitle(page, 'Past chats')).toBeFocused();

    await activateByKeyboard(getButton(page, 'Back'));
    await expect(getTitle(page, 'Inbox')).toBeFocused();
  });

  test('a dialog holds the focus until it closes', async ({ openApp, trainer }) => {
    const page = await openApp(trainer, { path: '/settings' });
    await activateByKeyboard(getButton(page, 'Delete account'));

    for (const name of ['Cancel', 'Delete for good', 'Cancel']) {
      await expect(getButton(page, name)).toBeFocused();
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Escape');

    await expect(getButton(page, 'Delete account')).toBeFocused();
  });

  test('the focus returns through a menu, a form and its question', async ({
    openApp,
    trainer,
  }) => {
    await seedProgram(trainer.id, buildProgram('Day 1\nSquat 3x5 100kg', 'Block'));
    const page = await openApp(trainer, { path: '/programs' });
    await activateByKeyboard(getButton(page, 'Options for Block'));
    await activateByKeyboard(getButton(page, 'Rename'));
    await expect(getField(page, 'Title')).toBeFocused();

    await page.keyboard.insertText('Winter');
    await page.keyboard.press('Escape');
    await activateByKeyboard(getButton(page, 'Discard'));

    await expect(getButton(page, 'Options for Block')).toBeFocused();
  });
});
