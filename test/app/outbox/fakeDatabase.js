import { ConnectionError } from '../../../src/utils/errors';

/**
 * A database whose requests wait in `requests` until a test settles them. Like a Firestore
 * transaction, a request reads when it is sent and fails if the document changes before it commits.
 */
export function createFakeDatabase() {
  const documents = new Map();
  const requests = [];

  function update(path, getNext) {
    const readDocument = documents.get(path);
    const document = getNext(readDocument ?? null);
    return new Promise((resolve, reject) => {
      function commitWrite() {
        if (documents.get(path) !== readDocument) return false;
        if (document) documents.set(path, JSON.parse(JSON.stringify(document)));
        return true;
      }
      const fail = (error = new ConnectionError()) => reject(error);
      requests.push({
        document,
        commit: commitWrite,
        fail,
        succeed: () => (commitWrite() ? resolve() : fail()),
      });
    });
  }

  return { documents, requests, update };
}

export function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

/** Runs retry timers and settles each request with `respond` until no request is left. */
export async function drainRequests(database, respond = (request) => request.succeed()) {
  do {
    database.requests.splice(0).forEach(respond);
    await flushPromises();
    jest.runOnlyPendingTimers();
    await flushPromises();
  } while (database.requests.length > 0);
}
