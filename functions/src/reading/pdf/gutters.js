import { listDistinct, splitBefore } from '../arrays.js';
import { hasPrescription, isDayLabel, isScheduleLabel } from '../outline/labels.js';
import { isValueCell, isWholeExercise, mentionsExercise } from '../table/cells.js';
import { isExerciseHeader, isHeaderRow, isValueHeader } from '../table/columns.js';
import { joinTexts, listTexts } from './boxes.js';

const MAX_GUTTER_CANDIDATES = 100;

// No gutter runs through a table with borders.
const getEdges = (box) => box.lattice?.[1] ?? [box.left, box.right];

export function splitLine(line, x) {
  return [line.filter((box) => box.left < x), line.filter((box) => box.left >= x)];
}

/** A page column holds whole exercises or only prose, where half of a table does not. */
function standsAlone(boxes) {
  const texts = listTexts(boxes);
  const nameCount = texts.filter(mentionsExercise).length;
  const hasNumbers = texts.some(
    (text) => hasPrescription(text) || isValueCell(text) || /: \d/.test(text),
  );
  if (hasNumbers) return nameCount > 0;
  return texts.some(isScheduleLabel)
    ? texts.some((text) => /\brest\b/i.test(text))
    : nameCount <= texts.length / 2 && texts.length > 2;
}

/** Headings at the margin alternate with the tables that are centred below them. */
function isSideBySide(lines, x) {
  const hasBothSides = (boxes) => splitLine(boxes, x).every((side) => side.length > 0);
  const isLevel = (line, index) => {
    const nextLine = lines[index + 1]?.filter((box) => box.y - line[0].y < box.size) ?? [];
    return hasBothSides([...line, ...nextLine]);
  };
  const leftLineCount = lines.filter(([box]) => box.left < x).length;
  return lines.filter(isLevel).length > Math.min(leftLineCount, lines.length - leftLineCount) / 3;
}

/** A table is drawn row by row, but page columns, cards and sidebars one after the other. */
function separatesColumns({ lines, x }) {
  const sharedLines = lines
    .map((line) => splitLine(line, x))
    .filter((sides) => sides.every((boxes) => boxes.length > 0));
  const isDrawnAcross = ([left, [box]]) => left.some(({ order }) => order + 1 === box.order);
  // Headers that are drawn in turn may still head two tables.
  const headsTables = (sides) => sides.every((boxes) => isExerciseHeader(boxes[0].text));
  const splitsHeader = ([left, [box]]) =>
    isValueHeader(box.text) && isHeaderRow(listTexts([...left, box]));
  // No table has a day to the right of a whole exercise.
  const opensDay = ([left, [box]]) => isDayLabel(box.text) && isWholeExercise(left.at(-1).text);
  if (!isSideBySide(lines, x) || sharedLines.some(splitsHeader)) return false;
  const isApart =
    !sharedLines.some(isDrawnAcross) || sharedLines.some(headsTables) || sharedLines.some(opensDay);
  return isApart && splitLine(lines.flat(), x).every(standsAlone);
}

/** Returns the tallest gutter as `{ x, lines }`, with the run of lines that it divides. */
export function findGutter(lines) {
  const starts = lines.flat().filter((box) => !isValueCell(box.text) || /^\d+[.)]$/.test(box.text));
  const candidates = listDistinct(starts.map((box) => Math.floor(getEdges(box)[0]) - 1));
  // Details above the first workout, such as "Client | Sam", may happen to straddle a gutter.
  const opensWorkout = ({ text }) =>
    isScheduleLabel(text) || isExerciseHeader(text) || hasPrescription(text);
  const isDetail = (line) => line[0].order + 1 === line[1]?.order && /[\d:]/.test(joinTexts(line));
  const leadingLines = lines.slice(
    0,
    lines.findIndex((line) => line.some(opensWorkout)),
  );
  const bodyLines = lines.slice(leadingLines.findLastIndex(isDetail) + 1);
  return candidates
    .sort((a, b) => a - b)
    .slice(1, MAX_GUTTER_CANDIDATES)
    .flatMap((x) => {
      const crosses = (line) =>
        line.map(getEdges).some((edges) => edges[0] < x && edges.at(-1) > x);
      const runs = splitBefore(bodyLines, (line, i) => crosses(line) || crosses(bodyLines[i - 1]));
      return runs.filter((run) => run.length > 1).map((run) => ({ x, lines: run }));
    })
    .sort((a, b) => b.lines.length - a.lines.length)
    .find(separatesColumns);
}
