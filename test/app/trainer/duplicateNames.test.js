import { hasText, launchApp, setUpAppTests } from '../support/renderApp';
import { createTrainerDevice } from './createTrainerDevice';

setUpAppTests();

test.each([
  'clients',
  'clients/duplicate',
  'inbox',
  'threads/duplicate',
  'programs/:programId/assign',
])('a client with a duplicate name is identified at %s', async (path) => {
  const device = createTrainerDevice();
  device.addClient('duplicate', {
    clientName: device.link.clientName,
    inviteCode: 'HJKMNP',
    createdAt: Date.now(),
  });

  await launchApp(device, path);

  expect(hasText('Joined 5 Mar 2026 · HJKMNP')).toBe(true);
});
