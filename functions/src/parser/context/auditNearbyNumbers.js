// A line that became a note may hold the very number that the exercises beside it lack.
import { DOUBTS } from '../doubts.js';
import { isExercise, listTermsBeforeAdvice } from '../statements.js';
import { hasScheme, isIntensity, isSetCount, isTimes, isValue, isWeight } from '../terms.js';
import { NON_EXERCISE_WORDS } from '../vocabulary.js';
import { createWordSet, hasAnyOf } from '../wordSet.js';
import { listUncounted } from './valueFacts.js';

const UNREAD_TYPES = createWordSet('note heading unclear rest');

const lacksRounds = ({ block }) => !block?.terms.some(isValue);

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
  if (below.length > 0 || statement.type === 'heading') return below.filter(lacksRounds);
  const above = listUncounted(statements, index, -1).filter(lacksRounds);
  return above.length > 1 ? above : [];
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
