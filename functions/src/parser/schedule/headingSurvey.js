import { groupBy } from '../../reading/arrays.js';
import { HEADING_RANKS } from '../headers/headings.js';
import { isExercise } from '../statements.js';

const MIN_AVERAGE_DAY_LENGTH = 2.5;

export const PART_OF_A_WORKOUT_PATTERN = /warm|^prep|cool|finisher|accessor|superset|main/i;

/** "Full body" right above "Push" is one workout, with the other headings as its parts. */
function startsWithFullBody(statements, [first, ...others]) {
  if (!first || first !== statements[0] || others[0] !== statements[1]) return false;
  return /full.?body/i.test(first.text) && !others.some(({ text }) => /full|day/i.test(text));
}

/** Headings over one or two exercises each, such as "Ankles" and "Knees", are too short for days. */
function hasOnlyShortLists(statements, titles) {
  const marksDay = ({ type, rank }) => type === 'restDay' || rank === HEADING_RANKS.workout;
  const averageLength = statements.filter(isExercise).length / titles.length;
  return titles.length > 2 && averageLength < MIN_AVERAGE_DAY_LENGTH && !statements.some(marksDay);
}

/** Describes how a text uses its headings, which decides the uncertain ones. */
export function surveyHeadings(statements) {
  const headings = statements.filter(({ type }) => type === 'heading');
  const titles = headings.filter(({ text }) => !PART_OF_A_WORKOUT_PATTERN.test(text));
  const setsDayApart = ({ type, rank, line }, index) =>
    type === 'heading' &&
    rank >= HEADING_RANKS.muscle &&
    line.followsBlank &&
    isExercise(statements[index - 1]);
  return {
    areDaysSpaced: statements.some(setsDayApart),
    isOneWorkout: startsWithFullBody(statements, headings) || hasOnlyShortLists(statements, titles),
    hasOneTitleAmongParts: titles.length === 1 && headings.length > 1,
    headingsByText: groupBy(headings, ({ text }) => text.toLowerCase()),
  };
}
