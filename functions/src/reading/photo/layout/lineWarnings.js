// Warnings that need a whole line, or the lines around it, rather than one segment.
import { findExerciseMentions } from '@chalkpost/domain/exercises';
import { isScheduleLabel } from '../../outline/labels.js';
import { findMalformedText, findUnknownName } from '../decoding/warnings.js';
import { createCheckReason, MISALIGNED_ROW, MISSING_SET_COUNT } from '../reasons.js';
import { getRowOffset, getRowText } from './rows.js';

export const MAX_SURE_ROW_OFFSET = 0.4;

const SET_COUNT = /\d ?(?:x|sets?\b)/i;
const REP_LIST = /\d(?: ?[,/-] ?\d+){2}/;
const MIN_SET_COUNT_SHARE = 0.5;
const HEAVY_PATTERNS = new Set(['squat', 'hinge', 'bridge', 'horizontal-push']);
const TEEN_LOAD = /\b1\d(?:\.5)?(?= ?(?:kg|lb))|(?<=@ )1\d(?:\.5)?\b/i;

function isPrinted(segments) {
  return segments.every((segment) => segment.isCrisp);
}

export function findRowWarning(row) {
  const uncertain = row.find((segment) => segment.warning);
  if (uncertain) return uncertain.warning;
  const malformedText = isPrinted(row) ? null : findMalformedText(getRowText(row));
  if (malformedText) return createCheckReason(malformedText);
  const offsets = row.slice(1).map((segment, index) => getRowOffset(row[index], segment));
  return offsets.some((offset) => offset > MAX_SURE_ROW_OFFSET) ? MISALIGNED_ROW : null;
}

function isExerciseWithNumbers({ text }) {
  return /\d/.test(text) && !isScheduleLabel(text) && findExerciseMentions(text).length > 0;
}

/** The recognizer can skip an unfamiliar "4x" without a trace, leaving a valid single set. */
function listLinesMissingSetCount(lines) {
  const exerciseLines = lines.filter(isExerciseWithNumbers);
  const bareLines = exerciseLines.filter(
    ({ text }) => !SET_COUNT.test(text) && !REP_LIST.test(text),
  );
  return 1 - bareLines.length / exerciseLines.length >= MIN_SET_COUNT_SHARE ? bareLines : [];
}

/** Returns a load of 10 to 19 that is lighter than the bar, as when "115" is read as "15". */
function findImplausibleLoad(text) {
  const [exercise] = findExerciseMentions(text);
  const isHeavyLift = exercise?.equipment === 'barbell' && HEAVY_PATTERNS.has(exercise.pattern);
  return isHeavyLift ? TEEN_LOAD.exec(text)?.[0] : null;
}

/** Warns of handwritten `lines` that were read without doubt but make little sense. */
export function addLineWarnings(lines) {
  const linesMissingSetCount = listLinesMissingSetCount(lines);
  return lines.map((line) => {
    if (line.warning || isPrinted(line.segments)) return line;
    const suspectText = findUnknownName(line.text) ?? findImplausibleLoad(line.text);
    if (suspectText) return { ...line, warning: createCheckReason(suspectText) };
    return linesMissingSetCount.includes(line) ? { ...line, warning: MISSING_SET_COUNT } : line;
  });
}
