import { toResult } from '../../../src/services/firestoreQueries';

function createSnapshot(collectionId, data) {
  return {
    id: 'id',
    ref: { parent: { id: collectionId } },
    exists: () => data !== undefined,
    data: () => data,
  };
}

test('a query result omits the malformed exercise of a session', () => {
  const docs = [createSnapshot('sessions', { exercises: { slot: 7 }, sets: {} })];

  expect(toResult({ docs })).toEqual([{ id: 'id', exercises: {}, sets: {} }]);
});

test('a document result omits the malformed value of a health month', () => {
  const snapshot = createSnapshot('health', { values: { '2026-03-01': 9, '2026-03-02': 'many' } });

  expect(toResult(snapshot).values).toEqual({ '2026-03-01': 9 });
});

test('a missing session is null', () => {
  expect(toResult(createSnapshot('sessions', undefined))).toBeNull();
});
