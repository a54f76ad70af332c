import { mock } from 'node:test';
import { callAs } from './calls.js';

export const NOW = Date.now();

/** Returns the code that was mailed. */
export async function requestCode(email, { services, ...options } = {}) {
  const send = mock.fn();
  await callAs(
    null,
    'requestCode',
    { email },
    { now: NOW, ...options, services: { mail: { send }, ...services } },
  );
  const [, , body] = send.mock.calls[0].arguments;
  return body.match(/\d{6}/)[0];
}

export function verifyCode(email, code, now = NOW) {
  return callAs(null, 'verifyCode', { email, code }, { now });
}

/** Returns the user id in the custom token. */
export async function signIn(email) {
  const { token } = await verifyCode(email, await requestCode(email));
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
}
