import { splitBefore } from '../../reading/arrays.js';
import { DOUBTS } from '../doubts.js';
import { hasScheme, isSetCount, isValue } from '../segments/terms.js';
import { hasOwnSets, hasVolume, isExercise, isNameOnly } from './statements.js';

function shareTerms(exercises, terms, isGroup) {
  const block = { line: exercises[0].line, terms, statements: [], isGroup, isShared: true };
  exercises.forEach((exercise) => (exercise.block = block));
}

/** "10 push ups, 20 squats, 3 rounds": the rounds at the end serve the whole line. */
function shareTrailingRounds(exercises) {
  const { terms } = exercises.at(-1).parts[0];
  const lastIndex = terms.findLastIndex((term) => isValue(term) && !term.label);
  const isMultiplier =
    terms[lastIndex - 1]?.type === 'times' &&
    !isValue(terms[lastIndex - 2]) &&
    terms.findIndex(isValue) < lastIndex;
  if (!(isSetCount(terms[lastIndex]) || isMultiplier) || exercises.slice(0, -1).some(hasOwnSets))
    return;
  shareTerms(exercises, terms.slice(isMultiplier ? lastIndex - 1 : lastIndex, lastIndex + 1), true);
}

/** "3 sets of 10 push ups, 15 squats": the sets at the start serve the whole line. */
function shareLeadingSets([first, ...others]) {
  const setCount = first.parts[0].terms.find(isValue);
  if (
    !isSetCount(setCount) ||
    setCount.start > first.name.terms[0].start ||
    others.some(hasOwnSets)
  )
    return;
  const members = others.filter(({ name }) => name.entry?.pattern !== 'cardio');
  shareTerms([first, ...members], [setCount], true);
}

/** "Press + pulldown, 3x10 each": one prescription serves the names beside it. */
function sharePrescription(exercises) {
  const donor = [exercises.at(-1), exercises[0]].find(hasVolume);
  if (!donor || exercises.some((exercise) => exercise !== donor && !isNameOnly(exercise))) return;
  const { line, terms } = donor.parts[0];
  const valueIndex = terms.findIndex(isValue);
  const precedesName = valueIndex < terms.indexOf(donor.name.terms[0]);
  const isEach = /\b(?:each|all|both|super ?set)\b/i.test(line.text);
  if (precedesName !== (donor === exercises[0]) || !(isEach || hasScheme(terms))) return;
  shareTerms(
    exercises,
    terms.slice(valueIndex).filter((term) => !donor.name.terms.includes(term)),
    false,
  );
  if (isEach || donor.isPaired) return;
  exercises
    .filter((exercise) => exercise !== donor)
    .forEach(({ doubts }) => doubts.push(DOUBTS.sharedNumbers));
}

/** Spreads numbers that are written once over the exercises of the same line. */
export function shareValuesWithinLines(statements) {
  const lines = splitBefore(
    statements.filter(isExercise),
    (exercise, _, [first]) => exercise.line !== first.line,
  );
  for (const exercises of lines.filter(({ length }) => length > 1)) {
    if (exercises.every(hasVolume)) {
      shareTrailingRounds(exercises);
      shareLeadingSets(exercises);
    } else {
      sharePrescription(exercises);
    }
  }
  return statements;
}
