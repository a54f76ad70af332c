import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createExerciseChange } from '@chalkpost/domain/workout/changes';
import {
  findCurrentSlotId,
  getRestSeconds,
  groupIntoBlocks,
} from '@chalkpost/domain/workout/sequence';
import {
  createTimer,
  extendTimer,
  formatClock,
  getRemainingSeconds,
} from '@chalkpost/domain/workout/timer';
import {
  applyChanges,
  buildPlans,
  buildSession,
  logSet,
  PLANK,
  PUSH_UP,
  SQUAT,
} from './builders.js';

const session = buildSession({
  slots: [
    { ...SQUAT, group: 'A' },
    { ...PUSH_UP, group: 'A' },
    { ...PLANK, restSeconds: 30 },
  ],
});
const getCurrentSlotId = (version) => findCurrentSlotId(groupIntoBlocks(buildPlans(version)));

test('adjacent exercises of one group form a block', () => {
  assert.deepEqual(
    groupIntoBlocks(buildPlans(session)).map((block) => block.length),
    [2, 1],
  );
});

test('the current exercise alternates within a superset', () => {
  const afterFirst = logSet(session);
  const afterSecond = logSet(afterFirst, { slotId: 'slot1' });
  assert.deepEqual([session, afterFirst, afterSecond].map(getCurrentSlotId), [
    'slot0',
    'slot1',
    'slot0',
  ]);
});

test('the current exercise follows a client who trains out of order', () => {
  assert.equal(getCurrentSlotId(logSet(session, { slotId: 'slot2' })), 'slot2');
});

test('a skipped exercise is never current', () => {
  const skipped = applyChanges(
    session,
    createExerciseChange(session, 'slot0', { isSkipped: true }, 1),
  );
  assert.equal(getCurrentSlotId(skipped), 'slot1');
});

test('a day with only notes has no current exercise', () => {
  assert.equal(getCurrentSlotId(buildSession({ slots: [] })), null);
});

test('a superset rests only after its round', () => {
  const plans = buildPlans(session);
  const nextPlans = buildPlans(logSet(session));
  assert.deepEqual(
    [getRestSeconds(plans, plans[0], 0), getRestSeconds(nextPlans, nextPlans[1], 0)],
    [0, 90],
  );
});

test('a prescribed rest overrides the default', () => {
  const plans = buildPlans(session);
  assert.equal(getRestSeconds(plans, plans[2], 0), 30);
});

test('a 90 s rest has 30 s left after 60 s', () => {
  assert.equal(getRemainingSeconds(createTimer(90, 0), 60_000), 30);
});

test('an extended rest ends later', () => {
  assert.equal(
    formatClock(getRemainingSeconds(extendTimer(createTimer(90, 0), 15), 40_000)),
    '1:05',
  );
});

test('a clock that is set back does not lengthen the displayed rest', () => {
  assert.equal(getRemainingSeconds(createTimer(90, 60_000), 0), 90);
});
