import { addDays, getWeekStart } from '@chalkpost/domain/dates';
import { createSeedId, seedClient, seedTrainer } from '../../dev/seed/accounts.js';
import { buildProgram, seedAssignment } from '../../dev/seed/programs.js';
import { DESKTOP_VIEWPORT } from './support/environment.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText } from './support/locators.js';
import { signInByEmail } from './support/signIn.js';

const MON_WED_FRI = 'Mon: Squat 3x5 100kg\nWed: Bench 3x5 60kg\nFri: Deadlift 1x5 120kg';

function getClientCard(page, client) {
  return page.getByRole('button', { name: client.name });
}

async function createInvite(trainerPage) {
  await getButton(trainerPage, 'Create invite').click();
  return getText(trainerPage, /^[A-Z0-9]{6}$/).textContent();
}

async function signUp(page, name, role) {
  await signInByEmail(page, `${createSeedId()}@example.com`);
  await getField(page, 'Your name').fill(name);
  await page.getByRole('radio', { name: new RegExp(`^${role}`) }).click();
}

test('check 1: a new trainer is asked to invite a client, and has 14 days left', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await signUp(page, 'Alex Morgan', 'Trainer');
  await getButton(page, 'Continue').click();

  await expect(getText(page, 'Invite your first client')).toBeVisible();
  await expect(getText(page, '14 days left')).toBeVisible();
});

test('check 11: with Mon and Wed missed, a client is Behind on Thursday', async ({
  openApp,
  trainer,
  client,
  today,
}) => {
  const monday = getWeekStart(today);
  await seedAssignment(client, buildProgram(MON_WED_FRI), monday);
  const page = await openApp(trainer, {
    onPage: ({ clock }) => clock.install({ time: new Date(`${addDays(monday, 2)}T23:50`) }),
  });
  await expect(getClientCard(page, client)).toContainText('On track');

  await page.clock.fastForward('11:00');
  await expect(getClientCard(page, client)).toContainText('Behind');
});

test.describe('roster', { tag: '@desk' }, () => {
  test('a client joins with an invite code typed in lower case', async ({ openApp, trainer }) => {
    const trainerPage = await openApp(trainer);
    await getButton(trainerPage, 'Invite a client').click();
    const code = await createInvite(trainerPage);
    await getButton(trainerPage, 'Back').click();

    const clientPage = await openApp(null);
    await signUp(clientPage, 'Robin Ito', 'Client');
    await getField(clientPage, 'Invite code').fill(code.toLowerCase());
    await getButton(clientPage, 'Continue').click();

    await expect(getText(clientPage, 'No program yet')).toBeVisible();
    await expect(getClientCard(trainerPage, { name: 'Robin Ito' })).toContainText('No program');
  });

  test('an invite holds the last seat until it is revoked', async ({ openApp }) => {
    const page = await openApp(await seedTrainer({ account: { clientLimit: 1 } }), {
      path: '/invite',
    });
    const code = await createInvite(page);
    await expect(getButton(page, 'See plans')).toBeVisible();

    await getButton(page, `Revoke ${code}`).click();
    await getButton(page.getByRole('dialog'), 'Revoke').click();
    await expect(getButton(page, 'Create invite')).toBeVisible();
  });

  test('status and search narrow the list', async ({ openApp, trainer, client, today }) => {
    const otherClient = await seedClient(trainer, { name: 'Noor Haddad' });
    await seedAssignment(client, buildProgram(MON_WED_FRI), today);
    const page = await openApp(trainer);

    await page.getByRole('radio', { name: 'No program' }).click();
    await expect(getClientCard(page, otherClient)).toBeVisible();
    await expect(getClientCard(page, client)).toBeHidden();

    await page.getByRole('searchbox', { name: 'Search clients' }).fill('sam');
    await expect(getText(page, 'Nobody matches')).toBeVisible();
  });

  test('on a wide screen the roster stands beside the detail, which has an address', async ({
    openApp,
    trainer,
    client,
  }) => {
    const otherClient = await seedClient(trainer, { name: 'Noor Haddad' });
    const page = await openApp(trainer, { viewport: DESKTOP_VIEWPORT });
    await getClientCard(page, client).click();
    await expect(page.getByRole('heading', { name: client.name })).toBeVisible();
    await getClientCard(page, otherClient).click();
    await expect(page).toHaveURL(`/clients/${otherClient.linkId}`);

    await page.goBack();
    await expect(getButton(page, 'Invite')).toBeVisible();
  });

  test('private notes are saved', async ({ openApp, trainer, client }) => {
    const page = await openApp(trainer, { path: `/clients/${client.linkId}` });
    async function openNotes() {
      await getButton(page, 'Notes and options').click();
      await getButton(page, 'Private notes').click();
    }
    await openNotes();
    await getField(page, 'Notes').fill('Left knee, 2024');
    await getButton(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await page.reload();
    await openNotes();
    await expect(getField(page, 'Notes')).toHaveValue('Left knee, 2024');
  });

  test('a removed client loses the program, also on their device, and can join again', async ({
    openApp,
    trainer,
    client,
    today,
  }) => {
    await seedAssignment(client, buildProgram('Zercher squat 3x5 80kg'), today);
    const clientPage = await openApp(client);
    const readDeviceStorage = () => clientPage.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(readDeviceStorage).toContain('Zercher squat');

    const trainerPage = await openApp(trainer, { path: `/clients/${client.linkId}` });
    await getButton(trainerPage, 'Notes and options').click();
    await getButton(trainerPage, 'Remove client').click();
    await getButton(trainerPage, 'Remove').click();
    await getButton(trainerPage, 'Back to Clients').click();
    await expect.poll(readDeviceStorage).not.toContain('Zercher squat');

    await getButton(trainerPage, 'Invite').click();
    await clientPage.goto('/join');
    await getField(clientPage, 'Invite code').fill(await createInvite(trainerPage));
    await getButton(clientPage, 'Join').click();
    await expect(getText(clientPage, 'No program yet')).toBeVisible();
  });
});
