import { act, screen } from '@testing-library/react-native';
import Avatar from '../../../src/components/common/Avatar';
import Sidebar from '../../../src/components/navigation/Sidebar';
import { useEndedLinksQuery } from '../../../src/hooks/chat/useEndedLinksQuery';
import {
  hasText,
  pressButtons,
  pressElement,
  renderApp,
  setUpAppTests,
  settleApp,
  setWindowSize,
  typeText,
} from '../support/renderApp';

jest.mock('../../../src/components/common/Avatar');
jest.mock('../../../src/components/navigation/Sidebar');
jest.mock('../../../src/hooks/chat/useEndedLinksQuery');

setUpAppTests();

function makeMockThrow(mockFunction) {
  console.error.mockImplementationOnce(() => {});
  mockFunction.mockImplementation(() => {
    throw new Error('Simulated render failure');
  });
}

/** Renders a Sidebar that throws, and then reopens the app from the root error boundary. */
async function crashAndReopen() {
  makeMockThrow(Sidebar);
  await act(async () => setWindowSize(1280, 800));
  expect(hasText('Something went wrong')).toBe(true);
  await act(async () => setWindowSize(390, 844));
  await pressButtons('Reopen Chalkpost');
}

test('a queued message is still sent after a crash', async () => {
  const { network, database } = (await renderApp('client', 'chat')).services;
  await act(() => network.setValue(false));
  await typeText('Message', 'Running late');
  await pressButtons('Send');

  await crashAndReopen();
  await act(() => network.setValue(true));
  await settleApp();

  expect([...database.documents.values()]).toContainEqual(
    expect.objectContaining({ body: 'Running late' }),
  );
});

test('typed text is still in the composer after a crash', async () => {
  await renderApp('client', 'chat');
  await typeText('Message', 'Running late');

  await crashAndReopen();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Running late');
});

test('a stacked screen that crashes can still be left', async () => {
  await renderApp('client', 'chat');
  makeMockThrow(useEndedLinksQuery);
  await pressButtons('Past chats');
  expect(hasText('Something went wrong')).toBe(true);

  await pressButtons('Back');

  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});

test('a tab that crashes can still be left', async () => {
  await renderApp('client', 'today');
  makeMockThrow(Avatar);
  await pressElement(screen.getByLabelText('Settings'));
  expect(hasText('Something went wrong')).toBe(true);

  await pressElement(screen.getByLabelText('Habits'));

  expect(hasText('Meal prep')).toBe(true);
});
