import { MAX_DAYS_PER_WEEK } from '@chalkpost/domain/limits';
import { hasOwnSets, toNote, toUnclear } from '../statements.js';
import { WARNINGS } from '../warnings.js';
import { createWordSet } from '../wordSet.js';

const GENERIC_TITLE_WORDS = createWordSet('day workout session body and');

const getLabel = ({ weekdays, keys }) => (weekdays.length > 0 ? `weekday ${weekdays}` : keys[0]);
const hasWork = (day) => day.exercises.length > 0;
const isUnfilled = (day) => !hasWork(day) && !day.isRest && day.unclear.length === 0;

/** Reduces a workout's title to what identifies it: "Push Day (chest)" and "push" are one. */
function toTitleKey(title) {
  const words = title
    .toLowerCase()
    .split(/[(:]| [-–—] /)[0]
    .split(/[\s&+/,]+/);
  return words
    .filter((word) => word && !GENERIC_TITLE_WORDS.has(word))
    .map((word) => word.replace(/s$/, ''))
    .join(' ');
}

function listIdentities({ weekdays, keys, titles }) {
  return [
    ...weekdays.map((weekday) => `weekday ${weekday}`),
    ...keys.map((key) => `key ${key}`),
    ...titles.map((title) => `title ${toTitleKey(title)}`),
  ];
}

function findSource(day, sourcesByIdentity, previousSource) {
  // "Same as last week" points to the day with this day's own label.
  const reference = day.reference?.isLastWeek ? null : day.reference;
  const identities = listIdentities(
    reference
      ? { ...reference, titles: reference.words.length > 0 ? [reference.words.join(' ')] : [] }
      : day,
  );
  if (reference && identities.length === 0) return previousSource;
  return identities.map((identity) => sourcesByIdentity.get(identity)).find(Boolean);
}

/** Tells whether `day` is the place of `source` in an overview, as opposed to a repeat of it. */
function placesSource(day, source, week) {
  if (day.reference && source.weekdays.length + source.keys.length > 0) return false;
  return (
    source.weekdays.length === 0 ||
    (day.weekdays.includes(source.weekdays[0]) && week.days.includes(source))
  );
}

/** "Mon: push, 45 min" in an overview only sums up the Monday that is written out below it. */
function clearSummaries({ days }) {
  const lastDaysByLabel = new Map(days.map((day) => [getLabel(day), day]));
  const isDetailed = ({ exercises, header }) =>
    exercises.some((exercise) => exercise.line !== header.line || hasOwnSets(exercise));
  for (const day of days.filter(getLabel)) {
    if (isDetailed(day)) return;
    if (!isDetailed(lastDaysByLabel.get(getLabel(day)))) continue;
    const summaries = [...day.exercises.splice(0), ...day.unclear.splice(0)];
    day.notes.push(...summaries.map((statement) => toNote(statement)));
  }
}

/** The days of "Schedule: Mon A, Wed B" stand within a line that prescribes nothing. */
function isOnlyMentioned({ header, reference }, { days }) {
  const { line, text } = header;
  return (
    !reference &&
    !line.text.startsWith(text) &&
    !days.slice(0, MAX_DAYS_PER_WEEK).some((day) => day.exercises[0]?.line === line)
  );
}

function fillDay(day, source, isPlace) {
  day.exercises = source.exercises;
  if (isPlace) {
    day.notes.push(...source.notes);
    day.unclear.push(...source.unclear);
    if (source.titles.length > 0) day.titles = source.titles;
  }
  if (day.reference?.hasChanges) day.unclear.push(toUnclear(day.header, WARNINGS.changedCopy));
}

/** Removes the workouts that an overview has placed, and its rest days where they are repeated. */
function removePlacedDays(days, placedSources) {
  if (!days.some((day) => placedSources.has(day))) return days;
  const restDaysByLabel = new Map();
  return days.filter((day) => {
    const label = day.isRest && getLabel(day);
    const earlierDay = restDaysByLabel.get(label);
    if (label && !earlierDay) restDaysByLabel.set(label, day);
    earlierDay?.notes.push(...day.notes);
    return !earlierDay && !placedSources.has(day);
  });
}

/**
 * Fills the days that only point to a workout: "Fri: same as Monday", or "Mon: Push" in a weekly
 * overview above or below the workouts. A workout that an overview has placed is then removed.
 */
export function resolveDayReferences(weeks) {
  weeks.forEach(clearSummaries);
  if (!weeks.some((week) => week.days.some(isUnfilled))) return;
  const sourcesByIdentity = new Map();
  const register = (day) =>
    listIdentities(day).forEach((identity) => sourcesByIdentity.set(identity, day));
  // A reference means the latest such day above it, or else the first one below.
  weeks
    .flatMap((week) => week.days.filter(hasWork))
    .reverse()
    .forEach(register);
  const placedSources = new Set();
  let previousSource = null;
  for (const week of weeks) {
    for (const day of week.days) {
      if (hasWork(day)) {
        register(day);
        previousSource = day;
      }
      if (!isUnfilled(day)) continue;
      const source = findSource(day, sourcesByIdentity, previousSource);
      const isPlace = Boolean(source) && placesSource(day, source, week);
      if (isPlace) placedSources.add(source);
      if (source) fillDay(day, source, isPlace);
      else if (isOnlyMentioned(day, week)) {
        placedSources.add(day);
        week.notes.push(toNote(day.header));
      } else
        day.unclear.push(
          toUnclear(day.header, day.reference ? WARNINGS.unknownReference : WARNINGS.emptyDay),
        );
    }
  }
  for (const week of weeks) week.days = removePlacedDays(week.days, placedSources);
}
