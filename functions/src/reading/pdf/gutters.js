import { listDistinct, splitBefore } from '../arrays.js';
import {
  hasPrescription,
  isDayLabel,
  isRestLabel,
  isScheduleLabel,
  isWeekLabel,
} from '../outline/labels.js';
import { isWholeExercise, mentionsExercise } from '../table/cells.js';
import { getHeaderRole, isExerciseHeader, isHeaderRow, isValueRole } from '../table/columns.js';
import { joinTexts, listTexts } from './boxes.js';

const MAX_GUTTER_CANDIDATES = 100;
const STARTS_WITH_NAME = /^(?!(?:rest|tempo|rpe):? \d)(?:[^\p{L}\d]+|\w{1,2}[.)] )?\p{L}{2}/iu;

// No gutter runs through a table with borders.
const getExtent = (box) => box.lattice?.[1] ?? [box.left, box.right];
const getLeftEdge = (box) => Math.floor(getExtent(box)[0]) - 1;
const isExerciseLine = (text) => STARTS_WITH_NAME.test(text) && hasPrescription(text);

function holdsNames(texts) {
  const bodyTexts = texts.filter((text) => !isScheduleLabel(text));
  const nameCount = bodyTexts.filter((text) => STARTS_WITH_NAME.test(text)).length;
  return nameCount > bodyTexts.length / 3;
}

export function splitLine(line, x) {
  return [line.filter((box) => box.left < x), line.filter((box) => box.left >= x)];
}

/** A table is drawn row by row, but page columns and sidebars one after the other. */
function isDrawnSideBySide(lines, x) {
  const isDrawnAcross = ([left, [box]]) => box?.order === left.at(-1)?.order + 1;
  const standsAlone = (texts) =>
    texts.some((text) => hasPrescription(text) || /^\d|: \d/.test(text) || isScheduleLabel(text))
      ? texts.some(mentionsExercise) &&
        texts.some((text) => /\d/.test(text) && !isScheduleLabel(text))
      : texts.filter(mentionsExercise).length <= texts.length / 2;
  return (
    !lines.map((line) => splitLine(line, x)).some(isDrawnAcross) &&
    splitLine(lines.flat(), x).map(listTexts).every(standsAlone)
  );
}

/** Tells a gutter between page columns from the gap between two columns of one table. */
function separatesPrograms(lines, x) {
  const halves = lines.map((line) => splitLine(line, x).map(listTexts));
  const sharedLines = halves.filter(([left, right]) => left.length > 0 && right.length > 0);
  if (sharedLines.length > 0 && isDrawnSideBySide(lines, x)) return true;
  const headerLines = sharedLines.filter(
    ([left, right]) => isHeaderRow([...left, ...right]) || left.some(isExerciseHeader),
  );
  if (headerLines.length > 0) {
    const opensAlike = ([left, right]) => getHeaderRole(left[0]) === getHeaderRole(right[0]);
    const headsTwoTables = (sides) =>
      (sides.every(isHeaderRow) || sides.every((texts) => texts.some(isExerciseHeader))) &&
      !isValueRole(getHeaderRole(sides[1][0]));
    return headerLines.every(opensAlike) && headerLines.some(headsTwoTables);
  }
  const isWorkout = (text) => mentionsExercise(text) || isWholeExercise(text) || isRestLabel(text);
  if (!halves.some(([, right]) => right.slice(0, 2).some(isWorkout))) return false;
  const sideTexts = [0, 1].map((side) =>
    halves.map((sides) => sides[side].join(' ')).filter(Boolean),
  );
  const hasLabelPair = [isDayLabel, isWeekLabel].some((isLabel) =>
    sharedLines.some(([left, right]) => left.some(isLabel) && isLabel(right[0])),
  );
  if (hasLabelPair) return sideTexts.flat().some(hasPrescription) && sideTexts.every(holdsNames);

  const isCalendar = halves.some(([, right]) => right.filter(isScheduleLabel).length > 1);
  const rightHasHeading = sideTexts[1].some((text) => isScheduleLabel(text) || !/\d/.test(text));
  const holdsExercises = (texts) =>
    texts.filter(isExerciseLine).length >= Math.max(rightHasHeading ? 1 : 2, texts.length / 4);
  return !isCalendar && sideTexts.every(holdsExercises);
}

/** Days across the top with weeks down the left edge, or the reverse, make a table. */
function isCalendarTable(lines) {
  const hasAxes = (isColumnLabel, isRowLabel) => {
    const labelRows = lines.map((line) => line.filter((box) => isColumnLabel(box.text)));
    const [first] = labelRows.find((labels) => labels.length > 1) ?? [];
    const rowLabels = lines.filter(([box]) => isRowLabel(box.text) && box.right < first?.left);
    return rowLabels.length > labelRows.filter((labels) => labels.length > 1).length;
  };
  return hasAxes(isDayLabel, isWeekLabel) || hasAxes(isWeekLabel, isDayLabel);
}

/** Details above the columns, such as "Squat max | 140", may happen to straddle the gutter. */
function dropLeadingDetails(lines, x) {
  const startIndex = lines.findIndex(
    (line) =>
      listTexts(line).some((text) => isScheduleLabel(text) || hasPrescription(text)) ||
      isHeaderRow(listTexts(line)),
  );
  const isDetail = (line) => {
    const [left, [box]] = splitLine(line, x);
    return box?.order === left.at(-1)?.order + 1 && /^\d|:/.test(`${box.text} ${joinTexts(left)}`);
  };
  return lines.slice(lines.slice(0, Math.max(0, startIndex)).findLastIndex(isDetail) + 1);
}

/** Returns the tallest gutter as `{ x, lines }`, with the run of lines that it divides. */
export function findGutter(lines) {
  if (isCalendarTable(lines)) return undefined;
  const starts = lines
    .flat()
    .filter((box) => STARTS_WITH_NAME.test(box.text) || /^(?:#|\w{1,2}[.)])$/.test(box.text));
  const candidates = listDistinct(starts.map(getLeftEdge));
  const gutters = candidates
    .sort((a, b) => a - b)
    .slice(1, MAX_GUTTER_CANDIDATES)
    .flatMap((x) => {
      const crosses = (line) =>
        line.map(getExtent).some((edges) => edges[0] < x && edges.at(-1) > x);
      const runs = splitBefore(lines, (line, index) => crosses(line) || crosses(lines[index - 1]));
      return runs
        .filter((run) => run.length > 1)
        .map((run) => ({ x, lines: dropLeadingDetails(run, x) }));
    });
  const labelEdges = new Set(starts.filter((box) => isScheduleLabel(box.text)).map(getLeftEdge));
  return gutters
    .sort((a, b) => b.lines.length - a.lines.length || labelEdges.has(b.x) - labelEdges.has(a.x))
    .find((gutter) => separatesPrograms(gutter.lines, gutter.x));
}
