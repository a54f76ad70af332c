import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { hasText, pressButtons, renderApp, setUpAppTests, typeText } from '../support/renderApp';

setUpAppTests();

async function openDialogOverSheet() {
  await renderApp('trainer', 'programs');
  await pressButtons('New program');
  await typeText('Title', 'Winter block');
  await pressButtons('Close');
}

test("a dialog over a sheet shares the sheet's Modal", async () => {
  await openDialogOverSheet();

  expect(hasText('Discard changes?')).toBe(true);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a sheet is hidden from VoiceOver while a dialog covers it', async () => {
  await openDialogOverSheet();

  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a sheet keeps its text when the dialog over it is cancelled', async () => {
  await openDialogOverSheet();

  await pressButtons('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Winter block');
});
