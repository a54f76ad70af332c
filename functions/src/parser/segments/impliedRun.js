import { findExercise } from '@chalkpost/domain/exercises';
import { createTerm, isContentWord, isWord } from '../terms.js';
import { WARNINGS } from '../warnings.js';
import { createWordSet } from '../wordSet.js';
import { markEvidence } from './evidence.js';
import { createExercise } from './readSegment.js';

const DISTANCE_UNITS = createWordSet('meters k m');
const PACE_WORDS = createWordSet(
  'easy tempo long steady recovery slow fast hard threshold race hills pace',
);

/** A running plan names only distances: "Tue: 3 miles easy". Guesses a run, or returns null. */
export function readImpliedRun(terms, line) {
  const distanceIndex = terms.findIndex(({ unit }) => DISTANCE_UNITS.has(unit));
  if (distanceIndex < 0) return null;
  const endIndex = terms.findIndex((term, index) => index > distanceIndex && !isWord(term));
  const words = (endIndex < 0 ? terms : terms.slice(0, endIndex)).filter(isContentWord);
  if (!words.every(({ value }) => PACE_WORDS.has(value))) return null;
  markEvidence(terms, null);
  const name = {
    text: 'Run',
    terms: [createTerm('word', 'run', terms[0])],
    certainty: 'known',
    entry: findExercise('run'),
  };
  return createExercise({ terms, name }, line, [WARNINGS.impliedRun]);
}
