import { groupBy } from '../../reading/arrays.js';
import { DATING_WORDS } from '../headers/dayLabel.js';
import { readWeekdays, WEEKDAYS } from '../headers/weekdays.js';
import { addWarning, getStatementText, isExercise, toUnclear } from '../statements.js';
import { tokenize } from '../tokens/lexer.js';
import { WARNINGS } from '../warnings.js';
import { hasAnyOf, isOneOf } from '../wordSet.js';

const SCHEDULING_WORDS = 'do done routine program sessions plan schedule days week wk train lift';
const EXCLUDING_WORDS = 'if or not no like rest off away cardio run walk play other ?';
const ACTIVITY_WORDS = 'repeat same again rest cardio run swim bike yoga class upper lower';

/** Returns the weekdays of each list in `tokens` that is neither a date nor a comparison. */
function listMentions(tokens) {
  const mentions = [];
  let isDating = false;
  for (let index = 0; index < tokens.length; index += 1) {
    isDating =
      isOneOf(tokens[index], DATING_WORDS) || (isDating && !isOneOf(tokens[index], '. , !'));
    const list = !isDating && tokens[index].value !== 'weekend' && readWeekdays(tokens, index);
    if (!list) continue;
    if (!isOneOf(tokens[index - 1], 'as of before after next you your'))
      mentions.push(list.weekdays);
    index = list.endIndex - 1;
  }
  return mentions;
}

/** Flags "run 5k on Tuesday", since an exercise stays in the day that it is written under. */
export function flagExerciseWeekdays(statements) {
  const namesWeekday = ({ parts: [{ terms }] }) =>
    hasAnyOf(terms, WEEKDAYS) && listMentions(terms).length > 0;
  addWarning(statements.filter(isExercise).filter(namesWeekday), WARNINGS.unusedWeekdays);
}

/** Returns the `{ line, text }` of each line, without the text of its exercises. */
function listPassages(statements) {
  const others = statements.filter(
    (statement) => !isExercise(statement) && statement.label !== statement.line.text,
  );
  return [...groupBy(others, ({ line }) => line)].map(([line, lineStatements]) => ({
    line,
    text: lineStatements.map(getStatementText).join(' '),
  }));
}

/**
 * Gives the weekdays of a sentence such as "Do this Mon, Wed and Fri" to a program's only workout.
 * Any other line that assigns weekdays which the schedule ignores is flagged.
 */
export function applyWeekdayMentions(outline, statements) {
  const days = outline.weeks.flatMap((week) => week.days);
  let scheduledWeekdays = new Set(days.flatMap((day) => day.weekdays));
  for (const { line, text } of listPassages(statements)) {
    const tokens = tokenize(text);
    const mentions = listMentions(tokens);
    if (mentions.length === 0) continue;
    if (mentions.flat().every((weekday) => scheduledWeekdays.has(weekday))) continue;
    const isList = mentions.flat().length > 1;
    const isIntroduction = isOneOf(tokens.at(-1), ':') && hasAnyOf(tokens.slice(-3), WEEKDAYS);
    const isAssignment = isIntroduction || (isList && hasAnyOf(tokens, SCHEDULING_WORDS));
    const isClear = isAssignment && mentions.length === 1 && !hasAnyOf(tokens, EXCLUDING_WORDS);
    if (isClear && days.length === 1 && scheduledWeekdays.size === 0) {
      days[0].weekdays = mentions[0];
      scheduledWeekdays = new Set(mentions[0]);
    } else if (isList || isIntroduction || hasAnyOf(tokens, ACTIVITY_WORDS))
      outline.unclear.push(toUnclear({ line, text }, WARNINGS.unusedWeekdays));
  }
}
