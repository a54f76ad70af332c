import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { renderApp, setUpAppTests, setWindowSize } from '../support/renderApp';

setUpAppTests();

test.each([
  ['the gradient of a phone', 390, 'light'],
  ['the white background of a tablet', 1024, 'dark'],
])('the status bar contrasts with %s', async (description, width, expectedStyle) => {
  setWindowSize(width, 844);

  await renderApp('newTrainer', 'clients');

  expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.style).toBe(expectedStyle);
});
