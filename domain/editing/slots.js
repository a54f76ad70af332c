import { findDay, listDays } from '../programs.js';
import { copySlot } from './copies.js';
import { updateDay } from './days.js';
import { insertAfterId, removeById, replaceById } from './lists.js';
import { groupWithNext, moveKeepingSupersets, relabelSupersets, ungroupSlot } from './supersets.js';

/** Returns `{ day, slot }` for `slotId`, or null. */
export function findSlot(program, slotId) {
  for (const day of listDays(program)) {
    const slot = day.slots.find(({ id }) => id === slotId);
    if (slot) return { day, slot };
  }
  return null;
}

function editSiblingSlots(program, slotId, getNextSlots) {
  const { day } = findSlot(program, slotId);
  return updateDay(program, day.id, { slots: getNextSlots(day.slots) });
}

export function updateSlot(program, slotId, changes) {
  return editSiblingSlots(program, slotId, (slots) =>
    replaceById(slots, slotId, (slot) => ({ ...slot, ...changes })),
  );
}

/** Appends `slot`, which has an `id`, to a day and outside any superset. */
export function addSlot(program, dayId, slot) {
  const { slots } = findDay(program, dayId).day;
  return updateDay(program, dayId, { isRest: false, slots: [...slots, { ...slot, group: null }] });
}

export function removeSlot(program, slotId) {
  return editSiblingSlots(program, slotId, (slots) => relabelSupersets(removeById(slots, slotId)));
}

export function moveSlot(program, slotId, offset) {
  return editSiblingSlots(program, slotId, (slots) =>
    relabelSupersets(moveKeepingSupersets(slots, slotId, offset)),
  );
}

export function moveSlotToDay(program, slotId, dayId) {
  return addSlot(removeSlot(program, slotId), dayId, findSlot(program, slotId).slot);
}

export function duplicateSlot(program, slotId, createId) {
  return editSiblingSlots(program, slotId, (slots) =>
    insertAfterId(slots, slotId, (slot) => [copySlot(slot, createId)]),
  );
}

export function joinSuperset(program, slotId) {
  return editSiblingSlots(program, slotId, (slots) => groupWithNext(slots, slotId));
}

export function leaveSuperset(program, slotId) {
  return editSiblingSlots(program, slotId, (slots) => ungroupSlot(slots, slotId));
}
