import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { doc, getDoc } from 'firebase/firestore';
import { getDatabase, isAllowed, seedDocuments } from './environment.js';

function tryGetDeletedAccount(readerId) {
  return isAllowed(getDoc(doc(getDatabase(readerId), 'accounts/deleted')));
}

before(() => seedDocuments({ 'accounts/reader': { role: null } }));

test('a user can confirm that another account does not exist', async () => {
  assert.equal(await tryGetDeletedAccount('reader'), true);
});

test('a signed-out caller cannot confirm that an account does not exist', async () => {
  assert.equal(await tryGetDeletedAccount(null), false);
});
