import assert from 'node:assert/strict';
import { test } from 'node:test';
import { copyProgram } from '@chalkpost/domain/editing/copies';
import * as days from '@chalkpost/domain/editing/days';
import * as slots from '@chalkpost/domain/editing/slots';
import * as weeks from '@chalkpost/domain/editing/weeks';
import { listDays, listSlots, validateProgram } from '@chalkpost/domain/programs';
import fc from 'fast-check';
import { buildDay, buildProgram, buildSlot, createId, listIds } from './support.js';

const program = buildProgram(
  [
    buildDay('Lower', [
      buildSlot('Squat'),
      buildSlot('Lunge', { group: 'A' }),
      buildSlot('Plank', { group: 'A' }),
      buildSlot('Carry'),
    ]),
    buildDay('Rest', [], { isRest: true }),
  ],
  [buildDay('Upper', [buildSlot('Bench')])],
);
const [lower, rest] = listDays(program);
const [squat, lunge, plank, carry] = lower.slots;

const listNames = (items) => items.map(({ name }) => name);
const listGroups = (edited) => listDays(edited)[0].slots.map(({ group }) => group);

test('renaming an exercise keeps every id', () => {
  const edited = slots.updateSlot(program, squat.id, { name: 'Front squat' });
  assert.equal(slots.findSlot(edited, squat.id).slot.name, 'Front squat');
  assert.deepEqual(listIds(edited), listIds(program));
});

test('an edit shares the weeks that it does not change', () => {
  assert.equal(slots.removeSlot(program, squat.id).weeks[1], program.weeks[1]);
});

test('a move past the first position changes nothing', () => {
  assert.deepEqual(slots.moveSlot(program, squat.id, -1), program);
});

test('an exercise that moves to a rest day makes it a workout', () => {
  const [, day] = listDays(slots.moveSlotToDay(program, squat.id, rest.id));
  assert.deepEqual([day.isRest, day.slots[0].id], [false, squat.id]);
});

test('a day moves to the end of another week', () => {
  const edited = days.moveDayToWeek(program, lower.id, program.weeks[1].id);
  assert.deepEqual(
    edited.weeks.map((week) => listNames(week.days)),
    [['Rest'], ['Upper', 'Lower']],
  );
});

test('joining a superset extends it', () => {
  assert.deepEqual(listGroups(slots.joinSuperset(program, plank.id)), [null, 'A', 'A', 'A']);
});

test('a superset ends when one exercise is left', () => {
  assert.deepEqual(listGroups(slots.removeSlot(program, lunge.id)), [null, null, null]);
});

test('swapping the exercises of a superset keeps it', () => {
  assert.deepEqual(listGroups(slots.moveSlot(program, lunge.id, 1)), [null, 'A', 'A', null]);
});

test('an exercise moves past a whole superset', () => {
  const [day] = listDays(slots.moveSlot(program, carry.id, -1));
  assert.deepEqual(listNames(day.slots), ['Squat', 'Carry', 'Lunge', 'Plank']);
});

test('the first exercise of a superset moves up with the rest of it', () => {
  const [day] = listDays(slots.moveSlot(program, lunge.id, -1));
  assert.deepEqual(listNames(day.slots), ['Lunge', 'Plank', 'Squat', 'Carry']);
});

test('a copied program shares no id with its source', () => {
  const sourceIds = listIds(program);
  const sharedIds = listIds(copyProgram(program, createId)).filter((id) => sourceIds.includes(id));
  assert.deepEqual(sharedIds, []);
});

for (const [name, weekday, expected] of [
  ['Monday – Lower', 2, 'Tuesday – Lower'],
  ['Sun salutations', 2, 'Sun salutations'],
  ['Monday', null, 'Monday'],
]) {
  test(`"${name}" on weekday ${weekday} is named "${expected}"`, () => {
    assert.equal(days.getNameForWeekday(name, weekday), expected);
  });
}

const listWeeks = (edited) => edited.weeks;
const OPERATIONS = [
  [listSlots, (edited, id) => slots.duplicateSlot(edited, id, createId)],
  [listSlots, (edited, id) => slots.moveSlot(edited, id, 1)],
  [listSlots, (edited, id) => slots.moveSlot(edited, id, -1)],
  [listSlots, (edited, id) => slots.moveSlotToDay(edited, id, listDays(edited)[0].id)],
  [listSlots, slots.joinSuperset],
  [listSlots, slots.leaveSuperset],
  [listSlots, slots.removeSlot],
  [listDays, (edited, id) => days.duplicateDay(edited, id, createId)],
  [listDays, (edited, id) => days.moveDay(edited, id, -1)],
  [listDays, days.removeDay],
  [listWeeks, (edited, id) => weeks.duplicateWeek(edited, id, createId)],
  [listWeeks, (edited, id) => weeks.moveWeek(edited, id, 1)],
  [listWeeks, (edited) => weeks.addWeek(edited, createId)],
  [listWeeks, weeks.removeWeek],
];

const editedPrograms = fc.array(fc.tuple(fc.constantFrom(...OPERATIONS), fc.nat())).map((steps) =>
  steps.reduce((edited, [[listItems, applyEdit], index]) => {
    const items = listItems(edited);
    return items.length > 0 ? applyEdit(edited, items[index % items.length].id) : edited;
  }, program),
);

function assertAfterEdits(predicate) {
  fc.assert(fc.property(editedPrograms, predicate), { seed: 6, numRuns: 300 });
}

test('any sequence of edits leaves a valid program with unique ids', () => {
  assertAfterEdits((edited) => {
    const ids = listIds(validateProgram(edited));
    return new Set(ids).size === ids.length;
  });
});

test('after any sequence of edits, a superset is two or more adjacent exercises', () => {
  assertAfterEdits((edited) => {
    for (const day of listDays(edited)) {
      const groups = day.slots.map(({ group }) => group);
      for (const group of groups.filter(Boolean)) {
        const run = groups.slice(groups.indexOf(group), groups.lastIndexOf(group) + 1);
        assert.ok(run.length >= 2 && run.every((label) => label === group));
      }
    }
  });
});
