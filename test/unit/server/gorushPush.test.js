// The mock answers as docs/api.md of github.com/appleboy/gorush describes.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { createGorushPush } from '../../../functions/adapters/gorushPush.js';

const IPHONE = { token: 'apns-token', platform: 'ios' };
const ANDROID = { token: 'fcm-token', platform: 'android' };
const DATA = { kind: 'message', linkId: 'link1' };
const CONTENT = {
  title: 'New message',
  message: 'Tara sent you a message.',
  priority: 'high',
  sound: 'default',
};

async function startGateway(testContext, devices, { status = 200, errorsByToken = {} } = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { notifications } = await json(request);
    requests.push({
      url: request.url,
      authorization: request.headers.authorization,
      notifications,
    });
    const error = errorsByToken[notifications[0].tokens[0]];
    const logs = error ? [{ type: 'failed-push', token: '*******', error }] : [];
    response.writeHead(status).end(JSON.stringify({ counts: 1, logs, success: 'ok' }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close());

  const removedTokens = [];
  const push = createGorushPush({
    baseUrl: `http://127.0.0.1:${server.address().port}/`,
    iosBundleId: 'com.example.chalkpost',
    apiKey: 'gateway-key',
    tokenStore: {
      listPushTokens: async () => devices,
      removePushToken: async (_userId, token) => removedTokens.push(token),
    },
  });
  return {
    requests,
    removedTokens,
    send: () => push.send('user1', CONTENT.title, CONTENT.message, DATA),
  };
}

test('posts to /api/push with the bearer token', async (testContext) => {
  const { send, requests } = await startGateway(testContext, [IPHONE]);
  await send();

  assert.deepEqual(
    [requests[0].url, requests[0].authorization],
    ['/api/push', 'Bearer gateway-key'],
  );
});

test('gives an iPhone the bundle id as topic, and the data under `body`', async (testContext) => {
  const { send, requests } = await startGateway(testContext, [IPHONE]);
  await send();

  assert.deepEqual(requests[0].notifications, [
    {
      ...CONTENT,
      tokens: [IPHONE.token],
      platform: 1,
      topic: 'com.example.chalkpost',
      data: { body: DATA },
    },
  ]);
});

test('gives an Android phone no topic', async (testContext) => {
  const { send, requests } = await startGateway(testContext, [ANDROID]);
  await send();

  assert.deepEqual(requests[0].notifications, [
    { ...CONTENT, tokens: [ANDROID.token], platform: 2, data: DATA },
  ]);
});

test('makes no request for a user without a device', async (testContext) => {
  const { send, requests } = await startGateway(testContext, []);
  await send();

  assert.deepEqual(requests, []);
});

for (const [{ token }, error] of [
  [IPHONE, 'Unregistered'],
  [IPHONE, 'BadDeviceToken'],
  [ANDROID, 'Requested entity was not found.'],
]) {
  test(`removes only the token that fails with "${error}"`, async (testContext) => {
    const { send, removedTokens } = await startGateway(testContext, [IPHONE, ANDROID], {
      errorsByToken: { [token]: error },
    });
    await send();

    assert.deepEqual(removedTokens, [token]);
  });
}

test('reports a temporary failure and keeps the token', async (testContext) => {
  const { send, removedTokens } = await startGateway(testContext, [IPHONE], {
    errorsByToken: { [IPHONE.token]: 'TooManyRequests' },
  });

  await assert.rejects(send(), /TooManyRequests/);
  assert.deepEqual(removedTokens, []);
});

test('reports an error status of the gateway', async (testContext) => {
  const { send } = await startGateway(testContext, [IPHONE], { status: 401 });

  await assert.rejects(send(), /HTTP 401/);
});
