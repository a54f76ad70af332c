import { listDistinct, splitBefore } from '../arrays.js';
import { hasPrescription, isDayLabel, isScheduleLabel, isWeekLabel } from '../outline/labels.js';
import { orderSections } from '../outline/orderSections.js';
import { getHeaderRole, isHeaderRow, isValueRole } from '../table/columns.js';
import { groupIntoLines, joinTexts, listTexts } from './boxes.js';

const MAX_COLUMN_COUNT = 7;
const MAX_GUTTER_CANDIDATES = 100;
const LEVEL_TOLERANCE_POINTS = 4;
const STARTS_WITH_NAME = /^(?:[^\p{L}\d]+|\w{1,2}[.)] )?\p{L}{2}/u;

const isExerciseLine = (text) => STARTS_WITH_NAME.test(text) && hasPrescription(text);

function splitLine(line, x) {
  return [line.filter((box) => box.left < x), line.filter((box) => box.left >= x)];
}

/** Tells a gutter between page columns from the gap between two columns of one table. */
function separatesPrograms(lines, x) {
  const halves = lines.map((line) => splitLine(line, x).map(listTexts));
  const sharedLines = halves.filter(([left, right]) => left.length > 0 && right.length > 0);
  const headerLines = sharedLines.filter((sides) => isHeaderRow(sides.flat()));
  if (headerLines.length > 0) {
    const opensAlike = ([left, right]) =>
      getHeaderRole(left[0]) === getHeaderRole(right[0]) && !isValueRole(getHeaderRole(right[0]));
    return headerLines.every((sides) => sides.every(isHeaderRow) && opensAlike(sides));
  }
  const sideTexts = [0, 1].map((side) =>
    halves.map((sides) => sides[side].join(' ')).filter(Boolean),
  );
  const isLabelledPair = (isLabel) =>
    sharedLines.some((sides) => sides.every(([text]) => isLabel(text)));
  if (isLabelledPair(isDayLabel) || isLabelledPair(isWeekLabel)) {
    // A line that starts with values belongs to a name on the left of the gap.
    return (
      !sharedLines.some(([left, [text]]) => /^\d+ ?[x×]/.test(text) && !/\d/.test(left.join())) ||
      sideTexts[0].some(hasPrescription)
    );
  }
  const isCalendar = halves.some(([, right]) => right.filter(isScheduleLabel).length > 1);
  const rightHasHeading = sideTexts[1].some((text) => isScheduleLabel(text) || !/\d/.test(text));
  const holdsExercises = (texts) =>
    texts.filter(isExerciseLine).length >= Math.max(rightHasHeading ? 1 : 2, texts.length / 4);
  return !isCalendar && sideTexts.every(holdsExercises);
}

/** Returns the leftmost gutter as `{ x, lines }`, with the run of lines that it divides. */
function findGutter(lines) {
  const starts = lines
    .flat()
    .filter((box) => STARTS_WITH_NAME.test(box.text) || box.text.length <= 3);
  const candidates = listDistinct(starts.map((box) => Math.floor(box.left) - 1));
  for (const x of candidates.sort((a, b) => a - b).slice(1, MAX_GUTTER_CANDIDATES)) {
    const crossesGutter = (line) => line.some((box) => box.left < x && box.right > x);
    const runs = splitBefore(
      lines,
      (line, i) => crossesGutter(line) || crossesGutter(lines[i - 1]),
    );
    const run = runs.find((runLines) => runLines.length > 1 && separatesPrograms(runLines, x));
    if (run) return { x, lines: run };
  }
  return null;
}

function splitIntoSections(lines) {
  const isHeading = (line, index) =>
    isScheduleLabel(line[0].text) ||
    (line.length === 1 && !/\d/.test(line[0].text) && line[0].font !== lines[index - 1][0].font);
  return splitBefore(lines, isHeading).map((sectionLines) => ({
    top: sectionLines[0][0].y,
    label: joinTexts(sectionLines[0]),
    lines: sectionLines,
  }));
}

function splitIntoColumns({ x, lines }, columnCount = 2) {
  const [leftLines, rightLines] = [0, 1].map((side) =>
    groupIntoLines(lines.flatMap((line) => splitLine(line, x)[side])),
  );
  const nextGutter = columnCount < MAX_COLUMN_COUNT && findGutter(rightLines);
  if (!nextGutter) return [leftLines, rightLines];
  return [leftLines, ...splitIntoColumns({ x: nextGutter.x, lines: rightLines }, columnCount + 1)];
}

function splitLinesIntoRegions(lines) {
  const gutter = findGutter(lines);
  if (!gutter) return lines.length > 0 ? [lines.flat()] : [];
  const columns = splitIntoColumns(gutter).map((columnLines, columnIndex) =>
    splitIntoSections(columnLines).map((section) => ({ ...section, columnIndex })),
  );
  const sections = orderSections(columns, LEVEL_TOLERANCE_POINTS);
  const regions = splitBefore(
    sections,
    ({ columnIndex }, i) => columnIndex !== sections[i - 1].columnIndex,
  );
  const startIndex = lines.indexOf(gutter.lines[0]);
  return [
    ...splitLinesIntoRegions(lines.slice(0, startIndex)),
    ...regions.map((region) => region.flatMap((section) => section.lines.flat())),
    ...splitLinesIntoRegions(lines.slice(startIndex + gutter.lines.length)),
  ];
}

/** Divides the `boxes` of a page into regions that each read top to bottom, in reading order. */
export function splitIntoRegions(boxes) {
  return splitLinesIntoRegions(groupIntoLines(boxes));
}
