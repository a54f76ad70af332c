import { firestore } from '../../../dev/admin.js';
import { expect } from './fixtures.js';
import { getButton, getField } from './locators.js';

export async function requestCode(page, email) {
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'Send code').click();
  await expect(getField(page, '6-digit code')).toBeVisible();
}

export async function readMailedCode(email) {
  const { docs } = await firestore.collection('devMail').where('to', '==', email).get();
  const [newestMail] = docs.map((doc) => doc.data()).sort((a, b) => b.sentAt - a.sentAt);
  return newestMail.body.match(/\d{6}/)[0];
}

export async function enterCode(page, code) {
  await getField(page, '6-digit code').fill(code);
  await getButton(page, 'Sign in').click();
}

export async function signInByEmail(page, email) {
  await requestCode(page, email);
  await enterCode(page, await readMailedCode(email));
}
