import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDays, listSlots } from '@chalkpost/domain/programs';
import { applyAction } from '@chalkpost/domain/review/actions';
import { describeNote } from '@chalkpost/domain/review/notes';
import {
  listDayNotes,
  listSlotNames,
  LUNGE_CONTENT,
  resolveFirstFlag,
  reviewText,
  VAGUE_LINE,
} from './helpers.js';

function convertNote(review, owner) {
  const note = { ...describeNote(review.program, owner, owner.notes), id: 'note' };
  return applyAction(review, { type: 'convertNote', note, changes: LUNGE_CONTENT });
}

test('Accept keeps a line without a guess, as written, in every copy of its day', () => {
  const state = resolveFirstFlag(reviewText(`Mon/Thu\nSquat 3x5\n${VAGUE_LINE}`), 'accept');
  assert.deepEqual(listDayNotes(state), [VAGUE_LINE, VAGUE_LINE]);
});

test('Accept confirms every copy of a guess', () => {
  const review = reviewText('Weeks 1-3\nMonday\nSquat 3x5 180kg', { uncertainNumbers: [3] });
  const { program } = resolveFirstFlag(review, 'accept');
  const reviewStates = listSlots(program).map(({ reviewState }) => reviewState);
  assert.deepEqual(reviewStates, ['accepted', 'accepted', 'accepted']);
});

test('Accept does not resolve a guess that is out of range', () => {
  assert.equal(resolveFirstFlag(reviewText('Squat 3x5 900kg'), 'accept').flags.length, 1);
});

test('Accept adds no note for a header that was only hard to read', () => {
  const state = resolveFirstFlag(
    reviewText('Monday\nSquat 3x5', { uncertainNumbers: [1] }),
    'accept',
  );
  assert.deepEqual([state.flags, listDayNotes(state)], [[], [null]]);
});

test("a model's suggestion enters the program only when it is accepted", () => {
  const transformResult = (result) => ({
    ...result,
    lines: result.lines.map((line) => ({ ...line, suggestion: LUNGE_CONTENT })),
  });
  const review = reviewText(`Squat 3x5\n${VAGUE_LINE}`, { transformResult });
  assert.deepEqual(listSlotNames(review), [['Squat']]);
  assert.deepEqual(listSlotNames(resolveFirstFlag(review, 'accept')), [['Squat', 'Lunge']]);
});

test('Edit inserts an exercise at the position of its line', () => {
  const review = reviewText(`Monday\nSquat 3x5\n${VAGUE_LINE}\nPlank 3x45s`);
  const state = resolveFirstFlag(review, 'edit', LUNGE_CONTENT);
  assert.deepEqual(listSlotNames(state), [['Squat', 'Lunge', 'Plank']]);
});

test('Edit keeps the original text of a guess', () => {
  const { program } = resolveFirstFlag(reviewText('Squat 3x5 900kg'), 'edit', LUNGE_CONTENT);
  assert.equal(listSlots(program)[0].sourceLine, 'Squat 3x5 900kg');
});

test('Turn into note leaves the other slots of the line in place', () => {
  const state = resolveFirstFlag(reviewText('Squat 3x5 100kg, Bench 3x5 900kg'), 'keepAsNote');
  assert.deepEqual(listSlotNames(state), [['Squat']]);
});

test('Turn into note also keeps the notes of the guess', () => {
  const review = reviewText('Squat 3x5 900kg\nkeep your chest up\nPlank 3x45s');
  const state = resolveFirstFlag(review, 'keepAsNote');
  assert.deepEqual(listDayNotes(state), ['Squat 3x5 900kg\nkeep your chest up']);
});

test('a repeated resolution changes nothing', () => {
  const review = reviewText(VAGUE_LINE);
  const action = { type: 'edit', flagId: review.flags[0].id, changes: LUNGE_CONTENT };
  assert.deepEqual(listSlotNames([action, action].reduce(applyAction, review)), [['Lunge']]);
});

test('editing a slot changes its copies, and not an equal slot from another line', () => {
  const review = reviewText('Mon/Thu\nSquat 3x5\nSat\nSquat 3x5');
  const [{ originId }] = listSlots(review.program);
  const state = applyAction(review, { type: 'editSlot', originId, changes: LUNGE_CONTENT });
  assert.deepEqual(listSlotNames(state), [['Lunge'], ['Lunge'], ['Squat']]);
});

test('a note becomes an exercise in every copy of its day', () => {
  const review = reviewText('Mon/Thu\nSquat 3x5\nkeep your chest up\nPlank 3x45s');
  const state = convertNote(review, listSlots(review.program)[0]);
  assert.deepEqual(listSlotNames(state), Array(2).fill(['Squat', 'Lunge', 'Plank']));
  assert.ok(listSlots(state.program).every(({ notes }) => notes === null));
});

test('an exercise made from the note of a rest day makes it a workout', () => {
  const review = reviewText('Mon rest\nsleep well\nTue\nSquat 3x5');
  const { program } = convertNote(review, listDays(review.program)[0]);
  assert.equal(listDays(program)[0].isRest, false);
});

test('removing a note keeps the other notes of its owner', () => {
  const review = reviewText('hey Sam\nsleep well\nMonday\nSquat 3x5');
  const note = describeNote(review.program, review.program, 'hey Sam');
  assert.equal(applyAction(review, { type: 'removeNote', note }).program.notes, 'sleep well');
});
