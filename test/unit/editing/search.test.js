import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesQuery } from '@chalkpost/domain/search';

const TEXTS = ['José: strength (phase 2)', 'Back squat'];

for (const [query, expected] of [
  ['', true],
  ['JOSE', true],
  [' squat  strength ', true],
  ['(phase', true],
  ['squat bench', false],
]) {
  test(`matchesQuery is ${expected} for "${query}"`, () => {
    assert.equal(matchesQuery(TEXTS, query), expected);
  });
}
