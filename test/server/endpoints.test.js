// Calls the Functions emulator with the client SDK, as the app does.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MAX_FILE_BYTES } from '@chalkpost/domain/limits';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { firestore } from '../../dev/admin.js';
import { EMULATOR_HOST, EMULATOR_PORTS, PROJECT_ID } from '../../dev/emulators.js';
import { createEmail, listData, readData } from './support/users.js';

const email = createEmail();
const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'test' });
const auth = getAuth(app);
const functions = getFunctions(app);
connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, {
  disableWarnings: true,
});
connectFunctionsEmulator(functions, EMULATOR_HOST, EMULATOR_PORTS.functions);

async function callFunction(name, input) {
  return (await httpsCallable(functions, name)(input)).data;
}

before(async () => {
  await callFunction('requestCode', { email });
  const [{ body }] = await listData(firestore.collection('devMail').where('to', '==', email));
  const { token } = await callFunction('verifyCode', { email, code: body.match(/\d{6}/)[0] });
  await signInWithCustomToken(auth, token);
  await callFunction('createTrainer', { displayName: 'Tara', timeZone: 'UTC' });
});

after(() => deleteApp(app));

test('a mailed code signs a new trainer in', async () => {
  const account = await readData(`accounts/${auth.currentUser.uid}`);

  assert.deepEqual([account.email, account.role], [email, 'trainer']);
});

test('parseProgram reads a bare load in the given unit', async () => {
  const { weeks } = await callFunction('parseProgram', { text: 'Squat 3x5 225', unit: 'lb' });

  assert.equal(Math.round(weeks[0].days[0].slots[0].loadKg), 102);
});

test('a refusal carries its reason, message and detail', async () => {
  const base64 = Buffer.alloc(MAX_FILE_BYTES + 1).toString('base64');

  await assert.rejects(callFunction('extractFile', { fileName: 'plan.pdf', base64 }), {
    code: 'functions/failed-precondition',
    details: {
      reason: 'unreadable-file',
      message: "Couldn't read this file",
      detail: 'It is larger than 10 MB.',
    },
  });
});
