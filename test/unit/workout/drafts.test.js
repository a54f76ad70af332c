import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createExerciseChange } from '@chalkpost/domain/workout/changes';
import {
  getAddedSetDrafts,
  getEditDrafts,
  getTargetDrafts,
} from '@chalkpost/domain/workout/drafts';
import {
  applyChanges,
  buildFinishedSession,
  buildPlans,
  buildSession,
  buildSets,
  listLoads,
  logSet,
} from './builders.js';

/** Applies each `[setIndex, fields]` of `edits` in turn, and returns the resulting plan. */
function applyEdits(edits, { session = buildSession({ dayOffset: 7 }), lastSets = [] } = {}) {
  const history = [buildFinishedSession({ sets: lastSets })];
  const drafts = {};
  for (const [setIndex, fields] of edits) {
    const [plan] = buildPlans(session, { history, drafts });
    Object.assign(
      drafts,
      getEditDrafts(plan, setIndex, { ...plan.rows[setIndex].values, ...fields }),
    );
  }
  return buildPlans(session, { history, drafts })[0];
}

test('an edit carries to the equal rows below, not above', () => {
  assert.deepEqual(listLoads(applyEdits([[1, { loadKg: 105 }]])), [100, 105, 105]);
});

test('a second edit carries again', () => {
  assert.deepEqual(
    listLoads(
      applyEdits([
        [0, { loadKg: 105 }],
        [0, { loadKg: 110 }],
      ]),
    ),
    [110, 110, 110],
  );
});

test('an edit leaves rows with another load unchanged', () => {
  const plan = applyEdits([[0, { loadKg: 105, reps: 3 }]], { lastSets: buildSets(100, 90, 80) });
  assert.deepEqual(
    plan.rows.map(({ values }) => [values.reps, values.loadKg]),
    [
      [3, 105],
      [5, 90],
      [5, 80],
    ],
  );
});

test('a load carries to rows that differ only in reps, which they keep', () => {
  const lastSets = [8, 7, 6].map((reps) => ({ reps, loadKg: 100 }));
  const plan = applyEdits([[0, { loadKg: 105 }]], { lastSets });
  assert.deepEqual(
    plan.rows.map(({ values }) => [values.reps, values.loadKg]),
    [
      [8, 105],
      [7, 105],
      [6, 105],
    ],
  );
});

test('an edit skips a row that the client has edited', () => {
  assert.deepEqual(
    listLoads(
      applyEdits([
        [2, { reps: 8 }],
        [0, { loadKg: 105 }],
      ]),
    ),
    [105, 105, 100],
  );
});

test('an edit skips a logged row', () => {
  const session = logSet(buildSession({ dayOffset: 7 }), { setIndex: 1, reps: 5, loadKg: 100 });
  assert.deepEqual(listLoads(applyEdits([[0, { loadKg: 105 }]], { session })), [105, 100, 105]);
});

test('taking the target fills the rows that are not logged', () => {
  const history = [buildFinishedSession({ sets: buildSets(90, 90, 90) })];
  const session = logSet(buildSession({ dayOffset: 7 }), { reps: 5, loadKg: 90 });
  const drafts = getTargetDrafts(buildPlans(session, { history })[0]);
  assert.deepEqual(listLoads(buildPlans(session, { history, drafts })[0]), [90, 100, 100]);
});

test('an added set copies the row above it', () => {
  const session = logSet(buildSession(), { setIndex: 2, reps: 5, loadKg: 110 });
  const drafts = getAddedSetDrafts(buildPlans(session)[0]);
  const extended = applyChanges(
    session,
    createExerciseChange(session, 'slot0', { setCount: 4 }, 1),
  );
  assert.deepEqual(listLoads(buildPlans(extended, { drafts })[0]), [100, 100, 110, 110]);
});
