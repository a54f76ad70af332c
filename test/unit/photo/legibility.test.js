import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureLegibility } from '../../../functions/src/reading/photo/decoding/legibility.js';
import { createFrames } from './frames.js';

function isConclusive(...parts) {
  return measureLegibility(createFrames(...parts)).isConclusive;
}

test('counts letters and digits other than rings and bars', () => {
  assert.equal(measureLegibility(createFrames('Row 3x10')).characterCount, 4);
});

test('a long line that is read with certainty is conclusive', () => {
  assert.equal(isConclusive('Back squat 4x6'), true);
});

test('a long line with two doubtful letters is inconclusive', () => {
  const doubtfulLetter = { g: 0.6, q: 0.4 };
  assert.equal(isConclusive('9xt ', doubtfulLetter, 'enbs kce', doubtfulLetter), false);
});

test('a short word is inconclusive', () => {
  assert.equal(isConclusive('Rest'), false);
});

test('a line of characters that could be flipped ones is inconclusive', () => {
  assert.equal(isConclusive('9 9 9 8 8 8 x dn'), false);
});

test('a row of rings is conclusive', () => {
  assert.equal(isConclusive('0000o00000'), true);
});

test('rings and bars around another character are inconclusive', () => {
  assert.equal(isConclusive('001 01x01'), false);
});

test('a line with nothing legible is inconclusive', () => {
  assert.equal(isConclusive({ '': 1 }), false);
});
