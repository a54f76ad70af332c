import { splitBefore } from '../../reading/arrays.js';
import { DOUBTS } from '../doubts.js';
import { isSetCount, isValue } from '../segments/terms.js';
import { hasOwnSets, hasVolume, isExercise, isNameOnly } from './statements.js';

function createBlock(line, terms, isGroup) {
  return { line, terms, statements: [], isGroup, isShared: true };
}

/** "10 push ups, 20 squats, 3 rounds": the rounds at the end serve the whole line. */
function shareTrailingRounds(exercises) {
  const last = exercises.at(-1);
  const { line, terms } = last.parts[0];
  const endIndex = terms.findLastIndex((term) => isValue(term) && !term.label);
  const isMultiplier =
    terms[endIndex - 1]?.type === 'times' &&
    !isValue(terms[endIndex - 2]) &&
    terms.findIndex(isValue) < endIndex;
  if (!(isSetCount(terms[endIndex]) || isMultiplier) || exercises.slice(0, -1).some(hasOwnSets))
    return;
  const block = createBlock(
    line,
    terms.slice(isMultiplier ? endIndex - 1 : endIndex, endIndex + 1),
    true,
  );
  exercises.forEach((exercise) => (exercise.block = block));
}

/** "Press + pulldown, 3x10 each": one prescription serves the names beside it. */
function sharePrescription(exercises) {
  const donor = [exercises.at(-1), exercises[0]].find(hasVolume);
  if (!donor || exercises.some((exercise) => exercise !== donor && !isNameOnly(exercise))) return;
  const { line, terms } = donor.parts[0];
  const isEach = /\beach\b|\ball\b|\bboth\b/i.test(line.text);
  const precedesNames = terms.findIndex(isValue) < terms.indexOf(donor.name.terms[0]);
  if (donor === exercises[0] && !precedesNames && !exercises[1].isPaired) return;
  const block = createBlock(
    line,
    terms.filter((term) => !donor.name.terms.includes(term)),
    false,
  );
  const isCertain = isEach || (donor !== exercises[0] && donor.isPaired);
  for (const exercise of exercises) {
    exercise.block = block;
    if (!isCertain && exercise !== donor) exercise.doubts.push(DOUBTS.sharedNumbers);
  }
}

/** Spreads numbers that are written once over the exercises of the same line. */
export function shareValuesWithinLines(statements) {
  const lines = splitBefore(
    statements.filter(isExercise),
    (exercise, _, [first]) => exercise.line !== first.line,
  );
  for (const exercises of lines.filter(({ length }) => length > 1)) {
    if (exercises.every(hasVolume)) shareTrailingRounds(exercises);
    else sharePrescription(exercises);
  }
  return statements;
}
