import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { buildLinkedUsers, createIds } from '../support/actors.js';
import { buildConsent, buildLink } from '../support/documents.js';
import { describeDocuments } from './documentKinds.js';
import { getDatabase, isAllowed, seedDocuments } from './environment.js';

const ids = createIds('privacy');
const { trainerId, clientId, otherId, linkId } = ids;
const { consent, deletedPhoto, health, media, message, note, photo, program, session } =
  describeDocuments(ids, trainerId);

const tryGet = (userId, path) => isAllowed(getDoc(doc(getDatabase(userId), path)));
const trySet = (userId, path, data) => isAllowed(setDoc(doc(getDatabase(userId), path), data));

function tryList(userId, path, ...filters) {
  return isAllowed(getDocs(query(collection(getDatabase(userId), path), ...filters)));
}

function withdrawConsent() {
  return seedDocuments({ [consent.path]: buildConsent(linkId, { steps: false, sleep: true }) });
}

beforeEach(() => seedDocuments({ ...buildLinkedUsers(ids), [health.path]: health.data }));

test('a client cannot upload a health type without consent', async () => {
  await withdrawConsent();

  assert.equal(await trySet(clientId, health.path, health.data), false);
});

test('a coach cannot read stored health data after consent is withdrawn', async () => {
  await withdrawConsent();

  assert.equal(await tryGet(trainerId, health.path), false);
});

test('a client can delete health data after consent is withdrawn', async () => {
  await withdrawConsent();

  assert.equal(await isAllowed(deleteDoc(doc(getDatabase(clientId), health.path))), true);
});

test("a coach's health query must name the type", async () => {
  assert.equal(
    await tryList(trainerId, `users/${clientId}/health`, where('linkId', '==', linkId)),
    false,
  );
});

test('a coach can find out that no consent exists', async () => {
  await seedDocuments({ [consent.path]: null });

  assert.equal(await tryGet(trainerId, consent.path), true);
});

test("a coach's query of logs must name the link", async () => {
  assert.equal(await tryList(trainerId, `users/${clientId}/sessions`), false);
});

test('a collection group query is denied', async () => {
  const sessions = collectionGroup(getDatabase(trainerId), 'sessions');

  assert.equal(await isAllowed(getDocs(query(sessions, where('linkId', '==', linkId)))), false);
});

test("a coach cannot read a log that another user stamped with the coach's link", async () => {
  const path = session.path.replace(clientId, otherId);
  await seedDocuments({ [path]: session.data });

  assert.equal(await tryGet(trainerId, path), false);
});

for (const idField of ['trainerId', 'clientId']) {
  test(`a party lists their links by ${idField} alone`, async () => {
    assert.equal(await tryList(ids[idField], 'links', where(idField, '==', ids[idField])), true);
  });
}

for (const path of ['links', 'invites']) {
  test(`an unfiltered query of ${path} is denied`, async () => {
    assert.equal(await tryList(trainerId, path), false);
  });
}

for (const [kind, { path, data }] of Object.entries({ photo, media })) {
  test(`a late upload cannot restore the ${kind} document of a deleted photo`, async () => {
    await seedDocuments({ [`users/${clientId}/deletedPhotos/photo1`]: deletedPhoto.data });

    assert.equal(await trySet(clientId, path, data), false);
  });
}

test('a client cannot keep a program library', async () => {
  assert.equal(await trySet(clientId, `users/${clientId}/programs/program1`, program.data), false);
});

test('a trainer cannot keep logs', async () => {
  assert.equal(
    await trySet(trainerId, session.path.replace(clientId, trainerId), session.data),
    false,
  );
});

test('a trainer cannot write a note about a deleted client', async () => {
  await seedDocuments({ [`links/${linkId}`]: buildLink(trainerId, null, { status: 'removed' }) });

  assert.equal(await trySet(trainerId, note.path, note.data), false);
});

for (const [kind, { path, data }] of Object.entries({ message, program })) {
  test(`a trainer with an expired plan can write a ${kind}`, async () => {
    await seedDocuments({ [`accounts/${trainerId}`]: { role: 'trainer', plan: 'expired' } });

    assert.equal(await trySet(trainerId, path, data), true);
  });
}
