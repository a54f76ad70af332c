import { hasScheme, isSetCount, isValue, isVolume, sliceText } from '../segments/terms.js';

const MAX_SKIPPED_NOTES = 4;

export const isExercise = (statement) => statement?.type === 'exercise';
export const isNote = (statement) => statement?.type === 'note';

/** Tells whether a statement is a line of numbers that includes reps, a time or a distance. */
export function isVolumeLine(statement) {
  return statement?.type === 'values' && !statement.isTentative && statement.terms.some(isVolume);
}

export function hasVolume(exercise) {
  return exercise.parts.some(({ terms }) => terms.some(isVolume));
}

export function hasOwnSets(exercise) {
  return exercise.parts.some(
    ({ terms }) => hasScheme(terms) || terms.some((term) => isValue(term) && isSetCount(term)),
  );
}

export function isNameOnly(statement) {
  return isExercise(statement) && !hasVolume(statement) && !hasOwnSets(statement);
}

/** Returns the index of the first statement after `index` that is not a note, within a few. */
export function findNextIndex(statements, index) {
  let nextIndex = index + 1;
  while (isNote(statements[nextIndex]) && nextIndex - index <= MAX_SKIPPED_NOTES) nextIndex += 1;
  return nextIndex;
}

export function getStatementText(statement) {
  return (
    statement.text ?? sliceText(statement.line.text, statement.terms ?? statement.parts[0].terms)
  );
}

export function toNote(statement) {
  return { type: 'note', line: statement.line, text: getStatementText(statement) };
}

/** Tells whether `line` is set off from `parentLine` as one of its sub-items. */
export function isNestedUnder(line, parentLine) {
  if (line === parentLine || line.headingStyle) return false;
  const isDeeperList = line.listStyle !== '' && line.listStyle !== parentLine.listStyle;
  return (
    line.indent > parentLine.indent ||
    (isDeeperList &&
      line.indent === parentLine.indent &&
      (parentLine.listStyle === '' || parentLine.listStyle === 'ordinal'))
  );
}
