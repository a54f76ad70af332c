// A line that became a note may hold the very number that the exercises beside it lack.
import { WARNINGS } from '../warnings.js';
import { hasOwnSets, isExercise, listTermsOutsideAdvice } from '../statements.js';
import { hasScheme, isIntensity, isSetCount, isTimes, isValue, isWeight } from '../terms.js';
import { NON_EXERCISE_WORDS } from '../vocabulary.js';
import { createWordSet, hasAnyOf } from '../wordSet.js';
import { hasRounds } from './blockMembers.js';
import { listUncounted } from './valueFacts.js';

const MAX_REACH = 40;
const UNREAD_TYPES = createWordSet('note heading unclear rest');

const lacksRounds = (exercise) => !hasRounds(exercise);

function listAffectedExercises(statements, index) {
  const [previous, statement] = [statements[index - 1], statements[index]];
  const terms = listTermsOutsideAdvice(statement);
  const saysRepeat =
    terms[0]?.value === 'repeat' && !hasAnyOf(terms, 'other opposite side frequency daily');
  if (!terms.some(isValue) && !saysRepeat) return [];
  const isBelowExercise =
    isExercise(previous) && !statement.line.followsBlank && statement.type !== 'heading';
  if (isBelowExercise && !hasAnyOf(terms, NON_EXERCISE_WORDS)) {
    const lacksLoad = !previous.parts.some((part) => part.terms.some(isIntensity));
    if (hasScheme(terms) || (lacksLoad && terms.some(isWeight))) return [previous];
  }
  if (!terms.some(isSetCount) && !terms.some(isTimes) && !hasAnyOf(terms, 'rounds repeat'))
    return [];
  const below = listUncounted(statements, index, 1);
  if (below.length > 0 || statement.type === 'heading') return below.filter(lacksRounds);
  const above = listUncounted(statements, index, -1).filter(lacksRounds);
  if (above.length > 1) return above;
  const countsRounds = terms.some(isSetCount) && hasAnyOf(terms, 'through circuit');
  const isUncounted = (other) => isExercise(other) && !hasOwnSets(other) && lacksRounds(other);
  return countsRounds ? statements.slice(index, index + MAX_REACH).filter(isUncounted) : [];
}

/** Flags the exercises beside a set count, further sets or a load that reached none of them. */
export function auditNearbyNumbers(statements) {
  statements.forEach(({ type }, index) => {
    if (!UNREAD_TYPES.has(type)) return;
    for (const { warnings } of listAffectedExercises(statements, index))
      warnings.push(WARNINGS.nearbyNumbers);
  });
  return statements;
}
