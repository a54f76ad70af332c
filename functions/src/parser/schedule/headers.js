import { findNextIndex, isExercise, isNameOnly, toNote } from '../context/statements.js';
import { HEADING_RANKS } from '../segments/headings.js';

const MAX_MESSAGE_LENGTH = 100;

const isWork = ({ type }) => type === 'exercise' || type === 'unclear' || type === 'reference';

/** For each statement, tells whether work follows it before the next statement of `boundaryType`. */
function markFollowedBy(statements, isContent, boundaryTypes) {
  const isFollowed = [];
  let hasContent = false;
  for (let index = statements.length - 1; index >= 0; index -= 1) {
    isFollowed[index] = hasContent;
    hasContent = boundaryTypes.includes(statements[index].type)
      ? false
      : hasContent || isContent(statements[index]);
  }
  return isFollowed;
}

/** A sentence that mentions a day ("Friday was great") opens none unless exercises follow it. */
function isPassingMention(statements, index) {
  const { isChatty, isRest, isDated, leadIn, reference, weekdays, keys } = statements[index];
  const [previous, { line }] = [statements[index - 1], statements[index]];
  const endsParagraph =
    previous?.line === line &&
    (previous.type === 'note' || previous.isChatty) &&
    line.text.length > MAX_MESSAGE_LENGTH;
  if (isRest || reference?.isLabelled) return endsParagraph;
  const isDateOnly = isDated && weekdays.length + keys.length === 0;
  if (!isChatty && leadIn === '' && !isDateOnly) return false;
  const next =
    statements[
      leadIn === '' || statements[index + 1]?.line === line
        ? findNextIndex(statements, index)
        : index + 1
    ];
  const repeatsHeader =
    previous?.type === 'day' &&
    !previous.isRest &&
    !previous.isChatty &&
    isChatty &&
    previous.weekdays[0] === weekdays[0];
  return (
    repeatsHeader || !next || !(isWork(next) || next.type === 'heading' || next.type === 'columns')
  );
}

/** Turns the day and week labels that open nothing into notes, and names above the first day too. */
export function demoteEmptyHeaders(statements) {
  const weekHasContent = markFollowedBy(
    statements,
    (statement) => isWork(statement) || statement.type === 'day',
    ['week'],
  );
  const firstDayIndex = statements.findIndex(
    ({ type, rank }) => type === 'day' || rank === HEADING_RANKS.workout,
  );
  let definedWeekCount = 0;
  return statements.map((statement, index) => {
    if (statement.type === 'day')
      return isPassingMention(statements, index) ? toNote(statement) : statement;
    if (isExercise(statement)) {
      const isTitle =
        index < firstDayIndex &&
        index < 2 &&
        isNameOnly(statement) &&
        !statement.block &&
        !statement.weeklyVariants;
      return isTitle ? toNote(statement) : statement;
    }
    if (statement.type !== 'week') return statement;
    // "Strength (week 3)" inside a day is the title of a section.
    const isInsideDay = firstDayIndex >= 0 && firstDayIndex < index && definedWeekCount === 0;
    if (statement.hasTitle && isInsideDay && isExercise(statements[index + 1]))
      return toNote(statement);
    const repeatsEarlierWeek =
      definedWeekCount > 0 &&
      statement.weekNumbers.length > 0 &&
      (statement.reference || statement.deload);
    if (weekHasContent[index]) definedWeekCount += 1;
    return weekHasContent[index] || repeatsEarlierWeek
      ? statement
      : { ...toNote(statement), isGeneral: true };
  });
}
