import { splitBefore } from '../arrays.js';
import { buildGrid } from '../formats/grid.js';
import { holdsQuantity, isConnector } from '../table/cells.js';
import { groupIntoStacks, joinTexts, listTexts, measureOverlap, sortLeftToRight } from './boxes.js';
import { readCards } from './cards.js';
import { splitAtHeaders } from './headerRows.js';
import { raiseMergedLabels } from './mergedLabels.js';

function findOverlappedColumn(cell, columns) {
  const overlapped = columns.filter((column) => measureOverlap(cell, column) > 0);
  // Text that overflows its cell starts in the column that it belongs to.
  return overlapped.find((column) => measureOverlap(cell, column) > cell.size) ?? overlapped[0];
}

/**
 * Returns the columns under `header` as `{ left, right, rows }`. Values aligned unlike their header
 * may not touch it: they join the column on their left, unless that has a value in the same row.
 */
function findColumns(header, bodyRows) {
  const columns = header.map(({ left, right }) => ({ left, right, rows: new Set() }));
  const cells = bodyRows
    .flatMap((row) => row.map((cell) => ({ ...cell, row })))
    .filter((cell) => header.filter((title) => measureOverlap(cell, title) > 0).length <= 1);
  for (const cluster of groupIntoStacks(cells)) {
    const span = { left: cluster[0].left, right: Math.max(...cluster.map((cell) => cell.right)) };
    const isFree = (column) =>
      column && !cluster.some((cell) => column.rows.has(cell.row) || isConnector(cell.text));
    const overlapped = columns.filter((column) => measureOverlap(span, column) > 0);
    if (overlapped.length > 1) continue;
    const nextColumn = columns.find((column) => column.left >= span.right);
    const hasOwnValues = cells.some(
      (cell) =>
        nextColumn &&
        measureOverlap(cell, nextColumn) > 0 &&
        cluster.some(({ row }) => row === cell.row),
    );
    const previousColumn = sortLeftToRight(columns).findLast((column) => column.right <= span.left);
    let column = overlapped[0] ?? [previousColumn, !hasOwnValues && nextColumn].find(isFree);
    if (!column) {
      column = { ...span, rows: new Set() };
      columns.push(column);
    }
    column.left = Math.min(column.left, span.left);
    column.right = Math.max(column.right, span.right);
    cluster.forEach((cell) => column.rows.add(cell.row));
  }
  return sortLeftToRight(columns);
}

function placeCells(row, columns) {
  const placedCells = columns.map(() => []);
  for (const cell of row) {
    const nearestColumn = () =>
      columns.toSorted((a, b) => measureOverlap(cell, b) - measureOverlap(cell, a))[0];
    placedCells[columns.indexOf(findOverlappedColumn(cell, columns) ?? nearestColumn())].push(cell);
  }
  return placedCells;
}

function alignTable({ headerRows, bodyRows }) {
  const rows = [...headerRows, ...bodyRows];
  const dataRows = bodyRows.filter((row) => row.length > 1 && listTexts(row).some(holdsQuantity));
  const [widestRow] = (headerRows.length > 0 ? headerRows : dataRows).toSorted(
    (a, b) => b.length - a.length,
  );
  const cardRows = headerRows.length === 0 && readCards(rows);
  if (cardRows || !widestRow) return (cardRows || rows).map(listTexts);
  const columns = findColumns(widestRow, dataRows);
  // Single cells after the last full row are headings and paragraphs, wherever they stand.
  const placedRows = rows.map((row) => placeCells(row, columns));
  const tableEnd = placedRows.findLastIndex((row) => row.flat().length > 1) + 1;
  raiseMergedLabels(placedRows.slice(Math.max(0, headerRows.length - 1)));
  return placedRows.map((row, index) => (index < tableEnd ? row : [row.flat()]).map(joinTexts));
}

/** Aligns `positionedRows` to their borders or the header above them. Returns `[{ grid, boxes }]`. */
export function buildTables(positionedRows) {
  const listBoxes = (rows) => rows.flat().flatMap((cell) => cell.boxes);
  const runs = splitBefore(
    positionedRows,
    ([cell], _, [[first]]) => cell.lattice !== first.lattice,
  );
  return runs.flatMap((rows) => {
    if (rows.flat().every((cell) => cell.lattice && cell.lattice === rows[0][0].lattice)) {
      const cells = rows.flat().map(({ text, span }) => ({ text, ...span }));
      return { grid: buildGrid(cells, rows[0][0].lattice[1].length - 1), boxes: listBoxes(rows) };
    }
    return splitAtHeaders(rows).map((table) => ({
      grid: alignTable(table),
      boxes: listBoxes(table.bodyRows),
    }));
  });
}
