import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { listPushTokens } from '../../functions/src/push/pushTokens.js';
import { callAs } from './support/calls.js';
import { seedTrainer } from './support/users.js';

function createDevice() {
  return { token: `with/slash:${randomUUID()}`, platform: 'android' };
}

async function seedUserWithDevice(device = createDevice()) {
  const userId = await seedTrainer();
  await callAs(userId, 'registerPushToken', device);
  return { userId, device };
}

test('a token belongs to the user who registered it last', async () => {
  const firstOwner = await seedUserWithDevice();
  const { userId, device } = await seedUserWithDevice(firstOwner.device);

  assert.deepEqual(await listPushTokens(firstOwner.userId), []);
  assert.deepEqual(await listPushTokens(userId), [device]);
});

test('its owner can unregister a token', async () => {
  const { userId, device } = await seedUserWithDevice();
  await callAs(userId, 'unregisterPushToken', { token: device.token });

  assert.deepEqual(await listPushTokens(userId), []);
});

test('another user cannot unregister a token', async () => {
  const { userId, device } = await seedUserWithDevice();
  await callAs(await seedTrainer(), 'unregisterPushToken', { token: device.token });

  assert.deepEqual(await listPushTokens(userId), [device]);
});

test('a user keeps their ten newest tokens', async () => {
  const userId = await seedTrainer();
  const devices = Array.from({ length: 11 }, createDevice);
  for (const [index, device] of devices.entries()) {
    await callAs(userId, 'registerPushToken', device, { now: index });
  }

  assert.deepEqual(await listPushTokens(userId), devices.slice(1).reverse());
});
