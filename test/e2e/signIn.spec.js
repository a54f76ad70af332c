import { createSeedId } from '../../dev/seed/accounts.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';
import { enterCode, readMailedCode, requestCode, signInByEmail } from './support/signIn.js';

const createEmail = () => `${createSeedId()}@example.com`;

test.describe('sign-in', { tag: '@account' }, () => {
  test('a wrong code is refused, and the right one still works', async ({ openApp }) => {
    const email = createEmail();
    const page = await openApp(null);
    await requestCode(page, email);
    const code = await readMailedCode(email);

    await enterCode(page, code === '000000' ? '000001' : '000000');
    await expect(getText(page, "Code didn't work")).toBeVisible();

    await enterCode(page, code);
    await expect(getField(page, 'Your name')).toBeVisible();
  });

  test('each step survives a restart', async ({ openApp }) => {
    const email = createEmail();
    const page = await openApp(null);
    await requestCode(page, email);

    await page.reload();
    await enterCode(page, await readMailedCode(email));
    await expect(getField(page, 'Your name')).toBeVisible();

    await page.reload();
    await getField(page, 'Your name').fill('Alex Morgan');
    await page.getByRole('radio', { name: /^Trainer/ }).click();
    await getButton(page, 'Continue').click();
    await expect(page.getByRole('tablist', { name: 'Main' })).toBeVisible();

    await page.reload();
    await expect(page.getByRole('tablist', { name: 'Main' })).toBeVisible();
  });

  test('an unreachable server offers a retry', async ({ openApp }) => {
    const page = await openApp(null);
    await page.route('**/requestCode', (route) => route.abort());
    await getField(page, 'E-mail address').fill(createEmail());
    await getButton(page, 'Send code').click();
    await expect(getText(page, "Can't reach Chalkpost")).toBeVisible();

    await page.unroute('**/requestCode');
    await getButton(page, 'Try again').click();
    await expect(getField(page, '6-digit code')).toBeVisible();
  });

  test('an address list is refused beside the field', async ({ openApp }) => {
    const page = await openApp(null);
    await getField(page, 'E-mail address').fill('a@example.com, b@example.com');
    await getButton(page, 'Send code').click();
    await expect(page.getByRole('alert')).toContainText('Enter one e-mail address');
  });

  test('a known user skips the role choice', async ({ openApp, trainer }) => {
    const page = await openApp(null);
    await signInByEmail(page, trainer.email);
    await expect(page.getByRole('tablist', { name: 'Main' })).toBeVisible();
  });
});
