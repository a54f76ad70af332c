import { MAX_DAYS_PER_WEEK, MAX_WEEK_COUNT } from '@chalkpost/domain/limits';
import { splitBefore } from '../../reading/arrays.js';
import { DOUBTS } from '../doubts.js';

const DAYS_PER_WEEK = 7;
const MAX_SLOT_COUNT = 20_000;

/** Gives "Mon/Thu" and "Days 1 & 3" one entry for each day: `{ source, weekday, key }`. */
function listDayCopies(source) {
  const { weekdays, keys, exercises } = source;
  if (weekdays.length > 0)
    return weekdays.map((weekday) => ({ source, exercises, weekday, key: null }));
  return (keys.length > 0 ? keys : [null]).map((key) => ({
    source,
    exercises,
    weekday: null,
    key,
  }));
}

/** A week ends when a weekday comes round again, or after seven days. */
function startsNextWeek(day, _, days) {
  if (days.length >= MAX_DAYS_PER_WEEK) return true;
  if (day.weekday === null) {
    const getWeekIndex = ({ key }) => Math.ceil(Number(key) / DAYS_PER_WEEK);
    const passesWeekEnd =
      Number(days[0].key) % DAYS_PER_WEEK === 1 && getWeekIndex(day) > getWeekIndex(days[0]);
    return passesWeekEnd || days.filter(({ weekday }) => weekday === null).length >= DAYS_PER_WEEK;
  }
  const isRepeat = (other) => other.weekday === day.weekday && other.source.weekdays.length === 1;
  return (
    day.source.weekdays.length === 1 && days.some(isRepeat) && days.at(-1).weekday !== day.weekday
  );
}

/** Numbers the weeks of each section. Numbering that starts again continues after the last week. */
function listWeekNumbers(section, numbering) {
  const written = section.header?.weekNumbers ?? [];
  if (written.length === 0) return [section.header ? numbering.highest + 1 : 0];
  const restarts =
    written[0] === 1 &&
    numbering.previous > 1 &&
    section.days.some((day) => day.header && !day.spansWeeks);
  if (restarts) numbering.offset = numbering.highest;
  numbering.previous = written.at(-1);
  return written.map((number) => number + numbering.offset);
}

function findRepeatedWeek({ header }, weeks, firstNumber) {
  const [referredNumber] = header.reference?.weekNumbers ?? [];
  if (referredNumber === undefined) return weeks.get(firstNumber - 1) ?? [...weeks.values()].at(-1);
  return weeks.get(referredNumber) ?? (referredNumber === 1 ? weeks.get(0) : null);
}

function collectWeeks(outline) {
  const weeks = new Map();
  const numbering = { highest: 0, previous: 0, offset: 0 };
  let slotCount = 0;
  for (const section of outline.weeks) {
    const { header } = section;
    const reject = (doubt) => outline.unclear.push({ line: header.line, doubt });
    let numbers = listWeekNumbers(section, numbering);
    let days = section.days.flatMap(listDayCopies);
    if (days.length === 0 && header && !weeks.has(numbers[0])) {
      days = findRepeatedWeek(section, weeks, numbers[0])?.days ?? [];
      if (days.length === 0) reject(DOUBTS.unknownReference);
      else if (header.reference?.hasChanges && !header.deload) reject(DOUBTS.changedCopy);
    }
    const sectionSlotCount = days.reduce((sum, day) => sum + day.exercises.length, 0);
    if (numbers.length > 1 && slotCount + numbers.length * sectionSlotCount > MAX_SLOT_COUNT) {
      reject(DOUBTS.programTooLarge);
      numbers = numbers.slice(0, 1);
    }
    slotCount += numbers.length * sectionSlotCount;
    const notes =
      header?.hasRemark && !header.reference ? [header, ...section.notes] : section.notes;
    if (days.length === 0 && !weeks.has(numbers[0])) {
      outline.notes.push(...notes);
      continue;
    }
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

/** Repeats the days for each week that an exercise lists sets for: "Week 2: 4x6". */
function applyWeeklyVariants(weeks) {
  for (const [baseNumber, baseWeek] of [...weeks]) {
    const variants = baseWeek.days.flatMap((day) =>
      day.exercises.flatMap((exercise) => exercise.weeklyVariants ?? []),
    );
    if (variants.length === 0) continue;
    weeks.delete(baseNumber);
    const numbers = [...new Set(variants.flatMap(({ week }) => week.weekNumbers))];
    for (const number of numbers.slice(0, MAX_WEEK_COUNT + 1)) {
      const isForWeek = ({ week }) => week.weekNumbers.includes(number);
      const pickVariants = (exercise) =>
        exercise.weeklyVariants
          ?.filter(isForWeek)
          .map((variant) => Object.assign(variant.exercise, { notes: exercise.notes })) ?? exercise;
      const days = baseWeek.days.map((day) => ({
        ...day,
        exercises: day.exercises.flatMap(pickVariants),
      }));
      const deload =
        variants.find((variant) => isForWeek(variant) && variant.week.deload)?.week.deload ?? null;
      weeks.set(number, {
        deload,
        notes: baseWeek.notes,
        days: [...(weeks.get(number)?.days ?? []), ...days],
      });
    }
  }
}

/** Repeats the outline's days and weeks as written. Returns `[{ deload, notes, days }]`. */
export function expandWeeks(outline) {
  const weeks = collectWeeks(outline);
  applyWeeklyVariants(weeks);
  // What stands above "Week 1", such as a warm-up, belongs to that week.
  if (weeks.has(0) && weeks.has(1) && !outline.weeks[0].header) {
    weeks.get(1).days.unshift(...weeks.get(0).days);
    weeks.delete(0);
  }
  return [...weeks]
    .sort(([first], [second]) => first - second)
    .flatMap(([, week]) =>
      splitBefore(week.days, startsNextWeek).map((days) => ({ ...week, days })),
    )
    .slice(0, MAX_WEEK_COUNT);
}
