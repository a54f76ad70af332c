import { buildProgram, seedAssignment, seedProgram } from '../../dev/seed/programs.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';
import { chooseOption } from './support/programEditor.js';

test.describe('Programs', { tag: '@desk' }, () => {
  test('a program is renamed, duplicated and deleted', async ({
    openApp,
    trainer,
    client,
    today,
  }) => {
    await seedAssignment(client, buildProgram('Mon\nSquat 3x5 100kg'), today);
    const page = await openApp(trainer, { path: '/programs' });
    const cards = page.getByRole('button', { name: /^Winter/ });

    await chooseOption(page, 'Strength block', 'Rename');
    await getField(page, 'Title').fill('Winter');
    await getButton(page, 'Save').click();
    await chooseOption(page, 'Winter', 'Duplicate');
    await getField(page, 'Title').press('Enter');
    await expect(cards).toHaveText([/^Winter \(copy\)(?!.*Sam)/, /^Winter.*Sam/]);

    await chooseOption(page, 'Winter', 'Delete');
    await getButton(page.getByRole('dialog', { name: 'Delete Winter?' }), 'Delete').click();
    await expect(cards).toHaveText([/^Winter \(copy\)/]);
  });

  test('search finds a program beyond the first page', async ({ openApp, trainer }) => {
    const oldest = { ...buildProgram('Mon\nSnatch 5x2 50kg', 'Olympic'), updatedAt: 1 };
    const newer = Array.from({ length: 26 }, () => buildProgram('Mon\nSquat 3x5 100kg'));
    await Promise.all([oldest, ...newer].map((program) => seedProgram(trainer.id, program)));
    const page = await openApp(trainer, { path: '/programs' });

    await getField(page, 'Search programs').fill('snatch');
    await expect(getButton(page, 'Options for Olympic')).toBeVisible();
  });

  test('a blank program is built, and with no client leads to Invite', async ({
    openApp,
    trainer,
  }) => {
    const page = await openApp(trainer, { path: '/programs' });
    await getButton(page, 'New program').click();
    await getField(page, 'Title').fill('Core');
    await getButton(page, 'Create').click();

    await getButton(page, 'Add exercise to Day 1').click();
    await getField(page, 'Name').fill('side pl');
    await getButton(page, 'Side plank').click();
    await getField(page, 'Seconds').fill('30');
    await getButton(page, 'Done').click();
    await expect(getText(page, '3 sets × 30 s')).toBeVisible();

    await getButton(page, 'Save').click();
    await getButton(page, 'Invite a client').click();
    await expect(page).toHaveURL(/\/invite/);
  });
});
