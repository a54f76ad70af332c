import { firestore } from '../../dev/admin.js';
import { seedMessages } from '../../dev/seed/messages.js';
import { runCallable } from '../../functions/src/callables/runCallable.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getField, getText, openTab } from './support/locators.js';

const COMMIT_URL = /documents:commit/;

async function sendMessage(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}

async function readStoredBodies({ linkId }) {
  const { docs } = await firestore.collection(`links/${linkId}/messages`).orderBy('sentAt').get();
  return docs.map((doc) => doc.get('body'));
}

function getThread(page) {
  return page.getByRole('log', { name: 'Messages' });
}

test('check 8: Draft reply fills the composer, and only Send sends it', async ({
  openApp,
  trainer,
  client,
}) => {
  await seedMessages(client.linkId, [{ senderId: client.id, body: 'knee hurts on lunges' }]);
  const page = await openApp(trainer, { path: `/clients/${client.linkId}/chat` });

  await getButton(page, 'Draft reply').click();
  await expect(getField(page, 'Message')).toHaveValue(/knee.*lunges|lunges.*knee/is);
  const draft = await getField(page, 'Message').inputValue();
  expect(await readStoredBodies(client)).toEqual(['knee hurts on lunges']);

  await getButton(page, 'Send').click();
  await expect.poll(() => readStoredBodies(client)).toEqual(['knee hurts on lunges', draft]);
});

test.describe('chat', { tag: '@chat' }, () => {
  test('a message is counted as unread, opened from its push, and marked as read', async ({
    openApp,
    trainer,
    client,
  }) => {
    const trainerPage = await openApp(trainer);
    await expect(getText(trainerPage, client.name)).toBeVisible();
    const clientPage = await openApp(client, { path: '/chat' });
    await expect(getText(clientPage, 'No messages yet')).toBeVisible();
    await sendMessage(clientPage, 'Is this right? example.com/squat');
    await expect(trainerPage.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();

    await getButton(trainerPage, 'Open').click();
    await expect(getThread(trainerPage).getByRole('link')).toHaveText('example.com/squat');
    await expect(getThread(clientPage)).toContainText('Read');
  });

  test('unsent messages and typed text survive a restart', async ({ openApp, client }) => {
    const page = await openApp(client, { path: '/chat' });
    await page.route(COMMIT_URL, (route) => route.abort());
    await sendMessage(page, 'first');
    await sendMessage(page, 'second');
    await getField(page, 'Message').fill('half typed');

    await page.reload();
    await expect(getText(page, 'Waiting for network')).toHaveCount(2);
    await expect(getField(page, 'Message')).toHaveValue('half typed');

    await page.unroute(COMMIT_URL);
    await expect.poll(() => readStoredBodies(client)).toEqual(['first', 'second']);
  });

  test('a message whose reply was lost arrives once', async ({ openApp, client }) => {
    const page = await openApp(client, { path: '/chat' });
    const dropReply = (route) => route.fetch().then(() => route.abort());
    await page.route(COMMIT_URL, dropReply, { times: 1 });
    await sendMessage(page, 'only once');

    await expect(getThread(page).getByText('Sent', { exact: true })).toBeVisible();
    await sendMessage(page, 'next');
    await expect.poll(() => readStoredBodies(client)).toEqual(['only once', 'next']);
    await expect(getText(page, 'not synced')).toBeHidden();
  });

  test('a message queued while the link ended keeps its text and says why', async ({
    openApp,
    trainer,
    client,
  }) => {
    const page = await openApp(trainer, { path: `/threads/${client.linkId}` });
    await expect(getText(page, 'No messages yet')).toBeVisible();
    await page.context().setOffline(true);
    await sendMessage(page, 'See you Monday');
    await runCallable('endLink', { linkId: client.linkId }, { userId: client.id, now: Date.now() });
    await page.context().setOffline(false);

    await expect(getText(page, 'This chat is read-only')).toBeVisible();
    await expect(getThread(page)).toContainText(/See you Monday.*This chat has ended/);
  });

  test('scrolling up pages back to the first message', async ({ openApp, client }) => {
    const messages = Array.from({ length: 32 }, (_, index) => ({
      senderId: client.id,
      body: `Message ${index}.`,
      sentAt: Date.now() - 100_000 + index,
    }));
    await seedMessages(client.linkId, messages);
    const page = await openApp(client, { path: '/chat' });
    await getText(page, 'Message 31.').hover();

    await expect(async () => {
      await page.mouse.wheel(0, -2000);
      await expect(getText(page, 'Message 0.')).toBeInViewport({ timeout: 300 });
    }).toPass();
  });

  test('signing out removes the push token', async ({ openApp, client }) => {
    const tokensQuery = firestore.collection('pushTokens').where('userId', '==', client.id);
    const countTokens = async () => (await tokensQuery.get()).size;
    const page = await openApp(client);
    await expect.poll(countTokens).toBe(1);

    await openTab(page, 'Settings');
    await getButton(page, 'Sign out').click();
    await expect.poll(countTokens).toBe(0);
  });
});
