import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  MAX_IMPORT_CHARACTERS,
  MAX_IMPORT_LINES,
  MAX_SLOTS_PER_DAY,
} from '@chalkpost/domain/limits';
import { parseProgramText } from '../../../functions/src/parser/index.js';
import { assertFields, parseLines, parseSlots } from './helpers.js';

test('too many characters are refused with the limit', () => {
  const text = 'a'.repeat(MAX_IMPORT_CHARACTERS + 1);
  assert.throws(() => parseProgramText(text), { reason: 'text-too-long', message: /100,000/ });
});

test('too many lines are refused with the limit', () => {
  const text = 'Squat 3x5\n'.repeat(MAX_IMPORT_LINES + 1);
  assert.throws(() => parseProgramText(text), { reason: 'text-too-long', message: /3,000/ });
});

test('an enormous line is flagged', () => {
  assert.equal(parseLines('squat 3x5 '.repeat(9000)).lines[0].role, 'flagged');
});

test('an enormous set count is flagged and not expanded', () => {
  assertFields(parseSlots('Squat 999999x999999')[0], { reviewState: 'flagged', setTargets: null });
});

test('an enormous range of weeks is flagged and not expanded', () => {
  const { weeks, lines } = parseLines('Weeks 1-9999', 'Squat 3x5');
  assert.equal(lines[0].role, 'flagged');
  assert.equal(weeks.length, 1);
});

test('exercises past the limit of a day are flagged', () => {
  const { lines } = parseLines(...Array(MAX_SLOTS_PER_DAY + 1).fill('Squat 3x5'));
  assert.equal(lines.at(-1).role, 'flagged');
});

test('empty text gives no slots', () => {
  assert.deepEqual(parseSlots(''), []);
});
