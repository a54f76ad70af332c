import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';
import {
  hasText,
  pressButtons,
  renderApp,
  setUpAppTests,
  settleApp,
  typeText,
} from '../support/renderApp';

setUpAppTests();

/** Android gives the press to the top Modal, and to the app only if there is none. */
async function pressBackButton() {
  const topModal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await act(async () => {
    if (topModal) topModal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });
  await settleApp();
}

test('the back button closes a stacked screen', async () => {
  await renderApp('trainer', 'programs/:programId');

  await pressBackButton();

  expect(hasText('Program Editor')).toBe(false);
  expect(hasText('Good afternoon')).toBe(true);
});

test('the back button closes a sheet and keeps its screen', async () => {
  await renderApp('trainer', 'programs/:programId');
  await pressButtons('Back squat');

  await pressBackButton();

  expect(hasText('Edit exercise')).toBe(false);
  expect(hasText('Program Editor')).toBe(true);
});

test("the back button asks before it discards a sheet's text", async () => {
  await renderApp('trainer', 'programs/:programId');
  await pressButtons('Back squat');
  await typeText('Notes', 'Pause at the bottom');

  await pressBackButton();

  expect(hasText('Discard changes?')).toBe(true);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Pause at the bottom');
});

test('the back button asks before it leaves an unsaved program', async () => {
  await renderApp('trainer', 'programs/:programId');
  await pressButtons('Add week');

  await pressBackButton();

  expect(hasText('Discard changes?')).toBe(true);
  expect(hasText('Program Editor')).toBe(true);
});
