import { splitBefore } from '../arrays.js';
import { hasSetsByReps, isScheduleLabel } from '../outline/labels.js';
import { isConnector } from '../table/rows.js';
import { joinTexts, listTexts, measureOverlap, sortLeftToRight } from './boxes.js';
import { isTableHeader, normalizeHeaderRows } from './headerRows.js';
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
  let clusterRight = -Infinity;
  const clusters = splitBefore(sortLeftToRight(cells), (cell, _, cluster) => {
    clusterRight = Math.max(clusterRight, cluster.at(-1).right);
    return cell.left > clusterRight;
  });
  for (const cluster of clusters) {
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

/** Rejoins a row whose wrapped text ran on to the next page. */
function joinSplitRows(placedRows) {
  const continuesCell = (cell, [above]) =>
    above?.pageIndex < cell.pageIndex &&
    above.font === cell.font &&
    above.size === cell.size &&
    !/^\d/.test(cell.text) &&
    !isScheduleLabel(cell.text) &&
    !hasSetsByReps(cell.text);
  const startsRow = (row, index) =>
    !row.every((cells, column) =>
      cells.every((cell) => continuesCell(cell, placedRows[index - 1][column])),
    );
  return splitBefore(placedRows, startsRow).map((parts) =>
    parts[0].map((_, column) => parts.flatMap((part) => part[column])),
  );
}

function alignTable(rows) {
  const headers = rows.slice(0, 2).filter(isTableHeader);
  if (headers.length === 0) return rows.map(listTexts);
  const [widestHeader] = headers.toSorted((a, b) => b.length - a.length);
  const bodyRows = rows.slice(headers.length).filter((row) => row.length > 1);
  const columns = findColumns(widestHeader, bodyRows);
  // Single cells after the last full row are headings and paragraphs, wherever they stand.
  const placedRows = joinSplitRows(rows.map((row) => placeCells(row, columns)));
  const tableEnd = placedRows.findLastIndex((row) => row.flat().length > 1) + 1;
  raiseMergedLabels(placedRows.slice(headers.length - 1));
  return placedRows.map((row, index) => (index < tableEnd ? row : [row.flat()]).map(joinTexts));
}

/** Aligns `positionedRows` to the header above them. Returns `[{ grid, boxes }]`. */
export function buildTables(positionedRows) {
  const rows = normalizeHeaderRows(positionedRows);
  const startsTable = (row, index) => isTableHeader(row) && !isTableHeader(rows[index - 1]);
  return splitBefore(rows, startsTable).map((tableRows) => ({
    grid: alignTable(tableRows),
    boxes: tableRows.flat().flatMap((cell) => cell.boxes),
  }));
}
