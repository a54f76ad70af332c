// A word of advice or a heading's word can hide a name, as in "Goal post stretch 3x10". The line
// is still an exercise if it is built like the exercises beside it.
import { rankHeading } from '../headers/headings.js';
import { markEvidence } from '../segments/evidence.js';
import { createName } from '../segments/extractName.js';
import { createExercise } from '../segments/readSegment.js';
import { isExercise } from '../statements.js';
import { isContentWord, isQuantity, isWord, takeUntil } from '../terms.js';
import { getSkeleton, hasScheme } from '../values.js';
import {
  GROUP_WORDS,
  MOVEMENT_WORDS,
  PROSE_WORDS,
  SET_LABEL_WORDS,
  SHARED_SCOPE_WORDS,
} from '../vocabulary.js';
import { WARNINGS } from '../warnings.js';
import { createWordSet, hasAnyOf, isOneOf } from '../wordSet.js';

const CANDIDATE_TYPES = createWordSet('note heading values');
const MAX_NAME_WORDS = 6;

const isStructural = (word) =>
  isOneOf(word, 'repeat round rounds through') ||
  [GROUP_WORDS, SET_LABEL_WORDS, SHARED_SCOPE_WORDS].some((words) => words.has(word.value));

function readListItem({ type, line, terms }, neighbours) {
  if (!CANDIDATE_TYPES.has(type) || !terms.some(isQuantity)) return null;
  const isAlike = (other) =>
    isExercise(other) &&
    other.line !== line &&
    other.line.listStyle === line.listStyle &&
    getSkeleton(other.parts[0].terms) === getSkeleton(terms);
  const words = takeUntil(terms.slice(terms.findIndex(isWord)), (term) => !isWord(term));
  const isCount =
    type === 'values' &&
    !hasScheme(terms) &&
    (words.some(isStructural) || rankHeading(words) !== null);
  if (
    !neighbours.some(isAlike) ||
    !words.some(isContentWord) ||
    words.length > MAX_NAME_WORDS ||
    isCount ||
    words.every(isStructural) ||
    hasAnyOf(words, 'you')
  )
    return null;
  const isBetweenItems = !line.followsBlank && neighbours.every(isAlike);
  const isMovement = isOneOf(words.at(-1), MOVEMENT_WORDS);
  if (!isBetweenItems && !isMovement && (type !== 'values' || hasAnyOf(words, PROSE_WORDS)))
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
