import { MAX_EXERCISE_NAME_LENGTH } from '../limits.js';
import { listDays } from '../programs.js';
import { listNoteLines, listSlotLineNumbers } from './owners.js';
import { splitLines } from './sourceLines.js';

const toComparableText = (text) => text.toLowerCase().replace(/[\s*_~`]+/g, '');

/** Of the source lines that hold `text`, returns the number of the one nearest to `owner`. */
function findLineNumber(sourceLines, owner, text) {
  const comparableText = toComparableText(text);
  const ownNumbers = listSlotLineNumbers(owner);
  const getDistance = (number) =>
    Math.min(sourceLines.length, ...ownNumbers.map((ownNumber) => Math.abs(ownNumber - number)));
  const [nearestNumber] = sourceLines
    .flatMap((line, index) => (toComparableText(line).includes(comparableText) ? [index + 1] : []))
    .sort((first, second) => getDistance(first) - getDistance(second));
  return nearestNumber;
}

/** Returns `owner` and the slots or days that were copied from the same source lines. */
export function listCopies(program, owner) {
  const days = listDays(program);
  if (owner.originId) {
    return days.flatMap((day) => day.slots.filter((slot) => slot.originId === owner.originId));
  }
  const originId = owner.slots?.[0]?.originId;
  return originId ? days.filter((day) => day.slots[0]?.originId === originId) : [owner];
}

/** Returns `{ text, sourceLine, lineNumbers, ownerIds }` for the note line `text` of `owner`. */
export function describeNote(program, owner, text) {
  const sourceLines = splitLines(program.sourceText);
  const number = findLineNumber(sourceLines, owner, text);
  return {
    text,
    sourceLine: number ? sourceLines[number - 1].trim() : text,
    lineNumbers: number ? [number] : [],
    ownerIds: listCopies(program, owner)
      .filter((copy) => listNoteLines(copy).includes(text))
      .map(({ id }) => id),
  };
}

/** Returns the initial values of an exercise made from `text`. What can't be a name is a note. */
export function createInitialSlot(text) {
  const fitsName = text.length <= MAX_EXERCISE_NAME_LENGTH && !text.includes('\n');
  return fitsName ? { name: text } : { notes: text };
}
