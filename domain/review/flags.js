// A flag is one decision for the trainer: `{ id, kind, lineNumbers, text, reason, ownerIds }`.
// Its kind is 'guess' (a slot in doubt, whose `originId` is the flag's id), 'unread' (words that
// are not in the program yet) or 'header' (a heading that was understood, but hard to read).
import { listDays } from '../programs.js';
import { slotContentSchema } from '../schemas/program.js';
import { splitLines } from './sourceLines.js';

/** Merges the flags of the copies of a day, which have the same `key`. */
function mergeCopies(occurrences) {
  const flagsByKey = new Map();
  for (const { key, ownerId, ...flag } of occurrences) {
    if (!flagsByKey.has(key)) flagsByKey.set(key, { ...flag, ownerIds: [] });
    const { ownerIds } = flagsByKey.get(key);
    if (!ownerIds.includes(ownerId)) ownerIds.push(ownerId);
  }
  return [...flagsByKey.values()];
}

function listGuessFlags(program, getText) {
  const occurrences = listDays(program).flatMap((day) =>
    day.slots
      .filter((slot) => slot.reviewState === 'flagged')
      .map((slot) => ({
        key: slot.originId,
        ownerId: day.id,
        id: slot.originId,
        kind: 'guess',
        lineNumbers: slot.lineNumbers,
        text: slot.lineNumbers.map(getText).join('\n'),
        reason: slot.reasons.join(' '),
      })),
  );
  return mergeCopies(occurrences);
}

/** Returns the flags of `program` in source order. `lines` are those of the parse result. */
export function listFlags(program, lines, { defaultOwner, createId }) {
  const sourceLines = splitLines(program.sourceText);
  const getText = (number) => sourceLines[number - 1].trim();
  const guessFlags = listGuessFlags(program, getText);
  const guessedNumbers = new Set(guessFlags.flatMap((flag) => flag.lineNumbers));
  const slotNumbers = new Set(
    listDays(program).flatMap((day) => day.slots.flatMap((slot) => slot.lineNumbers)),
  );

  function getOwnerId({ weekIndex, dayIndex }) {
    const week = program.weeks[weekIndex];
    return (week?.days[dayIndex] ?? week ?? defaultOwner).id;
  }

  function listLineFlags(line) {
    const { number, unreadParts, suggestion = null } = line;
    const isHeader = unreadParts.length === 0 && !guessedNumbers.has(number);
    const occurrences = (isHeader ? [line] : unreadParts).map((part) => {
      // The rest of a line that also holds slots is in the program already.
      const text = (slotNumbers.has(number) && part.text) || getText(number);
      return { key: text, ownerId: getOwnerId(part), text, reason: part.reason };
    });
    const kind = isHeader ? 'header' : 'unread';
    return mergeCopies(occurrences).map((flag) => ({
      ...flag,
      id: createId(),
      kind,
      lineNumbers: [number],
      suggestion: isHeader ? null : suggestion,
    }));
  }

  const lineFlags = lines.filter(({ role }) => role === 'flagged').flatMap(listLineFlags);
  return [...guessFlags, ...lineFlags].sort(
    (first, second) => first.lineNumbers.at(-1) - second.lineNumbers.at(-1),
  );
}

/** Several flags on one line count once, as does a guess that spans several lines. */
export function countLinesToCheck(flags) {
  return new Set(flags.map((flag) => flag.lineNumbers.at(-1))).size;
}

/** Returns the slot that Accept would confirm, or null if it would keep the text as written. */
export function findGuess(program, flag) {
  if (flag.kind !== 'guess') return flag.suggestion;
  const day = listDays(program).find(({ id }) => id === flag.ownerIds[0]);
  return day.slots.find((slot) => slot.originId === flag.id);
}

/** A guess with a value out of range has to be edited or turned into a note. */
export function canAcceptGuess(guess) {
  return guess === null || slotContentSchema.safeParse(guess).success;
}
