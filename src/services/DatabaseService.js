import { FORMAT_VERSION } from '@chalkpost/domain/limits';
import { RefusalError } from '@chalkpost/domain/refusal';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';
import pTimeout, { TimeoutError } from 'p-timeout';
import { ConnectionError } from '../utils/errors';
import {
  createResultConverter,
  isDocumentPath,
  toDocument,
  toReference,
  toResult,
} from './firestoreQueries';

const REQUEST_TIMEOUT_MS = 20_000;

function translateError(error) {
  if (error.code === 'permission-denied') {
    return new RefusalError('denied', "This isn't allowed for your account");
  }
  if (error.code === 'invalid-argument') {
    return new RefusalError('invalid-data', "This can't be stored as it is");
  }
  return error.code || error instanceof TimeoutError ? new ConnectionError(error) : error;
}

function toStoredFields({ id, ...fields }) {
  return { ...fields, formatVersion: FORMAT_VERSION };
}

/** Every method talks to the server, and rejects with a RefusalError or a ConnectionError. */
export function createDatabaseService({ auth, firestore }) {
  let reconnection = null;

  async function sendWithValidToken(sendRequest) {
    // A read fails at once while the network is disabled.
    await reconnection;
    try {
      return await sendRequest();
    } catch (error) {
      // A stale token or a proxy also causes these codes, so the request is repeated once.
      if (!['permission-denied', 'unauthenticated'].includes(error.code)) throw error;
      if (!auth.currentUser) throw new ConnectionError(error);
      await auth.currentUser.getIdToken(true);
      return sendRequest();
    }
  }

  async function sendWithTimeout(sendRequest, timeoutMs = REQUEST_TIMEOUT_MS) {
    try {
      return await pTimeout(sendWithValidToken(sendRequest), { milliseconds: timeoutMs });
    } catch (error) {
      throw translateError(error);
    }
  }

  // Unlike setDoc, a transaction fails when offline instead of waiting in a memory-only queue.
  function commitWrites(applyWrites, timeoutMs) {
    return sendWithTimeout(
      () => runTransaction(firestore, applyWrites, { maxAttempts: 1 }),
      timeoutMs,
    );
  }

  return {
    getServerTime: serverTimestamp,

    /** Reports only server-confirmed results: an offline snapshot would look like "no data". */
    subscribe(source, onResult, onError) {
      const convertSnapshot = createResultConverter();
      return onSnapshot(
        toReference(firestore, source),
        { includeMetadataChanges: true },
        (snapshot) => {
          const result = convertSnapshot(snapshot);
          if (!snapshot.metadata.fromCache) onResult(result);
        },
        (error) => onError(translateError(error)),
      );
    },

    async read(source) {
      const getSnapshot = isDocumentPath(source.path) ? getDocFromServer : getDocsFromServer;
      return toResult(await sendWithTimeout(() => getSnapshot(toReference(firestore, source))));
    },

    /** Returns `{ documents, nextCursor }`; `nextCursor` is null after the last page. */
    async readPage(source, cursor) {
      const snapshot = await sendWithTimeout(() =>
        getDocsFromServer(toReference(firestore, source, cursor)),
      );
      const nextCursor = snapshot.size === source.limit ? snapshot.docs.at(-1) : null;
      return { documents: toResult(snapshot), nextCursor };
    },

    write(path, fields, { merge = false, timeoutMs } = {}) {
      return commitWrites(async (transaction) => {
        transaction.set(doc(firestore, path), toStoredFields(fields), { merge });
      }, timeoutMs);
    },

    /** Atomically stores `getNext(currentDocumentOrNull)`. A null result writes nothing. */
    update(path, getNext) {
      return commitWrites(async (transaction) => {
        const reference = doc(firestore, path);
        const next = getNext(toDocument(await transaction.get(reference)));
        if (next) transaction.set(reference, toStoredFields(next));
      });
    },

    remove(path) {
      return commitWrites(async (transaction) => {
        transaction.delete(doc(firestore, path));
      });
    },

    /** Skips Firestore's reconnect backoff, which can exceed a minute. */
    reconnect() {
      reconnection = disableNetwork(firestore).then(() => enableNetwork(firestore));
    },
  };
}
