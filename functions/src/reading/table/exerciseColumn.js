import { listDistinct } from '../arrays.js';
import { isValueCell, mentionsExercise } from './cells.js';

export const ALTERNATIVES_HEADER = /\b(?:alt|sub|swap|regress|progress|easier|harder)/i;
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
