import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  decodeGreedily,
  getLogLikelihood,
  searchTexts,
} from '../../../functions/src/reading/photo/decoding/ctc.js';
import { createFrames } from './frames.js';

const createFrame = (probabilities) => new Map(Object.entries(probabilities));
const FAINT_FIVE = [
  { 5: 0.4, '': 0.6 },
  { 5: 0.4, '': 0.6 },
].map(createFrame);

test('greedy decoding merges repeats unless a blank separates them', () => {
  const frames = [{ 1: 1 }, { 1: 1 }, { '': 1 }, { 1: 1 }, { 0: 1 }].map(createFrame);
  assert.equal(decodeGreedily(frames), '110');
});

test('the likelihood of a text sums all of its paths', () => {
  const expected = 0.4 * 0.6 + 0.6 * 0.4 + 0.4 * 0.4;
  assert.ok(Math.abs(Math.exp(getLogLikelihood(FAINT_FIVE, '5')) - expected) < 0.001);
});

test('beam search finds a character that is the likeliest in no single frame', () => {
  assert.equal(searchTexts(FAINT_FIVE, () => 0)[0], '5');
});

test('beam search ranks by the prior where the frames are close', () => {
  const scorePrefix = (text) => (text === 'b' ? 0 : -2);
  assert.equal(searchTexts(createFrames({ a: 0.6, b: 0.4 }), scorePrefix)[0], 'b');
});

test('beam search survives a long run of characters outside ASCII', () => {
  const frames = [...createFrames('5'), ...Array.from({ length: 200 }, () => createFrame({}))];
  assert.equal(searchTexts(frames, () => 0)[0], '5');
});
