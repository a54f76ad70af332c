// An "owner" is anything that holds notes: the program, a week, a day or a slot.
import { listDays } from '../programs.js';

function getChildrenField(owner) {
  return ['weeks', 'days', 'slots'].find((field) => owner[field]);
}

/** Returns `owner` and all of its descendants, parents first. */
export function listOwners(owner) {
  return [owner, ...(owner[getChildrenField(owner)] ?? []).flatMap(listOwners)];
}

export function listSlotLineNumbers(owner) {
  return [...new Set(listOwners(owner).flatMap(({ lineNumbers }) => lineNumbers ?? []))];
}

/** Applies `transform` to the owners with one of `ownerIds`. */
export function updateOwners(owner, ownerIds, transform) {
  if (ownerIds.includes(owner.id)) return transform(owner);
  const field = getChildrenField(owner);
  if (!field) return owner;
  return {
    ...owner,
    [field]: owner[field].map((child) => updateOwners(child, ownerIds, transform)),
  };
}

export function listNoteLines(owner) {
  return owner.notes?.split('\n').filter((line) => line.trim() !== '') ?? [];
}

export function replaceNoteLines(owner, noteLines) {
  return { ...owner, notes: noteLines.join('\n') || null };
}

/** Appends `text`, unless the notes hold it already: two flags can share a source line. */
export function appendNote(owner, text) {
  if (`\n${owner.notes ?? ''}\n`.includes(`\n${text}\n`)) return owner;
  return { ...owner, notes: [owner.notes, text].filter(Boolean).join('\n') };
}

/** Returns the index in `day.slots` at which source line `lineNumber` belongs. */
export function getInsertionIndex(day, lineNumber) {
  return day.slots.findLastIndex((slot) => slot.lineNumbers.at(-1) <= lineNumber) + 1;
}

/** Returns the day that takes an exercise made from line `lineNumber` of the owner `ownerId`. */
export function findTargetDay(program, ownerId, lineNumber) {
  const allDays = listDays(program);
  const ownDay = allDays.find((day) => listOwners(day).some(({ id }) => id === ownerId));
  if (ownDay) return ownDay;
  const weekDays = program.weeks.find(({ id }) => id === ownerId)?.days;
  const days = weekDays?.length ? weekDays : allDays;
  return days.findLast((day) => getInsertionIndex(day, lineNumber) > 0) ?? days[0];
}
