import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSessionRows } from '@chalkpost/domain/exportRows';
import { formatModifiers, formatPrescription } from '@chalkpost/domain/format';
import { MAX_COMMENT_LENGTH, RANGES } from '@chalkpost/domain/limits';
import { sanitizeHealthMonth, sanitizeSession } from '@chalkpost/domain/schemas/storedLogs';
import { createExerciseChange, createSwapChange } from '@chalkpost/domain/workout/changes';
import { getSessionTotals } from '@chalkpost/domain/workout/totals';
import {
  applyChanges,
  buildPlans,
  buildSession,
  logSet,
  PLANK,
  PUSH_UP,
  SQUAT,
} from '../workout/builders.js';

const PYRAMID = {
  ...SQUAT,
  sets: 2,
  setTargets: [{ repsMin: 5, loadKg: 0 }, { toFailure: true }],
  group: 'A',
  tempo: '3-1-1',
  notes: 'Brace',
  demoUrl: 'https://example.com/squat',
};
const SESSION = logSet(buildSession({ slots: [SQUAT, PUSH_UP, PLANK, PYRAMID] }), { reps: 5 });
const ARBITRARY_VALUES = [null, undefined, true, -1, 1e9, NaN, '', 'text', [null], { toString: 1 }];

function changeExercise(fields) {
  return applyChanges(SESSION, createExerciseChange(SESSION, 'slot0', fields, 1));
}

function replaceExercise(exercise) {
  return { ...SESSION, exercises: { ...SESSION.exercises, slot0: exercise } };
}

/** Lists the copies of `object` in which one field has one of ARBITRARY_VALUES. */
function listMutations(object) {
  return Object.keys(object).flatMap((field) =>
    ARBITRARY_VALUES.map((value) => ({ ...object, [field]: value })),
  );
}

const APP_SESSIONS = {
  'a logged set': SESSION,
  'a deload': buildSession({ slots: [SQUAT, PLANK], isDeload: true, deloadFactor: 0.1 }),
  'a swap': applyChanges(SESSION, createSwapChange(SESSION, 'slot0', '🏋', 1)),
  'a skipped exercise': changeExercise({ isSkipped: true }),
  'the most sets': changeExercise({ setCount: RANGES.sets.max }),
  'the longest comment': changeExercise({ comment: 'x'.repeat(MAX_COMMENT_LENGTH) }),
};

for (const [description, session] of Object.entries(APP_SESSIONS)) {
  test(`a session with ${description} is read unchanged`, () => {
    assert.deepEqual(sanitizeSession(session), session);
  });
}

test('a malformed exercise is omitted and the others are kept', () => {
  const { exercises } = sanitizeSession(replaceExercise(null));
  assert.deepEqual(Object.keys(exercises), ['slot1', 'slot2', 'slot3']);
});

test('the sets of a malformed exercise are not in the totals', () => {
  assert.equal(getSessionTotals(sanitizeSession(replaceExercise(null))).setCount, 0);
});

test('no value in any field of an exercise garbles its log or its export', () => {
  const { slot0 } = SESSION.exercises;
  const exercises = [
    ...ARBITRARY_VALUES,
    ...listMutations(slot0),
    ...listMutations(slot0.target).map((target) => ({ ...slot0, target })),
  ];
  for (const exercise of exercises) {
    const session = sanitizeSession(replaceExercise(exercise));
    const labels = buildPlans(session).flatMap(({ target, unit, swappedFrom }) => [
      swappedFrom,
      ...formatPrescription(target, unit),
      ...formatModifiers(target),
    ]);
    const cells = getSessionRows(session).flatMap(Object.values);
    assert.doesNotMatch([...labels, ...cells].join(' '), /NaN|undefined|\[object/);
  }
});

test('a health month keeps only plausible numbers on real dates', () => {
  const validValues = { '2026-02-01': 0.01, '2026-02-02': 85_000 };
  const invalidValues = {
    '2026-02-03': 0,
    '2026-02-04': '7',
    '2026-02-05': 1e308,
    '2026-02-31': 5,
  };
  const { values } = sanitizeHealthMonth({ values: { ...validValues, ...invalidValues } });
  assert.deepEqual(values, validValues);
});
