// A general rule, such as "everything 3x10", serves the exercises that lack what it gives.
import { opensBlock, speaksOfSeveralExercises } from '../segments/instructions.js';
import { findNextIndex, hasOwnSets, hasVolume, isExercise, isNameOnly } from '../statements.js';
import { hasScheme, isQuantity, isSetCount } from '../terms.js';
import { hasAnyOf, isOneOf } from '../wordSet.js';
import { hasRounds } from './blockMembers.js';
import { listUncounted } from './valueFacts.js';

const isAboutAll = (terms) =>
  speaksOfSeveralExercises(terms) && hasAnyOf(terms, 'all everything each every');

/** Returns the terms of each "3x10" or "3 sets of 10" in a sentence, whatever its other words. */
function listSchemes(terms) {
  const spans = terms.flatMap((term, index) =>
    isOneOf(term, 'x of') && index > 0 ? [terms.slice(index - 1, index + 2)] : [],
  );
  const toValue = (term) => ({ ...term, evidence: 'strong', followsWords: false });
  return spans.map((span) => span.map(toValue)).filter(hasScheme);
}

/** Returns the rounds or the "3x10" that the `terms` of a note give to a list, or null. */
function findListValues(terms, statements, index) {
  const serves = (isMember) =>
    isAboutAll(terms) ||
    [1, -1].some((step) => listUncounted(statements, index, step).filter(isMember).length > 1);
  const isAboutList =
    hasAnyOf(terms, 'repeat through circuit each') || speaksOfSeveralExercises(terms);
  const schemes = isAboutList ? listSchemes(terms) : [];
  if (schemes.length === 1 && serves(isNameOnly)) return schemes[0];
  const counts = terms.filter(
    (term) => isSetCount(term) && (isAboutList || term.unit === 'rounds'),
  );
  return counts.length === 1 && serves(hasVolume) ? counts : null;
}

/** Adds a block for the numbers that a longer sentence gives to a list. The note itself stays. */
export function extractBlocksFromNotes(statements) {
  return statements.flatMap((statement, index) => {
    const { type, line, sourceTerms, terms: sentence = sourceTerms } = statement;
    const terms =
      type === 'note' && sentence?.some(isQuantity) && findListValues(sentence, statements, index);
    return terms ? [{ type: 'block', line, terms, sentence }, statement] : statement;
  });
}

/** Tells whether the statement at `index` gives sets to all exercises, or to the days below it. */
export function isGeneralRule(statements, index) {
  const { type, terms, sentence = terms, isInline } = statements[index];
  if (type !== 'block' || isInline || terms.some(opensBlock)) return false;
  if (!hasScheme(terms) && !terms.some(({ unit }) => unit === 'sets')) return false;
  const headsDays = ['day', 'heading'].includes(statements[index + 1]?.type);
  return isAboutAll(sentence) || (headsDays && !isExercise(statements[index - 1]));
}

/** Returns the statements below (`step` 1) or above (-1), up to another rule or `boundaryType`. */
function listScope(statements, index, step, boundaryType) {
  const scope = [];
  for (let position = index + step; statements[position]; position += step) {
    if (statements[position].type === boundaryType || isGeneralRule(statements, position)) break;
    scope.push(statements[position]);
  }
  return step > 0 ? scope : scope.reverse();
}

/** A rule reaches down to the next one, and within a day to its end. A last one reaches up. */
export function listRuleMembers(statements, index) {
  const { terms, line } = statements[index];
  const lacksValues = (exercise) =>
    isNameOnly(exercise) ||
    (!hasScheme(terms) && !hasOwnSets(exercise) && exercise.name.entry?.pattern !== 'cardio');
  const isServed = (other) => isExercise(other) && !hasRounds(other) && lacksValues(other);
  const isInDay = listScope(statements, index, -1, 'week').some(({ type }) => type === 'day');
  const below = listScope(statements, index, 1, isInDay && 'day').filter(isServed);
  const next = statements[findNextIndex(statements, index)];
  const endsList = !line.followsBlank && listUncounted(statements, index, -1).length > 1;
  if (below.length > 0 && (!endsList || (isExercise(next) && !next.line.followsBlank)))
    return below;
  const isClosing = line.followsBlank && !listScope(statements, index, 1).some(isExercise);
  return listScope(statements, index, -1, !isClosing && 'day').filter(isServed);
}
