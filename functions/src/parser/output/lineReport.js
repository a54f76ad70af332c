const ROLE_PRIORITIES = { blank: 0, note: 1, header: 2, slot: 3, flagged: 4 };

export const PROGRAM_LOCATION = { weekIndex: null, dayIndex: null };

/** Collects what became of each input line. A line keeps its weightiest role and first location. */
export function createLineReport(lineCount) {
  const entries = Array.from({ length: lineCount }, (_, index) => ({
    number: index + 1,
    role: 'blank',
  }));

  function record(
    lineNumbers,
    role,
    { weekIndex, dayIndex, slotIndex } = PROGRAM_LOCATION,
    doubt = null,
  ) {
    for (const number of lineNumbers) {
      const isLocated = role === 'note' || role === 'flagged';
      if (ROLE_PRIORITIES[role] > ROLE_PRIORITIES[entries[number - 1].role]) {
        entries[number - 1] = isLocated
          ? {
              number,
              role,
              ...(doubt && { reason: doubt.reason }),
              weekIndex,
              dayIndex,
              slotIndexes: [],
            }
          : { number, role };
      }
      const entry = entries[number - 1];
      const isSameDay =
        isLocated &&
        entry.role === role &&
        entry.weekIndex === weekIndex &&
        entry.dayIndex === dayIndex;
      if (isSameDay && slotIndex !== undefined && !entry.slotIndexes.includes(slotIndex))
        entry.slotIndexes.push(slotIndex);
    }
  }

  return { entries, record };
}
