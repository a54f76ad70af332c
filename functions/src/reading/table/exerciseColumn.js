import { listDistinct } from '../arrays.js';
import { isValueCell, isWholeExercise, mentionsExercise } from './cells.js';

export const ALTERNATIVES_HEADER = /\b(?:alt|sub|swap|regress|progress|easier|harder)/i;
const DESCRIBING_HEADER =
  /pattern|movement|type|categor|group|family|slot|section|phase|block|focus|goal|target|machine|search|name|key|image|demo|vari|version|option|modif|scaled|instead|replac|home|\bor\b|\bif\b/i;
const PARALLEL_HEADER =
  /^(?:(?:exercise|lift|movement) ?#?\w|(?:upper|lower)(?: body)?|push|pull)$/i;
const MAX_NAME_LENGTH = 48;
const SAMPLE_SIZE = 8;

/** Sorts the `columns` that hold words by how many catalogue names they hold, then by variety. */
function rankByNames(columns) {
  return columns
    .map((column) => {
      const texts = listDistinct(column.values).filter(
        (value) => /^\p{L}{2}|\p{L}{4}/u.test(value) && !isValueCell(value),
      );
      const nameCount = texts.slice(0, SAMPLE_SIZE).filter(mentionsExercise).length;
      return { column, nameCount, textCount: texts.length };
    })
    .filter(({ column, textCount }) => textCount > 0 && !ALTERNATIVES_HEADER.test(column.label))
    .sort((a, b) => b.nameCount - a.nameCount || b.textCount - a.textCount);
}

/** Tells whether `column` lists exercises that its header doesn't explain as a kind or a choice. */
export function holdsOtherExercises({ label, role, values }) {
  const isName = (value) => value.length <= MAX_NAME_LENGTH && mentionsExercise(value);
  const isExplained = DESCRIBING_HEADER.test(label) || ALTERNATIVES_HEADER.test(label);
  if (/super ?set|pair|accessor|finisher/i.test(label)) return true;
  return role === 'other' && !isExplained && values.slice(0, SAMPLE_SIZE).every(isName);
}

/** In "Lower body | Upper body | Sets x Reps", both exercises of a row share its values. */
export function isPartnerColumn({ label, index, values }, exerciseColumn) {
  return (
    Math.abs(index - exerciseColumn?.index) === 1 &&
    [label, exerciseColumn.label].every((header) => PARALLEL_HEADER.test(header)) &&
    values.some((value) => mentionsExercise(value) && !isWholeExercise(value))
  );
}

/** Returns the column of exercise names. Unless exactly one header names it, its values decide. */
export function findExerciseColumn(columns) {
  const filterByRole = (...roles) => columns.filter((column) => roles.includes(column.role));
  const exerciseColumns = filterByRole('exercise');
  if (exerciseColumns.length === 1) return exerciseColumns[0];
  if (exerciseColumns.length > 1)
    return rankByNames(exerciseColumns)[0]?.column ?? exerciseColumns[0];

  const [named] = rankByNames(filterByRole('name').reverse());
  if (named?.nameCount > 0) return named.column;
  const unnamed = rankByNames(filterByRole('other', 'title', 'group', 'notes')).find(
    ({ column, nameCount }) => nameCount > 1 || (!named && column.role !== 'notes'),
  );
  return (unnamed ?? named)?.column;
}
