import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listLaterSlots,
  removeSlotAndRepeats,
  updateSlotAndRepeats,
} from '@chalkpost/domain/editing/laterWeeks';
import { createSlotFormSchema, toSlotFormValues } from '@chalkpost/domain/editing/slotForm';
import { listSlots, validateProgram } from '@chalkpost/domain/programs';
import { buildDay, buildProgram, buildSlot } from './support.js';

/** Each argument holds the fields of one week's only slot. */
function buildSquatWeeks(...fieldsByWeek) {
  return buildProgram(
    ...fieldsByWeek.map((fields) => [buildDay('Lower', [buildSlot('Squat', fields)])]),
  );
}

/** Returns every slot of the edited program, after checking it against the schema. */
function editSlot(program, slotIndex, changes) {
  const slot = listSlots(program)[slotIndex];
  return listSlots(
    validateProgram(updateSlotAndRepeats(program, slot.id, { ...slot, ...changes })),
  );
}

/** Renames the first slot through its form, which also normalizes the fields left untouched. */
function renameInForm(program) {
  const [slot] = listSlots(program);
  const values = { ...toSlotFormValues(slot, 'kg'), name: 'Box squat' };
  return editSlot(program, 0, createSlotFormSchema(slot, 'kg').parse(values));
}

function buildAmrapTarget(reps) {
  return { repsMin: reps, repsMax: reps, toFailure: true };
}

const listValues = (slots, field) => slots.map((slot) => slot[field]);
const progression = buildSquatWeeks({ loadKg: 100 }, { loadKg: 105 }, { loadKg: 110 });

test('an edit reaches later weeks and not earlier ones', () => {
  const slots = editSlot(progression, 1, { name: 'Box squat' });
  assert.deepEqual(listValues(slots, 'name'), ['Squat', 'Box squat', 'Box squat']);
});

test('a new set count leaves the load progression as it is', () => {
  const slots = editSlot(progression, 0, { sets: 5 });
  assert.deepEqual(listValues(slots, 'sets'), [5, 5, 5]);
  assert.deepEqual(listValues(slots, 'loadKg'), [100, 105, 110]);
});

test('a new name leaves the later targets of "5+" reps as they are', () => {
  const slots = renameInForm(buildSquatWeeks(buildAmrapTarget(5), buildAmrapTarget(3)));
  assert.deepEqual(listValues(slots, 'repsMin'), [5, 3]);
});

test('a new name leaves later per-set targets as they are', () => {
  const buildFields = (reps) => ({ sets: 1, setTargets: [buildAmrapTarget(reps)] });
  const [, laterSlot] = renameInForm(buildSquatWeeks(buildFields(5), buildFields(3)));
  assert.equal(laterSlot.setTargets[0].repsMin, 3);
});

test('the key order of a stored target is not a change', () => {
  const buildFields = (loadKg) => ({
    sets: 1,
    setTargets: [{ repsMin: 5, repsMax: 5, loadKg }],
    loadKg,
  });
  const program = buildSquatWeeks(buildFields(100), buildFields(105));
  const { setTargets } = listSlots(program)[0];
  setTargets[0] = Object.fromEntries(Object.entries(setTargets[0]).reverse());
  assert.deepEqual(listValues(renameInForm(program), 'loadKg'), [100, 105]);
});

test('a rep range is copied whole', () => {
  const program = buildSquatWeeks({ repsMin: 8, repsMax: 12 }, { repsMin: 3, repsMax: 5 });
  const [, { repsMin, repsMax }] = editSlot(program, 0, { repsMin: 10 });
  assert.deepEqual([repsMin, repsMax], [10, 12]);
});

test('a repeat with per-set targets takes the whole prescription', () => {
  const program = buildSquatWeeks({}, { sets: 2, setTargets: [{ repsMin: 8 }, { repsMin: 6 }] });
  const [, { sets, setTargets }] = editSlot(program, 0, { sets: 4 });
  assert.deepEqual({ sets, setTargets }, { sets: 4, setTargets: null });
});

test('the same exercise on another day is not a repeat', () => {
  const buildHeavyDay = () => buildDay('Heavy', [buildSlot('Squat', { loadKg: 100 })]);
  const buildLightDay = () => buildDay('Light', [buildSlot('Squat', { loadKg: 60 })]);
  const program = buildProgram(
    [buildHeavyDay(), buildLightDay()],
    [buildLightDay(), buildHeavyDay()],
    [buildLightDay()],
  );
  assert.deepEqual(listValues(listLaterSlots(program, listSlots(program)[0].id), 'loadKg'), [100]);
});

test('days that are numbered through the program match by position', () => {
  const program = buildProgram(
    [buildDay('Day 1', [buildSlot('Squat')])],
    [buildDay('Day 2', [buildSlot('squat')])],
  );
  assert.equal(listLaterSlots(program, listSlots(program)[0].id).length, 1);
});

test('a back-off set matches the back-off set', () => {
  const buildWeek = () => [
    buildDay('Lower', [buildSlot('Squat', { sets: 1 }), buildSlot('Squat', { sets: 3 })]),
  ];
  const program = buildProgram(buildWeek(), buildWeek());
  assert.deepEqual(listValues(listLaterSlots(program, listSlots(program)[1].id), 'sets'), [3]);
});

test('a removal keeps the earlier weeks', () => {
  const edited = removeSlotAndRepeats(progression, listSlots(progression)[1].id);
  assert.deepEqual(listValues(listSlots(edited), 'loadKg'), [100]);
});
