// One set is only a default. It is safe where nothing around the exercise speaks of repeating.
import { splitBefore } from '../../reading/arrays.js';
import { hasRounds, isSequel } from '../context/blockMembers.js';
import { givesSessionLength, listCounts } from '../context/valueFacts.js';
import { speaksOfSeveralExercises } from '../segments/instructions.js';
import {
  addWarning,
  hasOwnSets,
  hasVolume,
  isExercise,
  listTermsOutsideAdvice,
} from '../statements.js';
import { countContentWords, takeUntil } from '../terms.js';
import { isValue, isVolume } from '../values.js';
import { WARNINGS } from '../warnings.js';
import { createWordSet, hasAnyOf } from '../wordSet.js';

const MAX_ITEM_WORDS = 6;
const SECTION_TYPES = createWordSet('week day restDay heading');
const REPEATING_WORDS = createWordSet('repeat round rounds circuit circuits ladder');
const DONE_ONCE_PATTERN = /warm|cool|stretch|mobility|activat|^prep/i;

const listOwnTerms = ({ parts }) => parts.flatMap(({ terms }) => terms);

function hasDefaultSetCount(statement) {
  if (!isExercise(statement) || hasOwnSets(statement) || hasRounds(statement)) return false;
  const terms = listOwnTerms(statement);
  const listsSets = terms.filter((term) => isVolume(term) && !term.unit).length > 1;
  return !listsSets && !givesSessionLength(terms) && !isSequel(statement.line);
}

/** The count of a sure exercise is its own. Any other count may be meant for a list. */
function statesCount(statement) {
  if (!isExercise(statement))
    return (
      /rounds of:?$/i.test(statement.text) ||
      listCounts(listTermsOutsideAdvice(statement)).length > 0
    );
  const terms = listOwnTerms(statement);
  const isListItem = statement.name.entry !== null && countContentWords(terms) <= MAX_ITEM_WORDS;
  const isSure = (isListItem || hasVolume(statement)) && statement.warnings.length === 0;
  return (!isSure || speaksOfSeveralExercises(terms)) && listCounts(terms).length > 0;
}

function speaksOfRepeating(statement, index, section) {
  if (statesCount(statement)) return true;
  if (!isExercise(statement)) {
    const terms = listTermsOutsideAdvice(statement);
    return (
      hasAnyOf(terms, REPEATING_WORDS) &&
      !hasAnyOf(terms, 'other opposite side sides your frequency daily')
    );
  }
  // The last exercise of a list may carry the count of them all: "plank 30s, repeat 3 times".
  const { terms } = statement.parts.at(-1);
  const isAfterReps = ({ unit, start }) =>
    terms.length === 1 || (unit !== 'sets' && start > terms.find(isValue).start);
  return (
    !isExercise(section[index + 1]) &&
    hasDefaultSetCount(section[index - 1]) &&
    listCounts(terms).some(isAfterReps)
  );
}

/** Returns the exercises that continue a circuit's list, on the side that its count points to. */
function listLeftOutOfRounds(section) {
  const lists = splitBefore(section, ({ line }) => line.text.endsWith(':') || isSequel(line));
  return lists.flatMap((list) => {
    const index = list.findIndex((statement) => isExercise(statement) && hasRounds(statement));
    if (index < 0) return [];
    const { line, block } = list[index];
    const pointsUp = block.line.number > line.number;
    const leftOut = list.slice(pointsUp ? 0 : index).filter(hasDefaultSetCount);
    return leftOut.every(({ name }) => ['cardio', 'stretch'].includes(name.entry?.pattern))
      ? []
      : leftOut;
  });
}

/** Flags each exercise of one set that a count elsewhere in its section, day or text may serve. */
export function auditSingleSets(statements) {
  const closingNotes = statements.slice(statements.findLastIndex(isExercise) + 1);
  const openingNotes = takeUntil(statements, (other) => isExercise(other) || other.type === 'day');
  const hasTextCount = [...openingNotes, ...closingNotes].some(statesCount);
  let hasDayCount = false;
  for (const section of splitBefore(statements, ({ type }) => SECTION_TYPES.has(type))) {
    const [{ type, text }] = section;
    if (type === 'day') hasDayCount = false;
    hasDayCount ||= !section.some(isExercise) && section.some(statesCount);
    const isDoneOnce = type === 'heading' && DONE_ONCE_PATTERN.test(text);
    if (section.some(speaksOfRepeating) || ((hasTextCount || hasDayCount) && !isDoneOnce))
      addWarning(section.filter(hasDefaultSetCount), WARNINGS.maybeRepeated);
    else addWarning(listLeftOutOfRounds(section), WARNINGS.maybeInRounds);
  }
  return statements;
}
