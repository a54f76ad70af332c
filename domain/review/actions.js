import { listSlots } from '../programs.js';
import { canAcceptGuess, findGuess } from './flags.js';
import {
  appendNote,
  findTargetDay,
  getInsertionIndex,
  listNoteLines,
  replaceNoteLines,
  updateOwners,
} from './owners.js';

function updateSlotCopies(program, originId, changes) {
  const copies = listSlots(program).filter((slot) => slot.originId === originId);
  const slotIds = copies.map(({ id }) => id);
  return updateOwners(program, slotIds, (slot) => {
    const { id, lineNumbers, sourceLine } = slot;
    return { ...slot, ...changes, id, originId, lineNumbers, sourceLine };
  });
}

/** Adds the slot `content` for `source`, a flag or a note, to the day of each of its owners. */
function insertSlotCopies(program, source, content) {
  const { id: originId, lineNumbers, text, ownerIds } = source;
  const lineNumber = lineNumbers.at(-1) ?? Infinity;
  const dayIds = ownerIds.map((ownerId) => findTargetDay(program, ownerId, lineNumber).id);
  return updateOwners(program, dayIds, (day) => {
    const id = `${originId}-${dayIds.indexOf(day.id)}`;
    const slot = { ...content, id, originId, lineNumbers, sourceLine: text };
    const index = getInsertionIndex(day, lineNumber);
    const slots = [...day.slots.slice(0, index), slot, ...day.slots.slice(index)];
    return { ...day, isRest: false, slots };
  });
}

function keepAsNote(program, flag) {
  return updateOwners(program, flag.ownerIds, (owner) => {
    if (flag.kind !== 'guess') return appendNote(owner, flag.text);
    const guess = owner.slots.find((slot) => slot.originId === flag.id);
    const laterNotes = listNoteLines(guess).filter((line) => !flag.text.includes(line));
    const slots = owner.slots.filter((slot) => slot !== guess);
    return [flag.text, ...laterNotes].reduce(appendNote, { ...owner, slots });
  });
}

function acceptFlag(program, flag) {
  if (flag.kind === 'header') return program;
  const guess = findGuess(program, flag);
  if (!guess) return keepAsNote(program, flag);
  return flag.kind === 'guess'
    ? updateSlotCopies(program, flag.id, { reviewState: 'accepted' })
    : insertSlotCopies(program, flag, { ...guess, reviewState: 'accepted' });
}

function editFlag(program, flag, changes) {
  if (flag.kind === 'header') {
    return updateOwners(program, flag.ownerIds, (owner) => ({ ...owner, ...changes }));
  }
  const content = { ...changes, reviewState: 'edited' };
  return flag.kind === 'guess'
    ? updateSlotCopies(program, flag.id, content)
    : insertSlotCopies(program, flag, content);
}

function removeNote(program, { note }) {
  return updateOwners(program, note.ownerIds, (owner) => {
    const noteLines = listNoteLines(owner);
    const noteIndex = noteLines.indexOf(note.text);
    return replaceNoteLines(
      owner,
      noteLines.filter((_, index) => index !== noteIndex),
    );
  });
}

function convertNote(program, { note, changes }) {
  const content = { ...changes, reviewState: 'edited' };
  return insertSlotCopies(removeNote(program, { note }), note, content);
}

/** The actions `{ type, flagId, changes }`, which resolve a flag. */
const RESOLUTIONS = { accept: acceptFlag, edit: editFlag, keepAsNote };

const EDITS = {
  convertNote,
  removeNote,
  editSlot: (program, { originId, changes }) =>
    updateSlotCopies(program, originId, { ...changes, reviewState: 'edited' }),
  editOwner: (program, { ownerId, changes }) =>
    updateOwners(program, [ownerId], (owner) => ({ ...owner, ...changes })),
};

/** Returns the `{ program, flags }` that follows `action`. A repeated resolution changes nothing. */
export function applyAction({ program, flags }, action) {
  if (!action.flagId) return { program: EDITS[action.type](program, action), flags };

  const flag = flags.find(({ id }) => id === action.flagId);
  if (!flag || (action.type === 'accept' && !canAcceptGuess(findGuess(program, flag)))) {
    return { program, flags };
  }
  return {
    program: RESOLUTIONS[action.type](program, flag, action.changes),
    flags: flags.filter((otherFlag) => otherFlag !== flag),
  };
}

/** Returns the current `{ program, flags }` of `review`. */
export function replayActions({ program, flags, actions }) {
  return actions.reduce(applyAction, { program, flags });
}
