import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import * as serverQueryBuilders from '../../../functions/src/queries.js';
import { isServedByAutomaticIndexes, isServedByCompositeIndex } from './indexCoverage.js';

const ROOT_URL = new URL('../../../', import.meta.url);
const APP_QUERIES_URL = new URL('src/services/queries/', ROOT_URL);
/** Valid as an id and as a date. */
const SAMPLE_ARGUMENT = '2026-03-02';

const { indexes, fieldOverrides } = JSON.parse(
  await readFile(new URL('firestore.indexes.json', ROOT_URL)),
);

const buildersBySource = { server: serverQueryBuilders };
for (const fileName of await readdir(APP_QUERIES_URL)) {
  buildersBySource[`app ${fileName}`] = await import(new URL(fileName, APP_QUERIES_URL));
}

/** Calls `buildQuery` with every argument, and with each one null, which can drop a filter. */
function listVariants(buildQuery) {
  const allArguments = Array(buildQuery.length).fill(SAMPLE_ARGUMENT);
  const argumentLists = [
    allArguments,
    ...allArguments.map((_, index) => allArguments.with(index, null)),
  ];
  return argumentLists.map((queryArguments) => buildQuery(...queryArguments));
}

function isServed(query) {
  return (
    isServedByAutomaticIndexes(query, fieldOverrides) ||
    indexes.some((index) => isServedByCompositeIndex(query, index))
  );
}

for (const [source, builders] of Object.entries(buildersBySource)) {
  describe(source, () => {
    for (const [name, buildQuery] of Object.entries(builders)) {
      test(`${name} has an index`, () => {
        assert.deepEqual(
          listVariants(buildQuery).filter((query) => !isServed(query)),
          [],
        );
      });
    }
  });
}

test('every composite index serves a query', () => {
  const queries = Object.values(buildersBySource).flatMap(Object.values).flatMap(listVariants);

  const unusedIndexes = indexes.filter(
    (index) => !queries.some((query) => isServedByCompositeIndex(query, index)),
  );
  assert.deepEqual(unusedIndexes, []);
});

describe('the check itself rejects', () => {
  const path = 'links/link1/messages';

  test('a query of an exempt field', () => {
    assert.equal(isServed({ path, where: [['body', '==', 'Hello']] }), false);
  });

  test('a filter with an order that no index has', () => {
    assert.equal(
      isServed({ path, where: [['threadId', '==', 'link1']], orderBy: ['sentAt', 'asc'] }),
      false,
    );
  });
});
