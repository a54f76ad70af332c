import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDeloadLoadKg, getDeloadSetCount, getDeloadSlot } from '@chalkpost/domain/deload';
import { convertFromKg, convertToKg } from '@chalkpost/domain/units';
import {
  buildAssignment,
  buildFinishedSession,
  buildPlans,
  buildSession,
  buildSets,
  listLoads,
  PLANK,
  PUSH_UP,
  SQUAT,
} from './builders.js';

test('100 kg, two deload workouts and a normal one prefill 60, 60, 100', () => {
  const slots = [{ ...SQUAT, loadKg: 80 }];
  const history = [buildFinishedSession({ slots, sets: buildSets(100) })];
  const loads = [true, true, false].map((isDeload, index) => {
    const options = { slots, isDeload, dayOffset: index + 1 };
    const [loadKg] = listLoads(buildPlans(buildSession(options), { history })[0]);
    history.push(buildFinishedSession({ ...options, sets: buildSets(loadKg) }));
    return loadKg;
  });
  assert.deepEqual(loads, [60, 60, 100]);
});

test('a deload leaves reps unchanged', () => {
  const history = [buildFinishedSession({ sets: [{ reps: 7, loadKg: 100 }] })];
  const [plan] = buildPlans(buildSession({ isDeload: true, dayOffset: 7 }), { history });
  assert.equal(plan.rows[0].values.reps, 7);
});

test('kilograms round to 0.5', () => {
  assert.equal(getDeloadLoadKg(82.5, 0.65, 'kg'), 53.5);
});

test('pounds round to 2.5', () => {
  assert.equal(convertFromKg(getDeloadLoadKg(convertToKg(233, 'lb'), 0.6, 'lb'), 'lb'), 140);
});

test('bodyweight and timed exercises lose sets, and weighted ones do not', () => {
  const plans = buildPlans(buildSession({ slots: [SQUAT, PUSH_UP, PLANK], isDeload: true }));
  assert.deepEqual(
    plans.map(({ rows }) => rows.length),
    [3, 1, 1],
  );
});

test('an exercise keeps at least one set', () => {
  assert.equal(getDeloadSetCount({ kind: 'timed', sets: 1 }, 0.1), 1);
});

test('10 sets at 0.7 lose exactly 3', () => {
  assert.equal(getDeloadSetCount({ kind: 'bodyweight', sets: 10 }, 0.7), 7);
});

test('without history, a deload scales the target', () => {
  const session = buildSession({ isDeload: true, earlierWeeks: [{ slots: [SQUAT] }] });
  assert.deepEqual(listLoads(buildPlans(session)[0]), [60, 60, 60]);
});

test('a target that the trainer already reduced is not scaled again', () => {
  const slots = [{ ...SQUAT, loadKg: 70 }];
  const session = buildSession({ slots, isDeload: true, earlierWeeks: [{ slots: [SQUAT] }] });
  assert.deepEqual(listLoads(buildPlans(session)[0]), [70, 70, 70]);
});

test('back-off sets are compared with back-off sets, not with the top set', () => {
  const slots = [SQUAT, { ...SQUAT, loadKg: 80 }];
  const session = buildSession({ slots, isDeload: true, earlierWeeks: [{ slots }] });
  assert.deepEqual(listLoads(buildPlans(session)[1]), [48, 48, 48]);
});

test('a preview scales every per-set target', () => {
  const setTargets = [50, 75, 100].map((loadKg) => ({ repsMin: 5, loadKg }));
  const { weeks } = buildAssignment([{ isDeload: true, slots: [{ ...SQUAT, setTargets }] }]);
  const slot = getDeloadSlot(weeks[0].days[0].slots[0], { week: weeks[0], weeks, unit: 'kg' });
  assert.deepEqual(
    slot.setTargets.map(({ loadKg }) => loadKg),
    [30, 45, 60],
  );
});

function buildDeloadPlanAfter(lastLoadKg, slot) {
  const history = [buildFinishedSession({ sets: buildSets(lastLoadKg) })];
  return buildPlans(buildSession({ slots: [slot], isDeload: true, dayOffset: 7 }), { history })[0];
}

test('a light day of a deload offers its target after a heavy day', () => {
  assert.equal(buildDeloadPlanAfter(100, { ...SQUAT, loadKg: 60 }).canApplyTarget, true);
});

test('a deload does not offer a target that has not changed', () => {
  assert.equal(buildDeloadPlanAfter(110, SQUAT).canApplyTarget, false);
});
