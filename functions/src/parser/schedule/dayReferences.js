import { DOUBTS } from '../doubts.js';

const hasWork = (day) => day.exercises.length > 0;
const isOpen = (day) => !hasWork(day) && !day.isRest && day.unclear.length === 0;

/** Reduces a workout's title to what identifies it: "Push Day (chest)" and "push" are one. */
function toTitleKey(title) {
  const words =
    title
      .toLowerCase()
      .split(/[(:]| [-–—] /)[0]
      .match(/[\p{L}\d]+/gu) ?? [];
  return words
    .filter((word) => !/^(day|workout|session|body|and)$/.test(word))
    .map((word) => word.replace(/s$/, ''))
    .join(' ');
}

function listIdentities(day) {
  return [
    ...day.weekdays.map((weekday) => `weekday ${weekday}`),
    ...day.keys.map((key) => `key ${key}`),
    ...day.titles.map((title) => `title ${toTitleKey(title)}`),
  ];
}

function listTargets({ weekdays, keys, words }) {
  return listIdentities({ weekdays, keys, titles: words.length > 0 ? [words.join(' ')] : [] });
}

/**
 * Fills the days that only point to a workout: "Fri: same as Monday", or "Mon: Push" in a weekly
 * overview above or below the workouts. A workout that an overview has placed is then removed.
 */
export function resolveDayReferences(outline) {
  const days = outline.weeks.flatMap((week) => week.days);
  const sources = new Map();
  const register = (day) => listIdentities(day).forEach((identity) => sources.set(identity, day));
  const findSource = (identities) =>
    identities.map((identity) => sources.get(identity)).find(Boolean);
  days.filter(hasWork).reverse().forEach(register);

  let previous = null;
  for (const day of days) {
    if (hasWork(day)) {
      register(day);
      previous = day;
    }
    if (!isOpen(day)) continue;
    const targets = day.reference ? listTargets(day.reference) : listIdentities(day);
    const source = day.reference && targets.length === 0 ? previous : findSource(targets);
    if (!source) {
      day.unclear.push({
        line: day.header.line,
        doubt: day.reference ? DOUBTS.unknownReference : DOUBTS.emptyDay,
      });
      continue;
    }
    day.exercises = source.exercises;
    if (day.reference?.hasChanges)
      day.unclear.push({ line: day.header.line, doubt: DOUBTS.changedCopy });
    if (day.reference && source.weekdays.length + source.keys.length > 0) continue;
    const isSameWeek = outline.weeks.some(
      (week) => week.days.includes(day) && week.days.includes(source),
    );
    if (source.weekdays.length === 0 || (isSameWeek && day.weekdays.includes(source.weekdays[0]))) {
      source.isPlaced = true;
      day.notes.push(...source.notes);
      day.unclear = source.unclear;
      day.sharedRest = source.sharedRest;
      day.titles = source.titles.length > 0 ? source.titles : day.titles;
    }
  }
  outline.weeks.forEach((week) => (week.days = week.days.filter((day) => !day.isPlaced)));
}
