// A word of advice or a heading's word can hide a name, as in "Goal post stretch 3x10". The line
// is still an exercise if it is built like the exercises beside it.
import { markEvidence } from '../segments/evidence.js';
import { createName } from '../segments/extractName.js';
import { createExercise } from '../segments/readSegment.js';
import { isExercise } from '../statements.js';
import { hasScheme, isQuantity, isWord, takeUntil } from '../terms.js';
import { MOVEMENT_WORDS } from '../vocabulary.js';
import { WARNINGS } from '../warnings.js';
import { isOneOf } from '../wordSet.js';

const MAX_NAME_WORDS = 6;

/** Describes a line up to its last number, with each run of words as one: "w q x q". */
function getSkeleton(terms) {
  return terms
    .slice(0, Math.max(terms.findLastIndex(isQuantity), terms.findIndex(isWord)) + 1)
    .filter((term, index) => !isWord(term) || !isWord(terms[index - 1]))
    .map(({ type, unit, label }) => `${type} ${label ?? unit}`)
    .join();
}

function readListItem({ type, line, terms, fallback }, neighbours) {
  const isCandidate =
    type === 'note' || type === 'heading' || (type === 'values' && fallback && hasScheme(terms));
  if (!isCandidate || !terms.some(isQuantity) || terms[0].start > 0) return null;
  const isAlike = (other) =>
    isExercise(other) &&
    other.line !== line &&
    other.line.listStyle === line.listStyle &&
    getSkeleton(other.parts[0].terms) === getSkeleton(terms);
  const isBetweenItems = !line.followsBlank && neighbours.every(isAlike);
  const words = takeUntil(terms.slice(terms.findIndex(isWord)), (term) => !isWord(term));
  const isMovement = isOneOf(words.at(-1), MOVEMENT_WORDS);
  if (
    words.length === 0 ||
    words.length > MAX_NAME_WORDS ||
    !(isBetweenItems || (isMovement && neighbours.some(isAlike)))
  )
    return null;
  const name = createName(words, line.text, isMovement ? 'likely' : 'unknown');
  markEvidence(terms, name);
  return createExercise(
    { terms, name },
    line,
    isMovement && isBetweenItems ? [] : [WARNINGS.unknownName],
  );
}

/** Turns each line that is written like the exercises around it into one. */
export function recoverListItems(statements) {
  return statements.map(
    (statement, index) =>
      readListItem(statement, [statements[index - 1], statements[index + 1]]) ?? statement,
  );
}
