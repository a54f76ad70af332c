import { addDays, getWeekday } from '@chalkpost/domain/dates';
import { refreshSummary } from '../../dev/functions/refreshSummary.js';
import { seedCheckIn, seedTemplate } from '../../dev/seed/checkIns.js';
import { renderPhoto } from '../../dev/seed/photos.js';
import { addFirstPhoto, readClientDocuments } from './support/checkIns.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';

const QUESTION = 'How is the knee?';

test.describe('check-ins', { tag: '@between' }, () => {
  test('a due check-in survives a restart and is sent after reconnecting', async ({
    openApp,
    client,
    today,
  }) => {
    await seedTemplate(client, { questions: [QUESTION], dueWeekday: getWeekday(today) });
    const page = await openApp(client, { path: '/today', locale: 'en-US' });
    const dueCard = page.getByRole('button', { name: 'Weekly check-in Due today' });
    await dueCard.click();
    await getField(page, 'Bodyweight (lb)').fill('180');
    await getField(page, QUESTION).fill('Much better');
    await addFirstPhoto(page, (await renderPhoto()).bytes);

    await page.reload();
    await expect(getField(page, QUESTION)).toHaveValue('Much better');
    await page.context().setOffline(true);
    await getButton(page, 'Send check-in').click();
    await expect(getText(page, 'Check-in saved')).toBeVisible();

    await page.context().setOffline(false);
    await expect(getText(page, 'Check-in sent')).toBeVisible();
    await expect.poll(() => readClientDocuments(client, 'photos')).toHaveLength(1);
    expect(await readClientDocuments(client, 'checkIns')).toMatchObject([
      { answers: ['Much better'], weightKg: expect.closeTo(81.65), photoIds: [expect.any(String)] },
    ]);
    await getButton(page, 'Done').click();
    await expect(getText(page, 'No program yet')).toBeVisible();
    await expect(dueCard).toBeHidden();
  });

  test('a second submission edits the first, under its own questions', async ({
    openApp,
    client,
    today,
  }) => {
    await seedCheckIn(client, today, { questions: [QUESTION], answers: ['Sore'], weightKg: 80 });
    await seedTemplate(client, { questions: ['How did you sleep?'] });
    const page = await openApp(client, { path: '/check-in' });

    await expect(getField(page, QUESTION)).toHaveValue('Sore');
    await getField(page, QUESTION).fill('Fine after all');
    await getButton(page, 'Update check-in').click();

    await expect(getText(page, 'Check-in sent')).toBeVisible();
    expect(await readClientDocuments(client, 'checkIns')).toMatchObject([
      { questions: [QUESTION], answers: ['Fine after all'], weightKg: 80 },
    ]);
  });

  test("stopping check-ins removes the client's reminder", async ({
    openApp,
    trainer,
    client,
    today,
  }) => {
    await seedTemplate(client, { dueWeekday: getWeekday(today) });
    const clientPage = await openApp(client, { path: '/today' });
    const dueCard = clientPage.getByRole('button', { name: 'Weekly check-in Due today' });
    await expect(dueCard).toBeVisible();

    const page = await openApp(trainer, { path: `/habit-setup/${client.linkId}` });
    await getButton(page, 'Stop check-ins').click();
    await getButton(page.getByRole('dialog'), 'Stop check-ins').click();

    await expect(getText(page, 'Not scheduled yet')).toBeVisible();
    await expect(dueCard).toBeHidden();
  });

  test('a trainer reads this week beside last and answers in chat', async ({
    openApp,
    trainer,
    client,
    today,
  }) => {
    const questions = [QUESTION];
    await seedCheckIn(client, addDays(today, -7), { questions, answers: ['Sore'], weightKg: 80 });
    await seedCheckIn(client, today, { questions, answers: ['Much better'], weightKg: 79.2 });
    await refreshSummary(client.linkId);
    const page = await openApp(trainer, { path: '/clients' });
    await getText(page, 'Check-in waiting').click();
    await page.getByRole('tab', { name: /^Habits & Check-ins/ }).click();

    await expect(getText(page, 'Much better')).toBeVisible();
    await expect(getText(page, 'Sore')).toBeVisible();
    await expect(getText(page, '−0.8 kg')).toBeVisible();

    await getButton(page, 'Answer in chat').click();
    await expect(getField(page, 'Message')).toHaveValue(/^About your check-in/);
    await getButton(page, 'Back').click();
    // The tab's name ends in "1 new" while the check-in is waiting.
    await expect(page.getByRole('tab', { name: 'Habits & Check-ins', exact: true })).toBeVisible();
  });
});
