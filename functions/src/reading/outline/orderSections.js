import { getDayPosition, getWeekNumber } from './labels.js';

function countDescents(sections) {
  let descentCount = 0;
  let previousWeek = -1;
  let previousDay = -1;
  for (const { label } of sections) {
    const week = getWeekNumber(label);
    const day = getDayPosition(label);
    if (week !== null) {
      if (week <= previousWeek) descentCount += 1;
      previousWeek = week;
      previousDay = -1;
    } else if (day !== null) {
      if (day <= previousDay) descentCount += 1;
      previousDay = day;
    }
  }
  return descentCount;
}

function orderByPosition(columns, topTolerance) {
  const isLevel = (first, second) => Math.abs(first.top - second.top) <= topTolerance;
  const columnMajor = columns.flat();
  const rowMajor = columnMajor.toSorted((a, b) => (isLevel(a, b) ? 0 : a.top - b.top));
  const descentDifference = countDescents(rowMajor) - countDescents(columnMajor);
  if (descentDifference !== 0) return descentDifference < 0 ? rowMajor : columnMajor;

  const firstColumn = new Set(columns[0]);
  const isGrid = rowMajor.every(
    (section, index) =>
      firstColumn.has(section) ||
      (index > 0 && isLevel(section, rowMajor[index - 1]) && getWeekNumber(section.label) === null),
  );
  return isGrid ? rowMajor : columnMajor;
}

/**
 * Flattens side-by-side `columns` of `{ top, label }` sections in row-major or column-major order,
 * whichever keeps weeks and days ascending. On a tie, sections that line up are read as rows.
 * Where sections carry the `order` in which they were drawn, that wins unless it does worse.
 */
export function orderSections(columns, topTolerance = 0) {
  const sections = orderByPosition(columns, topTolerance);
  const drawnSections = sections.toSorted((a, b) => (a.order ?? 0) - (b.order ?? 0));
  const isDrawnInOrder =
    drawnSections[0] === columns.flat()[0] &&
    countDescents(drawnSections) <= countDescents(sections);
  return isDrawnInOrder ? drawnSections : sections;
}
