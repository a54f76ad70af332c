// Carries an edit of one exercise to its repeats: the same exercise on the same day of later weeks.
import { findDay } from '../programs.js';
import { findSlot, removeSlot, updateSlot } from './slots.js';

const TARGET_FIELD_GROUPS = [
  ['sets'],
  ['repsMin', 'repsMax', 'toFailure'],
  ['loadKg'],
  ['seconds'],
  ['distanceM'],
  ['percentOfMax'],
  ['rpe'],
];
const TARGET_FIELDS = TARGET_FIELD_GROUPS.flat();
const PRESCRIPTION_FIELDS = ['kind', 'setTargets', ...TARGET_FIELDS];
const INDEPENDENT_FIELDS = ['name', 'restSeconds', 'rir', 'tempo', 'perSide', 'notes', 'demoUrl'];

function filterByName(items, name) {
  return items.filter((item) => item.name.toLowerCase() === name.toLowerCase());
}

/** Days match by name, or by position if the later one has a new name, such as "Day 4". */
function findMatchingDay(laterWeek, week, day) {
  const sameNameDays = filterByName(laterWeek.days, day.name);
  if (sameNameDays.length > 0) return sameNameDays[filterByName(week.days, day.name).indexOf(day)];
  const laterDay = laterWeek.days[week.days.indexOf(day)];
  return laterDay && filterByName(week.days, laterDay.name).length === 0 ? laterDay : undefined;
}

/** Lists the repeats of a slot, at most one for each later week. */
export function listLaterSlots(program, slotId) {
  const { day, slot } = findSlot(program, slotId);
  const { week } = findDay(program, day.id);
  const occurrenceIndex = filterByName(day.slots, slot.name).indexOf(slot);
  return program.weeks
    .slice(program.weeks.indexOf(week) + 1)
    .map((laterWeek) => findMatchingDay(laterWeek, week, day))
    .map((laterDay) => laterDay && filterByName(laterDay.slots, slot.name)[occurrenceIndex])
    .filter(Boolean);
}

function normalizeTarget(target) {
  return { ...target, repsMax: target.repsMax ?? target.repsMin };
}

/** The form rewrites an untouched `repsMax`, and copies the first set's target to the slot. */
function normalizeSlot(slot) {
  const setTargets = slot.setTargets?.map(normalizeTarget);
  return { ...normalizeTarget(slot), ...setTargets?.[0], setTargets };
}

/** Listing TARGET_FIELDS fixes the key order of `setTargets`, which Firestore does not preserve. */
function serializeField(slot, field) {
  return JSON.stringify(normalizeSlot(slot)[field], TARGET_FIELDS);
}

/** Selects the fields that differ between `slot` and `content`, with those that depend on them. */
function selectChanges(slot, content, laterSlot) {
  const isChanged = (field) => serializeField(slot, field) !== serializeField(content, field);
  const hasSetTargets = [slot, content, laterSlot].some(({ setTargets }) => setTargets);
  const isPrescriptionAtomic = hasSetTargets || isChanged('kind');
  const fields = [
    ...INDEPENDENT_FIELDS.filter(isChanged),
    ...(isPrescriptionAtomic ? [PRESCRIPTION_FIELDS] : TARGET_FIELD_GROUPS)
      .filter((group) => group.some(isChanged))
      .flat(),
  ];
  if (fields.includes('loadKg')) fields.push('loadUnit');
  return Object.fromEntries(fields.map((field) => [field, content[field]]));
}

/** Each repeat takes only what changed, so a new name leaves a load progression as it is. */
export function updateSlotAndRepeats(program, slotId, content) {
  const { slot } = findSlot(program, slotId);
  return listLaterSlots(program, slotId).reduce(
    (edited, laterSlot) =>
      updateSlot(edited, laterSlot.id, selectChanges(slot, content, laterSlot)),
    updateSlot(program, slotId, content),
  );
}

export function removeSlotAndRepeats(program, slotId) {
  return listLaterSlots(program, slotId).reduce(
    (edited, laterSlot) => removeSlot(edited, laterSlot.id),
    removeSlot(program, slotId),
  );
}
