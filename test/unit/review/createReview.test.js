import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PROGRAM_BYTES } from '@chalkpost/domain/limits';
import { isReviewOf } from '@chalkpost/domain/review/createReview';
import { countLinesToCheck } from '@chalkpost/domain/review/flags';
import { findNextFlagRow, getWeekLineRange, listReviewRows } from '@chalkpost/domain/review/rows';
import { createDraft, listDayNotes, resolveFirstFlag, reviewText, VAGUE_LINE } from './helpers.js';

test('a text without a recognised day gets one for its accepted lines', () => {
  assert.deepEqual(listDayNotes(resolveFirstFlag(reviewText(VAGUE_LINE), 'accept')), [VAGUE_LINE]);
});

test('two guesses on one line are one line to check, each with its own reason', () => {
  const { flags } = reviewText('Squat 3x5 900kg, Plank 3x0s');
  assert.equal(countLinesToCheck(flags), 1);
  assert.match(flags[0].reason, /^Load/);
  assert.match(flags[1].reason, /^Seconds/);
});

test('a program that is too large to store is refused', () => {
  const transformResult = (result) => ({ ...result, notes: 'x'.repeat(MAX_PROGRAM_BYTES) });
  assert.throws(() => reviewText('Squat 3x5', { transformResult }), {
    reason: 'program-too-large',
  });
});

test('a review belongs to one text, unit and set of warnings', () => {
  const review = reviewText('Squat 3x5');
  assert.equal(isReviewOf(review, createDraft('Squat 3x5'), 'kg'), true);
  assert.equal(isReviewOf(review, createDraft('Squat 3x6'), 'kg'), false);
  assert.equal(isReviewOf(review, createDraft('Squat 3x5'), 'lb'), false);
  assert.equal(isReviewOf(review, createDraft('Squat 3x5', [1]), 'kg'), false);
});

test('a flag is listed between the slots that surround its line', () => {
  const rows = listReviewRows(reviewText(`Monday\nSquat 3x5\n${VAGUE_LINE}\nPlank 3x45s`));
  assert.deepEqual(
    rows.map(({ type }) => type),
    ['week', 'day', 'slot', 'flag', 'slot'],
  );
});

test('the next flag skips copies and wraps around', () => {
  const review = reviewText(`Mon/Thu\nSquat 3x5 900kg\n${VAGUE_LINE}`);
  const [firstFlag, secondFlag] = review.flags;
  const rows = listReviewRows(review);
  const nextFlags = [null, firstFlag.id, secondFlag.id].map((id) => findNextFlagRow(rows, id).flag);
  assert.deepEqual(nextFlags, [firstFlag, secondFlag, firstFlag]);
});

test("a week's source starts after the last slot of the week before", () => {
  const { program } = reviewText('Week 1\nSquat 3x5\nWeek 2\nSquat 3x6\nsleep well');
  assert.deepEqual(getWeekLineRange(program, 1), { first: 3, last: Infinity });
});
