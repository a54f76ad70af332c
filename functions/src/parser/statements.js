import { hasScheme, isSetCount, isVolume, sliceText } from './terms.js';

const MAX_SKIPPED_NOTES = 4;

export const isExercise = (statement) => statement?.type === 'exercise';

/** Tells whether a statement is a line of numbers that includes reps, a time or a distance. */
export function isVolumeLine(statement) {
  return statement?.type === 'values' && !statement.isTentative && statement.terms.some(isVolume);
}

export function hasVolume(exercise) {
  return exercise.parts.some(({ terms }) => terms.some(isVolume));
}

export function hasOwnSets(exercise) {
  return exercise.parts.some(({ terms }) => hasScheme(terms) || terms.some(isSetCount));
}

export function isNameOnly(statement) {
  return isExercise(statement) && !hasVolume(statement) && !hasOwnSets(statement);
}

/** Returns the index of the first statement after `index` that is not a note, within a few. */
export function findNextIndex(statements, index) {
  let nextIndex = index + 1;
  while (statements[nextIndex]?.type === 'note' && nextIndex - index <= MAX_SKIPPED_NOTES)
    nextIndex += 1;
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

export function toHeading(statement, rank) {
  return {
    type: 'heading',
    line: statement.line,
    text: getStatementText(statement),
    terms: [],
    rank,
  };
}

export function toUnclear(statement, doubt) {
  return { type: 'unclear', line: statement.line, text: getStatementText(statement), doubt };
}

/** Tells whether `line` is set off from `parentLine` as one of its sub-items. */
export function isNestedUnder(line, parentLine) {
  if (line === parentLine || line.headingStyle) return false;
  if (line.indent !== parentLine.indent) return line.indent > parentLine.indent;
  const mayHaveSubItems = parentLine.listStyle === '' || parentLine.listStyle === 'ordinal';
  return mayHaveSubItems && line.listStyle !== '' && line.listStyle !== parentLine.listStyle;
}
