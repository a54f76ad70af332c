import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildExerciseSeries, listLoggedExercises } from '@chalkpost/domain/workout/progress';
import { findRecords, listRecordCandidateKeys } from '@chalkpost/domain/workout/records';
import {
  buildFinishedSession,
  buildPlans,
  buildSets,
  logSet,
  PLANK,
  PUSH_UP,
  SQUAT,
  UNITS,
} from './builders.js';

/** Builds one session a day, oldest first, from each list of sets. */
function buildHistory(setLists, slot = SQUAT) {
  return setLists.map((sets, dayOffset) =>
    buildFinishedSession({ slots: [slot], sets, dayOffset }),
  );
}

function describeRecords(history, session = history.at(-1)) {
  return findRecords(session, history).map(
    ({ metric, value }) => `${metric.label} ${metric.format(value, 'kg')}`,
  );
}

function getValuesByMetric(history) {
  const allSeries = buildExerciseSeries(history, history[0].exerciseKeys[0]);
  return Object.fromEntries(
    allSeries.map(({ metric, points }) => [metric.id, points.map(({ value }) => value)]),
  );
}

test('a heavier load is a record', () => {
  assert.deepEqual(describeRecords(buildHistory([buildSets(100), buildSets(105)])), [
    'Best load 105 kg',
  ]);
});

test('more reps at the same load are an estimated one-rep max record', () => {
  assert.deepEqual(describeRecords(buildHistory([buildSets(100), [{ reps: 6, loadKg: 100 }]])), [
    'Est. 1RM 120 kg',
  ]);
});

test('a first attempt is no record', () => {
  assert.deepEqual(describeRecords(buildHistory([buildSets(100)])), []);
});

test('exceeding last time but not an older best is no record', () => {
  assert.deepEqual(
    describeRecords(buildHistory([buildSets(120), buildSets(100), buildSets(105)])),
    [],
  );
});

test('a later session does not cancel a record', () => {
  const history = buildHistory([buildSets(100), buildSets(105), buildSets(110)]);
  assert.deepEqual(describeRecords(history, history[1]), ['Best load 105 kg']);
});

test('a slower time over the same distance is no record', () => {
  const runs = [1500, 1600].map((seconds) => [{ seconds, distanceM: 5000 }]);
  assert.deepEqual(describeRecords(buildHistory(runs, { ...PLANK, name: 'Run' })), []);
});

test('an exercise that recent sessions already equal is no record candidate', () => {
  const history = buildHistory([buildSets(100), buildSets(100)]);
  assert.deepEqual(listRecordCandidateKeys(history[1], history), []);
});

test('an exercise that is absent from recent sessions is a record candidate', () => {
  assert.deepEqual(listRecordCandidateKeys(buildHistory([buildSets(100)])[0], []), ['back-squat']);
});

test('records follow a correction of 375 to 37.5', () => {
  const [mistyped, next] = buildHistory([buildSets(375), buildSets(40)]);
  assert.deepEqual(describeRecords([logSet(mistyped, { reps: 5, loadKg: 37.5 }), next]), [
    'Best load 40 kg',
  ]);
});

test('charts follow a correction of 375 to 37.5', () => {
  const [mistyped, next] = buildHistory([buildSets(375), buildSets(40)]);
  assert.deepEqual(
    getValuesByMetric([logSet(mistyped, { reps: 5, loadKg: 37.5 }), next]).load,
    [37.5, 40],
  );
});

test('a lift charts best load, volume and estimated one-rep max', () => {
  const history = buildHistory([
    [
      { reps: 6, loadKg: 100 },
      { reps: 1, loadKg: 110 },
    ],
  ]);
  assert.deepEqual(getValuesByMetric(history), { load: [110], volume: [710], oneRepMax: [120] });
});

test('a bodyweight move charts reps', () => {
  assert.deepEqual(getValuesByMetric(buildHistory([[{ reps: 12 }, { reps: 9 }]], PUSH_UP)), {
    reps: [12],
    totalReps: [21],
  });
});

test('a hold charts seconds', () => {
  assert.deepEqual(getValuesByMetric(buildHistory([[{ seconds: 45 }]], PLANK)), { seconds: [45] });
});

test('only exercises with a logged set can be charted', () => {
  const session = buildFinishedSession({ slots: [SQUAT, PLANK], sets: buildSets(100) });
  assert.deepEqual(
    listLoggedExercises([session], UNITS).map(({ name }) => name),
    ['Squat'],
  );
});

test('each logged set is compared with its target', () => {
  const [plan] = buildPlans(buildFinishedSession({ sets: buildSets(100, 105, 95) }));
  assert.deepEqual(
    plan.rows.map(({ comparison }) => comparison),
    ['equal', 'above', 'below'],
  );
});
