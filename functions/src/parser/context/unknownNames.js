import { WARNINGS } from '../warnings.js';
import {
  findNextIndex,
  hasOwnSets,
  hasVolume,
  isExercise,
  isNameOnly,
  toNote,
} from '../statements.js';
import { isTimes, isValue } from '../terms.js';
import { createWordSet } from '../wordSet.js';

const LIST_OPENER_TYPES = createWordSet('values day heading columns');

const isPrescribed = (statement) =>
  isExercise(statement) && !statement.isUnconfirmed && hasVolume(statement);

/** Returns the next (`step` 1) or previous (-1) exercise of the same list, past any cues. */
function findListItem(statements, index, step) {
  const other = statements[findNextIndex(statements, index, step)];
  const isItem = isExercise(other) && other.line.listStyle === statements[index].line.listStyle;
  return isItem ? other : null;
}

function hasLoneNumber({ parts: [{ terms }] }) {
  const values = terms.filter(isValue);
  return values.length === 1 && !values[0].unit && !terms.some(isTimes);
}

/** An unknown name with one number is an exercise in a list of them, and a note elsewhere. */
export function confirmExercise(statements, index, resolvedPrevious) {
  const exercise = statements[index];
  const followsCue = resolvedPrevious?.type === 'note' && !exercise.line.followsBlank;
  const previous = (followsCue && findListItem(statements, index, -1)) || resolvedPrevious;
  const next = findListItem(statements, index, 1) ?? statements[index + 1];
  const [{ line, terms }] = exercise.parts;
  const value = terms.find(isValue);
  const isAlike = (other) => other.line.headingStyle === line.headingStyle;
  const isAmongExercises =
    (isPrescribed(previous) && isAlike(previous)) ||
    ((isPrescribed(next) || isNameOnly(next)) && isAlike(next)) ||
    LIST_OPENER_TYPES.has(previous?.type);
  const isRepsOrSeconds =
    value.unit === 'reps' ||
    (value.unit === 'seconds' && value.factor === 1 && value.spelling !== ':');
  if (!isAmongExercises && !(isRepsOrSeconds && (line.listStyle || isExercise(next))))
    return toNote(exercise);
  const isWrittenAlike = (other) =>
    isPrescribed(other) &&
    other.warnings.length === 0 &&
    (hasLoneNumber(other) || (exercise.mayBeValues && !hasOwnSets(other)));
  const isStrayNumber = hasLoneNumber(exercise) && ![previous, next].some(isWrittenAlike);
  return {
    ...exercise,
    isUnconfirmed: false,
    warnings: isStrayNumber ? [WARNINGS.unknownName] : [],
  };
}
