import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { decodeImage } from '../../../functions/src/reading/photo/vision/bitmap.js';
import { hasStrokes } from '../../../functions/src/reading/photo/vision/hasStrokes.js';
import { readFixture } from './fixtures.js';

async function drawOnWall(shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200">
    <rect width="100%" height="100%" fill="#ccc"/>${shapes}</svg>`;
  return decodeImage(await sharp(Buffer.from(svg)).jpeg().toBuffer());
}

/** Returns the word "MON" as a path, so that no font is needed. */
function createWord({ height, colour = '#222', degrees = 0 }) {
  return `<path d="M0 10V0L4 8L8 0V10M11 0H17V10H11ZM20 10V0L26 10V0" fill="none" stroke="${colour}"
    transform="translate(400 300) rotate(${degrees}) scale(${height / 10})"/>`;
}

for (const [description, word] of [
  ['small', { height: 12 }],
  ['large', { height: 160 }],
  ['faint', { height: 30, colour: '#aaa' }],
  ['sideways', { height: 40, degrees: 90 }],
]) {
  test(`finds strokes in one ${description} word`, async () => {
    assert.equal(await hasStrokes(await drawOnWall(createWord(word))), true);
  });
}

test('finds no strokes on a wall with a hard shadow', async () => {
  const bitmap = await drawOnWall('<circle cx="300" cy="300" r="700" opacity="0.5"/>');
  assert.equal(await hasStrokes(bitmap), false);
});

test('finds no strokes on a wiped board with a frame and smears', async () => {
  assert.equal(await hasStrokes(await decodeImage(await readFixture('wiped-board.jpg'))), false);
});
