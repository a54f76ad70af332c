import { findExerciseMentions } from '@chalkpost/domain/exercises';
import { splitBefore } from '../../arrays.js';
import { hasPrescription, isScheduleLabel } from '../../outline/labels.js';
import { orderSections } from '../../outline/orderSections.js';
import { CROSSES_COLUMNS } from '../reasons.js';
import { findMaximum, getMedian } from '../statistics.js';
import { getRowText, groupIntoRows } from './rows.js';

/** A line may reach this many line heights past the next column's margin without crossing it. */
const MAX_OVERHANG = 1.5;
const MAX_CROSSING_SHARE = 0.35;
const STARTS_WITH_NAME = /^\W*(?:\d+\W+)?(?!(?:kg|lb|sec|min|set|rep|rpe|max|bw)s?\b)[a-z][a-z-]/i;

function isExerciseLine(text) {
  if (!STARTS_WITH_NAME.test(text) || !/\d/.test(text) || /^rest\b/i.test(text)) return false;
  return hasPrescription(text) || findExerciseMentions(text).length > 0;
}

/** Tells two workouts side by side from one workout with its numbers or notes on the right. */
function areIndependent(leftTexts, rightTexts) {
  const namedTexts = rightTexts.filter((text) => STARTS_WITH_NAME.test(text));
  if (namedTexts.length <= rightTexts.length / 2) return false;
  const sides = [leftTexts, rightTexts];
  return (
    sides.every((texts) => texts.some(isScheduleLabel)) ||
    sides.every((texts) => texts.filter(isExerciseLine).length >= 2)
  );
}

/** Divides `rows` at the left edge of `anchor`, or returns null if no column starts there. */
function divideAt(rows, anchor) {
  const isOnRight = ({ left, right }) => left + (right - left) / 4 >= anchor.left;
  const isOnLeft = (segment) => !isOnRight(segment);
  const listTexts = (isOnSide) =>
    rows.map((row) => getRowText(row.filter(isOnSide))).filter(Boolean);
  if (!rows.some((row) => row.some(isOnLeft) && row.some(isOnRight))) return null;
  const [left, right] = [rows.flat().filter(isOnLeft), rows.flat().filter(isOnRight)];

  const top = right[0].middle - anchor.height / 2;
  const bottom = right.at(-1).middle + anchor.height / 2;
  const beside = left.filter(({ middle }) => middle > top && middle < bottom);
  const crossing = beside.filter((item) => item.right > anchor.left + MAX_OVERHANG * item.height);
  if (beside.length === 0 || crossing.length > MAX_CROSSING_SHARE * beside.length) return null;
  if (!areIndependent(listTexts(isOnLeft), listTexts(isOnRight))) return null;

  const markCrossing = (item) =>
    crossing.includes(item) ? { ...item, warning: CROSSES_COLUMNS } : item;
  const clearEdges = beside.filter((item) => !crossing.includes(item)).map((item) => item.right);
  const gutterWidth = (anchor.left - Math.max(...clearEdges)) / anchor.height;
  return {
    sides: [left.map(markCrossing), right],
    score: crossing.length > 0 ? -MAX_OVERHANG - crossing.length : gutterWidth,
  };
}

function splitIntoColumns(segments) {
  const rows = groupIntoRows(segments);
  const divisions = segments
    .filter((segment) => STARTS_WITH_NAME.test(segment.text))
    .map((anchor) => divideAt(rows, anchor))
    .filter(Boolean);
  const division = findMaximum(divisions, ({ score }) => score);
  return division ? division.sides.flatMap(splitIntoColumns) : [rows];
}

/** Returns the rows of a page in reading order, with side-by-side days one after the other. */
export function orderRows(segments) {
  const columns = splitIntoColumns(segments).map((rows) =>
    splitBefore(rows, (row) => isScheduleLabel(getRowText(row))).map((sectionRows) => ({
      rows: sectionRows,
      label: getRowText(sectionRows[0]),
      top: sectionRows[0][0].middle,
    })),
  );
  const lineHeight = getMedian(segments.map((segment) => segment.height));
  return orderSections(columns, lineHeight).flatMap((section) => section.rows);
}
