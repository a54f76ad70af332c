import { addDays, getWeekStart } from '@chalkpost/domain/dates';
import { firestore } from '../../dev/admin.js';
import { seedClient, seedTrainer } from '../../dev/seed/accounts.js';
import { expect, test } from './support/fixtures.js';
import { getFlagCards, getImportBox, parseText } from './support/importing.js';
import { getButton, getField, getText } from './support/locators.js';

const VAGUE_LINE = 'do the thing from last week';
const AMBER = 'rgb(245, 158, 11)';

async function readAssignments(client) {
  const { docs } = await firestore.collection(`links/${client.linkId}/assignments`).get();
  return docs.map((doc) => doc.data());
}

test.describe('Review', { tag: '@import' }, () => {
  test('check 2: a pasted line shows as exercises and a rest day', async ({ openApp, trainer }) => {
    const page = await openApp(trainer, { path: '/import' });
    await parseText(page, 'Mon: Squat 3x5 100kg, Plank 3x45s; Tue rest');

    await expect(getButton(page, 'Squat 3 sets × 5 reps · 100 kg Weighted')).toBeVisible();
    await expect(getButton(page, 'Plank 3 sets × 45 s Timed')).toBeVisible();
    await expect(getButton(page, 'Tuesday Rest day')).toBeVisible();
  });

  test('check 3: a vague line is amber, and Send is disabled until it is resolved', async ({
    openApp,
    trainer,
    client,
  }) => {
    const page = await openApp(trainer, { path: `/import/${client.linkId}` });
    await parseText(page, `Mon: Squat 3x5 100kg\n${VAGUE_LINE}`);
    await expect(getFlagCards(page)).toContainText(VAGUE_LINE);
    await expect(getFlagCards(page)).toHaveCSS('border-color', AMBER);
    await expect(getButton(page, 'Send to Sam')).toBeDisabled();

    await getButton(page, 'Turn into note').click();
    await expect(getButton(page, `Note: ${VAGUE_LINE}`)).toBeVisible();
    await expect(getButton(page, 'Send to Sam')).toBeEnabled();

    await getButton(page, 'Undo').click();
    await expect(getButton(page, 'Send to Sam')).toBeDisabled();
  });

  test('check 4: Send notifies the client and fills their Today', async ({
    openApp,
    trainer,
    client,
  }) => {
    const clientPage = await openApp(client, { path: '/today' });
    const page = await openApp(trainer, { path: `/clients/${client.linkId}` });
    await getButton(page, 'New program').click();
    await parseText(page, 'Day 1 - Legs\nSquat 3x5 100kg');
    await getButton(page, 'Send to Sam').dblclick();

    await expect(page.getByRole('heading', { name: client.name })).toBeVisible();
    await expect(getText(clientPage, 'Squat').first()).toBeVisible();
    const pushes = await firestore.collection('devPushes').where('userId', '==', client.id).get();
    expect(pushes.docs.map((doc) => doc.get('data.kind'))).toEqual(['program']);
    expect(await readAssignments(client)).toHaveLength(1);
  });

  test('check 9: Send opens the Paywall after the trial has expired', async ({ openApp }) => {
    const trainer = await seedTrainer({ account: { trialEndsAt: Date.now() - 1 } });
    const client = await seedClient(trainer);
    const page = await openApp(trainer, { path: '/import' });
    await parseText(page, 'Squat 3x5 100kg');
    await getButton(page, 'Send to Sam').click();

    await expect(page.getByRole('heading', { name: 'Choose a plan' })).toBeVisible();
    expect(await readAssignments(client)).toEqual([]);
  });

  test('the chosen client gets the corrected program from the chosen date', async ({
    openApp,
    trainer,
    client,
    today,
  }) => {
    await seedClient(trainer, { name: 'Priya Shah' });
    const page = await openApp(trainer, { path: '/import' });
    await parseText(page, 'Mon: Squat 3x5 1000kg');
    await expect(getButton(page, 'Accept')).toBeDisabled();
    await getButton(page, 'Edit').click();
    await getField(page, 'Load (kg)').fill('100');
    await getButton(page, 'Done').click();
    await page.getByRole('switch', { name: 'Deload week' }).click();

    await getButton(page, 'Send').click();
    const sheet = page.getByRole('dialog');
    await sheet.getByRole('radio', { name: client.name }).click();
    await sheet.getByRole('radio', { name: 'Next Monday' }).click();
    await getButton(sheet, 'Send to Sam').click();

    await expect(getText(page, 'Sent to Sam')).toBeVisible();
    expect(await readAssignments(client)).toMatchObject([
      {
        startDate: addDays(getWeekStart(today), 7),
        weeks: [{ isDeload: true, days: [{ slots: [{ name: 'Squat', loadKg: 100 }] }] }],
      },
    ]);
  });

  test('review work survives a reload, and parsing again asks first', async ({
    openApp,
    trainer,
  }) => {
    const page = await openApp(trainer, { path: '/import' });
    await parseText(page, `Squat 3x5\n${VAGUE_LINE}`);
    await getButton(page, 'Accept').click();

    await page.goto('/import');
    await getImportBox(page).fill('Bench 3x5');
    await getButton(page, 'Parse').click();
    await getButton(page, 'Keep my review').click();
    await page.getByRole('button', { name: /^Continue review/ }).click();
    await expect(getButton(page, `Note: ${VAGUE_LINE}`)).toBeVisible();
  });

  test('Next reaches an amber line at the end of 600 exercises', async ({ openApp, trainer }) => {
    const days = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'].map(
      (day) => `${day}\n${'Squat 3x5\n'.repeat(10)}`,
    );
    const weeks = Array.from({ length: 12 }, (_, index) => `Week ${index + 1}\n${days.join('')}`);
    const page = await openApp(trainer, { path: '/import' });
    await parseText(page, weeks.join('') + VAGUE_LINE);
    await getButton(page, 'Next line to check').click();
    await expect(getFlagCards(page)).toBeInViewport({ ratio: 0.9 });
  });

  test('Parse is disabled offline, and a failed parse keeps the text', async ({
    openApp,
    trainer,
  }) => {
    const page = await openApp(trainer, { path: '/import' });
    await getImportBox(page).fill('Squat 3x5');
    await page.context().setOffline(true);
    await expect(getText(page, 'Parsing needs a connection')).toBeVisible();
    await expect(getButton(page, 'Parse')).toBeDisabled();

    await page.context().setOffline(false);
    await page.route('**/parseProgram', (route) => route.abort());
    await getButton(page, 'Parse').click();
    await expect(getText(page, "Can't reach Chalkpost")).toBeVisible();
    await expect(getImportBox(page)).toHaveValue('Squat 3x5');
  });
});
