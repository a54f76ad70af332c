const TIMEOUT_MS = 5000;
const PLATFORM_CODES = { ios: 1, android: 2 };
/** The errors of APNs and FCM for a token that will never work again. Gorush relays their text. */
const INVALID_TOKEN_ERROR =
  /Unregistered|BadDeviceToken|NotRegistered|InvalidRegistration|entity was not found|not a valid FCM/i;

function buildNotification({ token, platform }, { title, body, data }, iosBundleId) {
  const notification = {
    tokens: [token],
    platform: PLATFORM_CODES[platform],
    title,
    message: body,
    priority: 'high',
    sound: 'default',
  };
  // On iOS, expo-notifications reads a notification's data from the `body` key of its payload.
  // On Android, `topic` would broadcast to the FCM topic of that name.
  return platform === 'ios'
    ? { ...notification, topic: iosBundleId, data: { body: data } }
    : { ...notification, data };
}

/**
 * Creates a `Push` for a self-hosted Gorush gateway.
 * `tokenStore` has `listPushTokens(userId)` and `removePushToken(userId, token)`.
 */
export function createGorushPush({ baseUrl, iosBundleId, apiKey, tokenStore }) {
  const endpoint = `${baseUrl.replace(/\/$/, '')}/api/push`;

  /** Returns the provider's error text, or null. Gorush reports one only in its sync mode. */
  async function postNotification(notification) {
    const response = await fetch(endpoint, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({ notifications: [notification] }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Gorush responded with HTTP ${response.status}`);
    const { logs } = await response.json();
    return logs?.find(({ type }) => type === 'failed-push')?.error ?? null;
  }

  async function sendToDevice(userId, device, content) {
    const providerError = await postNotification(buildNotification(device, content, iosBundleId));
    if (providerError === null) return;
    if (!INVALID_TOKEN_ERROR.test(providerError)) {
      throw new Error(`Gorush failed to deliver to platform ${device.platform}: ${providerError}`);
    }
    await tokenStore.removePushToken(userId, device.token);
  }

  // Gorush masks tokens in its reply, so only a request per device shows which one failed.
  async function send(userId, title, body, data) {
    const devices = await tokenStore.listPushTokens(userId);
    const results = await Promise.allSettled(
      devices.map((device) => sendToDevice(userId, device, { title, body, data })),
    );
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }

  return { send };
}
