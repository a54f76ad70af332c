import assert from 'node:assert/strict';
import { test } from 'node:test';
import { composeLines } from '../../../functions/src/reading/photo/layout/composeLines.js';
import {
  CROSSES_COLUMNS,
  HARD_TO_READ,
  MISSING_CELL,
  MISSING_SET_COUNT,
  SCREEN_TEXT,
} from '../../../functions/src/reading/photo/reasons.js';

const CHARACTER_WIDTH = 16;
const LINE_HEIGHT = 30;
const ROW_PITCH = 50;
const PHOTO_SIZE = { width: 1600, height: 1200 };
const SCREENSHOT_SIZE = { width: 480, height: 1000 };

/** Turns text separated by two or more spaces into segments. "?" adds a warning; "~" is unread. */
function createSegments(pageRows) {
  return pageRows.flatMap((rowText, rowIndex) =>
    [...rowText.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => {
      const [left, width] = [index * CHARACTER_WIDTH, text.length * CHARACTER_WIDTH];
      const middle = (rowIndex + 0.5) * ROW_PITCH;
      return {
        text: text.replace(/[?~]/g, ''),
        warning: text.endsWith('?') ? 'unclear' : null,
        box: { x: left + width / 2, y: middle, width, height: LINE_HEIGHT, angle: 0 },
        left,
        right: left + width,
        middle,
        height: LINE_HEIGHT,
      };
    }),
  );
}

function listLines(pageRows, imageSize = PHOTO_SIZE) {
  return composeLines(createSegments(pageRows), imageSize)
    .filter(({ text }) => text)
    .map(({ text, warning }) => (warning ? [text, warning] : text));
}

test('reads days in columns one after the other', () => {
  const lines = listLines([
    'Mon            Wed       Fri',
    'Squat 3x5      Rest      Bench 5x5',
    'Dips 3x8                Curl 2x12',
  ]);
  assert.deepEqual(lines, [
    'Mon',
    'Squat 3x5',
    'Dips 3x8',
    'Wed',
    'Rest',
    'Fri',
    'Bench 5x5',
    'Curl 2x12',
  ]);
});

test('reads a grid of days in the order of the week', () => {
  const lines = listLines([
    'Monday              Tuesday',
    'Squat 3x5           Bench 5x5',
    'Thursday            Friday',
    'Dips 3x8            Curl 2x12',
  ]);
  assert.deepEqual(
    lines.filter((text) => text.endsWith('day')),
    ['Monday', 'Tuesday', 'Thursday', 'Friday'],
  );
});

test('keeps numbers on the right with their exercise', () => {
  const lines = listLines([
    'Back squat                       3x5 100kg',
    'Bench press                      5x5 60kg',
  ]);
  assert.deepEqual(lines, ['Back squat 3x5 100kg', 'Bench press 5x5 60kg']);
});

test('keeps an outdented day above its exercises', () => {
  const pageRows = [
    'Mon',
    '    Squat 3x5',
    '    Dips 3x8',
    '    Tue',
    '    Curl 2x12',
    'Sat',
    '    Bench 5x5',
  ];
  assert.deepEqual(
    listLines(pageRows),
    pageRows.map((text) => text.trim()),
  );
});

test('flags a line that runs into the next column', () => {
  const lines = listLines([
    'Mon               Wed',
    'Squat 3x5         Bench 5x5',
    'Leg press 3x12 90 Curl 2x12',
    'Dips 3x8          Row 4x10',
  ]);
  assert.deepEqual(lines[2], ['Leg press 3x12 90 Curl 2x12', CROSSES_COLUMNS]);
});

const TABLE_HEADER = 'Exercise        Sets    Reps    Load     Rest';

test('keeps table cells under their heading past an empty cell', () => {
  const lines = listLines([TABLE_HEADER, 'Dips            3       8                90s']);
  assert.deepEqual(lines, ['Dips 3x8, rest 90s']);
});

test("carries a cell's warning to its line", () => {
  const lines = listLines([TABLE_HEADER, 'Squat           3       8?      60kg     90s']);
  assert.deepEqual(lines, [['Squat 3x8 @ 60kg, rest 90s', 'unclear']]);
});

