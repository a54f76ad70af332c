import { findGuess } from './flags.js';
import { getInsertionIndex, listNoteLines, listSlotLineNumbers } from './owners.js';

/**
 * Flattens a review into list rows in reading order: `{ key, type, weekIndex, owner }`, plus
 * `text` for a note and `flag` and `guess` for a flag. Rows of the program itself are in week 0.
 */
export function listReviewRows({ program, flags }) {
  const flagsByOwnerId = new Map();
  for (const flag of flags) {
    for (const ownerId of flag.ownerIds) {
      if (!flagsByOwnerId.has(ownerId)) flagsByOwnerId.set(ownerId, []);
      flagsByOwnerId.get(ownerId).push(flag);
    }
  }
  const listOwnFlags = (owner) => flagsByOwnerId.get(owner.id) ?? [];

  const createRow = (type, owner) => ({ key: owner.id, type, owner });
  const createFlagRow = (owner, flag) => ({
    key: `${owner.id}:${flag.id}`,
    type: 'flag',
    owner,
    flag,
    guess: findGuess(program, flag),
  });
  const listNoteRows = (owner) =>
    listNoteLines(owner).map((text, index) => ({
      key: `${owner.id}:${index}`,
      type: 'note',
      owner,
      text,
    }));
  const listOwnRows = (owner) => [
    ...listNoteRows(owner),
    ...listOwnFlags(owner).map((flag) => createFlagRow(owner, flag)),
  ];

  function listDayRows(day) {
    const dayFlags = listOwnFlags(day);
    const lineFlagRowsByIndex = Array.from({ length: day.slots.length + 1 }, () => []);
    for (const flag of dayFlags.filter(({ kind }) => kind !== 'guess')) {
      const index = getInsertionIndex(day, flag.lineNumbers[0]);
      lineFlagRowsByIndex[index].push(createFlagRow(day, flag));
    }
    const slotRows = day.slots.flatMap((slot, index) => {
      const flag = dayFlags.find(({ id }) => id === slot.originId);
      const ownRows = flag
        ? [createFlagRow(day, flag)]
        : [createRow('slot', slot), ...listNoteRows(slot)];
      return [...ownRows, ...lineFlagRowsByIndex[index + 1]];
    });
    return [
      createRow('day', day),
      ...lineFlagRowsByIndex[0],
      ...slotRows,
      ...listNoteRows(day),
    ].map((row, index, dayRows) => ({
      ...row,
      isInDay: true,
      isDayEnd: index === dayRows.length - 1,
    }));
  }

  return program.weeks.flatMap((week, weekIndex) =>
    [
      ...(weekIndex === 0 ? listOwnRows(program) : []),
      createRow('week', week),
      ...listOwnRows(week),
      ...week.days.flatMap(listDayRows),
    ].map((row) => ({ ...row, weekIndex })),
  );
}

/** Returns the first row of the flag after `currentFlagId`, wrapping around, or undefined. */
export function findNextFlagRow(rows, currentFlagId) {
  const firstRowsByFlagId = new Map();
  for (const row of rows) {
    if (row.flag && !firstRowsByFlagId.has(row.flag.id)) firstRowsByFlagId.set(row.flag.id, row);
  }
  const flagRows = [...firstRowsByFlagId.values()];
  const currentIndex = flagRows.findIndex((row) => row.flag.id === currentFlagId);
  return flagRows[(currentIndex + 1) % flagRows.length];
}

/**
 * Returns the `{ first, last }` line numbers of the source of a week: all that stands between the
 * slots of other weeks before it and after it. `last` may be Infinity.
 */
export function getWeekLineRange(program, weekIndex) {
  const ownNumbers = listSlotLineNumbers(program.weeks[weekIndex]);
  if (ownNumbers.length === 0) return { first: 1, last: Infinity };
  const firstOwnNumber = Math.min(...ownNumbers);
  const lastOwnNumber = Math.max(...ownNumbers);
  const allNumbers = listSlotLineNumbers(program);
  return {
    first: Math.max(0, ...allNumbers.filter((number) => number < firstOwnNumber)) + 1,
    last: Math.min(...allNumbers.filter((number) => number > lastOwnNumber)) - 1,
  };
}
