// A flag is one decision for the trainer: `{ id, kind, lineNumbers, text, reason, ownerIds }`.
// Its kind is 'guess' (an uncertain slot, whose `originId` is the flag's id), 'unread' (words that
// are not in the program yet) or 'header' (a heading that was understood, but hard to read).
import { listDays } from '../programs.js';
import { slotContentSchema } from '../schemas/program.js';
import { listSlotLineNumbers } from './owners.js';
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

function listGuessOccurrences(program, getText) {
  return listDays(program).flatMap((day) =>
    day.slots
      .filter((slot) => slot.reviewState === 'flagged')
      .map((slot) => ({
        key: slot.originId,
        ownerId: day.id,
        id: slot.originId,
        kind: 'guess',
        lineNumbers: slot.lineNumbers,
        text: getText(slot.lineNumbers),
        reason: slot.reasons.join(' '),
      })),
  );
}

/** Returns the flags of `program` in source order. `lines` are those of the parse result. */
export function listFlags(program, lines, { defaultOwner, createId }) {
  const sourceLines = splitLines(program.sourceText);
  const getText = (numbers) => numbers.map((number) => sourceLines[number - 1].trim()).join('\n');
  const slotNumbers = new Set(listSlotLineNumbers(program));
  const flaggedLines = lines.filter(({ role }) => role === 'flagged');

  function createOccurrence(kind, line, part) {
    const { weekIndex, dayIndex, reason, lineNumbers = [line.number] } = part;
    const week = program.weeks[weekIndex];
    // The rest of a line that also holds slots is in the program already.
    const text = (slotNumbers.has(line.number) && part.text) || getText(lineNumbers);
    return {
      key: `${line.number}:${text}`,
      ownerId: (week?.days[dayIndex] ?? week ?? defaultOwner).id,
      id: createId(),
      kind,
      lineNumbers,
      text,
      reason,
      suggestion: (kind === 'unread' && line.suggestion) || null,
    };
  }

  const occurrences = [
    ...listGuessOccurrences(program, getText),
    ...flaggedLines.flatMap((line) =>
      line.unreadParts.map((part) => createOccurrence('unread', line, part)),
    ),
  ];
  const coveredNumbers = new Set(occurrences.flatMap(({ lineNumbers }) => lineNumbers));
  const headerOccurrences = flaggedLines
    .filter(({ number }) => !coveredNumbers.has(number))
    .map((line) => createOccurrence('header', line, line));
  return mergeCopies([...occurrences, ...headerOccurrences]).sort(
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