test('flags a table row with no set count', () => {
  const [[, warning]] = listLines([TABLE_HEADER, 'Squat                   8       60kg     90s']);
  assert.equal(warning, MISSING_CELL);
});

test('flags a lift with no load where the others have one', () => {
  const lines = listLines([
    TABLE_HEADER,
    'Squat           3       8       60kg     90s',
    'Hammer curl     3       12               60s',
  ]);
  assert.deepEqual(lines[1], ['Hammer curl 3x12, rest 60s', MISSING_CELL]);
});

test('joins an exercise name that wraps in its cell', () => {
  const lines = listLines([
    TABLE_HEADER,
    'Bulgarian       3       8       20kg     90s',
    'split squat',
  ]);
  assert.deepEqual(lines, ['Bulgarian split squat 3x8 @ 20kg, rest 90s']);
});

test('keeps a line in which nothing was read, flagged', () => {
  assert.deepEqual(listLines(['Squat 3x5', '~~~~~~~~']), [
    'Squat 3x5',
    ['[unreadable]', HARD_TO_READ],
  ]);
});

test('flags a line that has an unread mark beside it', () => {
  assert.deepEqual(listLines(['Squat 3x5  ~~']), [['Squat 3x5 [unreadable]', HARD_TO_READ]]);
});

test('ignores an isolated speck', () => {
  assert.deepEqual(listLines(['Squat 3x5', '                ~~']), ['Squat 3x5']);
});

test('flags a handwritten name that is not in the catalogue', () => {
  assert.deepEqual(listLines(['Headns 3x8']), [['Headns 3x8', 'Check "Headns" against the photo']]);
});

test('flags an unknown word before a known exercise', () => {
  assert.deepEqual(listLines(['Jnented row 3x8']), [
    ['Jnented row 3x8', 'Check "Jnented" against the photo'],
  ]);
});

test('flags a handwritten heading with no known word', () => {
  assert.deepEqual(listLines(['Conday']), [['Conday', 'Check "Conday" against the photo']]);
});

test('does not flag a handwritten note for one unknown word', () => {
  assert.deepEqual(listLines(['Great work Siobhan']), ['Great work Siobhan']);
});

test('flags an exercise with no set count where the others have one', () => {
  const lines = listLines(['Squat 3x5', 'Dead hang 20s', 'Dips 3x8']);
  assert.deepEqual(lines, ['Squat 3x5', ['Dead hang 20s', MISSING_SET_COUNT], 'Dips 3x8']);
});

test('flags a squat that is lighter than the bar', () => {
  assert.deepEqual(listLines(['Squat 3x6 15 lbs']), [
    ['Squat 3x6 15 lbs', 'Check "15" against the photo'],
  ]);
});

test('does not flag a light dumbbell', () => {
  assert.deepEqual(listLines(['Hammer curl 3x10 15 lbs']), ['Hammer curl 3x10 15 lbs']);
});

test('does not ask for set counts in a circuit', () => {
  const pageRows = ['4 rounds', '10 burpees', '20 lunges'];
  assert.deepEqual(listLines(pageRows), pageRows);
});

test('moves the small time under a chat message to the screen text', () => {
  const segments = createSegments(['9:05', '', '', 'Plank', '19:42', 'Dips 3x8']);
  segments[2].box.height = 0.7 * LINE_HEIGHT;
  const lines = composeLines(segments, SCREENSHOT_SIZE);
  assert.equal(lines.at(-1).text, 'Note: also on screen: 9:05 19:42');
});

test('keeps a time that is typed in a chat message', () => {
  const lines = listLines(['9:05', '', '', 'Plank', '1:30'], SCREENSHOT_SIZE);
  assert.deepEqual(lines.slice(0, 2), ['Plank', '1:30']);
});

test("gathers a screenshot's own labels on one flagged line", () => {
  const lines = listLines(
    ['9:05        80%', 'Chats', '', 'Squat 3x5', 'Delivered'],
    SCREENSHOT_SIZE,
  );
  assert.deepEqual(lines, [
    'Squat 3x5',
    ['Note: also on screen: 9:05 80% Chats Delivered', SCREEN_TEXT],
  ]);
});

test('leaves a time at the top of a whiteboard where it is', () => {
  assert.deepEqual(listLines(['12:00 AMRAP', '10 burpees']), ['12:00 AMRAP', '10 burpees']);
});
