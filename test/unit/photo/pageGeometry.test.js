import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rotatePoint } from '../../../functions/src/reading/photo/geometry.js';
import {
  getWritingAxis,
  projectOntoPage,
} from '../../../functions/src/reading/photo/layout/pageGeometry.js';
import { groupIntoRows, mergeWords } from '../../../functions/src/reading/photo/layout/rows.js';

const ROW_INDEXES = [-2, -1, 0, 1, 2];

function createBox(x, y, angle = 0) {
  return { x, y, angle, width: 200, height: 40, isDirected: true };
}

function createTwoColumnPage(angle) {
  return ROW_INDEXES.flatMap((index) =>
    [0, 800]
      .map((x) => rotatePoint({ x, y: 60 * index }, angle))
      .map(({ x, y }) => createBox(x, y, angle)),
  );
}

function listRowLengths(boxes) {
  return groupIntoRows(projectOntoPage(boxes, getWritingAxis(boxes))).map((row) => row.length);
}

test('the writing axis ignores a note written up the margin', () => {
  const boxes = [createBox(-200, 0, 1.5), ...createTwoColumnPage(0.2)];
  assert.equal(getWritingAxis(boxes), 0.2);
});

test('rows stay together on a tilted page', () => {
  assert.deepEqual(listRowLengths(createTwoColumnPage(0.25)), [2, 2, 2, 2, 2]);
});

test('rows stay together when perspective fans them out', () => {
  const boxes = ROW_INDEXES.flatMap((index) => {
    const slope = 0.025 * index;
    return [0, 800].map((x) => createBox(x, 60 * index + slope * x, Math.atan(slope)));
  });
  assert.deepEqual(listRowLengths(boxes), [2, 2, 2, 2, 2]);
});

test('words a small gap apart become one segment', () => {
  assert.equal(mergeWords(projectOntoPage([createBox(0, 0), createBox(220, 0)], 0)).length, 1);
});

test('columns a small gap apart stay separate', () => {
  const boxes = ROW_INDEXES.flatMap((index) => [0, 220].map((x) => createBox(x, 60 * index)));
  assert.equal(mergeWords(projectOntoPage(boxes, 0)).length, boxes.length);
});

test('a fragment inside a word does not split its line', () => {
  const fragment = { ...createBox(130, 0), width: 30, height: 10 };
  const boxes = [createBox(0, 0), createBox(210, 4), fragment];
  assert.equal(mergeWords(projectOntoPage(boxes, 0)).length, 1);
});
