import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { hasText, pressButtons, renderApp, setUpAppTests } from '../support/renderApp';

setUpAppTests();

test('"Try again" loads a screen that failed', async () => {
  const { services } = await renderApp('trainer', 'programs', { databaseStatus: 'failing' });
  services.database.status = 'ready';

  await pressButtons('Try again');

  expect(hasText('Autumn strength')).toBe(true);
});

test("a screen's listeners end when it closes", async () => {
  const { database: homeDatabase } = (await renderApp('trainer', 'clients')).services;
  const homeListenerCount = homeDatabase.listeners.size;
  screen.unmount();
  const { database } = (await renderApp('trainer', 'clients/:linkId/habits')).services;
  expect(database.listeners.size).toBeGreaterThan(homeListenerCount);

  await pressButtons('Back');

  expect(database.listeners.size).toBe(homeListenerCount);
});

test("Demo opens the exercise's link outside the app", async () => {
  await renderApp('client', 'workouts/:openSessionId');

  await pressButtons('Demo, Back squat');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/squat');
});

test.each([
  [null, 'welcome', 'Send code'],
  ['newUser', 'welcome', 'Set up your account'],
  ['newTrainer', 'clients', 'Invite your first client'],
  ['newTrainer', 'programs', 'No programs yet'],
  ['newTrainer', 'inbox', 'No chats yet'],
  ['newTrainer', 'review', 'Nothing to review'],
  ['unlinkedClient', 'today', 'You have no trainer'],
  ['unlinkedClient', 'habits', 'You have no trainer'],
  ['unlinkedClient', 'progress', 'No charts yet'],
  ['unlinkedClient', 'chat', 'No trainer to message'],
])('%s at %s is told "%s"', async (userId, path, text) => {
  await renderApp(userId, path);

  expect(hasText(text)).toBe(true);
});

test('the Paywall offers no purchase without a billing service', async () => {
  await renderApp('trainer', 'plans', { billing: null });

  expect(hasText("Plans can't be bought in this app")).toBe(true);
  expect(screen.queryByRole('button', { name: /Choose|Restore/ })).toBeNull();
});

test('without a health reader, sharing can be stopped but not started', async () => {
  await renderApp('client', 'health-sharing', { health: null });

  expect(screen.getByRole('switch', { name: /^Steps/ })).toBeEnabled();
  expect(screen.getByRole('switch', { name: /^Sleep/ })).toBeDisabled();
});
