import { findExercise } from '@chalkpost/domain/exercises';
import { DOUBTS } from '../doubts.js';
import { createWordSet } from '../wordSet.js';
import { markEvidence } from './evidence.js';
import { isContentWord } from './terms.js';

const DISTANCE_UNITS = createWordSet('meters k m');
const PACE_WORDS = createWordSet(
  'easy tempo long steady recovery slow fast hard threshold race hills',
);

/** A running plan names only distances: "Tue: 3 miles easy". Guesses a run, or returns null. */
export function readImpliedRun(terms, line) {
  const distanceIndex = terms.findIndex(({ unit }) => DISTANCE_UNITS.has(unit));
  if (distanceIndex < 0) return null;
  const endIndex = terms.findIndex((term, index) => index > distanceIndex && term.type !== 'word');
  const words = terms.slice(0, endIndex < 0 ? terms.length : endIndex).filter(isContentWord);
  if (!words.every(({ value }) => PACE_WORDS.has(value) || value === 'pace')) return null;
  markEvidence(terms, null);
  const anchor = { type: 'word', value: 'run', start: terms[0].start, end: terms[0].start };
  const name = { text: 'Run', terms: [anchor], certainty: 'known', entry: findExercise('run') };
  return [{ type: 'exercise', line, name, parts: [{ line, terms }], doubts: [DOUBTS.impliedRun] }];
}
