import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_IMPORT_CHARACTERS, MAX_IMPORT_LINES } from '@chalkpost/domain/limits';
import { appendDayHeader } from '@chalkpost/domain/review/dayHeader';
import {
  appendReading,
  appendSharedText,
  collectStrips,
  EMPTY_DRAFT,
  getEditRefusal,
  listActiveWarnings,
  MAX_STRIP_CHARACTERS,
  replaceText,
} from '@chalkpost/domain/review/importDraft';
import { createDraft, createUncertainLine } from './helpers.js';

const PHOTO_DRAFT = createDraft('Monday\nSquat 3x5 180kg\nRow 3x8', [2]);

function listWarningNumbers(draft, ...editedTexts) {
  return listActiveWarnings(editedTexts.reduce(replaceText, draft)).map(({ number }) => number);
}

test('a reading lands after the text in the box, and its warnings move with it', () => {
  const reading = { text: 'Tue\r\nBench 3x5', uncertainLines: [createUncertainLine(2)] };
  const draft = appendReading(createDraft('Mon rest\n'), reading, 'file');
  assert.equal(draft.text, 'Mon rest\n\nTue\nBench 3x5');
  assert.deepEqual(listWarningNumbers(draft), [4]);
});

test('a warning follows its line when lines are inserted above it', () => {
  assert.deepEqual(listWarningNumbers(PHOTO_DRAFT, `Week 1\n\n${PHOTO_DRAFT.text}`), [4]);
});

test('a warning survives an edit on both sides of its line', () => {
  assert.deepEqual(listWarningNumbers(PHOTO_DRAFT, 'Legs\nMon\nSquat 3x5 180kg\nRow 4x8'), [3]);
});

test('a warning ends when its line is edited', () => {
  assert.deepEqual(listWarningNumbers(PHOTO_DRAFT, 'Monday\nSquat 3x5 100kg\nRow 3x8'), []);
});

test('a warning returns when its line is cut and pasted', () => {
  const editedTexts = ['Monday\nRow 3x8', 'Monday\nRow 3x8\nSquat 3x5 180kg'];
  assert.deepEqual(listWarningNumbers(PHOTO_DRAFT, ...editedTexts), [3]);
});

test('a warning does not pass to an equal line', () => {
  const draft = createDraft('Squat\n100x5\n100x5', [2]);
  assert.deepEqual(listWarningNumbers(draft, 'Squat\n100x6\n100x5'), []);
});

test('shared text is added after a draft', () => {
  assert.equal(appendSharedText(createDraft('Mon rest'), 'Tue rest').text, 'Mon rest\n\nTue rest');
});

test('a share that is delivered twice is added once', () => {
  const draft = ['Mon\r\nSquat 3x5\n', 'Mon\r\nSquat 3x5\n'].reduce(appendSharedText, EMPTY_DRAFT);
  assert.deepEqual(draft, { text: 'Mon\nSquat 3x5', sourceKind: 'share', warnings: [] });
});

test('an edit past a limit is refused with that limit', () => {
  const getMessage = (text) => getEditRefusal(EMPTY_DRAFT, text)?.message;
  assert.match(getMessage('x'.repeat(MAX_IMPORT_CHARACTERS + 1)), /100,000 characters/);
  assert.match(getMessage('x\n'.repeat(MAX_IMPORT_LINES + 1)), /3,000 lines/);
  assert.equal(getMessage('x\n'.repeat(MAX_IMPORT_LINES)), undefined);
});

test('a text that is over a limit can be shortened', () => {
  const draft = createDraft('x'.repeat(MAX_IMPORT_CHARACTERS + 10));
  assert.equal(getEditRefusal(draft, draft.text.slice(1)), null);
});

test('strips past the size limit are not stored', () => {
  const strip = 'x'.repeat(MAX_STRIP_CHARACTERS / 2);
  const uncertainLines = [1, 2, 3].map((number) => ({ ...createUncertainLine(number), strip }));
  const strips = collectStrips(createDraft('a\nb\nc', [1, 2, 3]), {}, uncertainLines);
  assert.deepEqual(Object.keys(strips), ['warning-1', 'warning-2']);
});

test('only the stored strips that have a warning are kept', () => {
  const strip = { uri: 'data:image/jpeg;base64,', aspectRatio: 6 };
  const strips = collectStrips(PHOTO_DRAFT, { 'warning-2': strip, 'warning-9': strip }, []);
  assert.deepEqual(strips, { 'warning-2': strip });
});

for (const [text, expectedHeader] of [
  ['', 'Day 1'],
  ['Squat 3x5', 'Day 2'],
  ['## Day 3 - Push\nDips 3x10', 'Day 4'],
  ['Thurs: Squat 3x5\nMonster walks 2x20', 'Friday'],
  ['Sunday rest', 'Monday'],
]) {
  test(`the day added to ${JSON.stringify(text)} is ${expectedHeader}`, () => {
    assert.equal(appendDayHeader(text), `${text}\n\n${expectedHeader}\n`.trimStart());
  });
}
