import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { EMULATOR_HOST, EMULATOR_PORTS } from '../../../dev/emulators.js';

// The SDK logs every denied write, and most writes here are meant to be denied.
setLogLevel('silent');

// Each test file gets a project of its own, on which no trigger runs.
const environment = await initializeTestEnvironment({
  projectId: `demo-rules-${randomBytes(4).toString('hex')}`,
  firestore: {
    host: EMULATOR_HOST,
    port: EMULATOR_PORTS.firestore,
    rules: await readFile(new URL('../../../firestore.rules', import.meta.url), 'utf8'),
  },
});
after(() => environment.cleanup());

const databasesByUserId = new Map();

/** Returns Firestore as `userId` sees it. A null `userId` is signed out. */
export function getDatabase(userId) {
  if (!databasesByUserId.has(userId)) {
    const context = userId
      ? environment.authenticatedContext(userId)
      : environment.unauthenticatedContext();
    databasesByUserId.set(userId, context.firestore());
  }
  return databasesByUserId.get(userId);
}

/** Writes `{ [path]: data }` with the rules disabled. Null data deletes the document. */
export function seedDocuments(documentsByPath) {
  return environment.withSecurityRulesDisabled((context) => {
    const database = context.firestore();
    const batch = writeBatch(database);
    for (const [path, data] of Object.entries(documentsByPath)) {
      if (data) batch.set(doc(database, path), data);
      else batch.delete(doc(database, path));
    }
    return batch.commit();
  });
}

/** Resolves to whether the rules allowed `request`. Any other failure is thrown. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}
