import { isHeaderRow } from './columns.js';
import { getFilledCells } from './rows.js';

const MAX_LABEL = /\b(?:e?1 ?rms?|(?:training|rep|current) max|maxes)\b|^max\b|\bmax:?$/i;
const WEIGHT = /^[\d.,]{2,} ?(?:kgs?|lbs?)?$/i;

/** Turns a table of the client's maxes, whose rows look like exercises, into notes. */
export function convertMaxesToNotes(rows) {
  const listsWeights = (row) => {
    const [, ...values] = row ? getFilledCells(row) : [];
    return values.length > 0 && values.every((value) => WEIGHT.test(value));
  };
  let isInMaxes = false;
  return rows.map((row, index) => {
    const cells = getFilledCells(row);
    const isMaxesHeader = () =>
      !cells.some((cell) => /^\d+(?! ?rm)/i.test(cell)) &&
      !isHeaderRow(cells) &&
      listsWeights(rows[index + 1]);
    const namesMax = cells.some((cell) => MAX_LABEL.test(cell));
    isInMaxes = listsWeights(row) ? isInMaxes || namesMax : namesMax && isMaxesHeader();
    if (!isInMaxes) return row;
    return { ...row, cells: row.cells.map(() => '').with(0, `Note: ${cells.join(' - ')}`) };
  });
}
