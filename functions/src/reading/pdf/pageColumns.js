import { splitBefore } from '../arrays.js';
import { isScheduleLabel } from '../outline/labels.js';
import { orderSections } from '../outline/orderSections.js';
import { groupIntoLines, joinTexts } from './boxes.js';
import { findGutter, splitLine } from './gutters.js';

const LEVEL_TOLERANCE_POINTS = 4;

function splitIntoSections(lines) {
  const hasLabel = (line) => isScheduleLabel(line[0].text);
  const changesFont = (line, index) =>
    line.length === 1 && !/\d/.test(line[0].text) && line[0].font !== lines[index - 1][0].font;
  const isHeading = lines.some(hasLabel) ? hasLabel : changesFont;
  return splitBefore(lines, isHeading).map((sectionLines) => ({
    top: sectionLines[0][0].y,
    order: sectionLines[0][0].order,
    label: joinTexts(sectionLines[0]),
    lines: sectionLines,
  }));
}

function splitIntoColumns(lines, x) {
  return [0, 1].flatMap((side) => {
    const sideLines = groupIntoLines(lines.flatMap((line) => splitLine(line, x)[side]));
    const gutter = findGutter(sideLines);
    return gutter ? splitIntoColumns(sideLines, gutter.x) : [sideLines];
  });
}

function splitLinesIntoRegions(lines) {
  const gutter = findGutter(lines);
  if (!gutter) return lines.length > 0 ? [lines.flat()] : [];
  const columns = splitIntoColumns(gutter.lines, gutter.x).map((columnLines, columnIndex) =>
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
