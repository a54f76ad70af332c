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

/** Returns the rounds or the "3x10" that the note at `index` gives to a list, or null. */
function findListValues(statements, index) {
  const { sourceTerms, terms = sourceTerms } = statements[index];
  if (!terms?.some(isQuantity)) return null;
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
    const terms = statement.type === 'note' && findListValues(statements, index);
    return terms
      ? [{ type: 'block', line: statement.line, terms, isExcerpt: true }, statement]
      : statement;
  });
}

/** Returns the indexes of the blocks that speak of all exercises, or stand right above a day. */
export function listGeneralRuleIndexes(statements) {
  const indexes = new Set();
  statements.forEach(({ type, terms, isInline }, index) => {
    if (type !== 'block' || isInline || terms.some(opensBlock)) return;
    if (!hasScheme(terms) && !terms.some(({ unit }) => unit === 'sets')) return;
    const [previous, { isExcerpt }, next] = [
      statements[index - 1],
      statements[index],
      statements[index + 1],
    ];
    const headsDays = !isExercise(previous) && (next?.type === 'day' || next?.type === 'heading');
    if (headsDays || isAboutAll(isExcerpt ? (next.terms ?? next.sourceTerms) : terms))
      indexes.add(index);
  });
  return indexes;
}

/** A rule reaches down to the next one, and within a day to its end. A last one reaches up. */
export function listRuleMembers(statements, index, ruleIndexes) {
  const { terms, line } = statements[index];
  const isServed = (exercise) =>
    isNameOnly(exercise) ||
    (!hasScheme(terms) && !hasOwnSets(exercise) && exercise.name.entry?.pattern !== 'cardio');
  const collect = (step, boundaryType) => {
    const scope = [];
    for (
      let position = index + step;
      statements[position] && !ruleIndexes.has(position);
      position += step
    ) {
      if (statements[position].type === boundaryType) break;
      scope.push(statements[position]);
    }
    return scope;
  };
  const listServed = (scope) =>
    scope.filter(
      (statement) => isExercise(statement) && !hasRounds(statement) && isServed(statement),
    );
  const isInDay = collect(-1, 'week').some(({ type }) => type === 'day');
  const next = statements[findNextIndex(statements, index)];
  const endsList =
    listUncounted(statements, index, -1).length > 1 &&
    !line.followsBlank &&
    !(isExercise(next) && !next.line.followsBlank);
  const below = endsList ? [] : listServed(collect(1, isInDay ? 'day' : null));
  const isClosing = line.followsBlank && !collect(1, null).some(isExercise);
  return below.length > 0 ? below : listServed(collect(-1, isClosing ? null : 'day')).reverse();
}
