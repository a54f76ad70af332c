import { splitBefore } from '../../reading/arrays.js';
import { addWarning, isExercise, listTermsOutsideAdvice } from '../statements.js';
import { isIntensity, isValue, isWeight } from '../values.js';
import { WARNINGS } from '../warnings.js';
import { createWordSet, hasAnyOf } from '../wordSet.js';

const MAX_LOAD_LINE_TERMS = 14;
const SHARED_LOAD_WORDS = createWordSet(
  'all both everything use using rx men women db dbs dumbbell dumbbells kb kettlebell barbell',
);

function givesSharedLoad(statement) {
  const terms = statement ? listTermsOutsideAdvice(statement) : [];
  if (terms.length > MAX_LOAD_LINE_TERMS)
    return terms.some(
      (term, index) =>
        isWeight(term) && hasAnyOf(terms.slice(Math.max(index - 2, 0), index), 'use using'),
    );
  return isWeight(terms.findLast(isValue)) && hasAnyOf(terms, SHARED_LOAD_WORDS);
}

const lacksLoad = ({ name, parts }) =>
  name.entry?.kind === 'weighted' && !parts[0].terms.some(isIntensity);

/** Flags the lifts of a list that has a line such as "Use a 16kg kettlebell" above or below it. */
export function flagSharedLoads(statements) {
  const runs = splitBefore(
    statements,
    (statement, _, [first]) => isExercise(statement) !== isExercise(first),
  );
  runs.forEach((run, index) => {
    const isList = run.length > 1 && isExercise(run[0]);
    const neighbours = [...(runs[index - 1]?.slice(-2) ?? []), runs[index + 1]?.[0]];
    if (isList && neighbours.some(givesSharedLoad))
      addWarning(run.filter(lacksLoad), WARNINGS.nearbyNumbers);
  });
  return statements;
}
