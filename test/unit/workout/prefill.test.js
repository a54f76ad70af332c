import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSwapChange } from '@chalkpost/domain/workout/changes';
import { listKeysWithoutHistory } from '@chalkpost/domain/workout/prefill';
import {
  applyChanges,
  buildFinishedSession,
  buildPlans,
  buildSession,
  buildSets,
  listLoads,
  logSet,
  PLANK,
  PUSH_UP,
  SQUAT,
} from './builders.js';

function getNextPlans(history, slots = [SQUAT]) {
  return buildPlans(buildSession({ slots, dayOffset: 28 }), { history });
}

test('without history, a set is prefilled from its target', () => {
  const [plan] = getNextPlans([]);
  assert.deepEqual(plan.rows[0].values, { reps: 5, loadKg: 100, seconds: null, distanceM: null });
});

test('per-set targets prefill their own rows', () => {
  const setTargets = [60, 80, 100].map((loadKg) => ({ repsMin: 5, loadKg }));
  assert.deepEqual(listLoads(getNextPlans([], [{ ...SQUAT, setTargets }])[0]), [60, 80, 100]);
});

test("last time's 100, 90, 80 prefill as 100, 90, 80", () => {
  const history = [buildFinishedSession({ sets: buildSets(100, 90, 80) })];
  assert.deepEqual(listLoads(getNextPlans(history)[0]), [100, 90, 80]);
});

test('each set index takes its own most recent log, or else the target', () => {
  const history = [
    buildFinishedSession({ sets: buildSets(70, 75) }),
    buildFinishedSession({ sets: buildSets(80), dayOffset: 7 }),
  ];
  assert.deepEqual(listLoads(getNextPlans(history)[0]), [80, 75, 100]);
});

test('an alias shares the history of its exercise', () => {
  const history = [
    buildFinishedSession({ slots: [{ ...SQUAT, name: 'RDL' }], sets: buildSets(70) }),
  ];
  const [plan] = getNextPlans(history, [{ ...SQUAT, name: 'Romanian deadlifts' }]);
  assert.equal(plan.rows[0].values.loadKg, 70);
});

test('a variant has its own history', () => {
  const history = [buildFinishedSession({ sets: buildSets(70) })];
  assert.equal(getNextPlans(history, [{ ...SQUAT, name: 'Front squat' }])[0].lastTime, null);
});

test('a top set and back-off sets of one lift keep separate histories', () => {
  const slots = [
    { ...SQUAT, sets: 1 },
    { ...SQUAT, sets: 1 },
  ];
  const sets = [
    { reps: 1, loadKg: 140 },
    { slotId: 'slot1', setIndex: 0, reps: 8, loadKg: 90 },
  ];
  assert.deepEqual(getNextPlans([buildFinishedSession({ slots, sets })], slots).map(listLoads), [
    [140],
    [90],
  ]);
});

test('the open workout is not its own history', () => {
  const session = logSet(buildSession(), { reps: 5, loadKg: 70 });
  assert.equal(buildPlans(session, { history: [session] })[0].lastTime, null);
});

test('an unticked set is not history', () => {
  const session = logSet(buildFinishedSession({ sets: buildSets(70) }), {
    loadKg: 70,
    isRemoved: true,
  });
  assert.deepEqual(listLoads(getNextPlans([session])[0]), [100, 100, 100]);
});

test('the prefill follows a correction of 375 to 37.5', () => {
  const corrected = logSet(buildFinishedSession({ sets: buildSets(375) }), {
    reps: 5,
    loadKg: 37.5,
  });
  assert.equal(getNextPlans([corrected])[0].rows[0].values.loadKg, 37.5);
});

test('seconds from a timed log do not prefill a set of reps', () => {
  const history = [
    buildFinishedSession({ slots: [{ ...PLANK, name: 'Push-up' }], sets: [{ seconds: 30 }] }),
  ];
  const [plan] = getNextPlans(history, [PUSH_UP]);
  assert.deepEqual(plan.rows[0].values, { reps: 10, loadKg: null, seconds: null, distanceM: null });
});

test('a slot without reps or load has blank fields', () => {
  const [plan] = getNextPlans([], [{ name: 'Curl', kind: 'weighted', sets: 1 }]);
  assert.deepEqual(
    plan.rows[0].fields.map((field) => [field, plan.rows[0].values[field]]),
    [
      ['reps', null],
      ['loadKg', null],
    ],
  );
});

test('a target of 105 after one of 100 is marked as new and offered', () => {
  const history = [buildFinishedSession({ sets: buildSets(100, 100, 100) })];
  const [plan] = getNextPlans(history, [{ ...SQUAT, loadKg: 105 }]);
  assert.deepEqual([plan.isTargetNew, plan.canApplyTarget], [true, true]);
});

test('a prefill within an unchanged rep range offers nothing', () => {
  const slots = [{ ...SQUAT, repsMin: 3, repsMax: 6 }];
  const [plan] = getNextPlans(
    [buildFinishedSession({ slots, sets: buildSets(100, 100, 100) })],
    slots,
  );
  assert.deepEqual([plan.isTargetNew, plan.canApplyTarget], [false, false]);
});

test('a swapped exercise uses its own history and not the prescribed load', () => {
  const history = [
    buildFinishedSession({ slots: [{ ...SQUAT, name: 'Leg press' }], sets: buildSets(180) }),
  ];
  const session = buildSession({ dayOffset: 7 });
  const swapped = applyChanges(session, createSwapChange(session, 'slot0', 'Leg press', 1));
  assert.deepEqual(listLoads(buildPlans(swapped, { history })[0]), [180, null, null]);
});

test('an exercise that appears only in a deload still needs a look-up', () => {
  const sessions = [
    buildFinishedSession({ sets: buildSets(60), isDeload: true }),
    buildFinishedSession({ slots: [PLANK], sets: [{ seconds: 45 }] }),
  ];
  assert.deepEqual(listKeysWithoutHistory(['back-squat', 'plank'], sessions), ['back-squat']);
});
