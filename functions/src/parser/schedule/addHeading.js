import { HEADING_RANKS } from '../headers/headings.js';
import { isExercise, isNameOnly, toNote } from '../statements.js';
import { createWordSet } from '../wordSet.js';
import { PART_OF_A_WORKOUT_PATTERN } from './headingSurvey.js';
import { closeSection, isEmptyDay, openDay } from './outlineState.js';

const CONTENT_TYPES = createWordSet('exercise heading columns unclear rest');
const OWN_WORKOUT_PATTERN = /^(?:core|abs|cardio|conditioning|mobility)\b/i;

const isMarkdownHeading = (line) => Boolean(line.headingStyle?.startsWith('#'));

/** Tells whether `line` is written the way the heading of `day` is. */
function isPeerOf(day, line) {
  const dayLine = day.header?.line;
  if (!dayLine || day.rank === HEADING_RANKS.explicit || PART_OF_A_WORKOUT_PATTERN.test(line.text))
    return false;
  return (
    line.headingStyle === dayLine.headingStyle &&
    line.listStyle === dayLine.listStyle &&
    line.text.endsWith(':') === dayLine.text.endsWith(':')
  );
}

/** "Core" is a day of its own if it is written like the other days and heads only one list. */
function startsDayAsSection(day, { line, text }, { areDaysSpaced, headingsByText }) {
  if (!isPeerOf(day, line)) return false;
  if (isMarkdownHeading(line)) return true;
  const isSetApart = areDaysSpaced ? line.followsBlank : day.rank === HEADING_RANKS.muscle;
  return (
    isSetApart &&
    OWN_WORKOUT_PATTERN.test(text) &&
    text === line.text &&
    headingsByText.get(text.toLowerCase()).length === 1 &&
    headingsByText.size > 3
  );
}

function startsDayAsTitle(day, { line }) {
  const isSetApart = line.headingStyle !== null || (line.followsBlank && !day.hasSections);
  return isPeerOf(day, line) && isSetApart && day.exercises.length > 1;
}

/** Under "Monday", a heading is a section, unless the days so far only gave an overview. */
function startsDayAfterLabel({ day, week }, { rank, text, line }) {
  if (!isEmptyDay(day)) {
    const followsBareDate = day.weekdays.length + day.keys.length === 0 && line.followsBlank;
    return (
      rank === HEADING_RANKS.workout &&
      (followsBareDate || (!day.hasSections && /\bday\b/i.test(text)))
    );
  }
  const earlierDays = week.days.slice(-3, -1);
  return (
    day.titles.length > 0 &&
    earlierDays.some((other) => isEmptyDay(other) && !other.isRest) &&
    isEmptyDay(earlierDays.at(-1))
  );
}

/** "Triceps" is a section of "Chest" if it is a smaller heading, or lacks the blank line of a day. */
function isMuscleSection(day, { line }, next, { areDaysSpaced }) {
  const dayLine = day.header.line;
  const isSmaller =
    isMarkdownHeading(dayLine) &&
    (!isMarkdownHeading(line) || line.headingStyle.length > dayLine.headingStyle.length);
  return isSmaller || (areDaysSpaced && !line.followsBlank && line !== next.line);
}

function startsDay(state, heading, next, survey) {
  const { day } = state;
  const { rank } = heading;
  if (survey.isOneWorkout && !day?.isRest) return false;
  // Where a day's heading stands right above its first section, the next such pair is a day too.
  if (
    day?.startsWithSection &&
    next.type === 'heading' &&
    !isEmptyDay(day) &&
    isPeerOf(day, heading.line)
  )
    return true;
  if (rank === HEADING_RANKS.section) {
    return (
      day !== null &&
      isExercise(next) &&
      !isNameOnly(next) &&
      (day.isRest || startsDayAsSection(day, heading, survey))
    );
  }
  if (!day || day.isRest) return true;
  if (rank === HEADING_RANKS.title) return startsDayAsTitle(day, heading);
  if (!day.header) return !survey.hasOneTitleAmongParts;
  if (day.reference) return true;
  if (day.rank === HEADING_RANKS.explicit) return startsDayAfterLabel(state, heading);
  if (rank === HEADING_RANKS.muscle && isMuscleSection(day, heading, next, survey)) return false;
  return rank >= day.rank || (!day.hasSections && !isEmptyDay(day));
}

/** A heading with nothing under it, such as "Push Pull Legs", was the program's title. */
function discardEmptyDay({ day, week, outline }) {
  if (!day?.header || !isEmptyDay(day) || day.isRest || day.rank === HEADING_RANKS.explicit) return;
  week.days.pop();
  outline.notes.push(toNote(day.header), ...day.notes);
}

function addSection(state, heading) {
  const { day } = state;
  const isFirstInDay = day !== null && isEmptyDay(day);
  if (day && heading.rank >= (isFirstInDay ? HEADING_RANKS.title : HEADING_RANKS.muscle))
    day.hasSections = true;
  if (isFirstInDay && day.titles.length === 0 && heading.rank > HEADING_RANKS.section) {
    day.titles.push(heading.text);
    return;
  }
  closeSection(state);
  state.section = toNote(heading);
}

/** Adds a heading as a new day, as the title of the current one, or as a section of it. */
export function addHeading(state, heading, next, survey) {
  const hasContent = CONTENT_TYPES.has(next?.type);
  if (hasContent && startsDay(state, heading, next, survey)) {
    closeSection(state);
    discardEmptyDay(state);
    openDay(state, {
      header: heading,
      rank: heading.rank,
      titles: [heading.text],
      startsWithSection: next.type === 'heading',
    });
  } else if (hasContent && (state.day || isExercise(next))) {
    addSection(state, heading);
  } else {
    (state.day ?? state.outline).notes.push(toNote(heading));
  }
}
