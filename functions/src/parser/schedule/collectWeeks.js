import { toUnclear } from '../statements.js';
import { WARNINGS } from '../warnings.js';

/** Far more than a stored program can hold, so only absurd repetition is refused here. */
export const MAX_SLOT_COUNT = 10_000;

/** The number of the days that stand above any week label. */
export const UNNUMBERED_WEEK = 0;

export const countSlots = (days) => days.reduce((count, day) => count + day.exercises.length, 0);

/** Gives "Mon/Thu" and "Days 1 & 3" one entry for each day. `source` is the day as written. */
function listDayCopies(source) {
  const { weekdays, keys, exercises } = source;
  const copy = { source, exercises, weekday: null, key: null };
  if (weekdays.length > 0) return weekdays.map((weekday) => ({ ...copy, weekday }));
  return keys.length > 0 ? keys.map((key) => ({ ...copy, key })) : [copy];
}

/** Numbers the weeks of a section. Numbering that starts again continues after the last week. */
function listWeekNumbers({ header, days }, numbering) {
  if (!header) return [UNNUMBERED_WEEK];
  const { weekNumbers } = header;
  if (weekNumbers.length === 0) return [numbering.highest + 1];
  const restarts =
    weekNumbers[0] === 1 &&
    numbering.previous > 1 &&
    days.some((day) => day.header && !day.spansWeeks);
  if (restarts) numbering.offset = numbering.highest;
  numbering.previous = weekNumbers.at(-1);
  return weekNumbers.map((number) => number + numbering.offset);
}

/** Returns the days for a week that lists none: those of the week it names, or of the last one. */
function copyEarlierWeek(header, weeks, outline) {
  const [number] = header.reference?.weekNumbers ?? [];
  const source =
    number === undefined
      ? [...weeks.values()].at(-1)
      : (weeks.get(number) ?? (number === 1 && weeks.get(UNNUMBERED_WEEK)));
  if (!source) outline.unclear.push(toUnclear(header, WARNINGS.unknownReference));
  else if (header.reference?.hasChanges && !header.deload)
    outline.unclear.push(toUnclear(header, WARNINGS.changedCopy));
  return source ? source.days : [];
}

/** Returns a Map from each week's number to its `{ deload, notes, days }`. */
export function collectWeeks(outline) {
  const weeks = new Map();
  const numbering = { highest: UNNUMBERED_WEEK, previous: 0, offset: 0 };
  let slotCount = 0;
  for (const section of outline.weeks) {
    const { header } = section;
    const numbers = listWeekNumbers(section, numbering);
    const isNew = !weeks.has(numbers[0]);
    const days =
      header && isNew && section.days.length === 0
        ? copyEarlierWeek(header, weeks, outline)
        : section.days.flatMap(listDayCopies);
    const notes =
      header?.hasRemark && !header.reference ? [header, ...section.notes] : section.notes;
    if (isNew && days.length === 0) {
      outline.notes.push(...notes);
      continue;
    }
    if (numbers.length > 1 && slotCount + numbers.length * countSlots(days) > MAX_SLOT_COUNT) {
      outline.unclear.push(toUnclear(header, WARNINGS.programTooLarge));
      numbers.splice(1);
    }
    slotCount += numbers.length * countSlots(days);
    for (const number of numbers) {
      const week = weeks.get(number) ?? { deload: null, notes: [], days: [] };
      week.deload ??= header?.deload ?? null;
      week.notes.push(...notes);
      week.days.push(...days);
      weeks.set(number, week);
      numbering.highest = Math.max(numbering.highest, number);
    }
  }
  return weeks;
}
