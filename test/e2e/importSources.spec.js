import { MAX_FILE_BYTES } from '@chalkpost/domain/limits';
import { expect, test } from './support/fixtures.js';
import { chooseFiles, getFlagCards, getImportBox, openReview } from './support/importing.js';
import { getButton, getField, getText } from './support/locators.js';
import { signInByEmail } from './support/signIn.js';

const DRAFT_TEXT = 'Sun: Farmer carry 3x40m 32kg';
const SHARED_TEXT = 'Fri: Deadlift 5x3 @ 80%';
const SHARE_PATH = `/share?text=${encodeURIComponent(SHARED_TEXT)}`;
const PHOTO_PATH = 'test/fixtures/photos/whiteboard.jpg';
const PHOTO_MENU_ITEMS = ['Photo', 'Choose from library'];

function createPdfUpload(buffer) {
  return { name: 'plan.pdf', mimeType: 'application/pdf', buffer };
}

test.describe('files and photos', { tag: '@import' }, () => {
  for (const fileName of ['program.pdf', 'program.xlsx']) {
    test(`${fileName} lands after the draft and reaches Review`, async ({ openApp, trainer }) => {
      const page = await openApp(trainer, { path: '/import' });
      await getImportBox(page).fill(DRAFT_TEXT);
      await chooseFiles(page, ['File'], `test/fixtures/files/${fileName}`);
      await expect(getImportBox(page)).toHaveValue(new RegExp(`^${DRAFT_TEXT}\n\n.*squat`, 'is'));

      await openReview(page);
      await expect(page.getByRole('button', { name: /squat \d sets/i }).first()).toBeVisible();
    });
  }

  test('a photo reaches Review, with its strip beside an uncertain line', async ({
    openApp,
    trainer,
  }) => {
    const page = await openApp(trainer, { path: '/import' });
    await chooseFiles(page, PHOTO_MENU_ITEMS, PHOTO_PATH);
    await expect(getImportBox(page)).toHaveValue(/squat/i, { timeout: 60_000 });

    await openReview(page);
    await getButton(page, 'Next line to check').click();
    await expect(
      getFlagCards(page).getByRole('img', { name: 'This line in your photo' }).first(),
    ).toBeVisible();
  });

  test('cancelling keeps the pages that were read, and drops the rest', async ({
    openApp,
    trainer,
  }) => {
    const page = await openApp(trainer, { path: '/import' });
    const routes = [];
    await page.route('**/readPhoto', (route) => routes.push(route));
    const sendReading = (route, text) =>
      route.fulfill({ json: { result: { text, uncertainLines: [] } } });

    await chooseFiles(page, PHOTO_MENU_ITEMS, ['assets/logo.png', 'assets/mark.png']);
    await expect.poll(() => routes.length).toBe(1);
    await sendReading(routes[0], 'Squat 3x5');
    await expect(page.getByRole('progressbar', { name: 'Reading photo 2 of 2' })).toBeVisible();
    await expect.poll(() => routes.length).toBe(2);
    await getButton(page, 'Cancel').click();
    await sendReading(routes[1], 'Bench 3x5');

    await openReview(page);
    await getButton(page, 'Back').click();
    await expect(getImportBox(page)).toHaveValue('Squat 3x5');
  });

  test('an oversized or damaged file is refused, and the box is unchanged', async ({
    openApp,
    trainer,
  }) => {
    const page = await openApp(trainer, { path: '/import' });
    await getImportBox(page).fill(DRAFT_TEXT);
    await chooseFiles(page, ['File'], createPdfUpload(Buffer.from('%PDF-1.7 truncated')));
    await expect(page.getByRole('alert')).toContainText(/Couldn't read this file.*damaged/);

    // With uploads blocked, only the app itself can name the limit.
    await page.route('**/extractFile', (route) => route.abort());
    await chooseFiles(page, ['File'], createPdfUpload(Buffer.alloc(MAX_FILE_BYTES + 1)));
    await expect(page.getByRole('alert')).toContainText(/Couldn't read this file.*10 MB/);
    await expect(getImportBox(page)).toHaveValue(DRAFT_TEXT);
  });
});

test.describe('shared text', { tag: '@import' }, () => {
  test('it survives a restart and sign-in, and reaches Review', async ({ openApp, trainer }) => {
    const page = await openApp(null, { path: SHARE_PATH });
    await expect(getField(page, 'E-mail address')).toBeVisible();
    await page.goto('/');
    await signInByEmail(page, trainer.email);
    await expect(getImportBox(page)).toHaveValue(SHARED_TEXT);

    await openReview(page);
    await expect(getButton(page, 'Deadlift 5 sets × 3 reps · 80% Weighted')).toBeVisible();
  });

  test('it is added after a draft exactly once', async ({ openApp, trainer }) => {
    const page = await openApp(trainer, { path: '/import' });
    await getImportBox(page).fill(DRAFT_TEXT);
    await page.goto(SHARE_PATH);
    await expect(getImportBox(page)).toHaveValue(`${DRAFT_TEXT}\n\n${SHARED_TEXT}`);

    await getImportBox(page).fill(DRAFT_TEXT);
    await page.reload();
    await expect(getImportBox(page)).toHaveValue(DRAFT_TEXT);
  });

  test('a client is told that it is for trainers, and the next user does not get it', async ({
    openApp,
    trainer,
    client,
  }) => {
    const page = await openApp(client, { path: SHARE_PATH });
    await expect(getText(page, 'Importing shared text is for trainers')).toBeVisible();

    await page.goto(`/import?login=${trainer.id}`);
    await expect(getImportBox(page)).toHaveValue('');
  });
});
