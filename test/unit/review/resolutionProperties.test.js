import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasUnresolvedFlags, validateProgram } from '@chalkpost/domain/programs';
import { replayActions } from '@chalkpost/domain/review/actions';
import { canAcceptGuess, findGuess } from '@chalkpost/domain/review/flags';
import { createInitialSlot } from '@chalkpost/domain/review/notes';
import { listOwners } from '@chalkpost/domain/review/owners';
import { listReviewRows } from '@chalkpost/domain/review/rows';
import fc from 'fast-check';
import { LUNGE_CONTENT, reviewText } from './helpers.js';

// MARKER becomes a word that occurs in that line alone.
const LINE_TEMPLATES = [
  '',
  'Monday',
  'Tue/Fri',
  'Sat rest',
  'Week 1',
  'Weeks 2-3',
  '3 rounds:',
  '100x5',
  'MARKER squat 3x5 100kg',
  'MARKER press 3x5 900kg',
  'Bench 3x5, MARKER curl 50x5 10kg',
  'Row 3x8, then that MARKER thing I showed you',
  'Row 3x800, then that MARKER thing I showed you',
  'do the MARKER thing from last week',
  'Thu: the usual MARKER',
  'keep your MARKER chest up',
  'after that finish with the MARKER thing that I showed you at the gym and',
  'the other MARKER bits from last time',
];
const MARKER_PATTERN = /zork[a-z]/g;

const lineArbitrary = fc.record({
  template: fc.constantFrom(...LINE_TEMPLATES),
  isUncertain: fc.constantFrom(false, false, true),
});

function createAction({ program }, flag, type) {
  const guess = findGuess(program, flag);
  const { name = LUNGE_CONTENT.name, notes = null } = guess ?? createInitialSlot(flag.text);
  return {
    type: type === 'accept' && !canAcceptGuess(guess) ? 'edit' : type,
    flagId: flag.id,
    changes: flag.kind === 'header' ? {} : { ...LUNGE_CONTENT, name, notes },
  };
}

/** A review with every flag resolved. An edit changes numbers, and keeps the form's initial text. */
const reviewArbitrary = fc
  .tuple(
    fc.array(lineArbitrary, { minLength: 1, maxLength: 12 }),
    fc.array(fc.constantFrom('accept', 'edit', 'keepAsNote'), { minLength: 1 }),
  )
  .map(([lines, types]) => {
    const text = lines
      .map(({ template }, index) => template.replace('MARKER', `zork${'abcdefghijkl'[index]}`))
      .join('\n');
    const uncertainNumbers = lines.flatMap(({ template, isUncertain }, index) =>
      template && isUncertain ? [index + 1] : [],
    );
    const review = reviewText(text, { uncertainNumbers });
    const actions = review.flags.map((flag, index) =>
      createAction(review, flag, types[index % types.length]),
    );
    return {
      ...review,
      actions,
      [fc.toStringMethod]: () => fc.stringify({ text, uncertainNumbers, types }),
    };
  });

function assertForAllReviews(assertReview) {
  fc.assert(fc.property(reviewArbitrary, assertReview), { seed: 7, numRuns: 200 });
}

test("no resolution loses a line's words: the client can read each in a name or a note", () => {
  assertForAllReviews((review) => {
    const visibleText = listOwners(replayActions(review).program)
      .flatMap(({ title, name, notes }) => [title, name, notes])
      .join(' ');
    const markers = review.program.sourceText.match(MARKER_PATTERN) ?? [];
    assert.deepEqual(
      markers.filter((marker) => !visibleText.includes(marker)),
      [],
    );
  });
});

test('resolving every flag gives a valid program without flags', () => {
  assertForAllReviews((review) => {
    const { program, flags } = replayActions(review);
    assert.deepEqual(flags, []);
    assert.equal(hasUnresolvedFlags(validateProgram(program)), false);
  });
});

test('ids stay unique', () => {
  assertForAllReviews((review) => {
    const ids = listOwners(replayActions(review).program).map(({ id }) => id);
    assert.equal(new Set(ids).size, ids.length);
  });
});

test('every flag has a row', () => {
  assertForAllReviews((review) => {
    const listedFlags = new Set(listReviewRows(review).flatMap(({ flag }) => flag ?? []));
    assert.equal(listedFlags.size, review.flags.length);
  });
});
