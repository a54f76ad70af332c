import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_SETS_PER_WRITE } from '@chalkpost/domain/limits';
import {
  createCommentChange,
  createFinishChange,
  createStartChange,
  createSwapChange,
  listFirstChanges,
} from '@chalkpost/domain/workout/changes';
import { mergeSessionList, planSessionWrite } from '@chalkpost/domain/workout/merge';
import {
  applyChanges,
  buildFinishedSession,
  buildSession,
  buildSetChange,
  buildSets,
  logSet,
} from './builders.js';

const session = buildSession();

test('sets from two devices combine', () => {
  const merged = applyChanges(
    session,
    buildSetChange(session),
    buildSetChange(session, { setIndex: 1 }),
  );
  assert.deepEqual(Object.keys(merged.sets), ['slot0_0', 'slot0_1']);
});

test('an older edit that arrives later does not replace a newer one', () => {
  const newer = buildSetChange(session, { loadKg: 105, now: 2000 });
  const older = buildSetChange(session, { loadKg: 100, now: 1000 });
  assert.equal(applyChanges(session, newer, older).sets.slot0_0.loadKg, 105);
});

test('an edit wins although the clock was set back', () => {
  const logged = logSet(session, { loadKg: 100, now: 2000 });
  assert.equal(logSet(logged, { loadKg: 105, now: 1000 }).sets.slot0_0.loadKg, 105);
});

test('starting on a second device undoes no swap', () => {
  const secondStart = createStartChange({ ...session, startedAt: session.startedAt + 5000 });
  const merged = applyChanges(
    session,
    createSwapChange(session, 'slot0', 'Leg press', 1),
    secondStart,
  );
  assert.equal(merged.exercises.slot0.name, 'Leg press');
});

test('swapping to the prescribed exercise undoes the swap', () => {
  const swapped = applyChanges(session, createSwapChange(session, 'slot0', 'Wall sit', 1));
  const restored = applyChanges(swapped, createSwapChange(swapped, 'slot0', 'squats', 2));
  assert.deepEqual(restored.exercises.slot0, { ...session.exercises.slot0, updatedAt: 2 });
});

test('a finish on one device and a comment on another both survive', () => {
  const merged = applyChanges(
    session,
    createCommentChange(session, 'Hard', 1000),
    createFinishChange(session, 2000),
  );
  assert.deepEqual([merged.comment, merged.completedAt], ['Hard', 2000]);
});

test('exerciseKeys drops an exercise whose only set is unticked', () => {
  const logged = logSet(session, { reps: 5 });
  assert.deepEqual(
    [logged.exerciseKeys, logSet(logged, { isRemoved: true }).exerciseKeys],
    [['back-squat'], []],
  );
});

test('a session that exists only on the device is listed', () => {
  assert.equal(mergeSessionList([], [session, buildSetChange(session).patch]).length, 1);
});

test('a correction does not list its session without the rest of it', () => {
  const correction = buildSetChange(buildFinishedSession({ sets: buildSets(100, 100) }));
  assert.deepEqual(mergeSessionList([], [correction.patch]), []);
});

test('a write changes at most MAX_SETS_PER_WRITE sets', () => {
  const patches = Array.from(
    { length: MAX_SETS_PER_WRITE + 1 },
    (_, setIndex) => buildSetChange(session, { setIndex }).patch,
  );
  const { document, isFinal } = planSessionWrite(null, patches);
  assert.deepEqual(document.changedSetKeys, Object.keys(document.sets));
  assert.deepEqual([document.changedSetKeys.length, isFinal], [MAX_SETS_PER_WRITE, false]);
});

test('a repeated patch writes nothing', () => {
  const patches = [session, buildSetChange(session).patch];
  const { document } = planSessionWrite(null, patches);
  assert.deepEqual(planSessionWrite(document, patches), { document: null, isFinal: true });
});

test("a start that arrives after a set adds the day's notes", () => {
  const { document } = planSessionWrite(null, [buildSetChange(session).patch]);
  assert.equal(planSessionWrite(document, [session]).document.notes, 'Warm up first');
});

test('a workout that was opened hours earlier starts with its first set', () => {
  const now = session.startedAt + 5 * 3_600_000;
  const changes = listFirstChanges(session, buildSetChange(session, { now }), {
    now,
    today: session.date,
  });
  const [merged] = mergeSessionList(
    [],
    changes.map(({ patch }) => patch),
  );
  assert.equal(merged.startedAt, now);
});
