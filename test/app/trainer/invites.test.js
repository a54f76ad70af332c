import { hasText, launchApp, pressButtons, setUpAppTests, typeText } from '../support/renderApp';
import { createTrainerDevice } from './createTrainerDevice';

setUpAppTests();

test("an invite reaches the server although the device's clock is past the trial", async () => {
  const device = createTrainerDevice();
  const { api } = device.services;
  api.call.mockResolvedValue({});
  device.updateDocument('accounts/trainer', { trialEndsAt: Date.now() - 1 });
  await launchApp(device, 'clients');

  await pressButtons('Invite');
  await typeText('Who is it for? (optional)', 'Robin');
  await pressButtons('Create another invite');

  expect(api.call).toHaveBeenCalledWith(
    'createInvite',
    expect.objectContaining({ label: 'Robin' }),
  );
});

test('an invite shows who it is for', async () => {
  const device = createTrainerDevice();
  device.updateDocument('invites/ACDEFG', { label: 'Robin' });

  await launchApp(device, 'invite');

  expect(hasText('For Robin')).toBe(true);
});

test('the Paywall says that Starter adds no seat to a full trial', async () => {
  const device = createTrainerDevice();
  // The scenario's client and invite hold the other two seats.
  for (let index = 0; index < 8; index += 1) device.addClient(`client${index}`);

  await launchApp(device, 'plans');

  expect(hasText('no room for another client')).toBe(true);
});

test('the roster says when more seats are used than the plan has', async () => {
  const device = createTrainerDevice();
  device.addClient('Robin');
  device.updateDocument('accounts/trainer', { clientLimit: 2 });

  await launchApp(device, 'clients');

  expect(hasText('Your plan has room for 2 clients')).toBe(true);
});
