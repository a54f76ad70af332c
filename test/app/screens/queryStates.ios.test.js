// These states are the same on both platforms, so they run under one preset.
import { screen } from '@testing-library/react-native';
import { SCREEN_CASES } from '../../support/screens/screenCases';
import { hasText, launchApp, renderApp, setUpAppTests } from '../support/renderApp';

setUpAppTests();

const SERVER_CASES = SCREEN_CASES.filter(({ isLocal }) => !isLocal);

describe.each(SERVER_CASES)('$role at $path', ({ role, path }) => {
  test('shows a spinner while it loads', async () => {
    await renderApp(role, path, { databaseStatus: 'stalled' });

    expect(screen.getAllByLabelText('Loading')).not.toHaveLength(0);
  });

  test('says that it is offline when nothing is cached', async () => {
    const device = await renderApp(role, 'privacy', { databaseStatus: 'stalled' });
    screen.unmount();
    await device.services.network.setValue(false);

    await launchApp(device, path);

    expect(hasText("You're offline")).toBe(true);
  });

  test('shows an error when loading fails', async () => {
    await renderApp(role, path, { databaseStatus: 'failing' });

    expect(hasText("Can't reach Chalkpost")).toBe(true);
  });
});
