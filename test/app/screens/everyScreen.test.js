import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { getRoleRoutes } from '../../../src/navigation/routes';
import { SCREEN_CASES, TWO_PANE_CASES } from '../../support/screens/screenCases';
import { listNativeProblems } from '../support/listNativeProblems';
import {
  hasText,
  pressButtons,
  renderApp,
  setUpAppTests,
  setWindowSize,
} from '../support/renderApp';

setUpAppTests();

const SHEET_CASES = SCREEN_CASES.flatMap((screenCase) =>
  screenCase.sheets.map((sheet) => ({ ...screenCase, sheet })),
);

test.each(['trainer', 'client'])('every route of a %s has a screen case', (role) => {
  const { tabRoutes, stackRoutes } = getRoleRoutes(role);
  const roleCases = SCREEN_CASES.filter((screenCase) => screenCase.role === role);

  expect(new Set(roleCases.map(({ route }) => route))).toEqual(
    new Set([...tabRoutes, ...stackRoutes].map(({ name }) => name)),
  );
});

test.each(SCREEN_CASES)('$role $route renders at $path', async ({ role, path, buttons, text }) => {
  await renderApp(role, path);
  await pressButtons(...buttons);

  expect(hasText(text)).toBe(true);
  expect(listNativeProblems()).toEqual([]);
});

test.each(TWO_PANE_CASES)('$route renders on a tablet', async ({ role, path, buttons, text }) => {
  setWindowSize(1024, 1366);
  await renderApp(role, path);
  await pressButtons(...buttons);

  expect(hasText(text)).toBe(true);
  expect(listNativeProblems()).toEqual([]);
});

test.each(SHEET_CASES)('$route opens a sheet by $sheet', async ({ role, path, buttons, sheet }) => {
  await renderApp(role, path);
  await pressButtons(...buttons, ...sheet);

  expect(screen.UNSAFE_getByType(Modal).children).toHaveLength(1);
  expect(listNativeProblems()).toEqual([]);
});
