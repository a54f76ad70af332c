// A line that became a note may hold the very number that the exercises beside it lack.
import { DOUBTS } from '../doubts.js';
import { hasOwnSets, isExercise, listTermsBeforeAdvice } from '../statements.js';
import { hasScheme, isIntensity, isSetCount, isTimes, isValue, isWeight } from '../terms.js';
import { NON_EXERCISE_WORDS } from '../vocabulary.js';
import { createWordSet, hasAnyOf } from '../wordSet.js';

const UNREAD_TYPES = createWordSet('note heading unclear rest');

const lacksSetCount = (statement) =>
  isExercise(statement) &&
  statement.parts.length === 1 &&
  !hasOwnSets(statement) &&
  !statement.block?.terms.some(isValue);

/** Returns the unbroken list of exercises without sets that touches the statement at `index`. */
function listUncounted(statements, index, step) {
  const exercises = [];
  for (let position = index + step; lacksSetCount(statements[position]); position += step) {
    const laterLine = statements[Math.max(position, position - step)].line;
    if (exercises.length > 0 && laterLine.followsBlank) break;
    exercises.push(statements[position]);
  }
  return exercises;
}

function listAffectedExercises(statements, index) {
  const [previous, statement] = [statements[index - 1], statements[index]];
  const terms = listTermsBeforeAdvice(statement);
  if (!terms.some(isValue)) return [];
  const isBelowExercise =
    isExercise(previous) && !statement.line.followsBlank && statement.type !== 'heading';
  if (isBelowExercise && !hasAnyOf(terms, NON_EXERCISE_WORDS)) {
    const lacksLoad = !previous.parts.some((part) => part.terms.some(isIntensity));
    if (hasScheme(terms) || (lacksLoad && terms.some(isWeight))) return [previous];
  }
  if (!terms.some(isSetCount) && !terms.some(isTimes) && !hasAnyOf(terms, 'rounds')) return [];
  const below = listUncounted(statements, index, 1);
  return below.length > 0 || statement.type === 'heading'
    ? below
    : listUncounted(statements, index, -1);
}

/** Flags the exercises beside a set count, further sets or a load that reached none of them. */
export function auditNearbyNumbers(statements) {
  statements.forEach(({ type }, index) => {
    if (!UNREAD_TYPES.has(type)) return;
    for (const { doubts } of listAffectedExercises(statements, index))
      doubts.push(DOUBTS.nearbyNumbers);
  });
  return statements;
}
