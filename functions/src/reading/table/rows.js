import { hasPrescription } from '../outline/labels.js';

// A row is `{ cells, index }`, where `index` is its position in the caller's grid. A row that
// is put together from several has all their positions in `sourceIndexes`.

function cleanCell(cell = '') {
  const lines = cell.split(/[\r\n]+/).map((line) => line.replace(/\s+/g, ' ').trim());
  return lines.filter(Boolean).join('\n');
}

export function padRows(rows) {
  const width = rows.reduce(
    (widest, { cells }) => Math.max(widest, cells.findLastIndex(Boolean) + 1),
    0,
  );
  const padCells = (cells) => Array.from({ length: width }, (_, index) => cells[index] ?? '');
  return rows.map((row) => ({ ...row, cells: padCells(row.cells) }));
}

/** Trims cells, pads rows to one width and drops blank rows. */
export function createRows(grid) {
  const rows = grid.map((cells, index) => ({ cells: cells.map(cleanCell), index }));
  return padRows(rows.filter(hasContent));
}

export function hasContent(row) {
  return row.cells.some(Boolean);
}

export function getFilledCells(row) {
  return row.cells.filter(Boolean);
}

export function findColumnIndexes(row, matchesCell) {
  return row.cells.flatMap((cell, index) => (cell && matchesCell(cell) ? [index] : []));
}

/** A title or section name: a single cell that prescribes nothing. */
export function isHeadingRow(row) {
  const filledCells = getFilledCells(row);
  return filledCells.length === 1 && !hasPrescription(filledCells[0]);
}

export function formatNoteLine(cells) {
  return `Note: ${cells.join(' - ')}`;
}

export function createLine(text, rows, warning) {
  const rowIndexes = rows.flatMap((row) => row.sourceIndexes ?? row.index);
  const line = { text: text.replaceAll('\n', ' '), rowIndexes };
  return warning ? { ...line, warning } : line;
}
