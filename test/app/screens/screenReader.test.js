import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { pressButtons, pressElement, renderApp, setUpAppTests } from '../support/renderApp';

setUpAppTests();

async function reduceMotion() {
  const subscriptions = AccessibilityInfo.addEventListener.mock.calls.filter(
    ([eventName]) => eventName === 'reduceMotionChanged',
  );
  await act(async () => subscriptions.forEach(([, listener]) => listener(true)));
}

test("a set's checkbox names its exercise, number, values and state", async () => {
  await renderApp('client', 'workouts/:openSessionId');
  const checkbox = screen.getByLabelText('Back squat set 2: 5 reps, 102.5 kg');
  expect(checkbox).not.toBeChecked();

  await pressElement(checkbox);

  expect(checkbox).toBeChecked();
});

test('the end of a rest is announced', async () => {
  await renderApp('client', 'workouts/:openSessionId');
  await pressButtons('Start rest');

  jest.setSystemTime(Date.now() + 3_600_000);
  await act(async () => jest.advanceTimersByTime(1000));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Rest is over');
});

test('losing the connection is announced', async () => {
  const { services } = await renderApp('client', 'today');

  await act(() => services.network.setValue(false));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "You're offline. Changes are saved on this device",
  );
});

test("a field's error is announced", async () => {
  await renderApp(null, 'welcome');

  await pressButtons('Send code');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expect.stringContaining('e-mail address'),
    { queue: true },
  );
});

test('a failed load is announced', async () => {
  await renderApp('trainer', 'programs', { databaseStatus: 'failing' });

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    "Can't reach Chalkpost",
    { queue: true },
  );
});

test('the cursor moves to the title of a screen that opens', async () => {
  await renderApp('trainer', 'inbox');

  await pressButtons('Past chats');

  const [element, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([element.props.children, eventType]).toEqual(['Past chats', 'focus']);
});

test('a sheet opens without animation when motion is reduced', async () => {
  await renderApp('trainer', 'programs');
  await reduceMotion();

  await pressButtons('New program');

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
});

test('a loading indicator is static when motion is reduced', async () => {
  await renderApp('trainer', 'programs', { databaseStatus: 'stalled' });

  await reduceMotion();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
});
